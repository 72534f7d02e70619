import { ZERO } from "../decimal";
import { createCumulativeUsageLookup } from "../readings/cumulativeUsage";
import { findLowerBound } from "./binarySearch";
import { toTimeRange } from "./timeRange";

// decimal.js divides about four times faster by a divisor of up to seven
// digits, which a duration of three months has in seconds.
function countSeconds(startMs, endMs) {
  return Math.ceil((endMs - startMs) / 1000);
}

/** Returns the index of the latest reading at or before `instantMs`, or -1. */
export function findReadingIndexAt(readings, instantMs) {
  const isLater = (index) => Date.parse(readings[index].takenAt) > instantMs;
  return findLowerBound(readings.length, isLater) - 1;
}

/** Returns `(range) => usage` for the running totals that `getTotal(index)` gives at each reading. */
function createRangeLookup(readings, getTotal) {
  // Adjacent ranges share a boundary, which is interpolated once.
  const totalsByInstant = new Map();

  function interpolateTotal(instantMs) {
    const index = findReadingIndexAt(readings, instantMs);
    if (index === -1) return ZERO;

    const startTotal = getTotal(index);
    const startMs = Date.parse(readings[index].takenAt);
    if (startMs === instantMs || index === readings.length - 1)
      return startTotal;

    return getTotal(index + 1)
      .minus(startTotal)
      .times(countSeconds(startMs, instantMs))
      .dividedBy(countSeconds(startMs, Date.parse(readings[index + 1].takenAt)))
      .plus(startTotal);
  }

  function getTotalAt(instantMs) {
    if (!totalsByInstant.has(instantMs)) {
      totalsByInstant.set(instantMs, interpolateTotal(instantMs));
    }
    return totalsByInstant.get(instantMs);
  }

  return ({ startMs, endMs }) => getTotalAt(endMs).minus(getTotalAt(startMs));
}

/**
 * Returns the measured usage over time, or null without two readings at
 * different instants. Each interval's usage is distributed linearly, and there
 * is none outside `range`, which runs from the first reading to the latest.
 */
export function createUsageTimeline(meter, readings) {
  if (readings.length < 2) return null;
  const range = toTimeRange(readings[0].takenAt, readings.at(-1).takenAt);
  if (range.startMs === range.endMs) return null;

  const getTotals = createCumulativeUsageLookup(meter, readings);
  return {
    range,
    measureUsage: createRangeLookup(
      readings,
      (index) => getTotals(index).usage,
    ),
    measureNightUsage: createRangeLookup(
      readings,
      (index) => getTotals(index).nightUsage,
    ),
  };
}
