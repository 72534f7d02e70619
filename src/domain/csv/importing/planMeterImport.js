import { getRegisters, isTank } from "../../readings/registers";
import { validateValue } from "../../readings/valueValidation";
import { forEachItem, mapTasks, scaleProgress } from "../../tasks";
import { compareByTakenAt } from "../parsing/series";
import { keepConsistentReadings } from "./consistentReadings";
import { applyImpliedEvents, isImported } from "./events";
import { hasFinalOutlier } from "./finalOutlier";
import { applyStatedDeliveries } from "./statedDeliveries";

function findValueError(meter, { value, nightValue }) {
  const error = validateValue(meter, value);
  if (error || !meter.hasNightRegister) return error;
  return nightValue
    ? validateValue(meter, nightValue)
    : { code: "missingRegisterValue" };
}

/**
 * A tank level with a wrong date looks like usage and a delivery. It is
 * recognised by its position: it breaks the sequence of two adjacent lines.
 */
function isStrayLevel(previous, reading, next) {
  if (!previous || !next || Math.abs(next.line - previous.line) !== 1)
    return false;
  const [before, level, after] = [previous, reading, next].map(({ value }) =>
    Number(value),
  );
  return after <= before && (level < after || level > before);
}

/** A task that partitions `readings` into new ones, rejected ones and those that the meter has. */
function* partitionReadings(meter, readings, storedReadings) {
  const storedByInstant = new Map(
    storedReadings.map((reading) => [reading.takenAt, reading]),
  );
  const result = { candidates: [], errors: [], existingCount: 0 };
  const mayHaveStrayLevels =
    isTank(meter) && !readings.some(({ transition }) => transition);

  function findError(reading, index) {
    if (storedByInstant.has(reading.takenAt))
      return { code: "differsFromStored" };
    if (
      mayHaveStrayLevels &&
      isStrayLevel(readings[index - 1], reading, readings[index + 1])
    ) {
      return { code: "outOfSequence", value: reading.value };
    }
    return (
      findValueError(meter, reading) ??
      (reading.beforeEvent && findValueError(meter, reading.beforeEvent))
    );
  }

  yield* forEachItem(readings, (reading, index) => {
    const stored = storedByInstant.get(reading.takenAt);
    if (stored && hasEqualValues(stored, reading)) {
      result.existingCount += 1;
      return;
    }
    const error = findError(reading, index);
    if (error) result.errors.push({ line: reading.line, ...error });
    else result.candidates.push(reading);
  });
  return result;
}

function hasEqualValues(left, right) {
  return (
    Number(left.value) === Number(right.value) &&
    Number(left.nightValue ?? 0) === Number(right.nightValue ?? 0)
  );
}

/** A task that returns the `readings` that agree on every register, and `errors` for the others. */
function* rejectContradictions(meter, allReadings, isOwnExport) {
  const errors = [];
  let readings = allReadings;

  function* checkRegister(register) {
    const keptReadings = yield* keepConsistentReadings(
      meter,
      readings,
      register,
    );
    let keptIndex = 0;
    for (const reading of readings) {
      if (reading === keptReadings[keptIndex]) keptIndex += 1;
      else
        errors.push({
          line: reading.line,
          code: "outOfSequence",
          value: reading[register.valueKey],
        });
    }
    readings = keptReadings;

    // The app's own export holds only values that it has accepted before.
    if (!isOwnExport && hasFinalOutlier(meter, readings, register)) {
      const { line, [register.valueKey]: value } = readings.pop();
      errors.push({ line, code: "implausiblyHigh", value });
    }
  }

  // A row that one register rejects may have held a transition of the other.
  let previousCount;
  do {
    previousCount = readings.length;
    yield* mapTasks(getRegisters(meter), checkRegister);
  } while (meter.hasNightRegister && readings.length < previousCount);
  return { readings, errors };
}

/**
 * A task that validates the sorted `readings` of a file against `meter`, each
 * other and `storedReadings`. Returns `{ readings, events, errors,
 * existingCount }`, where `readings` are those to add.
 */
export function* planMeterImport({
  meter,
  readings,
  deliveries,
  isOwnExport,
  storedReadings,
  declinedLines = [],
}) {
  const screened = yield* scaleProgress(
    partitionReadings(meter, readings, storedReadings),
    0,
    0.4,
  );
  const merged =
    storedReadings.length === 0
      ? screened.candidates
      : storedReadings.concat(screened.candidates).sort(compareByTakenAt);
  const implied = yield* scaleProgress(
    applyImpliedEvents(
      meter,
      applyStatedDeliveries(meter, merged, deliveries),
      declinedLines,
    ),
    0.4,
    0.7,
  );
  const consistent = yield* scaleProgress(
    rejectContradictions(meter, implied.readings, isOwnExport),
    0.7,
    1,
  );

  const errors = screened.errors.concat(implied.errors, consistent.errors);
  const rejectedLines = new Set(errors.map(({ line }) => line));
  return {
    readings: consistent.readings.filter(isImported),
    events: implied.events.filter(
      ({ line, isAccepted }) => !isAccepted || !rejectedLines.has(line),
    ),
    errors,
    existingCount: screened.existingCount,
  };
}
