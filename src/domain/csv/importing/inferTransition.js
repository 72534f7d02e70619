import { DIGITS_RANGE } from "../../meters/limits";
import { countIntegerDigits } from "../../meters/meterInput";
import {
  convertLevelToLitres,
  isMonotonicStep,
  isTank,
} from "../../readings/registers";
import { getFullLevel } from "../../readings/valueValidation";

// These ratios only classify a step; no stored quantity is calculated with doubles.
const MIN_DELIVERY_SHARE = 0.02;
const MAX_RESTART_SHARE = 0.5;
const MIN_ROLLOVER_SHARE = 0.9;
const MAX_ROLLOVER_STEP_RATIO = 4;
const MAX_UNCONFIRMED_ROLLOVER_SHARE = 0.02;

/** A smaller rise is an imprecise gauge. */
function inferDelivery(meter, levelBefore, level) {
  if (level - levelBefore < getFullLevel(meter) * MIN_DELIVERY_SHARE)
    return null;
  const amount = convertLevelToLitres(meter, level).minus(
    convertLevelToLitres(meter, levelBefore),
  );
  return { kind: "delivery", deliveredAmount: amount.toString() };
}

/** Returns the last value that continues an earlier one, which skips a mistyped low value. */
function findFinalValue(values) {
  const continuesEarlier = (value, index) =>
    values.slice(0, index).some((earlier) => Number(earlier) <= Number(value));
  return values.findLast(continuesEarlier) ?? values[0];
}

/** The counter must be nearly full, and the implied usage near that of the steps between `values`, or small. */
function isPlausibleRollover(valueBefore, value, values) {
  const digits = countIntegerDigits(valueBefore);
  if (
    digits < DIGITS_RANGE.min ||
    Number(valueBefore) < 10 ** digits * MIN_ROLLOVER_SHARE
  )
    return false;

  const largestStep = Math.max(
    ...values.slice(1).map((later, index) => later - values[index]),
  );
  const maxUsage =
    largestStep > 0
      ? largestStep * MAX_ROLLOVER_STEP_RATIO
      : 10 ** digits * MAX_UNCONFIRMED_ROLLOVER_SHARE;
  return 10 ** digits - valueBefore + Number(value) <= maxUsage;
}

/** Returns the event between two values at one instant, or null. */
export function inferInstantTransition(meter, valueBefore, value) {
  if (isMonotonicStep(meter, valueBefore, value)) return null;
  if (isTank(meter)) return inferDelivery(meter, valueBefore, value);
  if (meter.type === "heatCostAllocator")
    return { kind: "reset", finalValue: valueBefore };
  return {
    kind: "replacement",
    oldFinalValue: valueBefore,
    newInitialValue: value,
  };
}

/**
 * Returns `{ valueBefore, transition }` if an event explains why `value` does
 * not continue `earlierValues`, or null. A counter must stay low in
 * `laterValues`, because a single low value is a typing error. The file does not
 * say what was used around a replacement or a delivery, so none is counted.
 */
export function inferStepTransition(meter, earlierValues, value, laterValues) {
  if (isTank(meter)) {
    const valueBefore = earlierValues.reduce((lowest, level) =>
      Number(level) < Number(lowest) ? level : lowest,
    );
    const transition = inferDelivery(meter, valueBefore, value);
    return transition && { valueBefore, transition };
  }

  const valueBefore = findFinalValue(earlierValues);
  if (Number(value) > valueBefore * MAX_RESTART_SHARE) return null;
  if (meter.type === "heatCostAllocator") {
    return {
      valueBefore,
      transition: { kind: "reset", finalValue: valueBefore },
    };
  }

  const isRestart =
    earlierValues.every((earlier) => Number(earlier) > Number(value)) &&
    laterValues.every(
      (later) =>
        Number(later) >= Number(value) && Number(later) < Number(valueBefore),
    );
  if (!isRestart) return null;

  if (
    isPlausibleRollover(valueBefore, value, [
      ...earlierValues,
      value,
      ...laterValues,
    ])
  ) {
    const digits = countIntegerDigits(valueBefore);
    return { valueBefore, transition: { kind: "rollover", digits } };
  }
  if (laterValues.length === 0) return null;
  return {
    valueBefore,
    transition: inferInstantTransition(meter, valueBefore, value),
  };
}
