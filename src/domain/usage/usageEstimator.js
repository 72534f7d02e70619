import { MILLISECONDS_PER_DAY } from "../dates";
import { Decimal } from "../decimal";
import { calculateWeightedDays, DAYS_PER_YEAR } from "./seasonalWeight";
import { countDays } from "./timeRange";

export const FULL_WINDOW_MS = DAYS_PER_YEAR * MILLISECONDS_PER_DAY;

/** Solar yield follows the seasons, so the trailing year is repeated day by day. */
function createFeedInEstimator(timeline, window) {
  if (window.endMs - window.startMs < FULL_WINDOW_MS) return null;
  const windowUsage = timeline.measureUsage(window);

  function getTotalAt(instantMs) {
    const yearCount = Math.floor((instantMs - window.startMs) / FULL_WINDOW_MS);
    const endMs = instantMs - yearCount * FULL_WINDOW_MS;
    return timeline
      .measureUsage({ startMs: window.startMs, endMs })
      .plus(windowUsage.times(yearCount));
  }

  return {
    method: "previousYear",
    window,
    windowUsage,
    weightedDays: new Decimal(DAYS_PER_YEAR),
    previousYearUsage: null,
    yearlyUsage: windowUsage,
    estimateUsage: ({ startMs, endMs }) =>
      getTotalAt(endMs).minus(getTotalAt(startMs)),
  };
}

function createWeightedEstimator({
  meter,
  timeline,
  window,
  isSouthernHemisphere,
}) {
  const windowUsage = timeline.measureUsage(window);
  const weightedDays = calculateWeightedDays(
    meter,
    window,
    isSouthernHemisphere,
  );
  const missingDays = Decimal.sub(DAYS_PER_YEAR, weightedDays);
  const previousYearUsage =
    meter.isUsedForHeating &&
    meter.previousYearUsage &&
    missingDays.greaterThan(0)
      ? new Decimal(meter.previousYearUsage)
      : null;

  // The last bill stands in for the part of the year that the window lacks.
  const sample = previousYearUsage
    ? {
        usage: previousYearUsage
          .times(missingDays)
          .dividedBy(DAYS_PER_YEAR)
          .plus(windowUsage),
        dayCount: DAYS_PER_YEAR,
      }
    : { usage: windowUsage, dayCount: weightedDays };

  function scaleSample(dayCount) {
    return sample.usage.times(dayCount).dividedBy(sample.dayCount);
  }

  return {
    method: meter.isUsedForHeating ? "seasonal" : "linear",
    window,
    windowUsage,
    weightedDays,
    previousYearUsage,
    yearlyUsage: scaleSample(DAYS_PER_YEAR),
    estimateUsage: (range) =>
      scaleSample(calculateWeightedDays(meter, range, isSouthernHemisphere)),
  };
}

/**
 * Returns `estimateUsage(range)`, which extrapolates the usage measured in
 * `window`, together with the figures that it rests on. Returns null for a
 * feed-in meter whose window is shorter than 365 days.
 */
export function createUsageEstimator({
  meter,
  timeline,
  window,
  isSouthernHemisphere,
}) {
  return meter.isFeedIn
    ? createFeedInEstimator(timeline, window)
    : createWeightedEstimator({
        meter,
        timeline,
        window,
        isSouthernHemisphere,
      });
}

/** Returns what an estimate rests on. `dailyUsage` is the plain average of `window`. */
export function describeEstimator({
  method,
  window,
  windowUsage,
  previousYearUsage,
}) {
  return {
    method,
    window,
    dailyUsage: windowUsage.dividedBy(countDays(window)),
    usesLastBill: previousYearUsage !== null,
  };
}
