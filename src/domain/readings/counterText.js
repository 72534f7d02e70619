import { Decimal } from "../decimal";
import { parseDecimalInput } from "../decimalInput";
import { isTank } from "./registers";
import { getCounterLayout, validateValue } from "./valueValidation";

const SPACING = /[\s'’]/g;
const UNIT_SUFFIX = /(kwh|mwh|m³|m3|l|%)$/i;
const DIGITS_WITH_OPTIONAL_MARK = /^(\d*)(?:([.,])(\d*))?$/;

/**
 * Assigns typed or pasted `text` to the counter's cells. Returns
 * `{ integerDigits, fractionDigits, hasMark }`, or null if it is not a number.
 *
 * - Digits without a mark are a whole number.
 * - A single `.` or `,` is the decimal mark in every language.
 * - Digits past the last integer cell continue in the decimal cells, so a
 *   counter can be copied cell by cell. A tank gauge has no such cells.
 */
export function splitCounterText(meter, text) {
  const compactText = text.replace(SPACING, "").replace(UNIT_SUFFIX, "");
  const match = DIGITS_WITH_OPTIONAL_MARK.exec(compactText);
  if (!match) {
    const { value } = parseDecimalInput(compactText);
    if (value == null) return null;
    const [integerDigits, fractionDigits = ""] = value.split(".");
    return { integerDigits, fractionDigits, hasMark: true };
  }

  const [, leadingDigits, mark, fractionDigits = ""] = match;
  const { digits, decimals } = getCounterLayout(meter);
  const excessCount = leadingDigits.length - digits;
  if (!mark && !isTank(meter) && excessCount > 0 && excessCount <= decimals) {
    return {
      integerDigits: leadingDigits.slice(0, digits),
      fractionDigits: leadingDigits.slice(digits),
      hasMark: true,
    };
  }
  return {
    integerDigits: leadingDigits,
    fractionDigits,
    hasMark: mark != null,
  };
}

/**
 * Returns `{ value }` with a decimal string, or `{ error: { code, limit? } }`
 * with "required", "notANumber" or a code of `validateValue`.
 */
export function parseCounterText(meter, text) {
  const parts = splitCounterText(meter, text);
  if (!parts) return { error: { code: "notANumber" } };

  const { integerDigits, fractionDigits, hasMark } = parts;
  if (integerDigits === "" && fractionDigits === "") {
    return { error: { code: "required" } };
  }

  // Zeros count as digits where they could hide another value: "48.200" may mean
  // 48,200, and "000012345" may be a counter with more decimals than `meter`.
  const significantDigits =
    hasMark || isTank(meter) ? integerDigits.replace(/^0+/, "") : integerDigits;
  const typedValue = `${significantDigits || "0"}.${fractionDigits}`;
  const error = validateValue(meter, typedValue);
  return error ? { error } : { value: new Decimal(typedValue).toString() };
}

/** Returns whether `text`, a valid value, has no decimal mark yet and fewer digits than `previousValue`. */
export function isPartialText(meter, text, previousValue) {
  const { integerDigits, hasMark } = splitCounterText(meter, text);
  const [previousDigits] = previousValue.split(".");
  return (
    !hasMark &&
    integerDigits.length < meter.digits &&
    integerDigits.replace(/^0+/, "").length < previousDigits.length
  );
}
