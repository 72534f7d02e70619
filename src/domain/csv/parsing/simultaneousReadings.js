/**
 * Returns `[before, after]` if the two readings at one instant enclose an
 * event: a counter that restarts lower, or a tank that is refilled. A counter's
 * neighbours must agree, or they are merely two readings of one day.
 */
function orderAroundEvent([first, second], previous, next, trend) {
  const isAhead = (left, right) =>
    trend === "falling"
      ? Number(left.value) < Number(right.value)
      : Number(left.value) > Number(right.value);
  if (first.value === second.value || first.transition || second.transition)
    return null;
  if (!previous && !next)
    return isAhead(first, second) ? [first, second] : null;

  const [before, after] = isAhead(first, second)
    ? [first, second]
    : [second, first];
  if (trend === "falling") return [before, after];
  if (previous && isAhead(after, previous)) return null;
  const isRestart = next
    ? isAhead(before, next) && !isAhead(after, next)
    : isAhead(previous, after);
  return isRestart ? [before, after] : null;
}

/**
 * Leaves one of the sorted `readings` per instant, and returns
 * `{ readings, errors }`. Of a pair that encloses an event, the reading after
 * it remains, with the other as its `beforeEvent`.
 */
export function mergeSimultaneousReadings(readings, trend) {
  const merged = [];
  const errors = [];
  let start = 0;

  while (start < readings.length) {
    let end = start + 1;
    while (
      end < readings.length &&
      readings[end].takenAt === readings[start].takenAt
    )
      end += 1;

    const pair =
      end - start === 2 &&
      orderAroundEvent(
        readings.slice(start, end),
        merged.at(-1),
        readings[end],
        trend,
      );
    if (pair) {
      merged.push({ ...pair[1], beforeEvent: pair[0] });
    } else {
      merged.push(readings[start]);
      for (let index = start + 1; index < end; index += 1) {
        errors.push({ line: readings[index].line, code: "duplicateTimestamp" });
      }
    }
    start = end;
  }
  return { readings: merged, errors };
}
