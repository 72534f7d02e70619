import { isPercentTank } from "../../readings/registers";
import { findMeterType } from "../mapping/meterKeywords";
import { findStatedUnit } from "./newMeterFields";

/** Returns a predicate for the meters that have the type and the unit that `series` states, if any. */
export function createCompatibilityCheck(series) {
  const type = findMeterType(series.meterFields.type ?? "");
  const unit = findStatedUnit(series);
  return (meter) =>
    (!type || type === meter.type) &&
    (!unit || unit === (isPercentTank(meter) ? "percent" : meter.unit));
}

export function normalizeName(name) {
  return name.trim().toLowerCase();
}

/**
 * Returns `findMeter(series, name)`: the meter that the file identifies by its
 * id, or the only one of that name whose property and number do not differ.
 */
export function createMeterLookup({ meters, properties }) {
  const metersById = new Map(meters.map((meter) => [meter.id, meter]));
  const propertyNames = new Map(
    properties.map(({ id, name }) => [id, normalizeName(name)]),
  );
  const metersByName = new Map();
  for (const meter of meters) {
    const name = normalizeName(meter.name);
    if (!metersByName.has(name)) metersByName.set(name, []);
    metersByName.get(name).push(meter);
  }

  return function findMeter(
    { meterFields: { id, propertyName, number } },
    name,
  ) {
    if (metersById.has(id)) return metersById.get(id);
    const statedProperty = propertyName && normalizeName(propertyName);
    const namesakes = (metersByName.get(normalizeName(name)) ?? []).filter(
      (meter) =>
        (!statedProperty ||
          statedProperty === propertyNames.get(meter.propertyId)) &&
        (!number || !meter.number || number === meter.number),
    );
    return namesakes.length === 1 ? namesakes[0] : undefined;
  };
}

/** Zero is a common value on unrelated meters, so it identifies nothing. */
function pickProbes({ readings }) {
  const probes = new Set([
    readings[0],
    readings[Math.floor(readings.length / 2)],
    readings.at(-1),
  ]);
  return [...probes].filter(({ value }) => value !== "0");
}

/**
 * Returns, for each series, the `{ meter, valueKey }` of the register that
 * already holds most of a few of its readings, or undefined. This recognises a
 * file that was imported before, whatever its meters are called now.
 */
export function findOverlappingRegisters(
  seriesList,
  { meters, readingsByMeterId },
) {
  const probeLists = seriesList.map(pickProbes);
  const instants = new Set(probeLists.flat().map(({ takenAt }) => takenAt));
  const registersByProbe = new Map();

  for (const meter of meters) {
    const registers = ["value", "nightValue"].map((valueKey) => ({
      meter,
      valueKey,
    }));
    for (const reading of readingsByMeterId[meter.id] ?? []) {
      if (!instants.has(reading.takenAt)) continue;
      for (const register of registers) {
        registersByProbe.set(
          `${reading.takenAt} ${reading[register.valueKey]}`,
          register,
        );
      }
    }
  }

  return probeLists.map((probes) => {
    const matches = probes.map(({ takenAt, value }) =>
      registersByProbe.get(`${takenAt} ${value}`),
    );
    return matches.find(
      (match) =>
        match &&
        matches.filter((other) => other === match).length * 2 >= probes.length,
    );
  });
}
