import { MILLISECONDS_PER_DAY } from "../dates";
import { Decimal, sumDecimals } from "../decimal";
import { intersectRanges } from "../usage/timeRange";
import { listBillingPeriods } from "./billingPeriod";

const MILLISECONDS_PER_MINUTE = 60_000;

function toWallClockMs(instantMs) {
  return (
    instantMs -
    new Date(instantMs).getTimezoneOffset() * MILLISECONDS_PER_MINUTE
  );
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
