import { toLocalDate } from "../dates";

/** Returns the record in force at `instant`, or undefined. `records` are sorted by `validFrom`. */
export function findValidRecord(records, instant) {
  const localDate = toLocalDate(instant);
  return records.findLast(({ validFrom }) => validFrom <= localDate);
}

/** The earliest tariff also prices the time before its `validFrom`. */
export function findTariff(tariffs, instant) {
  return findValidRecord(tariffs, instant) ?? tariffs[0];
}
