import { buildMeter, buildProperty, buildReading } from "./builders";

/**
 * Returns the records of one property with one meter. `values` maps each
 * reading's `takenAt` to its value; other record lists pass through.
 */
export function buildRecords({ meter, values = {}, ...otherRecords } = {}) {
  return {
    properties: [buildProperty()],
    meters: [buildMeter(meter)],
    readings: Object.entries(values).map(([takenAt, value]) =>
      buildReading({ takenAt, value }),
    ),
    ...otherRecords,
  };
}
