import { getMonthRange, listMonthIndexes, toMonthKey } from "./months";
import { intersectRanges } from "./timeRange";
import { createHistoryModel, estimateUnmeasuredUsage } from "./usageModel";

/** Returns the time from the first reading to the latest, or on to `estimateEndMs` if the model can estimate. */
export function getHistoryRange({ timeline, estimator }, estimateEndMs) {
  const { startMs, endMs } = timeline.range;
  return { startMs, endMs: estimator ? Math.max(endMs, estimateEndMs) : endMs };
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

  const historyRange = getHistoryRange(model, now.getTime());
  return listMonthIndexes(historyRange).map((monthIndex) => {
    const range = intersectRanges(getMonthRange(monthIndex), historyRange);
    return {
      month: toMonthKey(monthIndex),
      measuredUsage: model.timeline.measureUsage(range),
      estimatedUsage: estimateUnmeasuredUsage(model, range),
    };
  });
}
