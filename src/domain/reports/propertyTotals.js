import { sumDecimals } from "../decimal";

/** Returns `[{ currency, total }]` for results of `summarizeMeterPeriod`. Feed-in counts as negative. */
export function sumCostsByCurrency(periods) {
  const costs = periods.flatMap((period) => period.summary?.cost ?? []);
  const currencies = [...new Set(costs.map((cost) => cost.currency))];
  return currencies.map((currency) => ({
    currency,
    total: sumDecimals(
      costs
        .filter((cost) => cost.currency === currency)
        .map((cost) => cost.total),
    ),
  }));
}
