import { READING_DAY_RANGE } from "../meters/limits";

const DEFAULT_READING_DAY = 1;
const SAMPLE_SIZE = 12;
const AVERAGE_DAYS_PER_MONTH = 30.5;

/** Distance across the month boundary too: the 30th is close to the 1st. */
function calculateDayDistance(firstDay, secondDay) {
  const distance = Math.abs(firstDay - secondDay);
  return Math.min(distance, AVERAGE_DAYS_PER_MONTH - distance);
}

/** Maps days 29 to 31, which some months lack, to the nearest valid reading day. */
function toReadingDay(dayOfMonth) {
  return dayOfMonth >= 30 ? 1 : Math.min(dayOfMonth, READING_DAY_RANGE.max);
}

/**
 * Returns the day of the month (1 to 28) that is closest to the days of the
 * latest readings. On a tie, the day of the newer reading wins.
 */
export function suggestReadingDay(readings) {
  if (readings.length === 0) return DEFAULT_READING_DAY;

  const days = readings
    .slice(-SAMPLE_SIZE)
    .map((reading) => new Date(reading.takenAt).getDate());
  const totalDistances = days.map((candidate) =>
    days.reduce((sum, day) => sum + calculateDayDistance(candidate, day), 0),
  );
  return toReadingDay(
    days[totalDistances.lastIndexOf(Math.min(...totalDistances))],
  );
}
