import { buildReading } from "./builders";

/**
 * Builds readings from `{ [takenAt]: value }`. In place of a value, an entry
 * may hold the reading's fields, such as `{ value, transition }`.
 */
export function buildReadingSeries(entriesByTakenAt, meterId) {
  return Object.entries(entriesByTakenAt).map(([takenAt, entry]) =>
    buildReading({
      meterId,
      takenAt,
      ...(typeof entry === "string" ? { value: entry } : entry),
    }),
  );
}
