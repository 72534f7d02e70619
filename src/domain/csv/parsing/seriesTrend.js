import { classifyQuantityLabel } from "../mapping/headerNames";

const MIN_REVERSALS = 3;
const MIN_REVERSAL_SHARE = 0.25;
const MIN_FALLS = 2;

/**
 * Compares the first readings of consecutive instants. A step from an instant
 * with more readings than the next is skipped, because they may enclose an event.
 */
function countSteps(readings) {
  const counts = { riseCount: 0, fallCount: 0 };
  let previousStart = 0;
  let start = 0;
  for (let end = 1; end <= readings.length; end += 1) {
    const reading = readings[start];
    if (readings[end]?.takenAt === reading.takenAt) continue;

    if (!reading.transition && start - previousStart <= end - start) {
      const difference = reading.value - readings[previousStart].value;
      if (difference > 0) counts.riseCount += 1;
      if (difference < 0) counts.fallCount += 1;
    }
    previousStart = start;
    start = end;
  }
  return counts;
}

/**
 * Classifies sorted `readings` as "rising" (a counter), "falling" (a tank
 * level) or "fluctuating" (usage per period, not readings).
 */
export function detectTrend(readings, label, deliveryCount = 0) {
  const { riseCount, fallCount } = countSteps(readings);
  if (deliveryCount > 0 && riseCount <= deliveryCount) return "falling";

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
