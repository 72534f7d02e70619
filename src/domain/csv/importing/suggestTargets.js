import { MAX_NAME_LENGTH } from "../../meters/limits";
import { findMeterType } from "../mapping/meterKeywords";
import { isLeftOut } from "../seriesWarnings";
import {
  createCompatibilityCheck,
  createMeterLookup,
  findOverlappingRegisters,
  normalizeName,
} from "./meterMatching";
import { findStatedType, suggestMeterFields } from "./newMeterFields";
import { pairRegisters } from "./pairRegisters";

/*
 * A target says where one series goes:
 *   { kind: "new" }                 a new meter
 *   { kind: "existing", meterId }
 *   { kind: "night", dayIndex }     the night register of the series at `dayIndex`
 *   { kind: "skip" }
 * Every target also has `newMeter`, the fields that "new" uses. They hold a
 * `propertyId`, or the `propertyName` of a property to create.
 */

function createPropertyLookup(properties, fileTitle) {
  const idsByName = new Map(
    properties.map(({ id, name }) => [normalizeName(name), id]),
  );
  return ({ propertyName }) => {
    const propertyId = propertyName
      ? idsByName.get(normalizeName(propertyName))
      : properties[0]?.id;
    return propertyId
      ? { propertyId }
      : { propertyName: propertyName ?? fileTitle };
  };
}

/** Finds the meter that a new user set up before importing its history. */
function findOnlyEmptyMeter(series, { meters, readingsByMeterId }, fileTitle) {
  if (series.meterFields.name) return undefined;
  const type = findStatedType(series, fileTitle);
  const candidates = meters.filter(
    (meter) =>
      !readingsByMeterId[meter.id] && meter.type === (type ?? meter.type),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Returns the title above the table if it names a meter type, else `fileName` without its extension. */
export function getFileTitle({ title }, fileName) {
  const text = findMeterType(title)
    ? title
    : fileName.replace(/(.)\.\w+$/, "$1");
  return text.slice(0, MAX_NAME_LENGTH);
}

/**
 * Returns one target per series. `stored` is `{ properties, meters,
 * readingsByMeterId }` without the bin; `fileTitle` comes from `getFileTitle`.
 */
export function suggestTargets(seriesList, stored, fileTitle) {
  const findMeter = createMeterLookup(stored);
  const findProperty = createPropertyLookup(stored.properties, fileTitle);
  const overlaps = findOverlappingRegisters(seriesList, stored);
  const statedIds = new Set(
    seriesList.map(({ meterFields }) => meterFields.id),
  );
  const usedMeters = new Set();

  function isAvailable(meter, series) {
    if (!meter || usedMeters.has(meter)) return false;
    const belongsToOtherSeries =
      statedIds.has(meter.id) && series.meterFields.id !== meter.id;
    return !belongsToOtherSeries && createCompatibilityCheck(series)(meter);
  }

  const targets = seriesList.map((series, index) => {
    const newMeter = {
      ...suggestMeterFields(
        series,
        seriesList.length === 1 ? fileTitle : `${fileTitle} ${index + 1}`,
      ),
      ...findProperty(series.meterFields),
    };
    if (isLeftOut(series)) return { kind: "skip", newMeter };

    const meter = [
      overlaps[index]?.valueKey === "value" && overlaps[index].meter,
      findMeter(series, newMeter.name),
      seriesList.length === 1 && findOnlyEmptyMeter(series, stored, fileTitle),
    ].find((candidate) => isAvailable(candidate, series));
    if (!meter) return { kind: "new", newMeter };
    usedMeters.add(meter);
    return { kind: "existing", meterId: meter.id, newMeter };
  });

  return pairRegisters(targets, seriesList, overlaps, fileTitle);
}
