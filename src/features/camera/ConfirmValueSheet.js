import { Formik } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import CounterInput from "../../../components/forms/CounterInput";
import Sheet from "../../../components/Sheet";
import { parseCounterText } from "../../domain/readings/counterText";
import { useFormatters } from "../../hooks/useFormatters";
import { createCounterSchema } from "../readings/counterSchema";

/** The camera stays on behind this sheet, so that the torch lights the meter for comparison. */
export default function ConfirmValueSheet({
  meter,
  title,
  proposedValue,
  onConfirm,
  onRetake,
}) {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();

  return (
    <Sheet title={title} onClose={onRetake}>
      <Formik
        initialValues={{ text: formatInputNumber(proposedValue) }}
        validationSchema={object({ text: createCounterSchema(meter, t) })}
        onSubmit={({ text }) => onConfirm(parseCounterText(meter, text).value)}
      >
        {({ submitForm }) => (
          <>
            <CounterInput
              name="text"
              meter={meter}
              label={t("camera.confirm.label")}
            />
            <AppText variant="label" color="secondaryText" isCentered>
              {t("camera.confirm.hint")}
            </AppText>
            <Button
              icon="check"
              label={t("camera.confirm.accept")}
              onPress={submitForm}
            />
            <Button
              variant="tonal"
              icon="camera-retake-outline"
              label={t("camera.confirm.retake")}
              onPress={onRetake}
            />
          </>
        )}
      </Formik>
    </Sheet>
  );
}
