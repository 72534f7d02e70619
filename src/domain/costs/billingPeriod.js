import { addYears } from "date-fns/addYears";

import { parseLocalDate } from "../dates";
import { toTimeRange } from "../usage/timeRange";

/** Returns the year from the latest anniversary of `billingStart` at or before `instant`. */
export function getBillingPeriod(billingStart, instant) {
  const firstStart = parseLocalDate(billingStart);
  const date = new Date(instant);
  let yearOffset = date.getFullYear() - firstStart.getFullYear();
  if (addYears(firstStart, yearOffset) > date) yearOffset -= 1;

  return toTimeRange(
    addYears(firstStart, yearOffset),
    addYears(firstStart, yearOffset + 1),
  );
}

/** Returns the billing periods that `range` overlaps, ascending. */
export function listBillingPeriods(billingStart, range) {
  const periods = [getBillingPeriod(billingStart, range.startMs)];
  while (periods.at(-1).endMs < range.endMs) {
    periods.push(getBillingPeriod(billingStart, periods.at(-1).endMs));
  }
  return periods;
}
