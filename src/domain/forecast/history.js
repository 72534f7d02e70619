import { summarizeRange } from "../costs/rangeSummary";
import { getHistoryRange, listMonthlyUsage } from "../usage/monthlyUsage";
import {
  getMonthIndex,
  getMonthRange,
  listMonthIndexes,
  MONTHS_PER_YEAR,
} from "../usage/months";
import { intersectRanges, toInclusiveDates } from "../usage/timeRange";
import { describeEstimator } from "../usage/usageEstimator";
import { summarizeMonth } from "./monthSummary";

/** The current month is estimated to its end, so that it compares with whole months. */
function getChartRange(model, now) {
  return getHistoryRange(model, getMonthRange(getMonthIndex(now)).endMs);
}

function getPageRange(chartRange, pageIndex) {
  const lastMonthIndex =
    getMonthIndex(chartRange.endMs - 1) - pageIndex * MONTHS_PER_YEAR;
  return intersectRanges(chartRange, {
    startMs: getMonthRange(lastMonthIndex - MONTHS_PER_YEAR + 1).startMs,
    endMs: getMonthRange(lastMonthIndex).endMs,
  });
}

/** Returns null unless readings cover the whole month a year before `monthIndex`. */
function summarizeYearBefore(model, tariffs, monthIndex) {
  const summary = summarizeMonth(
    model,
    tariffs,
    monthIndex - MONTHS_PER_YEAR,
    model.timeline.range,
  );
  return summary?.isPartial ? null : summary;
}

/**
 * Returns up to 12 months of history, oldest first. Page 0 holds the latest
 * months; a `requestedPageIndex` past the oldest page gives the oldest page.
 */
export function calculateHistoryPage(model, tariffs, now, requestedPageIndex) {
  const chartRange = getChartRange(model, now);
  const pageCount = Math.ceil(
    listMonthIndexes(chartRange).length / MONTHS_PER_YEAR,
  );
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const pageRange = getPageRange(chartRange, pageIndex);

  return {
    pageIndex,
    pageCount,
    basis: model.estimator && describeEstimator(model.estimator),
    months: listMonthIndexes(pageRange).map((monthIndex) => ({
      ...summarizeMonth(model, tariffs, monthIndex, chartRange),
      yearBefore: summarizeYearBefore(model, tariffs, monthIndex),
    })),
    total: {
      ...summarizeRange(model, tariffs, pageRange),
      ...toInclusiveDates(pageRange),
    },
  };
}

/** Returns the usage of history page 0, without costs. */
export function calculateRecentMonths(model, now) {
  const pageRange = getPageRange(getChartRange(model, now), 0);
  return listMonthlyUsage(model, pageRange).map((month) => ({
    ...month,
    usage: month.measuredUsage.plus(month.estimatedUsage),
    isEstimated: !month.estimatedUsage.isZero(),
  }));
}

/** Returns the summary of the whole month of `now`, or null if the model cannot estimate. */
export function estimateCurrentMonth(model, tariffs, now) {
  if (!model.estimator) return null;
  const monthIndex = getMonthIndex(now);
  return summarizeMonth(model, tariffs, monthIndex, getMonthRange(monthIndex));
}
