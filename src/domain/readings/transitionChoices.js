import { calculateSignedUsage } from "./intervals";
import { isTank } from "./registers";

/** Returns the kind of transition that occurs in the meter's normal use, or null. */
export function getRoutineTransitionKind(meter) {
  if (isTank(meter)) return "delivery";
  return meter.type === "heatCostAllocator" ? "reset" : null;
}

/**
 * Returns the events that can explain a `value` that conflicts with the
 * `previous` reading, most likely first, as `{ kind, quantity }`.
 *
 * `quantity` is the usage for a rollover. It is the minimum usage for a reset or
 * a replacement, whose final value is still unknown, and the minimum amount for
 * a delivery.
 */
export function listTransitionChoices(meter, register, previous, value) {
  function calculateUsage(transition) {
    const reading = {
      [register.valueKey]: value,
      [register.transitionKey]: transition,
    };
    const previousReading = {
      [register.valueKey]: previous[register.valueKey],
    };
    return calculateSignedUsage(meter, [previousReading, reading], 1, register);
  }

  if (isTank(meter))
    return [{ kind: "delivery", quantity: calculateUsage().negated() }];

  const finalValue = previous[register.valueKey];
  const rollover = { kind: "rollover" };
  const replacement = {
    kind: "replacement",
    oldFinalValue: finalValue,
    newInitialValue: "0",
  };
  const wasNearMaximum = calculateUsage(rollover).lessThan(finalValue);
  const transitions = wasNearMaximum
    ? [rollover, replacement]
    : [replacement, rollover];
  if (getRoutineTransitionKind(meter) === "reset") {
    transitions.unshift({ kind: "reset", finalValue });
  }

  return transitions
    .map((transition) => ({
      kind: transition.kind,
      quantity: calculateUsage(transition),
    }))
    .filter(({ quantity }) => quantity.greaterThanOrEqualTo(0));
}
