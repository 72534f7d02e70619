import { Decimal, ZERO } from "../decimal";
import { isDuplicateTransition } from "./duplicateTransitions";

function calculateEventOffset(meter, transition) {
  switch (transition.kind) {
    case "rollover":
      return Decimal.pow(10, transition.digits ?? meter.digits);
    case "replacement":
      return Decimal.sub(transition.oldFinalValue, transition.newInitialValue);
    case "reset":
      return new Decimal(transition.finalValue);
    case "delivery":
      return new Decimal(transition.deliveredAmount);
    default:
      throw new Error(`Unknown transition.kind "${transition.kind}"`);
  }
}

/**
 * Returns what the transition of `readings[index]` adds to the difference from
 * the previous reading. An event that two devices recorded counts once.
 * `carriedOffset` holds the events of deleted readings in the same interval.
 */
export function calculateTransitionOffset(meter, readings, index, register) {
  const transition = readings[index][register.transitionKey];
  if (!transition) return ZERO;

  const eventOffset = isDuplicateTransition(meter, readings, index, register)
    ? ZERO
    : calculateEventOffset(meter, transition);
  return eventOffset.plus(transition.carriedOffset ?? 0);
}

/** Returns a copy of `readings` with `transition` set at `index`; undefined removes it. */
export function setTransition(readings, index, { transitionKey }, transition) {
  const { [transitionKey]: _replaced, ...reading } = readings[index];
  const updatedReadings = [...readings];
  updatedReadings[index] = transition
    ? { ...reading, [transitionKey]: transition }
    : reading;
  return updatedReadings;
}

/** Returns a copy of `readings` with the transition of the next reading moved to `index`. */
export function takeNextTransition(readings, index, register) {
  const transition = readings[index + 1][register.transitionKey];
  const clearedReadings = setTransition(readings, index + 1, register);
  return setTransition(clearedReadings, index, register, transition);
}

/** Returns `readings` without the rollover at `index` if the counter no longer decreases there. */
export function removeObsoleteRollover(meter, readings, index, register) {
  const isObsolete =
    index > 0 &&
    readings[index]?.[register.transitionKey]?.kind === "rollover" &&
    calculateTransitionOffset(meter, readings, index, register).isZero();
  return isObsolete ? setTransition(readings, index, register) : readings;
}
