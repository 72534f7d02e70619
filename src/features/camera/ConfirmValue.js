import { Formik } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import CounterInput from "../../../components/forms/CounterInput";
import MeterIcon from "../../../components/MeterIcon";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { parseCounterText } from "../../domain/readings/counterText";
import { useFormatters } from "../../hooks/useFormatters";
import { createCounterSchema } from "../readings/counterSchema";

export default function ConfirmValue({
  meter,
  subtitle,
  proposedValue,
  onConfirm,
  onRetake,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();

  return (
    <Formik
      initialValues={{ text: formatInputNumber(proposedValue) }}
      validationSchema={object({ text: createCounterSchema(meter, t) })}
      onSubmit={({ text }) => onConfirm(parseCounterText(meter, text).value)}
    >
      {({ submitForm }) => (
        <Screen
          title={t("camera.confirm.title")}
          isModal
          onBack={onClose}
          footer={
            <Button
              icon="check"
              label={t("camera.confirm.accept")}
              onPress={submitForm}
            />
          }
        >
          <Card>
            <CardHeader
              leading={<MeterIcon meter={meter} />}
              title={meter.name}
              subtitle={subtitle}
            />
            <CounterInput
              name="text"
              meter={meter}
              label={t("camera.confirm.label")}
            />
            <AppText variant="label" color="secondaryText" isCentered>
              {t("camera.confirm.hint")}
            </AppText>
            <Button
              variant="tonal"
              icon="camera-retake-outline"
              label={t("camera.confirm.retake")}
              onPress={onRetake}
            />
          </Card>
          <Notice
            tone="neutral"
            icon="shield-check-outline"
            message={t("camera.confirm.privacy")}
          />
        </Screen>
      )}
    </Formik>
  );
}
