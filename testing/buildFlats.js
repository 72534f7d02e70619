import { buildMeter, buildProperty, buildReading } from "./builders";

/**
 * Returns the property "House" with the meters "Flat 1" to "Flat `meterCount`".
 * `values` maps the `takenAt` of each meter's readings to their value.
 */
export function buildFlats(meterCount, values = {}) {
  const meters = Array.from({ length: meterCount }, (_, index) =>
    buildMeter({
      id: `meter-${index + 1}`,
      name: `Flat ${index + 1}`,
      sortIndex: index,
    }),
  );
  const readings = meters.flatMap(({ id }) =>
    Object.entries(values).map(([takenAt, value]) =>
      buildReading({ meterId: id, takenAt, value }),
    ),
  );
  return { properties: [buildProperty({ name: "House" })], meters, readings };
}
