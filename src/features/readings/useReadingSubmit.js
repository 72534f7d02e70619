import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useSaveHandler } from "../../../components/forms/useSaveHandler";
import { useServices } from "../../context/ServicesContext";
import { parseDecimalInput } from "../../domain/decimalInput";
import { parseReadingForm } from "../../domain/readings/readingFormParser";
import { findDecimalShift } from "../../domain/readings/readingPreview";
import { getRegisters } from "../../domain/readings/registers";
import { useFormatters } from "../../hooks/useFormatters";
import { checkReading, saveReading } from "../../redux/readingThunks";
import { selectReadings } from "../../redux/recordSelectors";
import { useReadingTexts } from "./useReadingTexts";

const FIELDS_BY_ERROR_CODE = {
  finalValueBelowPrevious: "finalValue",
  deliveryTooSmall: "deliveredAmount",
};

function getErrorFieldName({ code, register }) {
  return register
    ? `${register.name}.${FIELDS_BY_ERROR_CODE[code] ?? "text"}`
    : "takenAt";
}

/**
 * Returns the Formik `onSubmit` of a reading form. A value that needs the user's
 * decision sets `status.prompt`, and the Pro gate opens the Paywall; in both
 * cases the form keeps its input.
 */
export function useReadingSubmit({ meter, storedReading, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { clock } = useServices();
  const { language } = useFormatters();
  const { describeNeighbour, formatMeasuredUsage } = useReadingTexts(meter);
  const readings = useSelector((state) => selectReadings(state, meter.id));
  const handleSave = useSaveHandler(
    ({ reading, deliveryCost }) => dispatch(saveReading(reading, deliveryCost)),
    onSaved,
  );

  function translateError({ code, register, previous, next, minimumAmount }) {
    const nextKind = next?.[register.transitionKey]?.kind;
    return t(`readings.errors.${code}`, {
      previous: previous && describeNeighbour(previous, register),
      next: next && describeNeighbour(next, register),
      nextTransition: nextKind && t(`readings.transitions.${nextKind}`),
      minimumAmount: minimumAmount && formatMeasuredUsage(minimumAmount),
    });
  }

  return async function handleSubmit(values, formik) {
    const now = clock.getNow();
    const form = { meter, values, storedReading, language };
    const reading = parseReadingForm(form, now);
    const { error } = dispatch(checkReading(reading));
    const shift = getRegisters(meter)
      .map((register) => findDecimalShift(form, register, readings, now))
      .find(Boolean);

    if (error?.code === "proRequired") {
      Keyboard.dismiss();
      navigation.navigate("Paywall", { reason: "reading" });
    } else if (shift) {
      formik.setStatus({ prompt: shift });
    } else if (error?.code === "conflictsWithPrevious") {
      formik.setStatus({
        prompt: { ...error, value: reading[error.register.valueKey] },
      });
    } else if (error) {
      formik.setFieldError(getErrorFieldName(error), translateError(error));
    } else {
      const deliveryCost = parseDecimalInput(
        values.deliveryCost,
        language,
      ).value;
      await handleSave({ reading, deliveryCost }, formik);
    }
  };
}
