import { Decimal } from "../decimal";
import { getMonthIndex, getMonthRange, MONTHS_PER_YEAR } from "./months";
import { countDays } from "./timeRange";

export const DAYS_PER_YEAR = 365;

export const HEATING_SHARE = new Decimal("0.9");
export const CONSTANT_SHARE = new Decimal("0.1");

// The German degree-day table (Gradtagszahlen), January to December. Its per
// mille values are tripled, because June to August share 40 per mille.
const MONTH_SHARES = [510, 450, 390, 240, 120, 40, 40, 40, 90, 240, 360, 480];
const SHARES_PER_YEAR = 3000;
const SOUTHERN_MONTH_OFFSET = 6;

function toSeasonIndex(monthIndex, isSouthernHemisphere) {
  return monthIndex + (isSouthernHemisphere ? SOUTHERN_MONTH_OFFSET : 0);
}

/** Returns the running total of MONTH_SHARES at `instantMs`, linear within a month. */
function getCumulativeShares(instantMs, isSouthernHemisphere) {
  const monthIndex = getMonthIndex(instantMs);
  const seasonIndex = toSeasonIndex(monthIndex, isSouthernHemisphere);
  const tableIndex = seasonIndex % MONTHS_PER_YEAR;
  const sharesBeforeMonth = MONTH_SHARES.slice(0, tableIndex).reduce(
    (total, shares) => total + shares,
    Math.floor(seasonIndex / MONTHS_PER_YEAR) * SHARES_PER_YEAR,
  );

  const { startMs, endMs } = getMonthRange(monthIndex);
  return new Decimal(MONTH_SHARES[tableIndex] * (instantMs - startMs))
    .dividedBy(endMs - startMs)
    .plus(sharesBeforeMonth);
}

/** Returns the fraction of a year's heating that falls in a whole month. */
export function getMonthDegreeDayShare(monthIndex, isSouthernHemisphere) {
  const seasonIndex = toSeasonIndex(monthIndex, isSouthernHemisphere);
  return Decimal.div(
    MONTH_SHARES[seasonIndex % MONTHS_PER_YEAR],
    SHARES_PER_YEAR,
  );
}

/** Returns the fraction of a year's heating that falls in `range`. */
export function calculateDegreeDayShare(
  { startMs, endMs },
  isSouthernHemisphere,
) {
  return getCumulativeShares(endMs, isSouthernHemisphere)
    .minus(getCumulativeShares(startMs, isSouthernHemisphere))
    .dividedBy(SHARES_PER_YEAR);
}

/**
 * Returns how many average days of usage `range` is worth; a year is worth
 * 365. Unless the meter is used for heating, these are the elapsed days.
 */
export function calculateWeightedDays(meter, range, isSouthernHemisphere) {
  const dayCount = countDays(range);
  if (!meter.isUsedForHeating) return dayCount;

  const heatingDays = calculateDegreeDayShare(
    range,
    isSouthernHemisphere,
  ).times(DAYS_PER_YEAR);
  return heatingDays.times(HEATING_SHARE).plus(dayCount.times(CONSTANT_SHARE));
}
