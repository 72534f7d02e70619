import { Decimal } from "../decimal";

/** What the yearly plan saves against twelve monthly payments, in percent, rounded down. */
export function calculateYearlySaving(offers) {
  const getPrice = (plan) =>
    new Decimal(offers.find((offer) => offer.plan === plan).price);
  const costOfTwelveMonths = getPrice("monthly").times(12);
  return costOfTwelveMonths
    .minus(getPrice("yearly"))
    .times(100)
    .dividedBy(costOfTwelveMonths)
    .floor();
}
