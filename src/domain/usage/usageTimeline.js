import { fromFixedPoint } from "../fixedPoint";
import { createFixedPointLookups } from "../readings/cumulativeUsage";
import { findLowerBound } from "./binarySearch";

// Running totals are interpolated as fixed-point numbers, so adjacent ranges
// add up without a rounding error.

/** Returns the index of the latest reading at or before `instantMs`, or -1. */
export function findReadingIndexAt(readings, instantMs) {
  const isLater = (index) => Date.parse(readings[index].takenAt) > instantMs;
  return findLowerBound(readings.length, isLater) - 1;
}

/** Returns `(instantMs) => fixed-point total`, given the running total at each reading as `calculateTotal(index)`. */
function createInterpolator(instantsMs, calculateTotal) {
  const totals = new Array(instantsMs.length);

  function getTotal(index) {
    totals[index] ??= calculateTotal(index);
    return totals[index];
  }

  return function getTotalAt(instantMs) {
    const nextIndex = findLowerBound(
      instantsMs.length,
      (index) => instantsMs[index] > instantMs,
    );
    if (nextIndex === 0) return 0n;
    const startTotal = getTotal(nextIndex - 1);
    if (nextIndex === instantsMs.length) return startTotal;

    const startMs = instantsMs[nextIndex - 1];
    const usage = getTotal(nextIndex) - startTotal;
    return (
      startTotal +
      (usage * BigInt(instantMs - startMs)) /
        BigInt(instantsMs[nextIndex] - startMs)
    );
  };
}

function measureRange(getTotalAt, { startMs, endMs }) {
  return fromFixedPoint(getTotalAt(endMs) - getTotalAt(startMs));
}

/** Returns the usage between each pair of adjacent `boundariesMs`, interpolating each boundary once. */
function measureAdjacentRanges(getTotalAt, boundariesMs) {
  const totals = boundariesMs.map(getTotalAt);
  return totals
    .slice(1)
    .map((total, index) => fromFixedPoint(total - totals[index]));
}

/**
 * Returns the measured usage over time, or null without two readings at
 * different instants. Each interval's usage is distributed linearly, and there
 * is none outside `range`, which runs from the first reading to the latest.
 */
export function createUsageTimeline(meter, readings) {
  if (readings.length < 2) return null;
  const instantsMs = readings.map(({ takenAt }) => Date.parse(takenAt));
  const range = { startMs: instantsMs[0], endMs: instantsMs.at(-1) };
  if (range.startMs === range.endMs) return null;

  const { getUsage, getNightUsage } = createFixedPointLookups(meter, readings);
  const getUsageAt = createInterpolator(instantsMs, getUsage);
  const getNightUsageAt = createInterpolator(instantsMs, getNightUsage);
  return {
    range,
    measureUsage: (usageRange) => measureRange(getUsageAt, usageRange),
    measureNightUsage: (usageRange) =>
      measureRange(getNightUsageAt, usageRange),
    measureUsageBetween: (boundariesMs) =>
      measureAdjacentRanges(getUsageAt, boundariesMs),
  };
}
