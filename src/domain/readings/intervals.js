import { MILLISECONDS_PER_DAY } from "../dates";
import { ZERO } from "../decimal";
import {
  convertToUsageScale,
  MAIN_REGISTER,
  NIGHT_REGISTER,
} from "./registers";
import { calculateTransitionOffset } from "./transitions";

/**
 * The definition of usage on one register between `readings[index - 1]` and
 * `readings[index]`. It is negative when the two readings contradict each other.
 */
export function calculateSignedUsage(meter, readings, index, register) {
  const { valueKey, transitionKey } = register;
  const value = convertToUsageScale(meter, readings[index][valueKey]);
  const previousValue = convertToUsageScale(
    meter,
    readings[index - 1][valueKey],
  );
  const difference = value.minus(previousValue);
  if (!readings[index][transitionKey]) return difference;
  return difference.plus(
    calculateTransitionOffset(meter, readings, index, register),
  );
}

/**
 * Returns the usage of one register up to `readings[index]`, or null for a merge
 * anomaly: two readings at one instant, a missing value or a negative usage.
 */
export function calculateRegisterUsage(meter, readings, index, register) {
  const previous = readings[index - 1];
  const reading = readings[index];
  if (previous.takenAt === reading.takenAt) return null;
  if (previous[register.valueKey] == null) return null;
  if (reading[register.valueKey] == null) return null;

  const usage = calculateSignedUsage(meter, readings, index, register);
  return usage.isNegative() ? null : usage;
}

/**
 * Returns the interval that ends at `readings[index]`, or null if `index` is
 * below 1. `usage` is the sum of `mainUsage` and `nightUsage`. A register
 * with a merge anomaly counts no usage and sets `needsReview`.
 */
export function calculateInterval(meter, readings, index) {
  if (index < 1) return null;

  const mainUsage = calculateRegisterUsage(
    meter,
    readings,
    index,
    MAIN_REGISTER,
  );
  const nightUsage = meter.hasNightRegister
    ? calculateRegisterUsage(meter, readings, index, NIGHT_REGISTER)
    : ZERO;
  const usage = (mainUsage ?? ZERO).plus(nightUsage ?? ZERO);
  const startAt = readings[index - 1].takenAt;
  const endAt = readings[index].takenAt;
  const durationMs = Date.parse(endAt) - Date.parse(startAt);

  return {
    startAt,
    endAt,
    durationMs,
    usage,
    mainUsage: mainUsage ?? ZERO,
    nightUsage: nightUsage ?? ZERO,
    dailyUsage:
      durationMs === 0
        ? ZERO
        : usage.times(MILLISECONDS_PER_DAY).dividedBy(durationMs),
    needsReview: mainUsage === null || nightUsage === null,
  };
}

/** Returns one interval for each pair of adjacent `readings`, oldest first. */
export function calculateIntervals(meter, readings) {
  return readings
    .slice(1)
    .map((_reading, index) => calculateInterval(meter, readings, index + 1));
}

/** Returns the index of the reading that precedes a new or edited one, or -1. */
export function findPreviousIndex(readings, { id, takenAt }) {
  return readings.findLastIndex(
    (reading) => reading.takenAt < takenAt && reading.id !== id,
  );
}
