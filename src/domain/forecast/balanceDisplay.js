import { Decimal } from "../decimal";

/** Returns -1, 0 or 1 for `amount` as it is displayed, in whole currency units. */
export function getWholeAmountSign(amount) {
  return amount.round().comparedTo(0);
}

/** Whether cost, advances and balance still add up when cost and balance are rounded to whole units. */
export function isExactInWholeUnits({ cost, advances, balance }) {
  return cost.expected
    .round()
    .minus(balance.round())
    .abs()
    .equals(advances.total);
}

/** Returns the positions, from 0 to 1, of a forecast's balances on an axis that includes zero. */
export function calculateBalancePositions({
  balance,
  balanceRange: { low, high },
}) {
  const minimum = Decimal.min(low, 0);
  const span = Decimal.max(high, 0).minus(minimum);

  function getPosition(amount) {
    return span.isZero()
      ? 0.5
      : Decimal.sub(amount, minimum).dividedBy(span).toNumber();
  }

  return {
    low: getPosition(low),
    zero: getPosition(0),
    expected: getPosition(balance),
    high: getPosition(high),
  };
}
