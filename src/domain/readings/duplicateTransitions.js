import { MILLISECONDS_PER_DAY } from "../dates";
import { Decimal } from "../decimal";
import { isMonotonicStep } from "./registers";

// Similar transitions that are further apart are separate events.
const DUPLICATE_WINDOW_DAYS = { replacement: 180, reset: 180, delivery: 7 };

function findEarlierTransitionReading(readings, index, transitionKey) {
  for (let earlierIndex = index - 1; earlierIndex >= 0; earlierIndex -= 1) {
    if (readings[earlierIndex][transitionKey]) return readings[earlierIndex];
  }
  return null;
}

/**
 * Returns whether `finalValue` belongs to the meter that `replacement` removed,
 * and not to the new one that last showed `previousValue`: it is nearer to the old
 * meter's final value, and further from the new meter than that has counted so far.
 */
function isValueOfOldMeter(replacement, finalValue, previousValue) {
  const gap = Decimal.sub(finalValue, previousValue).abs();
  return (
    gap.greaterThan(Decimal.sub(finalValue, replacement.oldFinalValue).abs()) &&
    gap.greaterThan(Decimal.sub(previousValue, replacement.newInitialValue))
  );
}

function isSameReplacement(earlier, later, previousValue, isWithinWindow) {
  const { oldNumber, newNumber, oldFinalValue, newInitialValue } = later;
  if (earlier.newNumber && newNumber && newNumber !== oldNumber) {
    if (newNumber === earlier.newNumber) return true;
    if (oldNumber === earlier.newNumber) return false;
  }

  const hasEqualValues =
    new Decimal(oldFinalValue).equals(earlier.oldFinalValue) &&
    new Decimal(newInitialValue).equals(earlier.newInitialValue);
  return (
    hasEqualValues ||
    (isWithinWindow && isValueOfOldMeter(earlier, oldFinalValue, previousValue))
  );
}

/** Returns whether an earlier reading, merged from another device, records the event of `readings[index]`. */
export function isDuplicateTransition(meter, readings, index, register) {
  const { valueKey, transitionKey } = register;
  const reading = readings[index];
  const transition = reading[transitionKey];
  const previousValue = readings[index - 1][valueKey];
  const isMonotonic = isMonotonicStep(meter, previousValue, reading[valueKey]);
  if (transition.kind === "rollover") return isMonotonic;

  const earlierReading = findEarlierTransitionReading(
    readings,
    index,
    transitionKey,
  );
  const earlier = earlierReading?.[transitionKey];
  if (earlier?.kind !== transition.kind) return false;

  const isWithinWindow =
    Date.parse(reading.takenAt) - Date.parse(earlierReading.takenAt) <
    DUPLICATE_WINDOW_DAYS[transition.kind] * MILLISECONDS_PER_DAY;
  if (transition.kind === "replacement") {
    return isSameReplacement(
      earlier,
      transition,
      previousValue,
      isWithinWindow,
    );
  }

  const amountKey =
    transition.kind === "reset" ? "finalValue" : "deliveredAmount";
  return (
    isWithinWindow &&
    isMonotonic &&
    new Decimal(transition[amountKey]).equals(earlier[amountKey])
  );
}
