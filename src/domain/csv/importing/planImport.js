import { DECIMALS_RANGE, DIGITS_RANGE } from "../../meters/limits";
import { createCumulativeUsageLookup } from "../../readings/cumulativeUsage";
import { isTank } from "../../readings/registers";
import { mapTasks } from "../../tasks";
import { sortErrorsByLine } from "../parsing/series";
import { joinRegisters } from "./joinRegisters";
import { fitCounterLayout } from "./newMeterFields";
import { canHaveNightRegister } from "./pairRegisters";
import { planMeterImport } from "./planMeterImport";

const NO_CHANGES = { readings: [], events: [], errors: [], existingCount: 0 };
const WIDEST_LAYOUT = {
  digits: DIGITS_RANGE.max,
  decimals: DECIMALS_RANGE.max,
};

function isMeterTarget({ kind }) {
  return kind === "new" || kind === "existing";
}

/** Returns the code of what the user must change before the series can be imported, or null. */
function findTargetProblem(meter, hasNightValues) {
  if (!meter) return "meterMissing";
  if (isTank(meter) && !meter.tankCapacity) return "capacityRequired";
  if (hasNightValues && !meter.hasNightRegister) return "noNightRegister";
  if (!hasNightValues && meter.hasNightRegister) return "nightSeriesRequired";
  return null;
}

function describeNewMeter(meter, series, readings) {
  return {
    meter: {
      ...meter,
      ...fitCounterLayout(meter.type, series.meterFields, readings),
    },
    usage:
      readings.length > 1
        ? createCumulativeUsageLookup(meter, readings)(readings.length - 1)
            .usage
        : null,
  };
}

function* planSeries({
  series,
  target,
  nightSeries,
  storedMeter,
  storedReadings = [],
}) {
  const isNew = target.kind === "new";
  const joined = nightSeries
    ? joinRegisters(series.readings, nightSeries.readings)
    : { readings: series.readings, errors: [] };
  const hasNightValues =
    Boolean(nightSeries) ||
    joined.readings.some(({ nightValue }) => nightValue);
  const hasNightRegister =
    hasNightValues && canHaveNightRegister(target.newMeter);
  const meter = isNew
    ? {
        ...target.newMeter,
        ...WIDEST_LAYOUT,
        ...(hasNightRegister && { hasNightRegister }),
      }
    : storedMeter;

  const problem = findTargetProblem(meter, hasNightValues);
  if (problem) return { ...NO_CHANGES, meter, problem };

  const { declinedLines } = target;
  const result = yield* planMeterImport({
    meter,
    readings: joined.readings,
    deliveries: series.deliveries,
    isOwnExport: Boolean(series.meterFields.digits),
    storedReadings,
    declinedLines,
  });
  return {
    ...result,
    errors: joined.errors.concat(result.errors),
    ...(isNew ? describeNewMeter(meter, series, result.readings) : { meter }),
  };
}

function sumBy(items, getCount) {
  return items.reduce((total, item) => total + getCount(item), 0);
}

/**
 * A task that works out what importing `seriesList` into `targets` would do.
 *
 * Returns `{ entries, errors, readingCount, existingCount, newMeterCount,
 * hasProblem }`, with
 * one entry per series: `{ meter?, problem?, readings, events, errors,
 * existingCount }`. A "new" target also has its total `usage`, and no meter id yet.
 */
export function* planImport(
  seriesList,
  targets,
  { meters, readingsByMeterId },
) {
  const metersById = new Map(meters.map((meter) => [meter.id, meter]));
  const nightIndexByDayIndex = new Map(
    targets.flatMap(({ kind, dayIndex }, index) =>
      kind === "night" ? [[dayIndex, index]] : [],
    ),
  );

  function* planEntry(index) {
    const target = targets[index];
    if (target.kind === "skip") return NO_CHANGES;
    if (target.kind === "night") {
      const isJoined =
        isMeterTarget(targets[target.dayIndex]) &&
        nightIndexByDayIndex.get(target.dayIndex) === index;
      return isJoined
        ? NO_CHANGES
        : { ...NO_CHANGES, problem: "daySeriesRequired" };
    }
    return yield* planSeries({
      series: seriesList[index],
      target,
      nightSeries: seriesList[nightIndexByDayIndex.get(index)],
      storedMeter: metersById.get(target.meterId),
      storedReadings: readingsByMeterId[target.meterId],
    });
  }

  const entries = yield* mapTasks([...targets.keys()], planEntry);
  const errors = entries.flatMap((entry) =>
    entry.errors.map((error) => ({ ...error, meterName: entry.meter.name })),
  );
  return {
    entries,
    errors: sortErrorsByLine(errors),
    readingCount: sumBy(entries, ({ readings }) => readings.length),
    existingCount: sumBy(entries, ({ existingCount }) => existingCount),
    newMeterCount: entries.filter(
      ({ meter, readings }) => readings.length > 0 && !meter.id,
    ).length,
    hasProblem: entries.some(({ problem }) => problem),
  };
}
