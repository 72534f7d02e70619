import { toLocalDate } from "../dates";
import { findValidRecord } from "../tariffs/validity";

/** Returns the tariff that prices `instant`. The earliest one also prices the time before its `validFrom`. */
export function findTariff(tariffs, instant) {
  return findValidRecord(tariffs, toLocalDate(instant)) ?? tariffs[0];
}
