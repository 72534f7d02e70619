import { Decimal } from "./decimal";

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function toDecimalString(text) {
  return new Decimal(text.replace(",", ".")).toString();
}

/**
 * Parses a typed, non-negative number with either decimal mark.
 *
 * Returns `{ value }` with a decimal string, or `{ error }` with the code
 * "required", "notANumber" or "ambiguousNumber". A number is ambiguous when its
 * only mark is the thousands separator of `language` before three digits, such
 * as "3.500" in German.
 */
export function parseDecimalInput(text, language) {
  const compactText = text.replace(/[\s'’]/g, "");
  if (compactText === "") return { error: "required" };

  if (PLAIN_NUMBER.test(compactText)) {
    const groupedNumber =
      language === "de" ? POINT_GROUPED_NUMBER : COMMA_GROUPED_NUMBER;
    if (groupedNumber.test(compactText)) return { error: "ambiguousNumber" };
    return { value: toDecimalString(compactText) };
  }
  if (COMMA_GROUPED_NUMBER.test(compactText)) {
    return { value: toDecimalString(compactText.replaceAll(",", "")) };
  }
  if (POINT_GROUPED_NUMBER.test(compactText)) {
    return { value: toDecimalString(compactText.replaceAll(".", "")) };
  }
  return { error: "notANumber" };
}
