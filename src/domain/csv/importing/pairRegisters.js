import {
  getDayRegisterStem,
  getNightRegisterStem,
} from "../mapping/meterKeywords";

/** A meter has a night register or is a feed-in meter, never both. */
export function canHaveNightRegister({ type, isFeedIn }) {
  return type === "electricity" && !isFeedIn;
}

/** The app's own export states its registers, so its names are not interpreted. */
function getPairKey({ name, meterFields }, getStem) {
  const stem = meterFields.digits ? null : getStem(name);
  return stem === null
    ? null
    : JSON.stringify([meterFields.propertyName, stem]);
}

/**
 * Makes each night series the register of its day series, going by their names
 * or by `overlaps` with a stored meter. The new meter's name loses its "HT".
 */
export function pairRegisters(targets, seriesList, overlaps, fileTitle) {
  const indexesByMeterId = new Map(
    targets.map(({ meterId }, index) => [meterId, index]),
  );
  const dayIndexesByKey = new Map();
  seriesList.forEach((series, index) => {
    const { kind, newMeter } = targets[index];
    const key = getPairKey(series, getDayRegisterStem);
    if (key && kind === "new" && canHaveNightRegister(newMeter))
      dayIndexesByKey.set(key, index);
  });

  function findDayIndex(index) {
    return overlaps[index]?.valueKey === "nightValue"
      ? indexesByMeterId.get(overlaps[index].meter.id)
      : dayIndexesByKey.get(
          getPairKey(seriesList[index], getNightRegisterStem),
        );
  }

  const pairedTargets = [...targets];
  targets.forEach(({ kind, newMeter }, index) => {
    const dayIndex = findDayIndex(index);
    if (kind !== "new" || dayIndex === undefined) return;

    const dayMeter = targets[dayIndex].newMeter;
    const name =
      (getDayRegisterStem(dayMeter.name) ?? dayMeter.name) || fileTitle;
    pairedTargets[dayIndex] = {
      ...targets[dayIndex],
      newMeter: { ...dayMeter, name },
    };
    pairedTargets[index] = { kind: "night", dayIndex, newMeter };
  });
  return pairedTargets;
}
