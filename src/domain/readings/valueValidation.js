import { isPercentTank, isTank } from "./registers";

const PERCENT_DIGITS = 3;

/** Returns `{ digits, decimals }`: the cells before and after the decimal mark. */
export function getCounterLayout(meter) {
  return {
    digits: isPercentTank(meter) ? PERCENT_DIGITS : meter.digits,
    decimals: meter.decimals,
  };
}

/** Returns the level of a full tank, in the meter's `tankLevelUnit`. */
export function getFullLevel(meter) {
  return isPercentTank(meter) ? "100" : meter.tankCapacity;
}

/**
 * Checks `value`, a non-negative decimal string, against the meter. Leading and
 * trailing zeros count as digits. Returns null, or `{ code, limit }` with the
 * code "aboveCapacity", "tooManyDigits" or "tooManyDecimals".
 */
export function validateValue(meter, value) {
  if (isTank(meter) && Number(value) > Number(getFullLevel(meter))) {
    return { code: "aboveCapacity", limit: getFullLevel(meter) };
  }

  const [integerDigits, fractionDigits = ""] = value.split(".");
  if (integerDigits.length > meter.digits) {
    return { code: "tooManyDigits", limit: meter.digits };
  }
  if (fractionDigits.length > meter.decimals) {
    return { code: "tooManyDecimals", limit: meter.decimals };
  }
  return null;
}
