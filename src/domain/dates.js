import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

export const MILLISECONDS_PER_DAY = 86_400_000;
const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns how far the device's time zone is ahead of UTC at the Date `instant`. */
export function getUtcOffsetMs(instant) {
  return -instant.getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
}

/** Returns midnight of a `YYYY-MM-DD` date in the device's time zone. */
export function parseLocalDate(localDate) {
  return parseISO(localDate);
}

/** Returns the `YYYY-MM-DD` date of an instant (Date, milliseconds or ISO instant) in the device's time zone. */
export function toLocalDate(instant) {
  return formatISO(instant, { representation: "date" });
}
