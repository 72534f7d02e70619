import { toDisplayedCost } from "../moneyDisplay";

// The steps that explain the balance of a bill and its suggested advance.

export function explainBalance(
  { meter, forecast },
  { translateKey, formatDateRange, formatMoney },
) {
  const { advances, balance, currency } = forecast;
  const cost = toDisplayedCost(meter, forecast.cost.expected);
  const terms = cost.greaterThan(advances.total)
    ? [cost, advances.total]
    : [advances.total, cost];

  return {
    title: translateKey("balance.title"),
    lines: [
      ...advances.groups.map(
        ({ firstDate, lastDate, paymentCount, monthlyAmount, amount }) => ({
          label: translateKey("balance.advances", {
            dates: formatDateRange(firstDate, lastDate),
          }),
          formula: `${paymentCount} × ${formatMoney(monthlyAmount, currency)}`,
          result: formatMoney(amount, currency),
        }),
      ),
      {
        label: translateKey(
          balance.isNegative() ? "balance.credit" : "balance.toPay",
        ),
        formula: terms
          .map((amount) => formatMoney(amount, currency))
          .join(" − "),
        result: formatMoney(balance.abs(), currency),
      },
    ],
  };
}

export function explainSuggestion(
  { meter, forecast },
  { translateKey, formatMoney, formatWholeMoney },
) {
  const { advances, amountPerRemainingPayment, currency, suggestedAdvance } =
    forecast;
  const cost = formatMoney(
    toDisplayedCost(meter, forecast.cost.expected),
    currency,
  );

  return {
    title: translateKey("suggestion.title"),
    lines: [
      {
        label: translateKey("suggestion.monthly"),
        formula: `${cost} ÷ ${advances.paymentsPerYear}`,
        result: formatWholeMoney(suggestedAdvance, currency),
      },
      amountPerRemainingPayment?.greaterThan(0) && {
        label: translateKey("suggestion.remaining"),
        formula: `(${cost} − ${formatMoney(advances.paid, currency)}) ÷ ${advances.remainingCount}`,
        result: formatMoney(amountPerRemainingPayment, currency),
      },
    ].filter(Boolean),
  };
}
