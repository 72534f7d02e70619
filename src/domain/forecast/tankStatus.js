import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";

import { toLocalDate } from "../dates";
import { Decimal } from "../decimal";
import { convertLevelToLitres } from "../readings/registers";
import { findLowerBound } from "../usage/binarySearch";
import { DAYS_PER_YEAR } from "../usage/seasonalWeight";
import { toTimeRange } from "../usage/timeRange";
import { createUsageModel } from "../usage/usageModel";

const LOW_FILL_RATIO = new Decimal("0.2");
const HORIZON_DAYS = 5 * DAYS_PER_YEAR;

/** Returns the date by which `usage` is used up from `startMs`, or null beyond the horizon. */
function findDepletionDate(estimator, startMs, usage) {
  const dayOffset = findLowerBound(HORIZON_DAYS, (offset) => {
    const range = toTimeRange(startMs, endOfDay(addDays(startMs, offset)));
    return estimator.estimateUsage(range).greaterThanOrEqualTo(usage);
  });
  return dayOffset < HORIZON_DAYS
    ? toLocalDate(addDays(startMs, dayOffset))
    : null;
}

/**
 * Returns a tank's content in litres at its latest reading, or null without a
 * reading. `runLowDate` is null if the tank is already low, has one reading, or
 * lasts more than five years.
 */
export function calculateTankStatus(
  meter,
  readings,
  isSouthernHemisphere = false,
) {
  const latestReading = readings.at(-1);
  if (!latestReading) return null;

  const level = convertLevelToLitres(meter, latestReading.value);
  const lowLevel = LOW_FILL_RATIO.times(meter.tankCapacity);
  const isLow = level.lessThanOrEqualTo(lowLevel);
  const estimator = createUsageModel(
    meter,
    readings,
    isSouthernHemisphere,
  )?.estimator;

  return {
    level,
    capacity: new Decimal(meter.tankCapacity),
    fillRatio: Decimal.min(level.dividedBy(meter.tankCapacity), 1),
    lowFillRatio: LOW_FILL_RATIO,
    isLow,
    runLowDate:
      estimator && !isLow
        ? findDepletionDate(
            estimator,
            Date.parse(latestReading.takenAt),
            level.minus(lowLevel),
          )
        : null,
  };
}
