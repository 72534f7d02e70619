const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns `[0, step, 2 * step]` for the smallest round step whose last tick reaches `maxValue`. */
export function calculateTicks(maxValue) {
  const minimumStep = maxValue > 0 ? maxValue / 2 : 1;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = STEP_MULTIPLIERS.map(
    (multiplier) => multiplier * magnitude,
  ).find((candidate) => candidate >= minimumStep);
  return [0, step, 2 * step];
}

export function findMaxValue(bars) {
  return Math.max(
    0,
    ...bars.flatMap((bar) => [bar.value, bar.markerValue ?? 0]),
  );
}
