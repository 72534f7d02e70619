/** The kinds of record, by their key in the state and in a backup. A type comes after the type that it refers to. */
export const RECORD_TYPES = [
  "properties",
  "meters",
  "readings",
  "tariffs",
  "advancePayments",
  "reminders",
];
