import { isSegmentStart } from "./cumulativeUsage";
import { calculateInterval } from "./intervals";
import { getRegisters } from "./registers";

/** Returns the readings that end an interval with a merge anomaly, oldest first. */
export function findReadingsToReview(meter, readings) {
  const registers = getRegisters(meter);

  return readings.filter(
    (reading, index) =>
      index > 0 &&
      registers.some((register) =>
        isSegmentStart(meter, readings[index - 1], reading, register),
      ) &&
      calculateInterval(meter, readings, index).needsReview,
  );
}
