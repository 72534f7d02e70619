import { isTank } from "../readings/registers";
import { containsPoint, getCenter } from "./boxes";
import { listCounterValues } from "./counterValues";
import {
  hasOtherLabel,
  hasOtherUnit,
  isFixedText,
  isFragment,
  isMeterNumber,
  isYear,
} from "./numberFilters";
import { countDigits, extractNumbers } from "./numbers";
import { calculatePlausibleRange } from "./plausibleRange";

// A share of the frame's height.
const LARGE_DIGIT_HEIGHT = 0.2;

function fillsCounter(number, meter) {
  return countDigits(number) >= meter.digits;
}

/**
 * A counter fills its digits, has its unit beside it, or is in large print. A
 * first reading needs two of these, because any value is in its range.
 */
function resemblesCounter(number, { frame, meter, range }) {
  const isLarge = number.box.height >= frame.height * LARGE_DIGIT_HEIGHT;
  const traitCount = [fillsCounter(number, meter), number.unit, isLarge].filter(
    Boolean,
  ).length;
  // These displays show neither leading zeros nor, usually, a unit.
  const hasShortDisplay = isTank(meter) || meter.type === "heatCostAllocator";
  return traitCount >= (range.expectedValue || hasShortDisplay ? 1 : 2);
}

function isCounterNumber(number, context) {
  const { frame, meter, register, range } = context;
  return (
    containsPoint(frame, getCenter(number.box)) &&
    resemblesCounter(number, context) &&
    !isFragment(number, meter) &&
    !isFixedText(number, meter) &&
    !hasOtherUnit(number, meter) &&
    !hasOtherLabel(number, meter, register) &&
    !isMeterNumber(number, meter) &&
    !isYear(number, range.expectedValue)
  );
}

function listCandidates(number, { frame, meter, range }) {
  const { minimum, maximum, expectedValue } = range;

  return listCounterValues(number.text, meter).flatMap((value) => {
    const unwrappedValue = value.lessThan(minimum)
      ? value.plus(10 ** meter.digits)
      : value;
    if (unwrappedValue.greaterThan(maximum)) return [];
    return {
      value,
      isComplete: fillsCounter(number, meter),
      // An expected 0 would always favour the leftmost decimal mark.
      deviation: expectedValue?.greaterThan(0)
        ? unwrappedValue.minus(expectedValue).abs().toNumber()
        : 0,
      centerOffset: Math.abs(getCenter(number.box).y - getCenter(frame).y),
    };
  });
}

function compareCandidates(a, b) {
  return (
    b.isComplete - a.isComplete ||
    a.deviation - b.deviation ||
    a.centerOffset - b.centerOffset
  );
}

/**
 * Returns the value of `register` among the recognised `words` as a decimal
 * string, or null if no number in `frame` is plausible.
 * `frame` and the words' boxes are in the same coordinates; `takenAt` is a Date.
 */
export function proposeValue({
  words,
  frame,
  meter,
  readings,
  register,
  takenAt,
}) {
  const range = calculatePlausibleRange({ meter, readings, register, takenAt });
  const context = { frame, meter, register, range };
  const numbers = extractNumbers(words, meter);

  // Several numbers on a tank gauge are the scale of a dial, not the level.
  if (
    isTank(meter) &&
    numbers.filter((number) => !hasOtherUnit(number, meter)).length > 1
  )
    return null;

  const [bestCandidate] = numbers
    .filter((number) => isCounterNumber(number, context))
    .flatMap((number) => listCandidates(number, context))
    .sort(compareCandidates);
  return bestCandidate?.value.toString() ?? null;
}
