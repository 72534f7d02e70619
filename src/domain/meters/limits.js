export const MAX_NAME_LENGTH = 80;
export const MAX_METER_NUMBER_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

// Both bounds of a range are inclusive.
export const DIGITS_RANGE = { min: 4, max: 9 };
export const DECIMALS_RANGE = { min: 0, max: 3 };
export const READING_DAY_RANGE = { min: 1, max: 28 };
export const ANOMALY_THRESHOLD_RANGE = { min: 5, max: 500 };
export const NOTICE_PERIOD_RANGE = { min: 1, max: 52 };
export const TANK_CAPACITY_RANGE = { min: "1", max: "99999" };
export const YEARLY_USAGE_RANGE = { min: "0", max: "999999999" };
export const CORRECTION_FACTOR_RANGE = { min: "0.9", max: "1" };

/** Keyed by `calorificUnit`. 1 kWh is 3.6 MJ, so both ranges are the same. */
export const CALORIFIC_VALUE_RANGES = {
  kWh: { min: "8", max: "13" },
  MJ: { min: "28.8", max: "46.8" },
};
