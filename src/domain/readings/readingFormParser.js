import { parseDecimalInput } from "../decimalInput";
import { parseCounterText } from "./counterText";
import { getTakenAt } from "./readingForm";
import { getRegisters } from "./registers";

function omitBlankFields(record) {
  return Object.fromEntries(
    Object.entries(record).filter(([, value]) => value != null && value !== ""),
  );
}

/** A new meter starts at 0 unless another value is typed. */
function getInitialValueText({ initialValue, text }) {
  return (initialValue ?? text) || "0";
}

/** Returns the fields that the register's transition kind requires; an invalid one is undefined. */
function parseRequiredFields(meter, fields, language) {
  const finalValue = parseCounterText(meter, fields.finalValue).value;
  switch (fields.transitionKind) {
    case "replacement":
      return {
        oldFinalValue: finalValue,
        newInitialValue: parseCounterText(meter, getInitialValueText(fields))
          .value,
      };
    case "reset":
      return { finalValue };
    case "delivery":
      return {
        deliveredAmount: parseDecimalInput(fields.deliveredAmount, language)
          .value,
      };
    default:
      return {};
  }
}

/** Returns the reading fields of one register, or null while its input is incomplete or invalid. */
export function parseRegisterFields(
  { meter, values, storedReading, language },
  register,
) {
  const fields = values[register.name];
  const kind = fields.transitionKind;
  const isInstallation = fields.initialValue === null;
  const { value } = parseCounterText(
    meter,
    isInstallation ? getInitialValueText(fields) : fields.text,
  );
  const requiredFields = parseRequiredFields(meter, fields, language);
  if ([value, ...Object.values(requiredFields)].includes(undefined))
    return null;
  if (!kind) return { [register.valueKey]: value };

  const storedTransition = storedReading?.[register.transitionKey];
  const transition = omitBlankFields({
    kind,
    ...(kind === "rollover" && { digits: meter.digits }),
    ...(storedTransition?.kind === kind && storedTransition),
    ...(kind === "replacement" && {
      oldNumber: values.oldNumber.trim(),
      newNumber: values.newNumber.trim(),
    }),
    ...requiredFields,
  });
  return { [register.valueKey]: value, [register.transitionKey]: transition };
}

/** Returns the reading of a valid form. `form` is `{ meter, values, storedReading?, language }`. */
export function parseReadingForm(form, now) {
  const { meter, values } = form;
  const reading = omitBlankFields({
    id: values.id,
    meterId: meter.id,
    takenAt: getTakenAt(values, now),
    source: values.source,
    note: values.note.trim(),
  });
  for (const register of getRegisters(meter)) {
    Object.assign(reading, parseRegisterFields(form, register));
  }
  return reading;
}
