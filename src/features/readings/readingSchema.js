import { lazy, object, string } from "yup";

import { createDecimalSchema } from "../../../components/forms/decimalSchema";
import { parseDecimalInput } from "../../domain/decimalInput";
import {
  MAX_METER_NUMBER_LENGTH,
  MAX_NOTE_LENGTH,
} from "../../domain/meters/limits";
import { getRegisters } from "../../domain/readings/registers";
import { createCounterSchema } from "./counterSchema";

/** The Yup schema of the values of `createFormValues`. Only the fields of a chosen transition apply. */
export function createReadingSchema({ meter, isInstallation, t, language }) {
  const counter = createCounterSchema(meter, t);
  const initialValue = counter.default("0");

  function createTextSchema(maxLength) {
    return string()
      .trim()
      .max(maxLength, t("readings.errors.tooLong", { count: maxLength }));
  }

  const meterNumber = createTextSchema(MAX_METER_NUMBER_LENGTH);
  const registerFieldsByKind = {
    replacement: {
      finalValue: counter,
      ...(!isInstallation && { initialValue }),
    },
    reset: { finalValue: counter },
    delivery: {
      deliveredAmount: createDecimalSchema({
        t,
        language,
        isRequired: true,
      }).test(
        "positive",
        t("readings.errors.notPositive"),
        (text = "") => parseDecimalInput(text, language).value !== "0",
      ),
    },
  };
  const sharedFieldsByKind = {
    replacement: { oldNumber: meterNumber, newNumber: meterNumber },
    delivery: { deliveryCost: createDecimalSchema({ t, language }) },
  };

  return lazy((values) => {
    const fields = {
      note: createTextSchema(MAX_NOTE_LENGTH),
      ...sharedFieldsByKind[values.main.transitionKind],
    };
    for (const { name } of getRegisters(meter)) {
      fields[name] = object({
        text: isInstallation ? initialValue : counter,
        ...registerFieldsByKind[values[name].transitionKind],
      });
    }
    return object(fields);
  });
}
