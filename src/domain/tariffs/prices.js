import { Decimal } from "../decimal";

export const MONEY_RANGE = { min: "0", max: "9999999" };
export const DEFAULT_PAYMENTS_PER_YEAR = 12;
export const PAYMENTS_PER_YEAR_OPTIONS = [12, 11];

/** A typed price is in the "minor" unit of its currency, such as cents, or in the "major" unit. */
const SCALE_FACTORS = { minor: 100, major: 1 };
const PERIODS_PER_YEAR = { day: 365, month: 12, year: 1 };

export const PRICE_SCALES = Object.keys(SCALE_FACTORS);
export const CHARGE_PERIODS = Object.keys(PERIODS_PER_YEAR);

// Conventions of the bills in each currency.
const MAJOR_SCALE_CURRENCIES = ["CZK", "DKK", "HUF", "PLN", "RON"];
const DAILY_CHARGE_CURRENCIES = ["AUD", "GBP", "NZD"];

// By priced unit, in major units of the currencies whose bills use minor units.
const PLAUSIBLE_PRICE_RANGES = {
  kWh: { min: "0.01", max: "5" },
  l: { min: "0", max: "30" },
};

export function getDefaultPriceScale(pricedUnit, currency) {
  return pricedUnit === "kWh" && !MAJOR_SCALE_CURRENCIES.includes(currency)
    ? "minor"
    : "major";
}

export function getDefaultChargePeriod(currency) {
  return DAILY_CHARGE_CURRENCIES.includes(currency) ? "day" : "month";
}

/** A daily standing charge has the scale of the unit price; any other is in major units. */
export function getChargeScale({ chargePeriod, priceScale }) {
  return chargePeriod === "day" ? priceScale : "major";
}

export function convertToMajorUnits(amount, scale) {
  return Decimal.div(amount, SCALE_FACTORS[scale]);
}

export function convertFromMajorUnits(amount, scale) {
  return Decimal.mul(amount, SCALE_FACTORS[scale]);
}

export function convertToYearlyCharge(charge, units) {
  return convertToMajorUnits(charge, getChargeScale(units)).times(
    PERIODS_PER_YEAR[units.chargePeriod],
  );
}

export function convertFromYearlyCharge(yearlyCharge, units) {
  return convertFromMajorUnits(yearlyCharge, getChargeScale(units)).dividedBy(
    PERIODS_PER_YEAR[units.chargePeriod],
  );
}

/** Returns the other scale if `price` is implausible in `priceScale`, else null. */
export function suggestPriceScale(price, { priceScale, pricedUnit, currency }) {
  const range = PLAUSIBLE_PRICE_RANGES[pricedUnit];
  if (!range || MAJOR_SCALE_CURRENCIES.includes(currency)) return null;

  const majorPrice = convertToMajorUnits(price, priceScale);
  if (priceScale === "major") return majorPrice.gt(range.max) ? "minor" : null;
  return majorPrice.gt(0) && majorPrice.lt(range.min) ? "major" : null;
}
