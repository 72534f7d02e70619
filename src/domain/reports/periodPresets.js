import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";

import { getBillingPeriod } from "../costs/billingPeriod";
import { toLocalDate } from "../dates";
import { MONTHS_PER_YEAR } from "../usage/months";
import { toInclusiveDates } from "../usage/timeRange";

/**
 * Returns `{ firstDate, lastDate }` by preset name. `billingStart` (a date) and
 * `firstReadingAt` (an instant) are optional, and each adds a preset.
 */
export function getPeriodPresets({ now, billingStart, firstReadingAt }) {
  const today = toLocalDate(now);
  const year = now.getFullYear();
  const presets = {
    lastTwelveMonths: {
      firstDate: toLocalDate(startOfMonth(subMonths(now, MONTHS_PER_YEAR - 1))),
      lastDate: today,
    },
    thisYear: { firstDate: `${year}-01-01`, lastDate: today },
    lastYear: { firstDate: `${year - 1}-01-01`, lastDate: `${year - 1}-12-31` },
  };

  if (billingStart) {
    const { startMs } = getBillingPeriod(billingStart, now);
    presets.lastBillingYear = toInclusiveDates(
      getBillingPeriod(billingStart, startMs - 1),
    );
  }
  if (firstReadingAt) {
    presets.allReadings = {
      firstDate: toLocalDate(firstReadingAt),
      lastDate: today,
    };
  }
  return presets;
}
