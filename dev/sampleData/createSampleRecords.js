import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { set } from "date-fns/set";
import { startOfYear } from "date-fns/startOfYear";
import { subMonths } from "date-fns/subMonths";
import { subYears } from "date-fns/subYears";

import { toLocalDate } from "../../src/domain/dates";
import { Decimal } from "../../src/domain/decimal";
import { createMeter } from "../../src/domain/meters/createMeter";
import { DEFAULT_REMINDER } from "../../src/domain/reminders/defaultReminder";

const INTERVAL_COUNT = 24;
const MINUTES_PER_DAY = 1_440;
const PREVIOUS_YEAR_FACTORS = [1.07, 1.02, 1.1, 0.97, 1.05];

/** Returns the `YYYY-MM-DD` date of 1 January, `yearsAgo` years before `now`. */
export function getYearStart(now, yearsAgo) {
  return toLocalDate(startOfYear(subYears(now, yearsAgo)));
}

/** Returns two years of monthly instants that end on the last `readingDay` before `endAt`. */
export function listReadingInstants(readingDay, endAt) {
  const instant = set(endAt, {
    date: readingDay,
    hours: 9,
    minutes: 30,
    seconds: 0,
    milliseconds: 0,
  });
  const lastInstant = instant < endAt ? instant : subMonths(instant, 1);
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) =>
    subMonths(lastInstant, INTERVAL_COUNT - index),
  );
}

/** Returns the usage of the interval that ends at each instant; the first is 0. */
export function listIntervalUsages(instants, dailyUsageByMonth) {
  return instants.map((instant, index) => {
    if (index === 0) return 0;
    const startAt = instants[index - 1];
    const dayCount = differenceInMinutes(instant, startAt) / MINUTES_PER_DAY;
    const isPreviousYear = index <= INTERVAL_COUNT / 2;
    const factor = isPreviousYear
      ? PREVIOUS_YEAR_FACTORS[index % PREVIOUS_YEAR_FACTORS.length]
      : 1;
    return dailyUsageByMonth[startAt.getMonth()] * dayCount * factor;
  });
}

/** Returns a rising counter's value at each instant, ending at `lastValue`. */
function listCounterValues(instants, dailyUsageByMonth, lastValue) {
  const usages = listIntervalUsages(instants, dailyUsageByMonth);
  return usages.map((_, index) =>
    usages.slice(index + 1).reduce((value, usage) => value - usage, lastValue),
  );
}

export function formatCounterValue(meter, value) {
  return new Decimal(value).toDecimalPlaces(meter.decimals).toString();
}

export function createSampleMeter(fields, now) {
  return createMeter({ qrToken: `token-${fields.id}`, ...fields }, now);
}

export function createSampleReading(meter, instant, value) {
  return {
    id: `${meter.id}-${toLocalDate(instant)}`,
    meterId: meter.id,
    takenAt: instant.toISOString(),
    value: formatCounterValue(meter, value),
    source: "manual",
  };
}

export function createCounterReadings(
  meter,
  { dailyUsageByMonth, lastValue, endAt },
) {
  const instants = listReadingInstants(meter.readingDay, endAt);
  const values = listCounterValues(instants, dailyUsageByMonth, lastValue);
  return instants.map((instant, index) =>
    createSampleReading(meter, instant, values[index]),
  );
}

/**
 * Returns the records of one property, shaped like the `upserts` of a commit.
 * Each of `series` is `{ meter, readings, tariffs, advancePayments }`; the ids
 * and references that they lack are added here.
 */
export function createSampleRecords(property, series, now) {
  const createdAt = subMonths(now, INTERVAL_COUNT + 2).toISOString();
  const timestamps = { createdAt, updatedAt: createdAt };

  function completeRecords(meter, idPrefix, records = []) {
    return records.map((record, index) => ({
      id: `${meter.id}-${idPrefix}-${index + 1}`,
      meterId: meter.id,
      ...record,
      ...timestamps,
    }));
  }

  return {
    properties: [{ ...property, ...timestamps }],
    meters: series.map(({ meter }, sortIndex) => ({
      ...meter,
      propertyId: property.id,
      sortIndex,
      ...timestamps,
    })),
    readings: series
      .flatMap(({ readings }) => readings)
      .map((reading) => ({
        ...reading,
        createdAt: reading.takenAt,
        updatedAt: reading.takenAt,
      })),
    tariffs: series
      .flatMap(({ meter, tariffs }) =>
        completeRecords(meter, "tariff", tariffs),
      )
      .map((tariff) => ({ ...tariff, currency: "EUR" })),
    advancePayments: series.flatMap(({ meter, advancePayments }) =>
      completeRecords(meter, "advance", advancePayments),
    ),
    reminders: [{ id: "monthly-reminder", ...DEFAULT_REMINDER, ...timestamps }],
  };
}
