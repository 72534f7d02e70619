import { getPricedUnit } from "../../../domain/meters/meterTypes";
import { MEGAJOULES_PER_KILOWATT_HOUR } from "../../../domain/usage/gasEnergy";

export function explainGasEnergy({ usage, energy }, gasFactors, formatters) {
  const { translateKey, formatExactNumber, formatPreciseQuantity } = formatters;
  const { calorificValue, correctionFactor, calorificUnit } = gasFactors;
  const product = [
    formatPreciseQuantity(usage),
    formatExactNumber(calorificValue),
    formatExactNumber(correctionFactor),
  ].join(" × ");

  return {
    label: translateKey("gasEnergy"),
    formula:
      calorificUnit === "MJ"
        ? `${product} ÷ ${formatExactNumber(MEGAJOULES_PER_KILOWATT_HOUR)}`
        : product,
    result: formatPreciseQuantity(energy, "kWh"),
  };
}

/** Amounts are unsigned, because a feed-in meter's are labelled as earnings. */
export function listChargeLines({ meter, charges, currency }, formatters) {
  const {
    translateKey,
    formatMoney,
    formatPrecisePrice,
    formatPreciseQuantity,
  } = formatters;
  const unit = getPricedUnit(meter);

  return charges.map(({ kind, quantity, price, amount }) => ({
    label: translateKey(`charges.${kind}`),
    formula: `${formatPreciseQuantity(quantity, unit)} × ${formatPrecisePrice(price, currency, unit)}`,
    result: formatMoney(amount.abs(), currency),
  }));
}
