import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Sheet from "../../../components/Sheet";
import { useReadingTexts } from "./useReadingTexts";

/** Asks whether a value is off by a power of ten. `onConfirm` receives the chosen value. */
export default function DecimalShiftSheet({
  meter,
  prompt,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { describeNeighbour, formatValue } = useReadingTexts(meter);
  const { register, previous, value, suggestedValue } = prompt;

  return (
    <Sheet
      title={t("readings.shift.title", { value: formatValue(suggestedValue) })}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        {t("readings.shift.message", {
          value: formatValue(value),
          previous: describeNeighbour(previous, register),
        })}
      </AppText>
      <Button
        label={t("readings.shift.accept", {
          value: formatValue(suggestedValue),
        })}
        onPress={() => onConfirm(suggestedValue)}
      />
      <Button
        label={t("readings.shift.reject", { value: formatValue(value) })}
        variant="neutral"
        onPress={() => onConfirm(value)}
      />
      <Button
        label={t("readings.prompt.correct")}
        variant="text"
        onPress={onClose}
      />
    </Sheet>
  );
}
