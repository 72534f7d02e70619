/**
 * Text that a spreadsheet would evaluate. The export prefixes an apostrophe.
 * Leading apostrophes match too, so that removing one is always correct.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

/** Returns the trimmed text of `cell`, which is undefined in a short row. */
export function parseTextCell(cell = "") {
  const text = cell.trim();
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
