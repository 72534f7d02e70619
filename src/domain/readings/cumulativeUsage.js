import { ZERO } from "../decimal";
import { fromFixedPoint, toFixedPoint } from "../fixedPoint";
import { calculateRegisterUsage } from "./intervals";
import {
  convertToUsageScale,
  isMonotonicStep,
  isTank,
  MAIN_REGISTER,
  NIGHT_REGISTER,
} from "./registers";

/** Returns whether a transition or a merge anomaly separates `reading` from `previous`. */
export function isSegmentStart(
  meter,
  previous,
  reading,
  { valueKey, transitionKey },
) {
  return (
    reading[transitionKey] != null ||
    reading.takenAt === previous.takenAt ||
    !isMonotonicStep(meter, previous[valueKey], reading[valueKey])
  );
}

/**
 * A segment is a run of readings without a transition or merge anomaly. Its
 * differences telescope, so cumulative usage is a reading's value plus one
 * offset that the whole segment shares.
 */
function createRegisterLookup(meter, readings, register) {
  const segmentOffsets = new Array(readings.length);

  function getScaledValue(index) {
    const value = readings[index][register.valueKey] ?? "0";
    // A counter's value is its own scale, which saves a Decimal parse.
    return toFixedPoint(
      isTank(meter) ? convertToUsageScale(meter, value) : value,
    );
  }

  function getRegisterUsage(index) {
    return getScaledValue(index) + segmentOffsets[index];
  }

  if (readings.length > 0) segmentOffsets[0] = -getScaledValue(0);
  for (let index = 1; index < readings.length; index += 1) {
    if (isSegmentStart(meter, readings[index - 1], readings[index], register)) {
      const usage = calculateRegisterUsage(meter, readings, index, register);
      segmentOffsets[index] =
        getRegisterUsage(index - 1) +
        toFixedPoint(usage ?? ZERO) -
        getScaledValue(index);
    } else {
      segmentOffsets[index] = segmentOffsets[index - 1];
    }
  }
  return getRegisterUsage;
}

/**
 * Returns `getUsage(index)` and `getNightUsage(index)`: the usage from the first
 * reading to `readings[index]` as a fixed-point number, equal to the sum of the intervals.
 */
export function createFixedPointLookups(meter, readings) {
  const getMainUsage = createRegisterLookup(meter, readings, MAIN_REGISTER);
  if (!meter.hasNightRegister)
    return { getUsage: getMainUsage, getNightUsage: () => 0n };

  const getNightUsage = createRegisterLookup(meter, readings, NIGHT_REGISTER);
  return {
    getUsage: (index) => getMainUsage(index) + getNightUsage(index),
    getNightUsage,
  };
}

/** Returns `getCumulativeUsage(index)`, which gives the same `{ usage, nightUsage }` as Decimals. */
export function createCumulativeUsageLookup(meter, readings) {
  const { getUsage, getNightUsage } = createFixedPointLookups(meter, readings);
  return (index) => ({
    usage: fromFixedPoint(getUsage(index)),
    nightUsage: fromFixedPoint(getNightUsage(index)),
  });
}
