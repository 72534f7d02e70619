import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import FormSaveButton from "../../../components/forms/FormSaveButton";
import ProgressBar from "../../../components/ProgressBar";
import Screen from "../../../components/Screen";
import SectionTitle from "../../../components/SectionTitle";
import { useConfirm } from "../../context/ConfirmContext";
import { spacing } from "../../theme/metrics";
import ReadingFields from "./ReadingFields";

/** The ReadingForm screen of the meter at `index`. */
export default function ReadAllStep({
  title,
  meter,
  index,
  meterCount,
  isLast,
  onChangeDate,
  onSkip,
}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { dirty } = useFormikContext();
  const progress = t("readings.readAll.progress", {
    number: index + 1,
    total: meterCount,
  });

  function confirmSkip() {
    return confirm({
      title: t("readings.readAll.skipTitle"),
      message: t("common.discard.message"),
      confirmLabel: t("readings.readAll.skipConfirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
  }

  async function handleSkip() {
    if (!dirty || (await confirmSkip())) onSkip();
  }

  return (
    <Screen
      title={title}
      isModal
      footer={
        <FormSaveButton
          label={t(
            isLast
              ? "readings.readAll.saveAndFinish"
              : "readings.readAll.saveAndNext",
          )}
        />
      }
    >
      <View style={styles.progress}>
        <SectionTitle
          title={progress}
          action={
            <Button
              label={t("readings.readAll.skip")}
              variant="text"
              isCompact
              onPress={handleSkip}
            />
          }
        />
        <ProgressBar ratio={(index + 1) / meterCount} />
      </View>
      <ReadingFields meter={meter} autoFocus onChangeDate={onChangeDate} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
