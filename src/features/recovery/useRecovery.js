import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useConfirm } from "../../context/ConfirmContext";
import { useServices } from "../../context/ServicesContext";
import { useFormatters } from "../../hooks/useFormatters";
import {
  exportRawData,
  loadStoredState,
  recoverFromBackup,
  replaceStoredState,
} from "../../redux/loadThunks";
import { readBackupFile } from "../../utils/readBackupFile";
import { useFileTask } from "../files/useFileTask";

/** The recovery screen's handlers, and the `task` that holds their progress and error. */
export function useRecovery() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const task = useFileTask();
  const { files } = useServices();
  const { formatDateTime } = useFormatters();

  function handleRetry() {
    return task.run(async () => {
      const isLoaded = await dispatch(loadStoredState());
      return isLoaded ? {} : { error: { code: "retryFailed" } };
    });
  }

  function handleExport() {
    return task.run(() => dispatch(exportRawData()), "exportFailed");
  }

  async function handleRestore() {
    const result = await task.run(async (taskOptions) => {
      const file = await files.pickFile();
      return file && readBackupFile(file, taskOptions);
    }, "readFailed");
    if (!result) return;

    const { backup } = result;
    const isConfirmed = await confirm({
      title: t("recovery.confirmRestore.title"),
      message: t("recovery.confirmRestore.message", {
        date: formatDateTime(backup.createdAt),
        count: backup.records.meters.length,
      }),
      confirmLabel: t("recovery.confirmRestore.action"),
      isDestructive: true,
    });
    if (isConfirmed)
      await task.run(() => dispatch(recoverFromBackup(backup)), "commitFailed");
  }

  async function handleReset() {
    const isConfirmed = await confirm({
      title: t("recovery.confirmReset.title"),
      message: t("recovery.confirmReset.message"),
      confirmLabel: t("recovery.confirmReset.action"),
      isDestructive: true,
    });
    if (isConfirmed)
      await task.run(() => dispatch(replaceStoredState([])), "commitFailed");
  }

  return { task, handleRetry, handleExport, handleRestore, handleReset };
}
