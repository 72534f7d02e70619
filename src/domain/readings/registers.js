import { Decimal } from "../decimal";

// A register names the reading fields that hold its value and its transition.
export const MAIN_REGISTER = {
  name: "main",
  valueKey: "value",
  transitionKey: "transition",
};
export const NIGHT_REGISTER = {
  name: "night",
  valueKey: "nightValue",
  transitionKey: "nightTransition",
};

export function getRegisters(meter) {
  return meter.hasNightRegister
    ? [MAIN_REGISTER, NIGHT_REGISTER]
    : [MAIN_REGISTER];
}

export function isTank(meter) {
  return meter.measurementMode === "tankLevel";
}

export function isPercentTank(meter) {
  return isTank(meter) && meter.tankLevelUnit === "percent";
}

/** Returns the unit of a reading's value. Usage is always in `meter.unit`. */
export function getValueUnit(meter) {
  return isPercentTank(meter) ? "percent" : meter.unit;
}

/** Returns the litres in a tank at `level`, which is in the meter's `tankLevelUnit`. */
export function convertLevelToLitres(meter, level) {
  return isPercentTank(meter)
    ? Decimal.mul(level, meter.tankCapacity).times("0.01")
    : new Decimal(level);
}

/**
 * Maps a register value to a scale that rises with usage, in the meter's unit:
 * the counter value itself, or the negated content of a tank.
 */
export function convertToUsageScale(meter, value) {
  return isTank(meter)
    ? convertLevelToLitres(meter, value).negated()
    : new Decimal(value);
}

/**
 * Returns whether usage alone leads from `earlierValue` to `laterValue`: a
 * counter has not decreased, a tank level has not increased. False if either
 * value is missing.
 *
 * Values have at most 12 significant digits, which doubles order exactly.
 */
export function isMonotonicStep(meter, earlierValue, laterValue) {
  return isTank(meter)
    ? Number(laterValue) <= Number(earlierValue)
    : Number(laterValue) >= Number(earlierValue);
}
