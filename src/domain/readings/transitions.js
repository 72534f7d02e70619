import { MILLISECONDS_PER_DAY } from "../dates";
import { Decimal, ZERO } from "../decimal";
import { isMonotonicStep } from "./registers";

// Equal resets or deliveries that are further apart are separate events.
const DUPLICATE_WINDOW_DAYS = { reset: 180, delivery: 7 };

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

function findEarlierTransitionReading(readings, index, transitionKey) {
  for (let earlierIndex = index - 1; earlierIndex >= 0; earlierIndex -= 1) {
    if (readings[earlierIndex][transitionKey]) return readings[earlierIndex];
  }
  return null;
}

/** Returns whether an earlier reading, merged from another device, records the same event. */
function isDuplicateTransition(meter, readings, index, register) {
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
  const earlierTransition = earlierReading?.[transitionKey];
  if (earlierTransition?.kind !== transition.kind) return false;

  const hasEqualOffset = calculateEventOffset(meter, transition).equals(
    calculateEventOffset(meter, earlierTransition),
  );
  if (transition.kind === "replacement") {
    const hasEqualNumber =
      transition.newNumber != null &&
      transition.newNumber === earlierTransition.newNumber &&
      transition.oldNumber === earlierTransition.oldNumber &&
      transition.oldNumber !== transition.newNumber;
    return hasEqualOffset || hasEqualNumber;
  }

  const elapsedMs =
    Date.parse(reading.takenAt) - Date.parse(earlierReading.takenAt);
  const windowMs =
    DUPLICATE_WINDOW_DAYS[transition.kind] * MILLISECONDS_PER_DAY;
  return hasEqualOffset && isMonotonic && elapsedMs < windowMs;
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

/** Returns `readings` without the rollover at `index` if the counter no longer decreases there. */
export function removeObsoleteRollover(meter, readings, index, register) {
  const isObsolete =
    index > 0 &&
    readings[index][register.transitionKey]?.kind === "rollover" &&
    calculateTransitionOffset(meter, readings, index, register).isZero();
  return isObsolete ? setTransition(readings, index, register) : readings;
}
