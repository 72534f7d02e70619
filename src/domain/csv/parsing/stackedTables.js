import { parseDateCell } from "../cells/dateCell";

function joinLabels({ cells }) {
  return cells.join(" ").trim().toLowerCase();
}

/** Returns `[startMs, endMs]` of the first and the last dated row, which are NaN without one. */
function findPeriod(rows, dateColumn) {
  const parseDate = (row) =>
    parseDateCell(row?.cells[dateColumn], "dayFirst") ??
    parseDateCell(row?.cells[dateColumn], "monthFirst");
  return [rows.find(parseDate), rows.findLast(parseDate)]
    .map((row) => parseDate(row)?.getTime() ?? NaN)
    .sort((left, right) => left - right);
}

/**
 * Returns the header row of a second table among the `rows` below `header`, or
 * undefined. A header that repeats above a new period continues the first table.
 */
export function findSecondHeader(header, rows, dateColumn) {
  const dateLabel = header?.cells[dateColumn];
  if (!dateLabel) return undefined;

  const sections = [[header]];
  for (const row of rows) {
    if (row.cells[dateColumn] === dateLabel) sections.push([]);
    sections[sections.length - 1].push(row);
  }

  const periods = sections.map((section) => findPeriod(section, dateColumn));
  const overlapsPrevious = (index) =>
    index > 0 &&
    periods[index][0] < periods[index - 1][1] &&
    periods[index][1] > periods[index - 1][0];
  return sections.find(
    ([row], index) =>
      joinLabels(row) !== joinLabels(header) || overlapsPrevious(index),
  )?.[0];
}
