/** The kinds of record, by their key in the state and in a backup. A type comes after the type that it refers to. */
export const RECORD_TYPES = [
  "properties",
  "meters",
  "readings",
  "tariffs",
  "advancePayments",
  "reminders",
];

/** The record types that are stored as one sorted array per meter, each with its sort field. */
export const SORT_FIELDS_BY_RECORD_TYPE = {
  readings: "takenAt",
  tariffs: "validFrom",
  advancePayments: "validFrom",
};

export function isStoredPerMeter(recordType) {
  return recordType in SORT_FIELDS_BY_RECORD_TYPE;
}
