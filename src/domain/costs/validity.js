import { toLocalDate } from "../dates";
import { findValidRecord } from "../tariffs/validity";

/** Returns the tariff that prices `instant`. The earliest one also prices the time before its `validFrom`. */
export function findTariff(tariffs, instant) {
  return findValidRecord(tariffs, toLocalDate(instant)) ?? tariffs[0];
}

export function sortByValidFrom(records) {
  return [...records].sort(
    (first, second) =>
      Date.parse(first.validFrom) - Date.parse(second.validFrom),
  );
}
