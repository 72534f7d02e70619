import { parseCounterText } from "./counterText";
import { suggestDecimalShift } from "./decimalShift";
import { calculateRegisterUsage, findPreviousIndex } from "./intervals";
import { getTakenAt } from "./readingForm";
import { parseRegisterFields } from "./readingFormParser";
import { validateReading } from "./readingValidation";

/**
 * Checks the field of `register` that continues the previous reading for a
 * misplaced decimal mark. Returns null, or
 * `{ register, fieldName, previous, value, suggestedValue }`.
 */
export function findDecimalShift({ meter, values }, register, readings, now) {
  const fields = values[register.name];
  if (fields.transitionKind === "rollover") return null;

  const fieldName = fields.transitionKind ? "finalValue" : "text";
  const { value } = parseCounterText(meter, fields[fieldName]);
  if (value == null || value === fields.confirmedValue) return null;

  const reading = {
    id: values.id,
    takenAt: getTakenAt(values, now),
    [register.valueKey]: value,
  };
  const suggestedValue = suggestDecimalShift(
    meter,
    readings,
    reading,
    register,
  );
  if (suggestedValue === null) return null;
  return {
    register,
    fieldName,
    previous: readings[findPreviousIndex(readings, reading)],
    value,
    suggestedValue,
  };
}

/**
 * Returns what saving one register of the form would give: `{ error }` or
 * `{ usage, durationMs }`. All are undefined for incomplete input and for a
 * first reading.
 */
export function previewRegister(form, register, storedReadings, now) {
  const fields = parseRegisterFields(form, register);
  if (!fields) return {};

  const { meter, values } = form;
  const reading = {
    id: values.id,
    takenAt: getTakenAt(values, now),
    ...fields,
  };
  const { error, readings, index } = validateReading(
    meter,
    storedReadings,
    reading,
    now,
  );
  if (error || index === 0) return { error };
  return {
    usage: calculateRegisterUsage(meter, readings, index, register),
    durationMs:
      Date.parse(reading.takenAt) - Date.parse(readings[index - 1].takenAt),
  };
}
