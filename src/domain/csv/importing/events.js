import { getRegisters, isMonotonicStep } from "../../readings/registers";
import { forEachItem } from "../../tasks";
import { inferInstantTransition, inferStepTransition } from "./inferTransition";

const CONTEXT_SIZE = 3;

/** A reading from the file has a `line`; a stored reading has none. */
export function isImported(reading) {
  return reading.line !== undefined;
}

/** Returns, for each of `readings`, the nearest stored reading after it. */
export function listNextStoredReadings(readings) {
  const nextStoredReadings = new Array(readings.length);
  for (let index = readings.length - 2; index >= 0; index -= 1) {
    const next = readings[index + 1];
    nextStoredReadings[index] = isImported(next)
      ? nextStoredReadings[index + 1]
      : next;
  }
  return nextStoredReadings;
}

/** Skips the readings that repeat the value at `index`: zeros for missing values prove no new counter. */
function listLaterReadings(readings, index, valueKey) {
  let start = index + 1;
  while (readings[start]?.[valueKey] === readings[index][valueKey]) start += 1;
  return readings.slice(start, start + CONTEXT_SIZE);
}

function inferRegisterEvent(
  meter,
  readings,
  index,
  { valueKey, transitionKey },
) {
  const reading = readings[index];
  const value = reading[valueKey];
  if (reading[transitionKey]) return null;

  const valueBefore = reading.beforeEvent?.[valueKey];
  if (valueBefore) {
    const transition = inferInstantTransition(meter, valueBefore, value);
    return transition && { valueBefore, transition };
  }
  if (
    index === 0 ||
    isMonotonicStep(meter, readings[index - 1][valueKey], value)
  )
    return null;

  const earlier = readings.slice(Math.max(0, index - CONTEXT_SIZE), index);
  const segmentStart = Math.max(
    0,
    earlier.findLastIndex((other) => other[transitionKey]),
  );
  const later = listLaterReadings(readings, index, valueKey);
  const getValue = (other) => other[valueKey] ?? "0";
  return inferStepTransition(
    meter,
    earlier.slice(segmentStart).map(getValue),
    value,
    later.map(getValue),
  );
}

/**
 * A task that finds the replacements, rollovers, resets and deliveries that the
 * imported readings imply but do not state. Returns `{ readings, events, errors }`.
 * Each event is `{ line, takenAt, valueBefore, value, transition, isAccepted }`;
 * its reading has the transition unless its line is in `declinedLines`.
 */
export function* applyImpliedEvents(meter, sortedReadings, declinedLines) {
  const readings = [...sortedReadings];
  const nextStoredReadings = listNextStoredReadings(readings);
  const registers = getRegisters(meter);
  const events = [];
  const errors = [];

  yield* forEachItem(sortedReadings, (reading, index) => {
    if (!isImported(reading)) return;
    const { line, takenAt, beforeEvent } = reading;

    for (const register of registers) {
      // The next stored reading may record the same event.
      if (nextStoredReadings[index]?.[register.transitionKey]) continue;
      const event = inferRegisterEvent(meter, readings, index, register);
      if (!event) continue;

      const isAccepted = !declinedLines.includes(line);
      if (isAccepted)
        readings[index] = {
          ...readings[index],
          [register.transitionKey]: event.transition,
        };
      if (events.at(-1)?.line !== line) {
        events.push({
          line,
          takenAt,
          value: reading[register.valueKey],
          ...event,
          isAccepted,
        });
      }
    }

    if (beforeEvent && readings[index] === reading) {
      readings[index] = beforeEvent;
      errors.push({ line, code: "duplicateTimestamp" });
    }
  });
  return { readings, events, errors };
}
