/** Returns `{ readingCount, startAt, endAt }` of series that each have at least one reading. */
export function summarizeSeries(series) {
  const bounds = series
    .flatMap(({ readings }) => [readings[0].takenAt, readings.at(-1).takenAt])
    .sort();
  return {
    readingCount: series.reduce(
      (count, { readings }) => count + readings.length,
      0,
    ),
    startAt: bounds[0],
    endAt: bounds.at(-1),
  };
}
