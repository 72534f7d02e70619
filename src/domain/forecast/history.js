import { summarizeRange } from "../costs/rangeSummary";
import { calculatePercentChange } from "../readings/trend";
import { getHistoryRange, listMonthlyUsage } from "../usage/monthlyUsage";
import {
  getMonthIndex,
  getMonthRange,
  listMonthIndexes,
  MONTHS_PER_YEAR,
} from "../usage/months";
import { intersectRanges, toInclusiveDates } from "../usage/timeRange";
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

function compareMonthWithYearBefore(model, tariffs, monthIndex, chartRange) {
  const summary = summarizeMonth(model, tariffs, monthIndex, chartRange);
  const earlierSummary = summarizeMonth(
    model,
    tariffs,
    monthIndex - MONTHS_PER_YEAR,
    chartRange,
  );
  const yearBefore = earlierSummary?.isPartial ? null : earlierSummary;

  return {
    ...summary,
    yearBefore,
    percentChange:
      yearBefore && !summary.isPartial
        ? calculatePercentChange(summary.usage, yearBefore.usage)
        : null,
  };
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
    months: listMonthIndexes(pageRange).map((monthIndex) =>
      compareMonthWithYearBefore(model, tariffs, monthIndex, chartRange),
    ),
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
