import { calculateWeightedDays } from "../usage/seasonalWeight";
import { toTimeRange } from "../usage/timeRange";
import { calculateInterval } from "./intervals";

const STEADY_LIMIT_PCT = 1;

/** Returns the change from `previous` to `current` in percent, or null if `previous` is 0. */
export function calculatePercentChange(current, previous) {
  if (previous.isZero()) return null;
  return current.minus(previous).times(100).dividedBy(previous);
}

function isChangeAbove(current, previous, limitPct) {
  return current
    .minus(previous)
    .abs()
    .times(100)
    .greaterThan(previous.times(limitPct));
}

/** Returns "more", "less", or "steady" for a change of at most 1%. */
export function getChangeDirection(current, previous) {
  if (!isChangeAbove(current, previous, STEADY_LIMIT_PCT)) return "steady";
  return current.greaterThan(previous) ? "more" : "less";
}

function calculateWeightedUsage(
  meter,
  { startAt, endAt, usage },
  isSouthernHemisphere,
) {
  const range = toTimeRange(startAt, endAt);
  return usage.dividedBy(
    calculateWeightedDays(meter, range, isSouthernHemisphere),
  );
}

function compareIntervals(
  meter,
  interval,
  previousInterval,
  isSouthernHemisphere,
) {
  const current = interval.dailyUsage;
  const previous = previousInterval.dailyUsage;
  const exceedsThreshold = isChangeAbove(
    current,
    previous,
    meter.anomalyThresholdPct,
  );
  const isSeasonal =
    exceedsThreshold &&
    Boolean(meter.isUsedForHeating) &&
    !isChangeAbove(
      calculateWeightedUsage(meter, interval, isSouthernHemisphere),
      calculateWeightedUsage(meter, previousInterval, isSouthernHemisphere),
      meter.anomalyThresholdPct,
    );

  return {
    percentChange: calculatePercentChange(current, previous),
    direction: getChangeDirection(current, previous),
    isUnusual: exceedsThreshold && !isSeasonal,
    isSeasonal,
  };
}

/**
 * Returns `{ reading, interval, previousInterval, trend }` for `readings[index]`,
 * or null if `index` is -1.
 *
 * `trend` is `{ percentChange, direction, isUnusual, isSeasonal }` and compares
 * daily usage. It is null unless both intervals exist and need no review.
 * `isSeasonal` marks a change above the threshold that the season explains.
 */
export function summarizeReading(meter, readings, index, isSouthernHemisphere) {
  if (index < 0) return null;

  const interval = calculateInterval(meter, readings, index);
  const previousInterval = calculateInterval(meter, readings, index - 1);
  const isComparable =
    previousInterval !== null &&
    !previousInterval.needsReview &&
    !interval.needsReview;

  return {
    reading: readings[index],
    interval,
    previousInterval,
    trend: isComparable
      ? compareIntervals(
          meter,
          interval,
          previousInterval,
          isSouthernHemisphere,
        )
      : null,
  };
}
