import Papa from "papaparse";

import { isDateCell } from "../cells/dateCell";
import {
  MAX_CSV_COLUMNS,
  MAX_CSV_READINGS,
  TOO_MANY_READINGS,
} from "../limits";
import { findHeaderRole } from "../mapping/headerNames";

const DELIMITERS = [";", "\t", ","];
const SAMPLE_SIZE = 12;
const BATCH_LINE_COUNT = 1000;
const MAX_MALFORMED_LINES = 100;
// A spreadsheet can save its empty rows too; Excel has 2^20.
const MAX_LINES = 2 ** 20 + 1;
// Leaves room for titles and footers. The readings are counted exactly later.
const MAX_ROWS = MAX_CSV_READINGS + 100;
const CONTENT = /[^\s,;"]/;

/** Returns evenly spaced `items`, so that titles and footers are a minority. */
export function pickSample(items, maxCount = SAMPLE_SIZE) {
  const count = Math.min(maxCount, items.length);
  return Array.from(
    { length: count },
    (_, index) => items[Math.ceil(((index + 1) * items.length) / count) - 1],
  );
}

function isolatesDateLabel(line, delimiter) {
  const cells = line.split(delimiter, MAX_CSV_COLUMNS);
  return (
    cells.length > 1 && cells.some((cell) => findHeaderRole(cell) === "date")
  );
}

/**
 * Chooses the delimiter that isolates the date label on the first line, or a
 * date on the most lines. Counting fields, as Papa Parse does, mistakes decimal
 * commas for delimiters.
 */
function detectDelimiter(lines) {
  const headerDelimiter = DELIMITERS.find((delimiter) =>
    isolatesDateLabel(lines[0], delimiter),
  );
  if (headerDelimiter) return headerDelimiter;

  const sample = pickSample(
    lines.slice(0, BATCH_LINE_COUNT).filter((line) => /\d/.test(line)),
  );
  const candidates = DELIMITERS.filter((delimiter) =>
    sample.some((line) => line.includes(delimiter)),
  );
  if (candidates.length <= 1) return candidates[0] ?? ",";

  const scores = candidates.map(
    (delimiter) =>
      sample.filter((line) =>
        line
          .replaceAll('"', "")
          .split(delimiter, MAX_CSV_COLUMNS)
          .some(isDateCell),
      ).length,
  );
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** Returns the rows of `lines` that precede the first quoting error. */
function parseLines(lines, delimiter) {
  // Papa Parse returns no row for an empty string, so the text ends with an extra line.
  const { data, errors } = Papa.parse(`${lines.join("\n")}\n`, {
    delimiter,
    newline: "\n",
  });
  return data.slice(0, errors.length > 0 ? errors[0].row : -1);
}

function hasContent(cell) {
  return CONTENT.test(cell);
}

/**
 * A task that splits `text` into its non-empty rows, each `{ line, cells }`.
 * Returns `{ rows, delimiter }` or `{ error }`.
 */
export function* splitRows(text) {
  const lines = text
    .replaceAll("\r\n", "\n")
    .replaceAll("\r", "\n")
    .split("\n", MAX_LINES + 1);
  if (lines.length > MAX_LINES) return { error: TOO_MANY_READINGS };

  const delimiter = detectDelimiter(lines);
  const rows = [];
  const malformedLines = [];
  let lineIndex = 0;

  while (lineIndex < lines.length) {
    const batch = lines.slice(lineIndex, lineIndex + BATCH_LINE_COUNT);
    const parsedRows = parseLines(batch, delimiter);
    if (parsedRows.length === 0) {
      // An unbalanced quote is kept as text, so that it cannot swallow the following lines.
      parsedRows.push(batch[0].split(delimiter));
      malformedLines.push(lineIndex + 1);
    }

    const hasOneLinePerRow = parsedRows.length === batch.length;
    for (const cells of parsedRows) {
      if (cells.some(hasContent)) rows.push({ line: lineIndex + 1, cells });
      lineIndex += hasOneLinePerRow ? 1 : cells.join("").split("\n").length;
    }

    if (rows.length > MAX_ROWS) return { error: TOO_MANY_READINGS };
    if (malformedLines.length > MAX_MALFORMED_LINES) {
      return { error: { code: "malformedQuotes", line: malformedLines[0] } };
    }
    yield lineIndex / lines.length;
  }
  return { rows, delimiter };
}
