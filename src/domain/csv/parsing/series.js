import { forEachItem, scaleProgress } from "../../tasks";
import { MAX_CSV_READINGS, TOO_MANY_READINGS } from "../limits";
import { isOwnFormat, listValueColumns } from "../mapping/columnRoles";
import { classifyQuantityLabel } from "../mapping/headerNames";
import { findMeterType, mentionsTank } from "../mapping/meterKeywords";
import { createRowParser } from "./rowParser";
import { detectTrend } from "./seriesTrend";
import { mergeSimultaneousReadings } from "./simultaneousReadings";

export function compareByTakenAt(left, right) {
  if (left.takenAt === right.takenAt) return 0;
  return left.takenAt < right.takenAt ? -1 : 1;
}

export function sortErrorsByLine(errors) {
  return errors.sort((left, right) => left.line - right.line);
}

function buildSeriesName({ name, type, number }, label, valueColumnCount) {
  const meterName = name ?? [type, number].filter(Boolean).join(" ");
  return meterName && valueColumnCount === 1
    ? meterName
    : `${meterName} ${label}`.trim();
}

/** Sparse readings of a tank or an allocator go up and down too, so their names overrule "fluctuating". */
function classifySeries(
  { readings, meterFields, deliveriesByKey },
  name,
  label,
  roles,
) {
  if (isOwnFormat(roles))
    return meterFields.tankCapacity ? "falling" : "rising";

  const trend = detectTrend(readings, label, deliveriesByKey.size);
  if (classifyQuantityLabel(label) === "usage") return trend;

  const type = findMeterType(meterFields.type ?? name);
  if (type === "heatCostAllocator") return "rising";
  if (type === "heatingOil" && (mentionsTank(name) || trend === "fluctuating"))
    return "falling";
  return !type && mentionsTank(name) && trend === "fluctuating"
    ? "falling"
    : trend;
}

/**
 * A task that reads the rows of `table` with `mapping`. Returns `{ error }` or
 * `{ series, errors, blankRowCount }`. A series is the sorted readings of one
 * meter in one column: `{ name, label, column, meterFields, trend, readings,
 * deliveries }`.
 */
export function* collectSeries(table, mapping, now) {
  const { parseRow, output } = createRowParser(table, mapping, now);
  const rowTask = forEachItem(table.rows, (row) => {
    if (output.valueCount <= MAX_CSV_READINGS) parseRow(row);
  });
  yield* scaleProgress(rowTask, 0, 0.9);
  if (output.valueCount > MAX_CSV_READINGS) return { error: TOO_MANY_READINGS };

  const valueColumnCount = listValueColumns(mapping.roles).length;
  const errorLists = [output.errors];
  const series = [];
  for (const rawSeries of output.seriesByKey.values()) {
    if (rawSeries.readings.length === 0) continue;
    const { column, meterFields } = rawSeries;
    const label = table.labels[column];
    const name = buildSeriesName(meterFields, label, valueColumnCount);

    rawSeries.readings.sort(compareByTakenAt);
    const trend = classifySeries(rawSeries, name, label, mapping.roles);
    const { readings, errors } = mergeSimultaneousReadings(
      rawSeries.readings,
      trend,
    );
    const deliveries = [...rawSeries.deliveriesByKey.values()].sort(
      compareByTakenAt,
    );
    series.push({
      name,
      label,
      column,
      meterFields,
      trend,
      readings,
      deliveries,
    });
    errorLists.push(errors);
    yield 0.9 + (0.1 * series.length) / output.seriesByKey.size;
  }

  return {
    series: series.sort((left, right) => left.column - right.column),
    errors: sortErrorsByLine(errorLists.flat()),
    blankRowCount: output.blankRowCount,
  };
}
