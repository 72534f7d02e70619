/** Returns the first reading after `takenAt` that records a replacement. */
export function findLaterReplacement(readings, { id, takenAt }) {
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
