import { addYears } from "date-fns/addYears";

import { summarizeMeasuredRange } from "../costs/rangeSummary";
import { toLocalDate } from "../dates";
import { calculatePercentChange } from "../readings/trend";
import {
  countDays,
  fromInclusiveDates,
  getRangeYearBefore,
  hasSameDates,
  intersectRanges,
  toInclusiveDates,
  toTimeRange,
} from "../usage/timeRange";

const UNCOVERED_SIDE = {
  coverage: "none",
  coveredDates: null,
  usage: null,
  energy: null,
  dailyUsage: null,
};

/** Comparisons use measured usage only; `coverage` says how much of `range` that is. */
function measureSide(model, range) {
  const dates = toInclusiveDates(range);
  const summary = summarizeMeasuredRange(model, [], range);
  if (!summary) return { ...dates, ...UNCOVERED_SIDE };

  return {
    ...dates,
    coverage: hasSameDates(summary.range, range) ? "full" : "partial",
    coveredDates: toInclusiveDates(summary.range),
    usage: summary.usage,
    energy: summary.energy,
    dailyUsage: summary.usage.dividedBy(countDays(summary.range)),
  };
}

function compareSides(current, previous) {
  if (!current.usage || !previous.usage) {
    return {
      current,
      previous,
      difference: null,
      percentChange: null,
      dailyPercentChange: null,
    };
  }
  return {
    current,
    previous,
    difference: current.usage.minus(previous.usage),
    percentChange: calculatePercentChange(current.usage, previous.usage),
    dailyPercentChange: calculatePercentChange(
      current.dailyUsage,
      previous.dailyUsage,
    ),
  };
}

/** Compares two inclusive `{ firstDate, lastDate }` ranges; `previousDates` is the reference. */
export function compareDateRanges(model, currentDates, previousDates) {
  return compareSides(
    measureSide(model, fromInclusiveDates(currentDates)),
    measureSide(model, fromInclusiveDates(previousDates)),
  );
}

/** Returns the measured time that was also measured a year before, or null if there is none. */
export function findComparableRange({ timeline: { range } }) {
  return intersectRanges(
    range,
    toTimeRange(addYears(range.startMs, 1), range.endMs),
  );
}

/** Returns the calendar years that readings cover at least in part, newest first. */
export function listMeasuredYears({ timeline }) {
  const firstYear = new Date(timeline.range.startMs).getFullYear();
  const lastYear = new Date(timeline.range.endMs - 1).getFullYear();
  return Array.from(
    { length: lastYear - firstYear + 1 },
    (_, offset) => lastYear - offset,
  );
}

/**
 * Compares `year` with the same dates of the year before. Both sides are
 * narrowed to the dates that readings cover in both years, if there are any.
 */
export function compareYears(model, year) {
  const yearRange = toTimeRange(new Date(year, 0), new Date(year + 1, 0));
  const comparableRange = findComparableRange(model);
  const range =
    (comparableRange && intersectRanges(yearRange, comparableRange)) ??
    intersectRanges(yearRange, model.timeline.range) ??
    yearRange;

  return {
    ...compareSides(
      measureSide(model, range),
      measureSide(model, getRangeYearBefore(range)),
    ),
    isPartialYear: !hasSameDates(range, yearRange),
  };
}

function measureReadingPeriod(model, readings, readingIndex) {
  const endAt = readings[readingIndex].takenAt;
  const range = toTimeRange(readings[readingIndex - 1].takenAt, endAt);
  // A period is named after its readings, also when the later one is at midnight.
  return { ...measureSide(model, range), lastDate: toLocalDate(endAt) };
}

/**
 * Compares the periods that end at `readings[currentIndex]` and at
 * `readings[previousIndex]`. Returns null if either period does not exist.
 */
export function compareReadingPeriods(
  model,
  readings,
  currentIndex,
  previousIndex,
) {
  const hasPeriod = (index) => index >= 1 && index < readings.length;
  if (!hasPeriod(currentIndex) || !hasPeriod(previousIndex)) return null;

  return compareSides(
    measureReadingPeriod(model, readings, currentIndex),
    measureReadingPeriod(model, readings, previousIndex),
  );
}
