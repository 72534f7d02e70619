import { getBillingPeriod } from "../costs/billingPeriod";
import { Decimal } from "../decimal";
import {
  calculateDegreeDayShare,
  calculateWeightedDays,
  DAYS_PER_YEAR,
  listMonthlyDegreeDayShares,
} from "../usage/seasonalWeight";
import { countDays } from "../usage/timeRange";
import { calculateRangeUsage, splitAtReadings } from "../usage/usageModel";
import { findReadingIndexAt } from "../usage/usageTimeline";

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
  const dailyUsage = window.usage.dividedBy(window.dayCount);
  const estimatedDays = countDays(period).minus(measured?.dayCount ?? 0);
  const firstReadingIndex = findReadingIndexAt(
    readings,
    Math.min(window.range.startMs, period.startMs),
  );

  return {
    method,
    readingsUsed: readings.slice(Math.max(firstReadingIndex, 0)),
    monthlyDegreeDayShares: listMonthlyDegreeDayShares(isSouthernHemisphere),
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
