import { MILLISECONDS_PER_DAY } from "../dates";
import { Decimal, ZERO } from "../decimal";
import { createCumulativeUsageLookup } from "../readings/cumulativeUsage";
import { isTank, NIGHT_REGISTER } from "../readings/registers";
import { getFullLevel } from "../readings/valueValidation";

const YEAR_MS = 365 * MILLISECONDS_PER_DAY;
const MAX_USAGE_FACTOR = 10;

// The least usage to allow for, as a share of the counter's capacity.
const RELIABLE_RATE_SHARE = "0.001";
const UNRELIABLE_RATE_SHARE = "0.1";

/** Extrapolates the last year of `readings` from the last reading to `takenAt`. */
function estimateUsage(meter, readings, register, takenAt) {
  const endMs = Date.parse(readings.at(-1).takenAt);
  const startIndex = readings.findLastIndex(
    (reading) => endMs - Date.parse(reading.takenAt) >= YEAR_MS,
  );
  const windowReadings = readings.slice(Math.max(startIndex, 0));
  const windowMs = endMs - Date.parse(windowReadings[0].takenAt);
  if (windowMs === 0) return { expectedUsage: ZERO, isReliable: false };

  const getCumulativeUsage = createCumulativeUsageLookup(meter, windowReadings);
  const { usage, nightUsage } = getCumulativeUsage(windowReadings.length - 1);
  const registerUsage =
    register === NIGHT_REGISTER ? nightUsage : usage.minus(nightUsage);
  const isSeasonal = meter.isUsedForHeating || meter.isFeedIn;
  return {
    expectedUsage: registerUsage
      .times(takenAt.getTime() - endMs)
      .dividedBy(windowMs),
    isReliable: !registerUsage.isZero() && (!isSeasonal || windowMs >= YEAR_MS),
  };
}

/**
 * Returns `{ minimum, maximum, expectedValue }` for `register` at the Date
 * `takenAt`. Values continue past 10^digits where a rollover is possible.
 * `expectedValue` is null without an earlier reading.
 */
export function calculatePlausibleRange({
  meter,
  readings,
  register,
  takenAt,
}) {
  const takenAtIso = takenAt.toISOString();
  const earlierReadings = readings.filter(
    (reading) =>
      reading.takenAt < takenAtIso && reading[register.valueKey] != null,
  );
  const previousValue =
    earlierReadings.length > 0
      ? new Decimal(earlierReadings.at(-1)[register.valueKey])
      : null;
  const capacity = Decimal.pow(10, meter.digits);

  // A delivery or a yearly reset can lead to any value.
  if (isTank(meter)) {
    const maximum = new Decimal(getFullLevel(meter));
    return { minimum: ZERO, maximum, expectedValue: previousValue };
  }
  if (!previousValue || meter.type === "heatCostAllocator") {
    return { minimum: ZERO, maximum: capacity, expectedValue: previousValue };
  }

  const { expectedUsage, isReliable } = estimateUsage(
    meter,
    earlierReadings,
    register,
    takenAt,
  );
  const maximumUsage = Decimal.max(
    expectedUsage.times(MAX_USAGE_FACTOR),
    capacity.times(isReliable ? RELIABLE_RATE_SHARE : UNRELIABLE_RATE_SHARE),
  );
  return {
    minimum: previousValue,
    maximum: previousValue.plus(maximumUsage),
    expectedValue: previousValue.plus(expectedUsage),
  };
}
