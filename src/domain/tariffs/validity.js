import { subDays } from "date-fns/subDays";

import { getBillingPeriod } from "../costs/billingPeriod";
import { parseLocalDate, toLocalDate } from "../dates";

// `records` are the tariffs or the advance payments of one meter, sorted by `validFrom`.

export function findValidRecord(records, localDate) {
  return records.findLast((record) => record.validFrom <= localDate);
}

function getPeriodStartDate(meter, instant) {
  return toLocalDate(getBillingPeriod(meter.billingStart, instant).startMs);
}

/** A meter's first record covers the current billing period; a later one starts today. */
export function getDefaultValidFrom(meter, records, now) {
  return records.length === 0
    ? getPeriodStartDate(meter, now)
    : toLocalDate(now);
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

/**
 * Returns the records to update after `billingStart` was corrected. A first
 * record that started with the current billing period must still cover all of it,
 * or the forecast would miss the advances that were due before it.
 */
export function alignFirstRecord(records, { meter, updatedMeter, now }) {
  const [firstRecord] = records;
  if (firstRecord?.validFrom !== getPeriodStartDate(meter, now)) return [];

  const validFrom = getPeriodStartDate(updatedMeter, now);
  return validFrom < firstRecord.validFrom
    ? [{ ...firstRecord, validFrom }]
    : [];
}
