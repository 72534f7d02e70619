import { getWholeAmountSign } from "../../domain/forecast/balanceDisplay";

/** Returns the translation key and the tone of a balance. */
export function getBalanceAppearance(balance) {
  const sign = getWholeAmountSign(balance);
  if (sign > 0) return { kind: "toPay", tone: "warning" };
  return { kind: sign < 0 ? "credit" : "settled", tone: "success" };
}

/** The negative cost of a feed-in meter is shown as positive earnings. */
export function toDisplayedCost(meter, cost) {
  return meter.isFeedIn ? cost.negated() : cost;
}
