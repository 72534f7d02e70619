import { getBillingPeriod } from "../costs/billingPeriod";
import { Decimal } from "../decimal";
import { getMonthRange, listMonthIndexes, toMonthKey } from "../usage/months";
import {
  calculateDegreeDayShare,
  calculateWeightedDays,
  DAYS_PER_YEAR,
  getMonthDegreeDayShare,
} from "../usage/seasonalWeight";
import { countDays, intersectRanges } from "../usage/timeRange";
import { describeEstimator } from "../usage/usageEstimator";
import { calculateRangeUsage, splitAtReadings } from "../usage/usageModel";
import { findReadingIndexAt } from "../usage/usageTimeline";
import { hasShortWindow } from "./projection";

/** Returns the months that `range` overlaps, each with the degree-day share of the whole month. */
function listMonthParts(range, isSouthernHemisphere) {
  return listMonthIndexes(range).map((monthIndex) => {
    const monthRange = getMonthRange(monthIndex);
    return {
      month: toMonthKey(monthIndex),
      monthShare: getMonthDegreeDayShare(monthIndex, isSouthernHemisphere),
      monthDayCount: countDays(monthRange),
      dayCount: countDays(intersectRanges(monthRange, range)),
    };
  });
}

/**
 * Returns every intermediate figure of the usage projected for the current
 * billing period, so that a user can repeat the calculation. A `yearShare` is
 * the fraction of a year's usage that falls in a range.
 */
export function describeProjection({
  model,
  readings,
  now,
  isSouthernHemisphere = false,
}) {
  const { meter, estimator } = model;
  const { method, previousYearUsage, yearlyUsage, estimateUsage } = estimator;
  const period = getBillingPeriod(meter.billingStart, now);
  const { usage, measuredUsage } = calculateRangeUsage(model, period);
  const { earlierRange, measuredRange, laterRange } = splitAtReadings(
    model,
    period,
  );

  function describeRange(range, rangeUsage) {
    return {
      range,
      usage: rangeUsage,
      dayCount: countDays(range),
      monthParts: listMonthParts(range, isSouthernHemisphere),
      degreeDayShare: calculateDegreeDayShare(range, isSouthernHemisphere),
      yearShare: calculateWeightedDays(
        meter,
        range,
        isSouthernHemisphere,
      ).dividedBy(DAYS_PER_YEAR),
    };
  }

  const window = describeRange(estimator.window, estimator.windowUsage);
  const measured = measuredRange && describeRange(measuredRange, measuredUsage);
  const { dailyUsage } = describeEstimator(estimator);
  const estimatedDays = countDays(period).minus(measured?.dayCount ?? 0);
  const firstReadingIndex = findReadingIndexAt(
    readings,
    Math.min(window.range.startMs, period.startMs),
  );

  return {
    method,
    readingsUsed: readings.slice(Math.max(firstReadingIndex, 0)),
    isTooEarly: hasShortWindow(estimator),
    window,
    dailyUsage,
    lastBill: previousYearUsage && {
      usage: previousYearUsage,
      yearShare: Decimal.sub(1, window.yearShare),
    },
    yearlyUsage,
    earlier:
      earlierRange && describeRange(earlierRange, estimateUsage(earlierRange)),
    measured,
    later: laterRange && describeRange(laterRange, estimateUsage(laterRange)),
    usage,
    straightLineUsage: dailyUsage.times(estimatedDays).plus(measuredUsage),
  };
}
