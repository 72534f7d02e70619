import { MILLISECONDS_PER_DAY } from "../../dates";
import { HIGH_DAILY_USAGE } from "../../readings/decimalShift";
import { isTank } from "../../readings/registers";
import { DAYS_PER_YEAR } from "../../usage/seasonalWeight";
import { isImported } from "./events";

// These ratios only classify a value, so doubles are enough.
// An extra digit multiplies a value by more than 5, as from 19 to 109.
const MIN_VALUE_RATIO = 5;
const MAX_PEAK_USAGE_RATIO = 10;
// A full year already contains its seasonal peak, so a lower usage is suspicious.
const FULL_YEAR_USAGE_SHARE = 0.1;

function countDays(earlier, later) {
  const durationMs = Date.parse(later.takenAt) - Date.parse(earlier.takenAt);
  return Math.max(1, durationMs / MILLISECONDS_PER_DAY);
}

/**
 * Returns whether the last of the sorted `readings` is imported and probably has
 * an extra digit on `register`, which no later reading can reveal.
 */
export function hasFinalOutlier(meter, readings, { valueKey, transitionKey }) {
  if (readings.length < 3 || isTank(meter)) return false;
  const [previous, last] = readings.slice(-2);
  if (!isImported(last) || last[transitionKey]) return false;
  if (!(last[valueKey] > previous[valueKey] * MIN_VALUE_RATIO)) return false;

  const dailyUsages = readings
    .slice(1)
    .map(
      (reading, index) =>
        (reading[valueKey] - readings[index][valueKey]) /
        countDays(readings[index], reading),
    );
  const lastUsage = dailyUsages.pop();
  const hasFullYear = countDays(readings[0], previous) >= DAYS_PER_YEAR;
  return (
    lastUsage >
      HIGH_DAILY_USAGE[meter.unit] *
        (hasFullYear ? FULL_YEAR_USAGE_SHARE : 1) &&
    dailyUsages.every((usage) => lastUsage > usage * MAX_PEAK_USAGE_RATIO)
  );
}
