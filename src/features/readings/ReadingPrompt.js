import { useNavigation } from "@react-navigation/native";
import { useFormikContext } from "formik";
import { useEffect } from "react";

import { setTransitionKind } from "../../domain/readings/readingForm";
import { useFormatters } from "../../hooks/useFormatters";
import DecimalShiftSheet from "./DecimalShiftSheet";
import LowerValueSheet from "./LowerValueSheet";

/** Asks the question in the form's `status.prompt` and applies the answer. */
export default function ReadingPrompt({ meter, onCorrect }) {
  const navigation = useNavigation();
  const { formatInputNumber } = useFormatters();
  const {
    values,
    status,
    setStatus,
    setValues,
    setFieldValue,
    setTouched,
    submitForm,
  } = useFormikContext();
  const prompt = status?.prompt;

  // Formik submits the values of the latest render, so an answer is submitted by an effect.
  useEffect(() => {
    if (!status?.isAnswered) return;
    setStatus(undefined);
    submitForm();
  }, [status, setStatus, submitForm]);

  if (!prompt) return null;
  const { register } = prompt;

  function handleConfirmValue(value) {
    setFieldValue(
      register.name,
      {
        ...values[register.name],
        [prompt.fieldName]: formatInputNumber(value),
        confirmedValue: value,
      },
      false,
    );
    setStatus({ isAnswered: true });
  }

  function handleChooseTransition(kind) {
    setValues(setTransitionKind(meter, values, register, kind), false);
    setTouched({}, false);
    // Every other kind adds fields to the form.
    setStatus({ isAnswered: kind === "rollover" });
  }

  function handleEditPrevious() {
    setStatus(undefined);
    navigation.push("AddReading", {
      meterId: meter.id,
      readingId: prompt.previous.id,
    });
  }

  function handleCorrect() {
    setStatus(undefined);
    onCorrect?.(register);
  }

  return prompt.suggestedValue ? (
    <DecimalShiftSheet
      meter={meter}
      prompt={prompt}
      onConfirm={handleConfirmValue}
      onClose={handleCorrect}
    />
  ) : (
    <LowerValueSheet
      meter={meter}
      prompt={prompt}
      onChoose={handleChooseTransition}
      onEditPrevious={handleEditPrevious}
      onClose={handleCorrect}
    />
  );
}
