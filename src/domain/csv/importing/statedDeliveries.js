import { Decimal } from "../../decimal";
import { findStepError } from "../../readings/readingValidation";
import { isTank, MAIN_REGISTER } from "../../readings/registers";
import { isImported } from "./events";

/** Adds each delivery to the first reading for which `isIncluded(deliveredAt, takenAt)` holds. */
function assignDeliveries(meter, readings, deliveries, isIncluded) {
  const pending = [...deliveries].reverse();
  return readings.map((reading, index) => {
    let amount = new Decimal(0);
    while (
      pending.length > 0 &&
      isIncluded(pending.at(-1).takenAt, reading.takenAt)
    )
      amount = amount.plus(pending.pop().amount);
    if (amount.isZero() || index === 0 || !isImported(reading)) return reading;

    const { beforeEvent, ...fields } = reading;
    const refilled = {
      ...fields,
      transition: { kind: "delivery", deliveredAmount: amount.toFixed() },
    };
    // A rise above `amount` is left to `applyImpliedEvents`.
    return findStepError(
      meter,
      [readings[index - 1], refilled],
      1,
      MAIN_REGISTER,
    )
      ? reading
      : refilled;
  });
}

/**
 * Returns the sorted `readings` of a tank with transitions for the sorted
 * `deliveries`, each `{ takenAt, amount }`. A level at the time of a delivery
 * includes it, unless the opposite explains more of the rises.
 */
export function applyStatedDeliveries(meter, readings, deliveries) {
  if (!isTank(meter) || deliveries.length === 0) return readings;

  const [inclusive, exclusive] = [
    (deliveredAt, takenAt) => deliveredAt <= takenAt,
    (deliveredAt, takenAt) => deliveredAt < takenAt,
  ].map((isIncluded) =>
    assignDeliveries(meter, readings, deliveries, isIncluded),
  );
  const countUnexplainedRises = (levels) =>
    levels.filter(
      ({ value, transition }, index) =>
        !transition && Number(value) > Number(levels[index - 1]?.value),
    ).length;
  return countUnexplainedRises(exclusive) < countUnexplainedRises(inclusive)
    ? exclusive
    : inclusive;
}
