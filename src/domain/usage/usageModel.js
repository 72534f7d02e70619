import { sumDecimals, ZERO } from "../decimal";
import { intersectRanges } from "./timeRange";
import { createUsageEstimator, FULL_WINDOW_MS } from "./usageEstimator";
import { createUsageTimeline, findReadingIndexAt } from "./usageTimeline";

// A usage model is `{ meter, timeline, estimator }`. It gives the usage of any
// time range: measured between the readings, estimated before and after them.

/**
 * Returns the model that estimates from up to 365 days before the latest
 * reading, or null without two readings at different instants.
 */
export function createUsageModel(
  meter,
  readings,
  isSouthernHemisphere = false,
) {
  const timeline = createUsageTimeline(meter, readings);
  if (!timeline) return null;

  const { startMs, endMs } = timeline.range;
  const window = { startMs: Math.max(startMs, endMs - FULL_WINDOW_MS), endMs };
  const estimator = createUsageEstimator({
    meter,
    timeline,
    window,
    isSouthernHemisphere,
  });
  return { meter, timeline, estimator };
}

/**
 * Adapts the `model` of `readings` to the monthly history. With under 365 days
 * of data, a linear estimate continues the latest interval instead of the average.
 */
export function toHistoryModel(model, readings) {
  if (model?.estimator?.method !== "linear") return model;

  const { meter, timeline } = model;
  const { startMs, endMs } = timeline.range;
  if (endMs - startMs >= FULL_WINDOW_MS) return model;

  const previousReading = readings[findReadingIndexAt(readings, endMs - 1)];
  const window = { startMs: Date.parse(previousReading.takenAt), endMs };
  if (window.startMs === startMs) return model;

  const estimator = createUsageEstimator({ meter, timeline, window });
  return { ...model, estimator: { ...estimator, method: "latestInterval" } };
}

export function createHistoryModel(meter, readings, isSouthernHemisphere) {
  const model = createUsageModel(meter, readings, isSouthernHemisphere);
  return toHistoryModel(model, readings);
}

/** Splits `range` at the first and the latest reading. An empty part is null. */
export function splitAtReadings({ timeline }, range) {
  const { startMs, endMs } = timeline.range;
  return {
    earlierRange: intersectRanges(range, {
      startMs: -Infinity,
      endMs: startMs,
    }),
    measuredRange: intersectRanges(range, timeline.range),
    laterRange: intersectRanges(range, { startMs: endMs, endMs: Infinity }),
  };
}

function isMeasured({ timeline }, { startMs, endMs }) {
  return startMs >= timeline.range.startMs && endMs <= timeline.range.endMs;
}

/** Returns the estimated usage of the parts of `range` that readings do not cover. */
export function estimateUnmeasuredUsage(model, range) {
  if (!model.estimator || isMeasured(model, range)) return ZERO;
  const { earlierRange, laterRange } = splitAtReadings(model, range);
  return sumDecimals(
    [earlierRange, laterRange]
      .filter(Boolean)
      .map(model.estimator.estimateUsage),
  );
}

/** An estimate has the same night share as the window that it rests on. */
function calculateNightUsage(
  { meter, timeline, estimator },
  range,
  estimatedUsage,
) {
  if (!meter.hasNightRegister) return ZERO;
  const measuredNightUsage = timeline.measureNightUsage(range);
  if (estimatedUsage.isZero() || estimator.windowUsage.isZero())
    return measuredNightUsage;

  return estimatedUsage
    .times(timeline.measureNightUsage(estimator.window))
    .dividedBy(estimator.windowUsage)
    .plus(measuredNightUsage);
}

/** `usage` is measured plus estimated usage, and `nightUsage` is its night part. */
export function calculateRangeUsage(model, range) {
  const measuredUsage = model.timeline.measureUsage(range);
  const estimatedUsage = estimateUnmeasuredUsage(model, range);
  return {
    isEstimated: !isMeasured(model, range),
    measuredUsage,
    estimatedUsage,
    usage: measuredUsage.plus(estimatedUsage),
    nightUsage: calculateNightUsage(model, range, estimatedUsage),
  };
}
