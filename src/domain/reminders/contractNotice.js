import { isLastDayOfMonth } from "date-fns/isLastDayOfMonth";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { subMonths } from "date-fns/subMonths";
import { subWeeks } from "date-fns/subWeeks";

import { parseLocalDate, toLocalDate } from "../dates";
import { countDaysBetween } from "./localDates";

/** The user is notified this many days before the last day to cancel. */
export const CONTRACT_LEAD_DAYS = [30, 3];

/**
 * Returns the last date on which a cancellation reaches the supplier in time,
 * or null without `contractEnd`. Months are counted from month end to month
 * end when the contract ends on one.
 */
export function calculateLastCancellationDate({ contractEnd, noticePeriod }) {
  if (!contractEnd) return null;
  if (!noticePeriod) return contractEnd;

  const endDate = parseLocalDate(contractEnd);
  if (noticePeriod.unit === "weeks")
    return toLocalDate(subWeeks(endDate, noticePeriod.count));

  const earlierDate = subMonths(endDate, noticePeriod.count);
  return toLocalDate(
    isLastDayOfMonth(endDate) ? lastDayOfMonth(earlierDate) : earlierDate,
  );
}

function createContractNotice(meter, today) {
  const lastCancellationDate = calculateLastCancellationDate(meter);
  const daysLeft = countDaysBetween(today, lastCancellationDate);
  return {
    meter,
    lastCancellationDate,
    daysLeft,
    isUrgent: daysLeft <= CONTRACT_LEAD_DAYS[0],
  };
}

/** Returns the contracts that can still be cancelled on `today`, earliest deadline first. */
export function listContractNotices(meters, today) {
  return meters
    .filter((meter) => meter.contractEnd && !meter.deletedAt)
    .map((meter) => createContractNotice(meter, today))
    .filter(({ daysLeft }) => daysLeft >= 0)
    .sort((first, second) => first.daysLeft - second.daysLeft);
}
