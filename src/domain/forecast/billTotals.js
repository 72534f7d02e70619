import { sumDecimals } from "../decimal";

function sumCosts(bills) {
  return sumDecimals(
    bills.map(({ forecast }) => forecast.cost.expected.round()),
  );
}

function summarizeCurrency(currency, bills) {
  const billsWithAdvances = bills.filter(
    ({ forecast }) => forecast.advances.paymentCount > 0,
  );
  const feedInBills = bills.filter(({ meter }) => meter.isFeedIn);

  return {
    currency,
    balance: sumDecimals(
      billsWithAdvances.map(({ forecast }) => forecast.balance.round()),
    ),
    balanceCount: billsWithAdvances.length,
    cost: sumCosts(bills.filter(({ meter }) => !meter.isFeedIn)),
    feedInCost: feedInBills.length > 0 ? sumCosts(feedInBills) : null,
    netCost: sumCosts(bills),
  };
}

/**
 * Adds up `{ meter, forecast }` bills, with one total for each currency. Only
 * a meter with advances adds to the `balance`; one without a cost is excluded.
 * Each bill counts in whole currency units, so that the displayed amounts add up.
 */
export function calculateBillTotals(bills) {
  const pricedBills = bills.filter(({ forecast }) => forecast?.cost);
  const currencies = [
    ...new Set(pricedBills.map(({ forecast }) => forecast.currency)),
  ];

  return {
    totals: currencies.map((currency) =>
      summarizeCurrency(
        currency,
        pricedBills.filter(({ forecast }) => forecast.currency === currency),
      ),
    ),
    excludedCount: bills.length - pricedBills.length,
  };
}
