function addNightValue(reading, nightReading) {
  const joined = { ...reading, nightValue: nightReading.value };
  if (nightReading.transition) joined.nightTransition = nightReading.transition;
  if (reading.beforeEvent) {
    joined.beforeEvent = addNightValue(
      reading.beforeEvent,
      nightReading.beforeEvent ?? nightReading,
    );
  }
  return joined;
}

/**
 * Adds `nightReadings` to the `dayReadings` of the same instant as `nightValue`.
 * Returns `{ readings, errors }`; a night value without a day value is an error.
 */
export function joinRegisters(dayReadings, nightReadings) {
  const unmatched = new Map(
    nightReadings.map((reading) => [reading.takenAt, reading]),
  );
  const readings = dayReadings.map((reading) => {
    const nightReading = unmatched.get(reading.takenAt);
    unmatched.delete(reading.takenAt);
    return nightReading ? addNightValue(reading, nightReading) : reading;
  });
  const errors = [...unmatched.values()].map(({ line }) => ({
    line,
    code: "missingRegisterValue",
  }));
  return { readings, errors };
}
