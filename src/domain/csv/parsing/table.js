import { isDateCell } from "../cells/dateCell";
import { isNumberCell } from "../cells/numberCell";
import { parseTextCell } from "../cells/textCell";
import { MAX_CSV_COLUMNS } from "../limits";
import { findHeaderRole } from "../mapping/headerNames";
import { splitAdjacentTables } from "./adjacentTables";
import { fillMergedCells } from "./mergedCells";
import { pickSample, splitRows } from "./rows";
import { findSecondHeader } from "./stackedTables";

const MAX_TITLE_ROWS = 50;
const UNGROUPED_ROLES = ["date", "time", "note"];

function countFilledCells({ cells }) {
  return cells.filter((cell) => cell.trim() !== "").length;
}

function countColumns({ cells }) {
  return cells.findLastIndex((cell) => cell.trim() !== "") + 1;
}

/** Returns the index of the column with the most dates, or -1. */
function findDateColumn(rows) {
  const scores = new Map();
  for (const { cells } of pickSample(rows)) {
    cells.slice(0, MAX_CSV_COLUMNS).forEach((cell, column) => {
      if (!isDateCell(cell)) return;
      // A date such as 20250131 could also be a counter value.
      scores.set(
        column,
        (scores.get(column) ?? 0) + (/^\d+$/.test(cell) ? 1 : 2),
      );
    });
  }
  const [best] = [...scores].sort((left, right) => right[1] - left[1]);
  return best?.[0] ?? -1;
}

/** In a transposed table, one row holds all dates and no numbers. */
function isTransposed(rows, dateColumn) {
  const [row, nextRow] = rows
    .slice(0, MAX_TITLE_ROWS)
    .filter(({ cells }) => isDateCell(cells[dateColumn]));
  return (
    !nextRow &&
    row?.cells.length <= MAX_CSV_COLUMNS &&
    row.cells.filter(isDateCell).length > 1 &&
    !row.cells.some(isNumberCell)
  );
}

function isNamedHeader({ cells }) {
  return (
    countFilledCells({ cells }) > 1 &&
    cells.some((cell) => findHeaderRole(cell) === "date") &&
    !cells.some(isDateCell)
  );
}

/** Returns the index of the row that names a date column, else of the fullest row above the data, or -1. */
function findHeaderIndex(rows, dateColumn) {
  const topRows = rows.slice(0, MAX_TITLE_ROWS);
  const dataIndex = topRows.findIndex(
    ({ cells }) =>
      isDateCell(cells[dateColumn]) &&
      cells.some((cell, column) => column !== dateColumn && isNumberCell(cell)),
  );
  const titleRows = dataIndex === -1 ? topRows : topRows.slice(0, dataIndex);
  const namedIndex = titleRows.findLastIndex(isNamedHeader);
  if (namedIndex !== -1) return namedIndex;

  const scores = titleRows.map((row) =>
    countColumns(row) < 2 || /\d/.test(row.cells[dateColumn] ?? "")
      ? 0
      : countFilledCells(row),
  );
  const bestScore = Math.max(0, ...scores);
  return bestScore === 0 ? -1 : scores.lastIndexOf(bestScore);
}

/** A repeated label gets the group name above it, which a merged cell leaves in its first column. */
function readLabels(header, groupRow, columnCount) {
  const labels = Array.from({ length: columnCount }, (_, column) =>
    parseTextCell(header?.cells[column]),
  );
  return labels.map((label, column) => {
    const isRepeated =
      label !== "" && labels.indexOf(label) !== labels.lastIndexOf(label);
    if (!isRepeated || UNGROUPED_ROLES.includes(findHeaderRole(label)))
      return label;
    const groupName = groupRow?.cells
      .slice(0, column + 1)
      .findLast((cell) => cell.trim() !== "");
    return `${parseTextCell(groupName)} ${label}`.trim();
  });
}

/**
 * A task that finds the table in `text`. Returns `{ error }`, or `{ table }`
 * with the `rows` below the header, one of `labels` per column (empty without a
 * header), the `title` above the header, `dateColumn`, `delimiter` and
 * `headerCellCount`.
 */
export function* readTable(text) {
  // UTF-16 and some workbooks decode as valid UTF-8, but contain NUL bytes.
  if (text.includes("\0")) return { error: { code: "notUtf8" } };

  const { rows, delimiter, error } = yield* splitRows(text);
  if (error) return { error };

  const dateColumn = findDateColumn(rows);
  if (dateColumn === -1 || isTransposed(rows, dateColumn)) {
    return {
      error: { code: /\d/.test(text) ? "noDates" : "noReadings" },
    };
  }

  const headerIndex = findHeaderIndex(rows, dateColumn);
  const header = rows[headerIndex];
  const dataRows = rows.slice(headerIndex + 1);
  const columnCount = Math.max(
    ...pickSample(dataRows)
      .concat(header ?? [])
      .map(countColumns),
  );
  if (columnCount > MAX_CSV_COLUMNS) {
    return { error: { code: "tooManyColumns", limit: MAX_CSV_COLUMNS } };
  }

  const secondHeader = findSecondHeader(header, dataRows, dateColumn);
  if (secondHeader)
    return { error: { code: "secondTable", line: secondHeader.line } };

  const labels = readLabels(header, rows[headerIndex - 1], columnCount);
  fillMergedCells(dataRows, labels);
  const tableRows = splitAdjacentTables(dataRows, labels);
  if (!tableRows) return { error: { code: "secondTable", line: header.line } };

  return {
    table: {
      rows: tableRows,
      labels,
      title: headerIndex > 0 ? parseTextCell(rows[0].cells[0]) : "",
      dateColumn,
      delimiter,
      headerCellCount: header?.cells.length,
    },
  };
}
