import { summarizeMeasuredRange } from "../costs/rangeSummary";
import { toLocalDate } from "../dates";
import { Decimal } from "../decimal";
import { summarizeMonth } from "../forecast/monthSummary";
import { getRegisters, isMonotonicStep } from "../readings/registers";
import { mapItems } from "../tasks";
import { listMonthIndexes } from "../usage/months";
import { countDays, fromInclusiveDates, toTimeRange } from "../usage/timeRange";
import { createUsageModel } from "../usage/usageModel";
import { findReadingIndexAt } from "../usage/usageTimeline";

/**
 * Returns the instants that bound `dates`, limited to the time that `readings`
 * cover, or null if they cover none of it. A reading on the first or last date
 * replaces midnight, so that usage between two handover readings is exact.
 */
function findReportedRange(readings, dates) {
  if (dates.firstDate > dates.lastDate) return null;

  const { startMs, endMs } = fromInclusiveDates(dates);
  const firstIndex = findReadingIndexAt(readings, startMs - 1) + 1;
  const lastIndex = findReadingIndexAt(readings, endMs);
  const first = readings[firstIndex];
  const last = readings[lastIndex];
  if (!first || Date.parse(readings[0].takenAt) >= endMs) return null;

  const startsAtReading =
    firstIndex === 0 || toLocalDate(first.takenAt) === dates.firstDate;
  const endsAtReading =
    last === readings.at(-1) || toLocalDate(last.takenAt) === dates.lastDate;
  return toTimeRange(
    startsAtReading ? first.takenAt : startMs,
    endsAtReading ? last.takenAt : endMs,
  );
}

/** Returns null across a transition or a merge anomaly, whose time is unknown. */
function interpolateValue(
  meter,
  [earlier, later],
  { valueKey, transitionKey },
  instantMs,
) {
  if (
    later[transitionKey] ||
    !isMonotonicStep(meter, earlier[valueKey], later[valueKey])
  )
    return null;

  const { startMs, endMs } = toTimeRange(earlier.takenAt, later.takenAt);
  return Decimal.sub(later[valueKey], earlier[valueKey])
    .times(instantMs - startMs)
    .dividedBy(endMs - startMs)
    .plus(earlier[valueKey])
    .toDecimalPlaces(meter.decimals)
    .toString();
}

function getBoundary(meter, readings, instantMs, date) {
  const index = findReadingIndexAt(readings, instantMs);
  const reading = readings[index];
  const isInterpolated = Date.parse(reading.takenAt) !== instantMs;
  return {
    index,
    isInterpolated,
    date: isInterpolated ? date : toLocalDate(reading.takenAt),
    values: getRegisters(meter).map((register) =>
      isInterpolated
        ? interpolateValue(
            meter,
            [reading, readings[index + 1]],
            register,
            instantMs,
          )
        : reading[register.valueKey],
    ),
  };
}

/** `meter.number` is today's; a later replacement holds the number at `readings[index]`. */
function findMeterNumber(meter, readings, index) {
  const replacement = readings
    .slice(index + 1)
    .find(({ transition }) => transition?.kind === "replacement");
  return replacement ? replacement.transition.oldNumber : meter.number;
}

/**
 * Returns what a report says about one meter for the inclusive `dates`, or null
 * if no reading covers them. Nothing is extrapolated beyond the readings.
 *
 * `start` and `end` have a `date` and one of `values` per register. The figures
 * rest on the readings from `firstIndex` to `lastIndex`. `summary` and
 * `dailyUsage` are null if the period holds a single reading.
 */
export function summarizeMeterPeriod({ meter, readings, tariffs }, dates) {
  const range = findReportedRange(readings, dates);
  if (!range) return null;

  const start = getBoundary(meter, readings, range.startMs, dates.firstDate);
  const end = getBoundary(meter, readings, range.endMs, dates.lastDate);
  const model = createUsageModel(meter, readings);
  const summary = summarizeMeasuredRange(model, tariffs, range);
  const lastIndex = end.isInterpolated ? end.index + 1 : end.index;
  return {
    start,
    end,
    firstIndex: start.index,
    lastIndex,
    meterNumber: findMeterNumber(meter, readings, lastIndex),
    transitionReadings: readings
      .slice(start.index + 1, lastIndex + 1)
      .filter((reading) => reading.transition || reading.nightTransition),
    isPartial: start.date > dates.firstDate || end.date < dates.lastDate,
    isInterpolated: start.isInterpolated || end.isInterpolated,
    model,
    summary,
    dailyUsage: summary && summary.usage.dividedBy(countDays(range)),
  };
}

/** A task that returns the summary of each month of a `period` that has a `summary`. */
export function summarizePeriodMonths({ model, summary: { range } }, tariffs) {
  return mapItems(listMonthIndexes(range), (monthIndex) =>
    summarizeMonth(model, tariffs, monthIndex, range),
  );
}
