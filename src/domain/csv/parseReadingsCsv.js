import { runTask, scaleProgress } from "../tasks";
import { createMapping } from "./mapping/columnFormats";
import { suggestMapping } from "./mapping/suggestMapping";
import { collectSeries, sortErrorsByLine } from "./parsing/series";
import { readTable } from "./parsing/table";
import { findSeriesWarning, isLeftOut } from "./seriesWarnings";

/**
 * A task that parses CSV `text` with `mapping`, or with the suggested mapping.
 * Returns `{ table, mapping, series, errors, blankRowCount }`, or `{ error }`
 * if the file as a whole is unusable.
 */
export function* analyzeCsv(text, { language, now, mapping: givenMapping }) {
  const { table, error } = yield* scaleProgress(readTable(text), 0, 0.25);
  if (error) return { error };

  const mapping =
    givenMapping ??
    (yield* scaleProgress(
      suggestMapping(table, { language, now }),
      0.25,
      0.35,
    ));
  const result = yield* scaleProgress(
    collectSeries(table, mapping, now),
    0.35,
    1,
  );
  if (result.error) return result;
  if (result.series.length === 0 && result.errors.length === 0)
    return { error: { code: "noReadings" } };
  return { table, mapping, ...result };
}

/** Like `analyzeCsv`, for a `table` with the user's `roles`, and `answers` that map a column to its format. */
export function* remapTable(table, { roles, answers, language, now }) {
  const detected = yield* scaleProgress(
    createMapping(table, roles, { language, now }),
    0,
    0.15,
  );
  const mapping = { ...detected, formats: { ...detected.formats, ...answers } };
  return {
    table,
    mapping,
    ...(yield* scaleProgress(collectSeries(table, mapping, now), 0.15, 1)),
  };
}

/**
 * The synchronous form of `analyzeCsv`. Returns `{ series, errors, questions }`.
 * A series that is left out becomes an error with the code of its warning.
 */
export function parseReadingsCsv(text, options) {
  const { series, errors, mapping, error } = runTask(analyzeCsv(text, options));
  if (error)
    return { series: [], errors: [{ line: 1, ...error }], questions: [] };

  const seriesErrors = series.filter(isLeftOut).map((leftOutSeries) => ({
    line: leftOutSeries.readings[0].line,
    code: findSeriesWarning(leftOutSeries).code,
  }));
  return {
    series: series.filter((candidate) => !isLeftOut(candidate)),
    errors: sortErrorsByLine(errors.concat(seriesErrors)),
    questions: mapping.questions ?? [],
  };
}
