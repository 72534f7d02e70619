import { getUtcOffsetMs, MILLISECONDS_PER_DAY } from "../dates";
import { Decimal, sumDecimals } from "../decimal";
import { intersectRanges } from "../usage/timeRange";
import { listBillingPeriods } from "./billingPeriod";

function toWallClockMs(instantMs) {
  return instantMs + getUtcOffsetMs(new Date(instantMs));
}

/** A day with a daylight-saving change counts as one day, as it does on a bill. */
export function countCalendarDays({ startMs, endMs }) {
  const durationMs = Math.max(0, toWallClockMs(endMs) - toWallClockMs(startMs));
  return new Decimal(durationMs).dividedBy(MILLISECONDS_PER_DAY);
}

/** Returns the pro rata charge. A whole billing period costs exactly `standingChargeYear`. */
export function calculateStandingCharge(
  standingChargeYear,
  billingStart,
  range,
) {
  return sumDecimals(
    listBillingPeriods(billingStart, range).map((period) =>
      countCalendarDays(intersectRanges(period, range))
        .times(standingChargeYear)
        .dividedBy(countCalendarDays(period)),
    ),
  );
}
