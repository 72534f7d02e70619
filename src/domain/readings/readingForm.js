import { getRegisters, MAIN_REGISTER, NIGHT_REGISTER } from "./registers";

// An `initialValue` of null means that the reading's own value is the initial value.
const INSTALLATION_FIELDS = {
  transitionKind: "replacement",
  initialValue: null,
};

/** `confirmedValue` is exempt from the check for a misplaced decimal mark. */
function createRegisterFields(value, transition, formatDecimal) {
  const finalValue = transition?.oldFinalValue ?? transition?.finalValue;
  return {
    text: formatDecimal(value),
    confirmedValue: finalValue ?? value ?? null,
    transitionKind: transition?.kind ?? null,
    finalValue: formatDecimal(finalValue),
    initialValue: formatDecimal(transition?.newInitialValue),
    deliveredAmount: formatDecimal(transition?.deliveredAmount),
  };
}

/**
 * Returns the form values of a stored `reading`, or of a new one that needs only
 * an `id`. `formatDecimal` formats a value for a text field. `isInstallation`
 * starts the first reading of a replacement meter.
 */
export function createFormValues({
  meter,
  reading,
  deliveryCost,
  isInstallation,
  formatDecimal,
}) {
  const { transition } = reading;
  const values = {
    id: reading.id,
    takenAt: reading.takenAt ?? null,
    source: reading.source ?? "manual",
    note: reading.note ?? "",
    oldNumber:
      (transition?.kind === "replacement"
        ? transition.oldNumber
        : meter.number) ?? "",
    newNumber: transition?.newNumber ?? "",
    deliveryCost: formatDecimal(deliveryCost),
  };
  // Both registers get fields, because sync can add the night register while the form is open.
  for (const { name, valueKey, transitionKey } of [
    MAIN_REGISTER,
    NIGHT_REGISTER,
  ]) {
    values[name] = {
      ...createRegisterFields(
        reading[valueKey],
        reading[transitionKey],
        formatDecimal,
      ),
      ...(isInstallation && INSTALLATION_FIELDS),
    };
  }
  return values;
}

/** Until the user picks a time, a reading is dated at the time of saving. */
export function getTakenAt(values, now) {
  return values.takenAt ?? now.toISOString();
}

/** Sets the transition kind of `register`; null removes it. A replacement concerns every register. */
export function setTransitionKind(meter, values, register, transitionKind) {
  const involvesReplacement = [
    transitionKind,
    values[register.name].transitionKind,
  ].includes("replacement");
  const updatedValues = { ...values };
  for (const { name } of involvesReplacement
    ? getRegisters(meter)
    : [register]) {
    updatedValues[name] = { ...values[name], transitionKind };
  }
  return updatedValues;
}

/** Returns `meter` with enough cells for a `reading` that was stored under another layout. */
export function widenCounterLayout(meter, reading) {
  const storedValues = getRegisters(meter).flatMap(
    ({ valueKey, transitionKey }) => {
      const { oldFinalValue, newInitialValue, finalValue } =
        reading[transitionKey] ?? {};
      return [reading[valueKey], oldFinalValue, newInitialValue, finalValue];
    },
  );
  const parts = storedValues.map((value = "") => value.split("."));

  return {
    ...meter,
    digits: Math.max(
      meter.digits,
      ...parts.map(([integerDigits]) => integerDigits.length),
    ),
    decimals: Math.max(
      meter.decimals,
      ...parts.map(([, fractionDigits = ""]) => fractionDigits.length),
    ),
  };
}
