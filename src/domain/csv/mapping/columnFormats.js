import { forEachItem, mapTasks, scaleProgress } from "../../tasks";
import { detectDateOrder, parseDateCell } from "../cells/dateCell";
import {
  detectDecimalMark,
  findAmbiguousMark,
  getOtherMark,
  parseNumberCell,
} from "../cells/numberCell";
import { isOwnFormat, listValueColumns } from "./columnRoles";

export const GUESS_ROW_COUNT = 500;
const WHOLE_NUMBER = /^\s*[1-9]\d*\s*$/;

/** A task that returns the formats that cells of `column` prove, most frequent first, and an example of the rest. */
function* surveyColumn(rows, column, detectFormat) {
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

function buildQuestion(kind, column, { formats, ambiguousRow }) {
  if (!ambiguousRow || formats.length === 1) return null;
  return {
    kind,
    column,
    line: ambiguousRow.line,
    text: ambiguousRow.cells[column].trim(),
  };
}

/** Files are usually sorted by date, in either direction. */
function countUnsortedRows(rows, column, dateOrder) {
  const dates = rows
    .map(({ cells }) => parseDateCell(cells[column], dateOrder))
    .filter(Boolean);
  const countSteps = (sign) =>
    dates.filter((date, index) => Math.sign(date - dates[index - 1]) === sign)
      .length;
  return Math.min(countSteps(1), countSteps(-1));
}

function guessDateOrder(rows, column) {
  const isMonthFirst =
    countUnsortedRows(rows, column, "monthFirst") <
    countUnsortedRows(rows, column, "dayFirst");
  return isMonthFirst ? "monthFirst" : "dayFirst";
}

function* detectDateFormat({ rows }, column) {
  const survey = yield* surveyColumn(rows, column, detectDateOrder);
  return {
    column,
    format:
      survey.formats[0] ??
      (survey.ambiguousRow &&
        guessDateOrder(rows.slice(0, GUESS_ROW_COUNT), column)),
    question: buildQuestion("dateOrder", column, survey),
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

  const survey = yield* surveyColumn(table.rows, column, detectDecimalMark);
  return {
    column,
    format:
      survey.formats[0] ??
      findContinuousMark(table.rows.slice(0, GUESS_ROW_COUNT), column),
    question: buildQuestion("decimalMark", column, survey),
  };
}

/**
 * A task that completes `roles` to a mapping `{ roles, formats, questions }`.
 *
 * `formats` holds, by column index, the date order or the decimal mark. Where
 * the column does not prove it, it is a guess, and `questions` has an entry
 * `{ kind, column, line, text }` for the user to answer.
 */
export function* createMapping(table, roles, language) {
  const dateResult = yield* scaleProgress(
    detectDateFormat(table, roles.indexOf("date")),
    0,
    0.5,
  );
  const numberTask = mapTasks(listValueColumns(roles), (column) =>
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
