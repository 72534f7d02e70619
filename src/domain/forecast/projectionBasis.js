import { calculateWeightedDays, DAYS_PER_YEAR } from "../usage/seasonalWeight";
import { countDays } from "../usage/timeRange";
import { splitAtReadings } from "../usage/usageModel";
import { findReadingIndexAt } from "../usage/usageTimeline";

/**
 * Returns every intermediate figure of the usage projected for `period`, so
 * that a user can repeat the calculation. A `yearShare` is the fraction of a
 * year's usage that falls in a range.
 */
export function describeProjection({
  model,
  readings,
  period,
  isSouthernHemisphere,
}) {
  const { meter, timeline, estimator } = model;
  const {
    method,
    window,
    windowUsage,
    weightedDays,
    previousYearUsage,
    yearlyUsage,
  } = estimator;
  const { earlierRange, measuredRange, laterRange } = splitAtReadings(
    model,
    period,
  );

  function describeEstimate(range) {
    return {
      range,
      dayCount: countDays(range),
      yearShare: calculateWeightedDays(
        meter,
        range,
        isSouthernHemisphere,
      ).dividedBy(DAYS_PER_YEAR),
      usage: estimator.estimateUsage(range),
    };
  }

  const windowDays = countDays(window);
  const windowShare = weightedDays.dividedBy(DAYS_PER_YEAR);
  const measuredUsage = timeline.measureUsage(period);
  const unmeasuredDays = countDays(period).minus(
    measuredRange ? countDays(measuredRange) : 0,
  );
  const firstReadingIndex = findReadingIndexAt(
    readings,
    Math.min(window.startMs, period.startMs),
  );

  return {
    method,
    readingsUsed: readings.slice(Math.max(firstReadingIndex, 0)),
    window: {
      range: window,
      dayCount: windowDays,
      yearShare: windowShare,
      usage: windowUsage,
    },
    dailyUsage: windowUsage.dividedBy(windowDays),
    lastBill: previousYearUsage && {
      usage: previousYearUsage,
      yearShare: windowShare.negated().plus(1),
    },
    yearlyUsage,
    earlier: earlierRange && describeEstimate(earlierRange),
    measured: measuredRange && { range: measuredRange, usage: measuredUsage },
    later: laterRange && describeEstimate(laterRange),
    straightLineUsage: windowUsage
      .times(unmeasuredDays)
      .dividedBy(windowDays)
      .plus(measuredUsage),
  };
}
