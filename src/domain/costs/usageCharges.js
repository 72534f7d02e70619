import { Decimal, sumDecimals } from "../decimal";

function listPricedQuantities(meter, tariff, { usage, nightUsage, energy }) {
  if (meter.hasNightRegister) {
    return [
      {
        kind: "day",
        quantity: usage.minus(nightUsage),
        price: tariff.unitPrice,
      },
      {
        kind: "night",
        quantity: nightUsage,
        price: tariff.nightUnitPrice ?? tariff.unitPrice,
      },
    ];
  }
  const usageItem = {
    kind: "usage",
    quantity: energy ?? usage,
    price: tariff.unitPrice,
  };
  return tariff.sewageUnitPrice
    ? [
        usageItem,
        { kind: "sewage", quantity: usage, price: tariff.sewageUnitPrice },
      ]
    : [usageItem];
}

/**
 * Returns the bill lines that depend on usage, as `{ kind, quantity, price,
 * amount }`. `quantities` is `{ usage, nightUsage, energy }`; gas is priced by
 * `energy`. Amounts are unrounded, and negative for a feed-in meter.
 */
export function calculateUsageCharges(meter, tariff, quantities) {
  return listPricedQuantities(meter, tariff, quantities).map(
    ({ kind, quantity, price }) => {
      const amount = quantity.times(price);
      return {
        kind,
        quantity,
        price: new Decimal(price),
        amount: meter.isFeedIn ? amount.negated() : amount,
      };
    },
  );
}

export function sumAmounts(items) {
  return sumDecimals(items.map(({ amount }) => amount));
}
