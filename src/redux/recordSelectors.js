import { createSelector } from "@reduxjs/toolkit";

import { createRecordComparator } from "./createRecordComparator";

const NO_RECORDS = Object.freeze([]);

// An id can come from a link, so "constructor" must not find an inherited property.
function getOwnValue(valuesById, id) {
  return Object.hasOwn(valuesById, id) ? valuesById[id] : undefined;
}

/** Sorts in place. */
function sortByField(records, field) {
  return records.sort(createRecordComparator(field));
}

function concatRecords(recordLists) {
  // `flat()` takes 30 times as long.
  return [].concat(...recordLists);
}

const selectPropertiesById = (state) => state.properties;
const selectMetersById = (state) => state.meters;
const selectReadingsByMeterId = (state) => state.readings;
const selectTariffsByMeterId = (state) => state.tariffs;
const selectAdvancePaymentsByMeterId = (state) => state.advancePayments;
const selectRemindersById = (state) => state.reminders;

/**
 * The properties in use, oldest first. A deleted one counts while it has an
 * active meter, which another device may have added in the meantime.
 */
export const selectProperties = createSelector(
  [selectPropertiesById, selectMetersById],
  (properties, meters) => {
    const referencedIds = new Set(
      Object.values(meters)
        .filter((meter) => !meter.deletedAt)
        .map((meter) => meter.propertyId),
    );
    return sortByField(
      Object.values(properties).filter(
        ({ id, deletedAt }) => !deletedAt || referencedIds.has(id),
      ),
      "createdAt",
    );
  },
);

export function selectProperty(state, propertyId) {
  return getOwnValue(state.properties, propertyId);
}

/** The meters outside the bin, by `sortIndex`. */
export const selectActiveMeters = createSelector([selectMetersById], (meters) =>
  sortByField(
    Object.values(meters).filter((meter) => !meter.deletedAt),
    "sortIndex",
  ),
);

/** The meters outside the bin, oldest first. */
export const selectActiveMetersByAge = createSelector(
  [selectActiveMeters],
  (meters) => sortByField([...meters], "createdAt"),
);

/** The meters in the bin, most recently deleted first. */
export const selectBinnedMeters = createSelector([selectMetersById], (meters) =>
  sortByField(
    Object.values(meters).filter((meter) => meter.deletedAt),
    "deletedAt",
  ).reverse(),
);

export function selectMeter(state, meterId) {
  return getOwnValue(state.meters, meterId);
}

/** Sorted by `takenAt`. */
export function selectReadings(state, meterId) {
  return getOwnValue(state.readings, meterId) ?? NO_RECORDS;
}

/** Sorted by `validFrom`. */
export function selectTariffs(state, meterId) {
  return getOwnValue(state.tariffs, meterId) ?? NO_RECORDS;
}

/** Sorted by `validFrom`. */
export function selectAdvancePayments(state, meterId) {
  return getOwnValue(state.advancePayments, meterId) ?? NO_RECORDS;
}

/** Oldest first. */
export const selectReminders = createSelector(
  [selectRemindersById],
  (reminders) => sortByField(Object.values(reminders), "createdAt"),
);

/** `meters` and every record that depends on them, shaped like `removals`. Not memoised. */
export function selectMeterRecords(state, meters) {
  const meterIds = new Set(meters.map(({ id }) => id));
  const collectRecords = (selectRecords) =>
    concatRecords(meters.map(({ id }) => selectRecords(state, id)));

  return {
    meters,
    readings: collectRecords(selectReadings),
    tariffs: collectRecords(selectTariffs),
    advancePayments: collectRecords(selectAdvancePayments),
    reminders: selectReminders(state).filter(({ meterId }) =>
      meterIds.has(meterId),
    ),
  };
}

/** Every record, those with `deletedAt` included, shaped like `removals`. */
export const selectAllRecords = createSelector(
  [
    selectPropertiesById,
    selectMetersById,
    selectReadingsByMeterId,
    selectTariffsByMeterId,
    selectAdvancePaymentsByMeterId,
    selectRemindersById,
  ],
  (properties, meters, readings, tariffs, advancePayments, reminders) => ({
    properties: Object.values(properties),
    meters: Object.values(meters),
    readings: concatRecords(Object.values(readings)),
    tariffs: concatRecords(Object.values(tariffs)),
    advancePayments: concatRecords(Object.values(advancePayments)),
    reminders: Object.values(reminders),
  }),
);
