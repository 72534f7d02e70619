import { classifyQuantityLabel } from "../mapping/headerNames";

const MIN_REVERSALS = 3;
const MIN_REVERSAL_SHARE = 0.25;
const MIN_FALLS = 2;

/**
 * Classifies sorted `readings` as "rising" (a counter), "falling" (a tank
 * level) or "fluctuating" (usage per period, not readings).
 */
export function detectTrend(readings, label) {
  let riseCount = 0;
  let fallCount = 0;
  for (let index = 1; index < readings.length; index += 1) {
    const previous = readings[index - 1];
    const reading = readings[index];
    // Readings at one instant have no reliable order.
    const followsTie =
      previous.takenAt === reading.takenAt ||
      previous.takenAt === readings[index - 2]?.takenAt;
    if (reading.transition || followsTie) continue;
    const difference = reading.value - previous.value;
    if (difference > 0) riseCount += 1;
    if (difference < 0) fallCount += 1;
  }

  const stepCount = riseCount + fallCount;
  const isLabelledUsage = classifyQuantityLabel(label) === "usage";
  const reversalCount = isLabelledUsage
    ? fallCount
    : Math.min(riseCount, fallCount);
  if (
    reversalCount >= (isLabelledUsage ? 1 : MIN_REVERSALS) &&
    reversalCount >= stepCount * MIN_REVERSAL_SHARE
  ) {
    return "fluctuating";
  }
  return fallCount >= MIN_FALLS && fallCount > riseCount ? "falling" : "rising";
}
