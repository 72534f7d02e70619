import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import TaskProgressSheet from "../../../components/TaskProgressSheet";
import { useConfirm } from "../../context/ConfirmContext";
import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useAsyncTask } from "../../hooks/useAsyncTask";
import { restoreBackup } from "../../redux/backupThunks";
import { selectRecordSummary } from "../../redux/fileSelectors";
import { selectSettings } from "../../redux/settingsSlice";
import { selectIsSignedIn } from "../../redux/syncSelectors";
import { useCountTexts } from "../files/useCountTexts";
import BackupSummary from "./BackupSummary";

export default function RestoreReview({ backup, onBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const task = useAsyncTask();
  const { haptics } = useServices();
  const { formatContents } = useCountTexts();
  const { isOnboarded } = useSelector(selectSettings);
  const isSignedIn = useSelector(selectIsSignedIn);
  const stored = useSelector(selectRecordSummary);
  const replacesData =
    isSignedIn || stored.meterCount + stored.binnedMeterCount > 0;
  useAndroidBack(onBack);

  function confirmReplacement() {
    return confirm({
      title: t("backup.restore.confirmTitle"),
      message: t(
        isSignedIn
          ? "backup.restore.confirmAllDevices"
          : "backup.restore.confirmThisDevice",
      ),
      confirmLabel: t("backup.restore.confirm"),
      isDestructive: true,
    });
  }

  async function handleRestore() {
    if (replacesData && !(await confirmReplacement())) return;
    const result = await task.run(
      (options) => dispatch(restoreBackup(backup, options)),
      "saveFailed",
    );
    if (!result) return;

    haptics.notifySuccess();
    showToast(t("backup.restore.done", { lng: backup.settings.language }));
    // Leaving onboarding replaces the navigation stack by itself.
    if (isOnboarded) navigation.popTo("Tabs", { screen: "Home" });
  }

  const footer = (
    <>
      {task.error && (
        <Notice
          tone="error"
          message={t(`backup.errors.${task.error.code}`, task.error)}
        />
      )}
      <Button
        label={t("backup.restore.action")}
        isLoading={task.isRunning}
        onPress={handleRestore}
      />
    </>
  );

  return (
    <Screen title={t("backup.restore.title")} footer={footer} onBack={onBack}>
      <BackupSummary backup={backup} />
      {replacesData && (
        <Notice
          tone="warning"
          title={t("backup.restore.replacesTitle")}
          message={t("backup.restore.replaces", {
            contents: formatContents(stored),
          })}
        />
      )}
      <TaskProgressSheet task={task} title={t("backup.restore.progress")} />
    </Screen>
  );
}
