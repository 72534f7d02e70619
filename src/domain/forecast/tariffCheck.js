import { getBillingPeriod } from "../costs/billingPeriod";
import { roundMoney } from "../costs/money";
import { calculateUsageCharges, sumAmounts } from "../costs/usageCharges";
import { findTariff } from "../costs/validity";
import { Decimal } from "../decimal";
import { parseDecimalInput } from "../decimalInput";
import { isGasVolumeMeter } from "../meters/meterTypes";
import {
  createEmptyTariffInput,
  parseTariffInput,
} from "../tariffs/tariffInput";
import { convertGasToEnergy, getGasFactors } from "../usage/gasEnergy";
import { calculateRangeUsage } from "../usage/usageModel";

export function supportsTariffCheck(meter) {
  return ["electricity", "gas"].includes(meter.type) && !meter.isFeedIn;
}

function calculateYearlyCost(meter, tariff, quantities) {
  const charges = calculateUsageCharges(meter, tariff, quantities);
  return {
    charges,
    standingCharge: tariff.standingChargeYear,
    total: roundMoney(sumAmounts(charges).plus(tariff.standingChargeYear)),
    currency: tariff.currency,
  };
}

/**
 * Returns the projected usage of the billing period as `quantities`, and its
 * cost under today's tariff and gas factors as `current` (null without a
 * tariff). Returns null for a gas volume that cannot be converted to kWh.
 */
export function createTariffCheckBasis(model, tariffs, now) {
  const { meter } = model;
  const gasFactors = getGasFactors(meter, now.getTime());
  if (isGasVolumeMeter(meter) && !gasFactors) return null;

  const { usage, nightUsage } = calculateRangeUsage(
    model,
    getBillingPeriod(meter.billingStart, now),
  );
  const quantities = {
    usage,
    nightUsage,
    energy: gasFactors && convertGasToEnergy(usage, gasFactors),
  };
  const tariff = findTariff(tariffs, now);
  return {
    meter,
    gasFactors,
    quantities,
    current: tariff ? calculateYearlyCost(meter, tariff, quantities) : null,
  };
}

/** An offer's standing charge is per year, except in a currency whose offers state it per day. */
export function createEmptyOfferInput(meter, currency) {
  const input = createEmptyTariffInput(meter, currency);
  const chargePeriod = input.chargePeriod === "day" ? "day" : "year";
  return { ...input, chargePeriod, bonus: "" };
}

/** Returns an offer from validated form values. A blank bonus is 0. */
export function parseOfferInput(input, meter, language) {
  const { value: bonus = "0" } = parseDecimalInput(input.bonus, language);
  return { ...parseTariffInput(input, meter, language), bonus };
}

/**
 * `offer` has a tariff's prices and a first-year `bonus`. A `saving` is the
 * difference of the costs as they are displayed, in whole currency units. It is
 * negative if the offer costs more, and null without a current tariff.
 * `costRatio` is a cost as a fraction of the highest one.
 */
export function evaluateOffer({ meter, quantities, current }, offer) {
  const offerCost = calculateYearlyCost(meter, offer, quantities);
  const firstYearCost = roundMoney(offerCost.total.minus(offer.bonus));
  const highestCost = Decimal.max(offerCost.total, current?.total ?? 0);

  function compareCost(cost) {
    return {
      cost,
      saving: current && current.total.round().minus(cost.round()),
      costRatio: highestCost.isZero()
        ? 0
        : cost.dividedBy(highestCost).toNumber(),
    };
  }

  return {
    offerCost,
    bonus: offer.bonus,
    currentTariff: current && compareCost(current.total),
    firstYear: compareCost(firstYearCost),
    laterYears: compareCost(offerCost.total),
  };
}
