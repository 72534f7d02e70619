import { toDisplayedCost } from "../moneyDisplay";

// The steps that explain the balance of a bill and its suggested advance.

export function explainBalance(
  { meter, forecast },
  { translate, formatDateRange, formatMoney },
) {
  const { advances, balance, currency } = forecast;
  const cost = toDisplayedCost(meter, forecast.cost.expected);
  const terms = cost.greaterThan(advances.total)
    ? [cost, advances.total]
    : [advances.total, cost];

  return {
    title: translate("balance.title"),
    lines: [
      ...advances.groups.map(
        ({ firstDate, lastDate, paymentCount, monthlyAmount, amount }) => ({
          label: translate("balance.advances", {
            dates: formatDateRange(firstDate, lastDate),
          }),
          formula: `${paymentCount} × ${formatMoney(monthlyAmount, currency)}`,
          result: formatMoney(amount, currency),
        }),
      ),
      {
        label: translate(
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
  { translate, formatMoney, formatWholeMoney },
) {
  const { advances, amountPerRemainingPayment, currency, suggestedAdvance } =
    forecast;
  const cost = formatMoney(
    toDisplayedCost(meter, forecast.cost.expected),
    currency,
  );

  return {
    title: translate("suggestion.title"),
    lines: [
      {
        label: translate("suggestion.monthly"),
        formula: `${cost} ÷ ${advances.paymentsPerYear}`,
        result: formatWholeMoney(suggestedAdvance, currency),
      },
      amountPerRemainingPayment?.greaterThan(0) && {
        label: translate("suggestion.remaining"),
        formula: `(${cost} − ${formatMoney(advances.paid, currency)}) ÷ ${advances.remainingCount}`,
        result: formatMoney(amountPerRemainingPayment, currency),
      },
    ].filter(Boolean),
  };
}
