import { forEachItem, mapTasks, scaleProgress } from "../../tasks";
import { detectDateOrder } from "../cells/dateCell";
import {
  detectDecimalMark,
  findAmbiguousMark,
  getOtherMark,
  parseNumberCell,
} from "../cells/numberCell";
import { isOwnFormat, listValueColumns } from "./columnRoles";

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

function* detectDateFormat({ rows }, column) {
  const survey = yield* surveyColumn(rows, column, detectDateOrder);
  return {
    column,
    format: survey.formats[0] ?? "dayFirst",
    question: buildQuestion("dateOrder", column, survey),
  };
}

/** Prefers the interpretation that is nearer to a whole number in the column, then the delimiter's convention. */
function guessDecimalMark(
  { rows, delimiter },
  column,
  ambiguousCell,
  language,
) {
  const mark = findAmbiguousMark(ambiguousCell);
  const wholeNumberRow = rows.findLast(({ cells }) =>
    /^\s*[1-9]\d*\s*$/.test(cells[column]),
  );
  if (wholeNumberRow) {
    const ratio =
      wholeNumberRow.cells[column] / parseNumberCell(ambiguousCell, mark).value;
    return ratio < Math.sqrt(1000) ? mark : getOtherMark(mark);
  }
  if (delimiter === "\t") return language === "de" ? "," : ".";
  return delimiter === ";" ? "," : ".";
}

function* detectNumberFormat(table, column, roles, language) {
  const ambiguousCell = table.rows.find(({ cells }) =>
    findAmbiguousMark(cells[column]),
  )?.cells[column];
  // Without a format, a single mark is a decimal mark. The export never groups thousands.
  if (!ambiguousCell || isOwnFormat(roles)) return { column };

  const survey = yield* surveyColumn(table.rows, column, detectDecimalMark);
  return {
    column,
    format:
      survey.formats[0] ??
      guessDecimalMark(table, column, ambiguousCell, language),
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
    detectNumberFormat(table, column, roles, language),
  );
  const results = [dateResult, ...(yield* scaleProgress(numberTask, 0.5, 1))];

  return {
    roles,
    formats: Object.fromEntries(
      results.map(({ column, format }) => [column, format]),
    ),
    questions: results.map(({ question }) => question).filter(Boolean),
  };
}
