import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { summarizeAdvances } from "../costs/advanceSchedule";
import { getBillingPeriod } from "../costs/billingPeriod";
import { roundMoney } from "../costs/money";
import { summarizeMeasuredRange, summarizeRange } from "../costs/rangeSummary";
import { sortByValidFrom } from "../costs/validity";
import { Decimal, ZERO } from "../decimal";
import { toInclusiveDates } from "../usage/timeRange";
import { createUsageModel } from "../usage/usageModel";
import { findProjectionError, hasShortWindow } from "./projection";

const MARGIN = new Decimal("0.15");
const EARLY_MARGIN = new Decimal("0.3");
const STALE_READING_DAYS = 90;

const UNPRICED_BILL = {
  currency: null,
  estimatedUnitPrice: null,
  cost: null,
  balance: null,
  balanceRange: null,
  suggestedAdvance: null,
  amountPerRemainingPayment: null,
};

function calculateUsageRange({ usage, measuredUsage }, margin) {
  const deviation = usage.times(margin);
  return {
    low: Decimal.max(usage.minus(deviation), measuredUsage),
    expected: usage,
    high: usage.plus(deviation),
  };
}

/** Returns the average price of the estimated usage, per unit of the meter. */
function calculateEstimatedUnitPrice(
  model,
  tariffs,
  { cost, estimatedUsage, range },
) {
  if (estimatedUsage.isZero()) return ZERO;
  const measuredCost =
    summarizeMeasuredRange(model, tariffs, range)?.cost.usageCost ?? ZERO;
  return cost.usageCost.minus(measuredCost).dividedBy(estimatedUsage);
}

/** Measured usage is certain, so a deviation is priced like the estimated usage. */
function calculateCostRange(cost, projectedUsage, estimatedUnitPrice) {
  function calculateCostAt(usage) {
    const deviationCost = usage
      .minus(projectedUsage.expected)
      .times(estimatedUnitPrice);
    return roundMoney(
      cost.usageCost.plus(deviationCost).plus(cost.standingCharge),
    );
  }

  // More feed-in lowers the cost, so its ends are in reverse order.
  const ends = [
    calculateCostAt(projectedUsage.low),
    calculateCostAt(projectedUsage.high),
  ];
  return {
    low: Decimal.min(...ends),
    expected: cost.total,
    high: Decimal.max(...ends),
  };
}

/** The advances of a feed-in meter are received, so they count with the opposite sign. */
function settleAdvances(meter, cost, advances) {
  const sign = meter.isFeedIn ? -1 : 1;
  const advanceTotal = advances.total.times(sign);
  const amountToCover = Decimal.max(cost.expected.times(sign), 0);
  const amountLeft = Decimal.max(amountToCover.minus(advances.paid), 0);

  return {
    balance: roundMoney(cost.expected.minus(advanceTotal)),
    balanceRange: {
      low: roundMoney(cost.low.minus(advanceTotal)),
      high: roundMoney(cost.high.minus(advanceTotal)),
    },
    suggestedAdvance: amountToCover.dividedBy(advances.paymentsPerYear).ceil(),
    amountPerRemainingPayment:
      advances.remainingCount > 0
        ? roundMoney(amountLeft.dividedBy(advances.remainingCount))
        : null,
  };
}

/**
 * Forecasts the bill of the billing period that contains `now`. Returns null
 * if usage cannot be projected. Without a price, the money fields are null and
 * `summary.costError` gives the reason. A positive `balance` is to be paid.
 */
export function forecastBillFromModel(model, tariffs, advancePayments, now) {
  if (findProjectionError(model)) return null;

  const { meter } = model;
  const period = getBillingPeriod(meter.billingStart, now);
  const sortedTariffs = sortByValidFrom(tariffs);
  const summary = summarizeRange(model, sortedTariffs, period);
  const isTooEarly = hasShortWindow(model.estimator);
  const margin = isTooEarly ? EARLY_MARGIN : MARGIN;
  const daysSinceReading = differenceInCalendarDays(
    now,
    model.timeline.range.endMs,
  );
  const forecast = {
    period: toInclusiveDates(period),
    method: model.estimator.method,
    summary,
    margin,
    projectedUsage: calculateUsageRange(summary, margin),
    advances: summarizeAdvances(sortByValidFrom(advancePayments), period, now),
    isTooEarly,
    daysSinceReading,
    isReadingStale: daysSinceReading > STALE_READING_DAYS,
  };
  if (!summary.cost) return { ...forecast, ...UNPRICED_BILL };

  const estimatedUnitPrice = calculateEstimatedUnitPrice(
    model,
    sortedTariffs,
    summary,
  );
  const cost = calculateCostRange(
    summary.cost,
    forecast.projectedUsage,
    estimatedUnitPrice,
  );
  return {
    ...forecast,
    currency: summary.cost.currency,
    estimatedUnitPrice,
    cost,
    ...settleAdvances(meter, cost, forecast.advances),
  };
}

/** Like `forecastBillFromModel`, for a caller that has no usage model yet. */
export function forecastBill({
  meter,
  readings,
  tariffs,
  advancePayments,
  now,
  isSouthernHemisphere,
}) {
  const model = createUsageModel(meter, readings, isSouthernHemisphere);
  return forecastBillFromModel(model, tariffs, advancePayments, now);
}
