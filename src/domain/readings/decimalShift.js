import { MILLISECONDS_PER_DAY } from "../dates";
import { Decimal } from "../decimal";
import { calculateInterval, findPreviousIndex } from "./intervals";
import { isTank } from "./registers";
import { validateValue } from "./valueValidation";

/** Daily usage, by unit, that a large household reaches in winter. */
export const HIGH_DAILY_USAGE = {
  kWh: 300,
  MWh: 0.3,
  m3: 30,
  l: 1000,
  units: 100,
};
const PLAUSIBLE_INCREASE_FACTOR = 20;
const MAX_SHIFT = 3;

function calculateUsageLimit(meter, readings, previousIndex, takenAt) {
  const previousDailyUsage = calculateInterval(
    meter,
    readings,
    previousIndex,
  )?.dailyUsage;
  const dailyLimit = previousDailyUsage?.greaterThan(0)
    ? previousDailyUsage.times(PLAUSIBLE_INCREASE_FACTOR)
    : new Decimal(HIGH_DAILY_USAGE[meter.unit]);
  const durationMs =
    Date.parse(takenAt) - Date.parse(readings[previousIndex].takenAt);
  return dailyLimit.times(Math.ceil(durationMs / MILLISECONDS_PER_DAY));
}

/** Returns `value` with its decimal mark moved by 1 to `shiftCount` digits in `direction` (±1). */
function listShiftedValues(meter, value, direction, shiftCount) {
  return Array.from({ length: shiftCount }, (_element, index) =>
    value
      .times(Decimal.pow(10, direction * (index + 1)))
      .toDecimalPlaces(meter.decimals, Decimal.ROUND_DOWN),
  );
}

/**
 * Detects a value of `reading` that is probably off by a power of ten: its
 * decimal mark is missing, or a thousands separator was taken for one.
 *
 * Returns the probable value as a decimal string, or null.
 */
export function suggestDecimalShift(meter, storedReadings, reading, register) {
  const previousIndex = findPreviousIndex(storedReadings, reading);
  const previousValue = storedReadings[previousIndex]?.[register.valueKey];
  if (previousValue == null || isTank(meter)) return null;

  const value = new Decimal(reading[register.valueKey]);
  const highestValue = calculateUsageLimit(
    meter,
    storedReadings,
    previousIndex,
    reading.takenAt,
  ).plus(previousValue);

  if (value.greaterThan(highestValue)) {
    const candidates = listShiftedValues(meter, value, -1, MAX_SHIFT).filter(
      (candidate) => candidate.greaterThanOrEqualTo(previousValue),
    );
    const suggestion =
      candidates.find((candidate) =>
        candidate.lessThanOrEqualTo(highestValue),
      ) ?? candidates.at(-1);
    return suggestion?.toString() ?? null;
  }

  if (value.isInteger() || value.greaterThanOrEqualTo(previousValue))
    return null;
  const suggestion = listShiftedValues(meter, value, 1, meter.decimals).find(
    (candidate) =>
      candidate.greaterThanOrEqualTo(previousValue) &&
      candidate.lessThanOrEqualTo(highestValue) &&
      !validateValue(meter, candidate.toString()),
  );
  return suggestion?.toString() ?? null;
}
