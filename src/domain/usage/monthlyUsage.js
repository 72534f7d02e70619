import { getMonthStartMs, listMonthIndexes, toMonthKey } from "./months";
import { createHistoryModel, estimateUnmeasuredUsage } from "./usageModel";

/** Returns the time from the first reading to the latest, or on to `estimateEndMs` if the model can estimate. */
export function getHistoryRange({ timeline, estimator }, estimateEndMs) {
  const { startMs, endMs } = timeline.range;
  return { startMs, endMs: estimator ? Math.max(endMs, estimateEndMs) : endMs };
}

/** Returns the usage of `range` by local month, oldest first. */
export function listMonthlyUsage(model, range) {
  const monthIndexes = listMonthIndexes(range);
  const boundariesMs = [
    range.startMs,
    ...monthIndexes.slice(1).map(getMonthStartMs),
    range.endMs,
  ];

  return model.timeline
    .measureUsageBetween(boundariesMs)
    .map((measuredUsage, index) => ({
      month: toMonthKey(monthIndexes[index]),
      measuredUsage,
      estimatedUsage: estimateUnmeasuredUsage(model, {
        startMs: boundariesMs[index],
        endMs: boundariesMs[index + 1],
      }),
    }));
}

/**
 * Returns the usage of every month since the first reading, oldest first. The
 * time from the latest reading to `now` is estimated.
 */
export function calculateMonthlyUsage(
  meter,
  readings,
  now,
  isSouthernHemisphere = false,
) {
  const model = createHistoryModel(meter, readings, isSouthernHemisphere);
  if (!model) return [];

  return listMonthlyUsage(model, getHistoryRange(model, now.getTime()));
}
