// A month index counts calendar months from January of year 0, so month
// arithmetic is integer arithmetic.

export const MONTHS_PER_YEAR = 12;

/** Returns the index of the local month that contains `instant`. */
export function getMonthIndex(instant) {
  const date = new Date(instant);
  return date.getFullYear() * MONTHS_PER_YEAR + date.getMonth();
}

function getYear(monthIndex) {
  return Math.floor(monthIndex / MONTHS_PER_YEAR);
}

export function getMonthStartMs(monthIndex) {
  return new Date(getYear(monthIndex), monthIndex % MONTHS_PER_YEAR).getTime();
}

export function getMonthRange(monthIndex) {
  return {
    startMs: getMonthStartMs(monthIndex),
    endMs: getMonthStartMs(monthIndex + 1),
  };
}

/** Returns the month as `YYYY-MM`. */
export function toMonthKey(monthIndex) {
  const monthNumber = (monthIndex % MONTHS_PER_YEAR) + 1;
  return `${getYear(monthIndex)}-${String(monthNumber).padStart(2, "0")}`;
}

/** Returns the ascending indexes of the months that `range` overlaps. */
export function listMonthIndexes({ startMs, endMs }) {
  const firstIndex = getMonthIndex(startMs);
  const monthCount = getMonthIndex(endMs - 1) - firstIndex + 1;
  return Array.from({ length: monthCount }, (_, offset) => firstIndex + offset);
}
