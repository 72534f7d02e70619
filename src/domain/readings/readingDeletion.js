import { Decimal } from "../decimal";
import { renumberMeter } from "./meterNumbers";
import { getRegisters } from "./registers";
import {
  calculateTransitionOffset,
  removeObsoleteRollover,
  setTransition,
} from "./transitions";

/** Chooses the transition that represents both; a replacement keeps its meter numbers. */
function chooseTransition(earlier, later) {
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
 * Returns one transition that stands for those of `readings[index]` and its
 * successor. Its `carriedOffset` keeps the usage of both intervals unchanged.
 */
function mergeTransitions(meter, readings, index, register) {
  const { transitionKey } = register;
  const [reading, next] = readings.slice(index, index + 2);
  if (!next[transitionKey]) return reading[transitionKey];
  if (index === 0) return next[transitionKey];

  const { carriedOffset, ...transition } = chooseTransition(
    reading[transitionKey],
    next[transitionKey],
  );
  const mergedReadings = [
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
    .minus(calculateTransitionOffset(meter, mergedReadings, index, register));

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

  let remainingReadings = readings.filter(({ id }) => id !== readingId);
  for (const register of getRegisters(meter)) {
    if (reading[register.transitionKey]) {
      const transition = mergeTransitions(meter, readings, index, register);
      remainingReadings = setTransition(
        remainingReadings,
        index,
        register,
        transition,
      );
    }
    remainingReadings = removeObsoleteRollover(
      meter,
      remainingReadings,
      index,
      register,
    );
  }

  const next = remainingReadings[index];
  return {
    upserts: next === readings[index + 1] ? {} : { readings: [next] },
    removals,
  };
}
