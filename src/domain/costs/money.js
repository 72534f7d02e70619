import { MINOR_UNIT_DECIMALS } from "../currencies";
import { ZERO } from "../decimal";

/** Rounds half up to the currency's minor unit. The result is never negative zero. */
export function roundMoney(amount) {
  const roundedAmount = amount.toDecimalPlaces(MINOR_UNIT_DECIMALS);
  return roundedAmount.isZero() ? ZERO : roundedAmount;
}
