import { addDays } from "date-fns/addDays";
import { addYears } from "date-fns/addYears";
import { isSameDay } from "date-fns/isSameDay";

import { MILLISECONDS_PER_DAY, parseLocalDate, toLocalDate } from "../dates";
import { Decimal } from "../decimal";

// A time range is `{ startMs, endMs }` in epoch milliseconds; `endMs` is exclusive.

/** `startAt` and `endAt` are Dates, epoch milliseconds or ISO instants. */
export function toTimeRange(startAt, endAt) {
  return {
    startMs: new Date(startAt).getTime(),
    endMs: new Date(endAt).getTime(),
  };
}

/** Returns the time range of the local dates `firstDate` to `lastDate`, inclusive. */
export function fromInclusiveDates({ firstDate, lastDate }) {
  return toTimeRange(
    parseLocalDate(firstDate),
    addDays(parseLocalDate(lastDate), 1),
  );
}

export function toInclusiveDates({ startMs, endMs }) {
  return { firstDate: toLocalDate(startMs), lastDate: toLocalDate(endMs - 1) };
}

/** Whether both ranges start on the same local date and end on the same local date. */
export function hasSameDates(first, second) {
  return (
    isSameDay(first.startMs, second.startMs) &&
    isSameDay(first.endMs - 1, second.endMs - 1)
  );
}

/** Returns the overlap of two ranges, or null if it is empty. */
export function intersectRanges(first, second) {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}

/** Splits `range` at each of `boundariesMs` that lies inside it. */
export function splitRange(range, boundariesMs) {
  const innerBoundaries = [...new Set(boundariesMs)]
    .filter(
      (boundaryMs) => boundaryMs > range.startMs && boundaryMs < range.endMs,
    )
    .sort((first, second) => first - second);

  return [range.startMs, ...innerBoundaries].map((startMs, index) => ({
    startMs,
    endMs: innerBoundaries[index] ?? range.endMs,
  }));
}

/** Returns the same local dates and times one year earlier; 29 February maps to the 28th. */
export function getRangeYearBefore({ startMs, endMs }) {
  // Shifting the last included millisecond keeps the last date inclusive.
  return {
    startMs: addYears(startMs, -1).getTime(),
    endMs: addYears(endMs - 1, -1).getTime() + 1,
  };
}

/** Returns the elapsed time in fractional days of 24 hours. */
export function countDays({ startMs, endMs }) {
  return new Decimal(endMs - startMs).dividedBy(MILLISECONDS_PER_DAY);
}
