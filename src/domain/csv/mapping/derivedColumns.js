import { mentionsTotal } from "./headerNames";

// The search tries up to 3^n combinations of n columns.
const MAX_COLUMNS = 8;
const MIN_ROWS = 3;
const MAX_ROWS = 12;
// The sums only classify columns, so doubles with a tolerance are enough.
const TOLERANCE = 0.0005;

function hasTotalLabel({ label }) {
  return mentionsTotal(label);
}

/** Returns whether `remainder` is a sum of at least two of `vectors`, each added or subtracted. */
function isCombination(remainder, vectors, termCount = 0) {
  if (termCount >= 2 && remainder.every((value) => Math.abs(value) < TOLERANCE))
    return true;

  return vectors.some((vector, index) =>
    [1, -1].some((sign) =>
      isCombination(
        remainder.map((value, row) => value - sign * vector.values[row]),
        vectors.slice(index + 1),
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
    .map(({ column, label }, index) => ({
      column,
      label,
      values: instants.map((takenAt) => valuesByInstant[index].get(takenAt)),
    }))
    .filter(({ values }) => values.some((value) => value !== 0));
}

/**
 * Returns the columns that are a sum or a difference of other series. Any term
 * of such an equation follows from the others, so the label must say "total" too.
 */
export function findDerivedColumns(seriesList) {
  if (seriesList.length > MAX_COLUMNS || !seriesList.some(hasTotalLabel))
    return [];

  const vectors = alignSeries(seriesList);
  const isDerived = (vector) =>
    isCombination(
      vector.values,
      vectors.filter((other) => other !== vector),
    );
  return vectors
    .filter(hasTotalLabel)
    .filter(isDerived)
    .map(({ column }) => column);
}
