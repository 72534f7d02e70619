import { subDays } from "date-fns/subDays";

import { getBillingPeriod } from "../costs/billingPeriod";
import { parseLocalDate, toLocalDate } from "../dates";

// `records` are the tariffs or the advance payments of one meter, sorted by `validFrom`.

export function findValidRecord(records, localDate) {
  return records.findLast((record) => record.validFrom <= localDate);
}

/** Before the first of `tariffs` starts, its currency applies. */
export function findTariffCurrency(tariffs, localDate) {
  return (findValidRecord(tariffs, localDate) ?? tariffs[0])?.currency;
}

/** A meter's first record covers the current billing period; a later one starts today. */
export function getDefaultValidFrom(meter, records, now) {
  return toLocalDate(
    records.length === 0
      ? getBillingPeriod(meter.billingStart, now).startMs
      : now,
  );
}

/**
 * Returns `{ record, lastDate, isCurrent, isUpcoming }` for each record, newest
 * first. `lastDate` is inclusive, and null for the newest record.
 */
export function listValidityPeriods(records, now) {
  const today = toLocalDate(now);
  const currentRecord = findValidRecord(records, today);
  return records
    .map((record, index) => {
      const nextRecord = records[index + 1];
      return {
        record,
        lastDate: nextRecord
          ? toLocalDate(subDays(parseLocalDate(nextRecord.validFrom), 1))
          : null,
        isCurrent: record === currentRecord,
        isUpcoming: record.validFrom > today,
      };
    })
    .reverse();
}
