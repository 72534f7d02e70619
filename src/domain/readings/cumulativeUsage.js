import { ZERO } from "../decimal";
import { calculateRegisterUsage } from "./intervals";
import {
  convertToUsageScale,
  isMonotonicStep,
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
    return convertToUsageScale(meter, readings[index][register.valueKey] ?? 0);
  }

  function getRegisterUsage(index) {
    return getScaledValue(index).plus(segmentOffsets[index]);
  }

  if (readings.length > 0) segmentOffsets[0] = getScaledValue(0).negated();
  for (let index = 1; index < readings.length; index += 1) {
    if (isSegmentStart(meter, readings[index - 1], readings[index], register)) {
      segmentOffsets[index] = getRegisterUsage(index - 1)
        .plus(calculateRegisterUsage(meter, readings, index, register) ?? ZERO)
        .minus(getScaledValue(index));
    } else {
      segmentOffsets[index] = segmentOffsets[index - 1];
    }
  }
  return getRegisterUsage;
}

/**
 * Returns `getCumulativeUsage(index)`, which gives `{ usage, nightUsage }` from
 * the first reading to `readings[index]`, equal to the sum of the intervals.
 *
 * Creation does decimal arithmetic once per segment, not per reading; a lookup
 * is one parse and one addition per register.
 */
export function createCumulativeUsageLookup(meter, readings) {
  const getMainUsage = createRegisterLookup(meter, readings, MAIN_REGISTER);
  if (!meter.hasNightRegister) {
    return (index) => ({ usage: getMainUsage(index), nightUsage: ZERO });
  }

  const getNightUsage = createRegisterLookup(meter, readings, NIGHT_REGISTER);
  return (index) => {
    const nightUsage = getNightUsage(index);
    return { usage: getMainUsage(index).plus(nightUsage), nightUsage };
  };
}
