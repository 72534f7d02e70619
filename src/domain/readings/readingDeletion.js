import { Decimal } from "../decimal";
import { renumberMeter } from "./meterNumbers";
import { getRegisters } from "./registers";
import { calculateTransitionOffset } from "./transitions";

/** Chooses the transition that represents both; a replacement keeps its meter numbers. */
function combineTransitions(earlier, later) {
  if (!earlier || !later) return earlier ?? later;
  if (earlier.kind === "delivery" && later.kind === "delivery") {
    const deliveredAmount = Decimal.add(
      earlier.deliveredAmount,
      later.deliveredAmount,
    );
    return { ...later, deliveredAmount: deliveredAmount.toString() };
  }
  return later.kind === "rollover" ? earlier : later;
}

/**
 * Returns the transition of `readings[index + 1]` once `readings[index]` is
 * deleted. Its `carriedOffset` keeps the usage of the two intervals unchanged.
 */
function inheritTransition(meter, readings, index, register) {
  const { transitionKey } = register;
  const next = readings[index + 1];
  const combined = combineTransitions(
    readings[index][transitionKey],
    next[transitionKey],
  );
  if (!combined || index === 0) return combined;

  const { carriedOffset, ...transition } = combined;
  const remainingReadings = [
    ...readings.slice(0, index),
    { ...next, [transitionKey]: transition },
  ];
  const missingOffset = calculateTransitionOffset(
    meter,
    readings,
    index,
    register,
  )
    .plus(calculateTransitionOffset(meter, readings, index + 1, register))
    .minus(
      calculateTransitionOffset(meter, remainingReadings, index, register),
    );

  return missingOffset.isZero()
    ? transition
    : { ...transition, carriedOffset: missingOffset.toString() };
}

/**
 * Returns the record changes `{ upserts, removals }` that delete a reading.
 *
 * Its transitions move to the next reading. Without a next reading they are
 * deleted too, and the meter gets back the number from before a replacement.
 */
export function planReadingDeletion(meter, readings, readingId) {
  const index = readings.findIndex(({ id }) => id === readingId);
  const reading = readings[index];
  const removals = { readings: [reading] };

  if (index === readings.length - 1) {
    const renumberedMeter = renumberMeter(meter, readings, reading);
    return {
      upserts: renumberedMeter ? { meters: [renumberedMeter] } : {},
      removals,
    };
  }

  const transitions = {};
  for (const register of getRegisters(meter)) {
    const transition = inheritTransition(meter, readings, index, register);
    if (transition) transitions[register.transitionKey] = transition;
  }
  const hasTransition = Object.keys(transitions).length > 0;
  return {
    upserts: hasTransition
      ? { readings: [{ ...readings[index + 1], ...transitions }] }
      : {},
    removals,
  };
}
