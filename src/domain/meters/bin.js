import { MILLISECONDS_PER_DAY } from "../dates";

export const BIN_RETENTION_DAYS = 30;

/** Returns the started days, from 0 to 30, until a binned meter is purged. */
export function getDaysUntilPurge(meter, now) {
  const elapsedDays =
    (now.getTime() - Date.parse(meter.deletedAt)) / MILLISECONDS_PER_DAY;
  const remainingDays = Math.ceil(BIN_RETENTION_DAYS - elapsedDays);
  return Math.min(Math.max(remainingDays, 0), BIN_RETENTION_DAYS);
}

export function isDueForPurge(meter, now) {
  return Boolean(meter.deletedAt) && getDaysUntilPurge(meter, now) === 0;
}
