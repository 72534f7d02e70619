import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import ProgressBar from "../../../components/ProgressBar";
import { spacing } from "../../theme/metrics";
import { useDocumentOutput } from "./useDocumentOutput";

/** The footer that prints or shares the document of `createTask(locale)`. */
export default function DocumentActions({
  createTask,
  language,
  primaryAction = "share",
  isDisabled,
}) {
  const { t } = useTranslation();
  const { runningAction, progress, error, startOutput, cancelOutput } =
    useDocumentOutput(createTask, language);

  if (progress !== null) {
    return (
      <>
        <AppText variant="label" color="secondaryText" isCentered>
          {t("reports.actions.preparing")}
        </AppText>
        <ProgressBar ratio={progress} label={t("reports.actions.preparing")} />
        <Button
          variant="neutral"
          label={t("common.cancel")}
          onPress={cancelOutput}
        />
      </>
    );
  }

  function renderButton(action, icon) {
    return (
      <Button
        variant={action === primaryAction ? "primary" : "tonal"}
        icon={icon}
        label={t(`reports.actions.${action}`)}
        isLoading={runningAction === action}
        isDisabled={isDisabled || runningAction !== null}
        onPress={() => startOutput(action)}
        style={styles.button}
      />
    );
  }

  return (
    <>
      {error && (
        <Notice tone="error" message={t(`reports.actions.${error.code}`)} />
      )}
      <View style={styles.buttons}>
        {renderButton("print", "printer-outline")}
        {renderButton("share", "share-variant-outline")}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
