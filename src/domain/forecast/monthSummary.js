import { summarizeRange } from "../costs/rangeSummary";
import { getMonthRange, toMonthKey } from "../usage/months";
import {
  hasSameDates,
  intersectRanges,
  toInclusiveDates,
} from "../usage/timeRange";

/**
 * Summarises the part of a month that lies within `bounds`, or returns null if
 * there is none. `isPartial` says that `bounds` cuts off whole days.
 */
export function summarizeMonth(model, tariffs, monthIndex, bounds) {
  const monthRange = getMonthRange(monthIndex);
  const range = intersectRanges(monthRange, bounds);
  if (!range) return null;

  return {
    ...summarizeRange(model, tariffs, range),
    ...toInclusiveDates(range),
    month: toMonthKey(monthIndex),
    isPartial: !hasSameDates(range, monthRange),
  };
}
