import { parseDecimalInput } from "../decimalInput";
import { getPricedUnit } from "../meters/meterTypes";
import {
  DEFAULT_PAYMENTS_PER_YEAR,
  convertFromMajorUnits,
  convertFromYearlyCharge,
  convertToMajorUnits,
  convertToYearlyCharge,
  getDefaultChargePeriod,
  getDefaultPriceScale,
} from "./prices";

const MAX_CHARGE_DECIMALS = 4;

/** Returns the names of the per-unit prices that a tariff of `meter` can have. */
export function listUnitPriceNames(meter) {
  if (meter.hasNightRegister) return ["unitPrice", "nightUnitPrice"];
  if (meter.type === "water") return ["unitPrice", "sewageUnitPrice"];
  return ["unitPrice"];
}

/** Returns empty form values in the units that bills in `currency` usually have. */
export function createEmptyTariffInput(meter, currency) {
  return {
    currency,
    priceScale: getDefaultPriceScale(getPricedUnit(meter), currency),
    unitPrice: "",
    nightUnitPrice: "",
    sewageUnitPrice: "",
    chargePeriod: getDefaultChargePeriod(currency),
    standingCharge: "",
  };
}

/** Returns the form values of `tariff`. Its standing charge stays yearly unless it divides exactly. */
export function formatTariffInput(tariff, meter, formatInputNumber) {
  const input = createEmptyTariffInput(meter, tariff.currency);
  for (const name of listUnitPriceNames(meter)) {
    if (tariff[name])
      input[name] = formatInputNumber(
        convertFromMajorUnits(tariff[name], input.priceScale),
      );
  }
  if (
    convertFromYearlyCharge(tariff.standingChargeYear, input).decimalPlaces() >
    MAX_CHARGE_DECIMALS
  ) {
    input.chargePeriod = "year";
  }
  input.standingCharge = formatInputNumber(
    convertFromYearlyCharge(tariff.standingChargeYear, input),
  );
  return input;
}

/** Returns the standing charge per year in major units. It is 0 unless a number was typed. */
export function parseYearlyCharge(input, language) {
  const { value = "0" } = parseDecimalInput(input.standingCharge, language);
  return convertToYearlyCharge(value, input);
}

/** Returns the prices and currency of a tariff from validated form values. */
export function parseTariffInput(input, meter, language) {
  const tariff = {
    currency: input.currency,
    standingChargeYear: parseYearlyCharge(input, language).toString(),
  };
  for (const name of listUnitPriceNames(meter)) {
    const { value } = parseDecimalInput(input[name], language);
    if (value)
      tariff[name] = convertToMajorUnits(value, input.priceScale).toString();
  }
  return tariff;
}

/** Returns the form values of `advancePayment`, or empty ones if it is undefined. */
export function formatAdvancePaymentInput(advancePayment, formatInputNumber) {
  return {
    monthlyAmount: formatInputNumber(advancePayment?.monthlyAmount),
    paymentsPerYear:
      advancePayment?.paymentsPerYear ?? DEFAULT_PAYMENTS_PER_YEAR,
  };
}

/** Returns the amount and frequency of an advance payment from validated form values. */
export function parseAdvancePaymentInput(
  { monthlyAmount, paymentsPerYear },
  language,
) {
  return {
    monthlyAmount: parseDecimalInput(monthlyAmount, language).value,
    paymentsPerYear,
  };
}
