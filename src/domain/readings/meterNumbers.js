function findLaterReplacement(readings, { id, takenAt }) {
  return readings.find(
    (reading) =>
      reading.transition?.kind === "replacement" &&
      reading.takenAt > takenAt &&
      reading.id !== id,
  );
}

/** Returns the number of the device on which `reading` was taken, if it is known. */
export function getMeterNumberAt(meter, readings, reading) {
  const laterReplacement = findLaterReplacement(readings, reading);
  return laterReplacement
    ? laterReplacement.transition.oldNumber
    : meter.number;
}

function getReplacement(reading) {
  return reading?.transition?.kind === "replacement"
    ? reading.transition
    : null;
}

/**
 * Returns the meter with the number that it has once `storedReading` becomes
 * `reading`, or null if the number stays. `storedReading` is undefined for an
 * insertion and `reading` for a deletion. Only the latest replacement counts.
 */
export function renumberMeter(meter, readings, storedReading, reading) {
  const storedReplacement = getReplacement(storedReading);
  const replacement = getReplacement(reading);
  if (!storedReplacement && !replacement) return null;
  if (findLaterReplacement(readings, reading ?? storedReading)) return null;
  // The number was changed in the meter editor after the replacement.
  if (storedReplacement && storedReplacement.newNumber !== meter.number)
    return null;

  const { number: currentNumber, ...meterWithoutNumber } = meter;
  const number = replacement
    ? replacement.newNumber
    : storedReplacement.oldNumber;
  if (number === currentNumber) return null;
  return number ? { ...meter, number } : meterWithoutNumber;
}
