import { startOfMinute } from "date-fns/startOfMinute";

import { Decimal } from "../decimal";
import { calculateSignedUsage } from "./intervals";
import { getRegisters } from "./registers";
import {
  calculateTransitionOffset,
  removeObsoleteRollover,
  takeNextTransition,
} from "./transitions";

/** Returns why `readings[index]` cannot follow its predecessor on `register`, or null. */
export function findStepError(meter, readings, index, register) {
  const value = readings[index]?.[register.valueKey];
  const previousValue = readings[index - 1]?.[register.valueKey];
  if (value == null) return null;

  const transition = readings[index][register.transitionKey];
  if (new Decimal(value).lessThan(transition?.newInitialValue ?? 0)) {
    return { code: "belowInitialValue" };
  }
  if (previousValue == null) return null;

  const finalValue = transition?.oldFinalValue ?? transition?.finalValue;
  const followsPreviousValue =
    finalValue != null &&
    transition.carriedOffset == null &&
    !calculateTransitionOffset(meter, readings, index, register).isZero();
  if (followsPreviousValue && new Decimal(finalValue).lessThan(previousValue)) {
    return { code: "finalValueBelowPrevious" };
  }

  const usage = calculateSignedUsage(meter, readings, index, register);
  if (usage.greaterThanOrEqualTo(0)) return null;
  // Its values were checked above, so only a repeated replacement gives a negative usage.
  if (transition?.kind === "replacement")
    return { code: "duplicateReplacement" };
  if (transition?.kind !== "delivery") return { code: "conflictsWithPrevious" };
  return {
    code: "deliveryTooSmall",
    minimumAmount: Decimal.sub(transition.deliveredAmount, usage),
  };
}

function findNeighbourError(meter, readings, index, register) {
  const error = findStepError(meter, readings, index, register);
  if (error) return error;
  return (
    findStepError(meter, readings, index + 1, register) && {
      code: "conflictsWithNext",
    }
  );
}

/** Validates one register of `readings[index]`. Returns `{ readings }` or `{ error }`. */
function validateRegister(meter, readings, index, register) {
  const transition = readings[index][register.transitionKey];
  const error = findNeighbourError(meter, readings, index, register);
  if (!error) return { readings };

  // A back-dated reading may lie after the event that the next reading records.
  const nextTransition = readings[index + 1]?.[register.transitionKey];
  if (transition || !nextTransition) return { error };
  const eventRegisters =
    nextTransition.kind === "replacement" ? getRegisters(meter) : [register];
  let movedReadings = readings;
  for (const eventRegister of eventRegisters) {
    movedReadings = takeNextTransition(movedReadings, index, eventRegister);
  }
  const hasConflict = eventRegisters.some((eventRegister) =>
    findNeighbourError(meter, movedReadings, index, eventRegister),
  );
  return hasConflict
    ? { error: { code: "conflictsWithTransition" } }
    : { readings: movedReadings };
}

/** Returns whether moving `reading` past a neighbour leaves a gap that needed its transition. */
function orphansTransition(meter, storedReadings, reading, index) {
  const storedIndex = storedReadings.findIndex(({ id }) => id === reading.id);
  if (storedIndex === -1 || storedIndex === index) return false;

  const otherReadings = storedReadings.filter(({ id }) => id !== reading.id);
  return getRegisters(meter).some(
    (register) =>
      storedReadings[storedIndex][register.transitionKey] &&
      findStepError(meter, otherReadings, storedIndex, register),
  );
}

function findDateErrorCode({ takenAt }, previous, next, now) {
  if (new Date(takenAt) > now) return "futureDate";
  // A picked time has no seconds, so it also duplicates a reading later in that minute.
  const isDuplicate =
    previous?.takenAt === takenAt ||
    (next != null && startOfMinute(next.takenAt).toISOString() === takenAt);
  return isDuplicate ? "duplicateTimestamp" : null;
}

/**
 * Validates a new or edited `reading` against both of its neighbours.
 *
 * Returns `{ error: { code, register?, previous?, next? } }`, or
 * `{ readings, index, changedReadings }`: the resulting list, the reading's
 * index in it and the records to save. A date error has no `register`.
 */
export function validateReading(meter, storedReadings, reading, now) {
  let readings = storedReadings.filter(({ id }) => id !== reading.id);
  const index =
    readings.findLastIndex(({ takenAt }) => takenAt <= reading.takenAt) + 1;
  const previous = readings[index - 1];
  const next = readings[index];
  readings.splice(index, 0, reading);

  const dateErrorCode = findDateErrorCode(reading, previous, next, now);
  if (dateErrorCode) return { error: { code: dateErrorCode } };
  if (orphansTransition(meter, storedReadings, reading, index)) {
    return { error: { code: "transitionOutOfOrder" } };
  }

  for (const register of getRegisters(meter)) {
    const result = validateRegister(meter, readings, index, register);
    if (result.error)
      return { error: { ...result.error, register, previous, next } };
    readings = removeObsoleteRollover(meter, result.readings, index, register);
    readings = removeObsoleteRollover(meter, readings, index + 1, register);
  }

  const changedCount = readings[index + 1] === next ? 1 : 2;
  return {
    readings,
    index,
    changedReadings: readings.slice(index, index + changedCount),
  };
}
