import { Decimal } from "../../decimal";
import { parseDecimalInput } from "../../decimalInput";
import { DECIMALS_RANGE } from "../../meters/limits";

const BLANK =
  /^(|[-–—?]+|n\.?\/?a\.?|nan|null|none|unknown|unavailable|#n\/?[av]|k\. ?a\.)$/i;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}(?![\d.,]|e[+-]?\d)/i;
// Captures the digits of a plain number without its leading and trailing zeros.
const PLAIN_NUMBER = /^0*(\d+)(?:[.,](\d{0,2}[1-9])?0*)?$/;
const LEADING_NUMBER =
  /^\+?([\d.,]*\d(?:[\s'’]\d{3}(?!\d))*(?:[.,]\d+)?)(e[+-]?\d\d?(?!\d))?/i;
const LEADING_UNIT = /^\s*(kwh|mwh|m3|m³|cbm|l|liter|litres?|%)(?![a-zäöü\d])/i;
const NEGATIVE_NUMBER = /^([-−]\d|\([\d.,]+\)$|[\d.,]*\d-$)/;
const COMMENT = /^(\s+[^\d\s.,]|[(*?!])/;

// Bounds the backtracking of the patterns above.
const MAX_CELL_LENGTH = 600;

export function isBlankCell(cell = "") {
  return cell === "" || BLANK.test(cell.trim());
}

/**
 * Returns the decimal mark that `cell` proves ("." or ","), "ambiguous" if its
 * only mark could also separate thousands, or null if it has no mark.
 */
export function detectDecimalMark(cell = "") {
  const text = cell.trim();
  if (AMBIGUOUS_NUMBER.test(text)) return "ambiguous";

  const marks = LEADING_NUMBER.exec(text)?.[1].match(/[.,]/g);
  if (!marks) return null;
  const lastMark = marks.at(-1);
  if (marks.length === 1 || marks[0] !== lastMark) return lastMark;
  return getOtherMark(lastMark);
}

/** Returns the mark of a number such as "1.234", or undefined for any other cell. */
export function findAmbiguousMark(cell = "") {
  return AMBIGUOUS_NUMBER.exec(cell.trim())?.[1];
}

export function getOtherMark(mark) {
  return mark === "." ? "," : ".";
}

function parseAnnotatedNumber(text) {
  if (NEGATIVE_NUMBER.test(text)) return { code: "negativeValue" };
  const match = LEADING_NUMBER.exec(text);
  if (!match) return { code: "invalidValue" };

  const [numberText, mantissa, exponent = ""] = match;
  const suffix = text.slice(numberText.length);
  const comment = suffix.replace(LEADING_UNIT, "");
  // The language whose decimal mark occurs in `mantissa` never reports an ambiguity.
  const { value } = parseDecimalInput(
    mantissa,
    mantissa.includes(",") ? "de" : "en",
  );
  if (!value || (comment !== "" && !COMMENT.test(comment)))
    return { code: "invalidValue" };

  return {
    value: new Decimal(value + exponent)
      .toDecimalPlaces(DECIMALS_RANGE.max)
      .toFixed(),
    unit: LEADING_UNIT.exec(suffix)?.[1],
    comment: comment.trim(),
  };
}

/**
 * Returns `{ value, unit?, comment? }`, `{ code }` for an unusable cell, or null
 * for a blank one. `value` is a decimal string, rounded to the most decimals
 * that a meter can have, which also removes floating-point noise.
 * `decimalMark` decides only the cells that are ambiguous by themselves.
 */
export function parseNumberCell(cell = "", decimalMark) {
  if (cell.length > MAX_CELL_LENGTH) return { code: "invalidValue" };

  let text = cell.trim();
  const ambiguousMark = decimalMark && findAmbiguousMark(text);
  if (ambiguousMark && ambiguousMark !== decimalMark)
    text = text.replace(ambiguousMark, "");

  const match = PLAIN_NUMBER.exec(text);
  if (match) return { value: match[2] ? `${match[1]}.${match[2]}` : match[1] };
  return isBlankCell(text) ? null : parseAnnotatedNumber(text);
}

export function isNumberCell(cell) {
  const result = parseNumberCell(cell);
  return result !== null && result.code !== "invalidValue";
}
