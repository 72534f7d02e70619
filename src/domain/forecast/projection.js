import { getBillingPeriod } from "../costs/billingPeriod";
import { summarizeRange } from "../costs/rangeSummary";
import { listMonthIndexes } from "../usage/months";
import { countDays, toInclusiveDates } from "../usage/timeRange";
import { describeEstimator } from "../usage/usageEstimator";
import { summarizeMonth } from "./monthSummary";

const MINIMUM_DATA_DAYS = 60;

/** Whether an estimator rests on under 60 days, elapsed or weighted by season. */
export function hasShortWindow({ window, weightedDays }) {
  return (
    countDays(window).lessThan(MINIMUM_DATA_DAYS) ||
    weightedDays.lessThan(MINIMUM_DATA_DAYS)
  );
}

/** Returns why a usage model cannot project a year, or null if it can. */
export function findProjectionError(model) {
  if (!model) return "needsReading";
  return model.estimator ? null : "needsFullYear";
}

/**
 * Returns the months of the current billing period and their total. A period
 * that starts within a month has 13 months, of which the outer two are partial.
 */
export function projectMonths(model, tariffs, now) {
  const period = getBillingPeriod(model.meter.billingStart, now);
  return {
    basis: describeEstimator(model.estimator),
    isTooEarly: hasShortWindow(model.estimator),
    months: listMonthIndexes(period).map((monthIndex) =>
      summarizeMonth(model, tariffs, monthIndex, period),
    ),
    total: {
      ...summarizeRange(model, tariffs, period),
      ...toInclusiveDates(period),
    },
  };
}
