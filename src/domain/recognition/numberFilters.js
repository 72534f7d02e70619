import {
  isPercentTank,
  MAIN_REGISTER,
  NIGHT_REGISTER,
} from "../readings/registers";
import { countDigits } from "./numbers";

const UNIT_PATTERNS = {
  kWh: /^kWh$/i,
  MWh: /^MWh$/i,
  m3: /^m[3³²?]?$/i,
  l: /^l[a-z]*$/i,
};
const ENERGY_REGISTER_PATTERN = /^(?:1-0:)?([12])[.,]8[.,](\d)$/;
const MIN_METER_NUMBER_SUFFIX_LENGTH = 6;
const YEAR_PATTERN = /^(19[5-9]|20[0-5])\d$/;
const YEAR_TOLERANCE = 100;
const SEGMENT_TEST_PATTERN = /^(8[.,]?){4,}$/;
const DIAL_FACTOR_PATTERN = /^0[.,]0*1$/;
const DAY_AND_MONTH_PATTERN = /^\d\d[.,]\d\d$/;

/**
 * Text directly beside a number is a caption or a misread digit. Such a number
 * is a reading only if no digit can be missing on that side.
 */
export function isFragment(number, meter) {
  if (number.unit === "%") return false;
  const digitCount = countDigits(number);
  return (
    (number.hasTextBefore && digitCount < meter.digits + meter.decimals) ||
    (number.hasTextAfter && digitCount < meter.digits)
  );
}

/** A display's segment test, the factor printed on a dial, or an allocator's billing date. */
export function isFixedText({ text }, meter) {
  return (
    SEGMENT_TEST_PATTERN.test(text) ||
    DIAL_FACTOR_PATTERN.test(text) ||
    (meter.type === "heatCostAllocator" && DAY_AND_MONTH_PATTERN.test(text))
  );
}

export function hasOtherUnit({ unit }, meter) {
  if (!unit) return false;
  return isPercentTank(meter)
    ? unit !== "%"
    : !UNIT_PATTERNS[meter.unit]?.test(unit);
}

/**
 * Register 1.8.x counts import and 2.8.x export; x is the rate, or 0 for the
 * total. Grid operators differ on whether rate 1 is day or night, so both pass.
 */
export function hasOtherLabel({ label }, meter, register) {
  if (!label || /^T[12]$/i.test(label)) return false;

  if (/^[HN]T$/i.test(label)) {
    const labelledRegister = /^NT$/i.test(label)
      ? NIGHT_REGISTER
      : MAIN_REGISTER;
    return Boolean(meter.hasNightRegister) && labelledRegister !== register;
  }

  const [, direction, rate] = ENERGY_REGISTER_PATTERN.exec(label) ?? [];
  if (direction !== (meter.isFeedIn ? "2" : "1")) return true;
  return Boolean(meter.hasNightRegister) && rate === "0";
}

export function isMeterNumber({ text, unit }, meter) {
  if (unit || !meter.number) return false;
  const numberDigits = meter.number.replace(/\D/g, "");
  return (
    text === numberDigits ||
    (text.length >= MIN_METER_NUMBER_SUFFIX_LENGTH &&
      numberDigits.endsWith(text))
  );
}

/** A counter can show 2019 too: with its unit, or near `expectedValue`. */
export function isYear({ text, unit }, expectedValue) {
  if (unit || !YEAR_PATTERN.test(text)) return false;
  return (
    !expectedValue ||
    expectedValue.minus(text).abs().greaterThan(YEAR_TOLERANCE)
  );
}
