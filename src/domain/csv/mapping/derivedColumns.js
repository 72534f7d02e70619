// The search tries up to 3^n combinations of n columns.
const MAX_COLUMNS = 8;
const MIN_ROWS = 3;
const MAX_ROWS = 12;
// The sums only classify columns, so doubles with a tolerance are enough.
const TOLERANCE = 0.0005;

/** Returns whether `remainder` is a sum of at least two of `vectors`, each multiplied by one of `signs`. */
function isCombination(remainder, vectors, signs, termCount = 0) {
  if (termCount >= 2 && remainder.every((value) => Math.abs(value) < TOLERANCE))
    return true;

  return vectors.some((vector, index) =>
    signs.some((sign) =>
      isCombination(
        remainder.map((value, row) => value - sign * vector.values[row]),
        vectors.slice(index + 1),
        signs,
        termCount + 1,
      ),
    ),
  );
}

/** Returns each series' values at the instants that all share. All-zero series are left out. */
function alignSeries(seriesList) {
  const valuesByInstant = seriesList.map(
    ({ readings }) =>
      new Map(readings.map(({ takenAt, value }) => [takenAt, Number(value)])),
  );
  const instants = [...valuesByInstant[0].keys()]
    .filter((takenAt) => valuesByInstant.every((values) => values.has(takenAt)))
    .slice(-MAX_ROWS);
  if (instants.length < MIN_ROWS) return [];

  return seriesList
    .map(({ column }, index) => ({
      column,
      values: instants.map((takenAt) => valuesByInstant[index].get(takenAt)),
    }))
    .filter(({ values }) => values.some((value) => value !== 0));
}

/** Returns the columns that are a total of other series, or a balance of those to their left. */
export function findDerivedColumns(seriesList) {
  if (seriesList.length < 3 || seriesList.length > MAX_COLUMNS) return [];

  const vectors = alignSeries(seriesList);
  const totals = vectors.filter((vector) =>
    isCombination(
      vector.values,
      vectors.filter((other) => other !== vector),
      [1],
    ),
  );
  const parts = vectors.filter((vector) => !totals.includes(vector));
  const balances = parts.filter((vector, index) =>
    isCombination(vector.values, parts.slice(0, index), [1, -1]),
  );
  return [...totals, ...balances].map(({ column }) => column);
}
