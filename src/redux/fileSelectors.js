import { createSelector } from "@reduxjs/toolkit";

import { summarizeRecords } from "../domain/backup/summarizeRecords";
import {
  selectActiveMeters,
  selectAllRecords,
  selectProperties,
} from "./recordSelectors";

const selectReadingsByMeterId = (state) => state.readings;

/** The stored data that a CSV import is matched and validated against. */
export const selectImportContext = createSelector(
  [selectProperties, selectActiveMeters, selectReadingsByMeterId],
  (properties, meters, readingsByMeterId) => ({
    properties,
    meters,
    readingsByMeterId,
  }),
);

/** `{ meter, propertyName, readings }` of each meter outside the bin that has readings. */
export const selectExportableSeries = createSelector(
  [(state) => state.properties, selectActiveMeters, selectReadingsByMeterId],
  (properties, meters, readingsByMeterId) =>
    meters
      .filter((meter) => meter.id in readingsByMeterId)
      .map((meter) => ({
        meter,
        propertyName: properties[meter.propertyId]?.name,
        readings: readingsByMeterId[meter.id],
      })),
);

/** All records but those whose meter no longer exists, which a restore would refuse. */
export const selectBackupRecords = createSelector(
  [selectAllRecords, (state) => state.meters],
  (records, meters) =>
    Object.fromEntries(
      Object.entries(records).map(([recordType, list]) => [
        recordType,
        list.filter(
          ({ meterId }) => meterId === undefined || meterId in meters,
        ),
      ]),
    ),
);

export const selectRecordSummary = createSelector(
  [selectAllRecords],
  summarizeRecords,
);
