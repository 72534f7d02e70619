import { forEachItem, mapTasks, scaleProgress } from "../../tasks";
import { detectDateOrder, isShortDateCell } from "../cells/dateCell";
import {
  detectDecimalMark,
  findAmbiguousMark,
  getOtherMark,
  isBlankCell,
  parseNumberCell,
} from "../cells/numberCell";
import { pickSample } from "../parsing/rows";
import {
  findDeliveryColumn,
  isOwnFormat,
  listValueColumns,
} from "./columnRoles";
import { guessDateOrder, scanShortDates } from "./dateOrders";

export const GUESS_ROW_COUNT = 500;
const WHOLE_NUMBER = /^\s*[1-9]\d*\s*$/;

/** A task that returns the formats that cells of `column` prove, most frequent first, and an example of the rest. */
function* scanColumn(rows, column, detectFormat) {
  const counts = new Map();
  let ambiguousRow;
  yield* forEachItem(rows, (row) => {
    const format = detectFormat(row.cells[column]);
    if (format === "ambiguous") ambiguousRow ??= row;
    else if (format) counts.set(format, (counts.get(format) ?? 0) + 1);
  });
  const formats = [...counts.keys()].sort(
    (left, right) => counts.get(right) - counts.get(left),
  );
  return { formats, ambiguousRow };
}

function buildQuestion(kind, column, { formats, ambiguousRow, orders }) {
  if (!ambiguousRow || formats?.length === 1) return null;
  return {
    kind,
    column,
    line: ambiguousRow.line,
    text: ambiguousRow.cells[column].trim(),
    orders,
  };
}

function* detectDateFormat({ rows }, roles, now) {
  const column = roles.indexOf("date");
  const valueColumns = listValueColumns(roles);
  // A row without a value may be prepared for a future date.
  const sample = pickSample(rows, GUESS_ROW_COUNT).filter(({ cells }) =>
    valueColumns.some((valueColumn) => !isBlankCell(cells[valueColumn])),
  );
  const scanResult = sample.some(({ cells }) => isShortDateCell(cells[column]))
    ? scanShortDates(sample, column, now)
    : {
        ...(yield* scanColumn(rows, column, detectDateOrder)),
        orders: ["dayFirst", "monthFirst"],
      };
  return {
    column,
    format:
      scanResult.formats?.[0] ??
      (scanResult.ambiguousRow
        ? guessDateOrder(
            rows.slice(0, GUESS_ROW_COUNT),
            column,
            scanResult.orders,
          )
        : scanResult.orders[0]),
    question: buildQuestion("dateOrder", column, scanResult),
  };
}

/** Returns the mark that brings an ambiguous cell closest to a whole number in an adjacent row, or undefined. */
function findContinuousMark(rows, column) {
  for (let index = 1; index < rows.length; index += 1) {
    const pair = [rows[index - 1].cells[column], rows[index].cells[column]];
    const wholeNumber = pair.find((cell) => WHOLE_NUMBER.test(cell));
    const ambiguousCell = wholeNumber && pair.find(findAmbiguousMark);
    if (!ambiguousCell) continue;

    const mark = findAmbiguousMark(ambiguousCell);
    const ratio = wholeNumber / parseNumberCell(ambiguousCell, mark).value;
    return ratio < Math.sqrt(1000) ? mark : getOtherMark(mark);
  }
  return undefined;
}

function getConventionalMark(delimiter, language) {
  if (delimiter === "\t") return language === "de" ? "," : ".";
  return delimiter === ";" ? "," : ".";
}

function* detectNumberFormat(table, column, roles) {
  const isAmbiguous = ({ cells }) => findAmbiguousMark(cells[column]);
  // Without a format, a single mark is a decimal mark. The export never groups thousands.
  if (isOwnFormat(roles) || !table.rows.some(isAmbiguous)) return { column };

  const scanResult = yield* scanColumn(table.rows, column, detectDecimalMark);
  return {
    column,
    format:
      scanResult.formats[0] ??
      findContinuousMark(table.rows.slice(0, GUESS_ROW_COUNT), column),
    question: buildQuestion("decimalMark", column, scanResult),
  };
}

/**
 * A task that completes `roles` to a mapping `{ roles, formats, questions }`.
 *
 * `formats` holds, by column index, the date order or the decimal mark. Where
 * the column does not prove it, it is a guess, and `questions` has an entry
 * `{ kind, column, line, text }` for the user to answer.
 */
export function* createMapping(table, roles, { language, now }) {
  const dateResult = yield* scaleProgress(
    detectDateFormat(table, roles, now),
    0,
    0.5,
  );
  const numberColumns = [
    ...listValueColumns(roles),
    findDeliveryColumn(roles),
  ].filter((column) => column !== -1);
  const numberTask = mapTasks(numberColumns, (column) =>
    detectNumberFormat(table, column, roles),
  );
  const numberResults = yield* scaleProgress(numberTask, 0.5, 1);
  const results = [dateResult, ...numberResults];
  // A column without evidence probably has the decimal mark of the others.
  const fallbackMark =
    numberResults.find(({ format }) => format)?.format ??
    getConventionalMark(table.delimiter, language);

  return {
    roles,
    formats: Object.fromEntries(
      results.map(({ column, format, question }) => [
        column,
        question ? (format ?? fallbackMark) : format,
      ]),
    ),
    questions: results.map(({ question }) => question).filter(Boolean),
  };
}
