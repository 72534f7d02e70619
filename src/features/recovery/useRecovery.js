import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useConfirm } from "../../context/ConfirmContext";
import { useServices } from "../../context/ServicesContext";
import { useAsyncTask } from "../../hooks/useAsyncTask";
import { useFormatters } from "../../hooks/useFormatters";
import {
  exportRawData,
  loadStoredState,
  recoverFromBackup,
  resetStoredState,
} from "../../redux/loadThunks";
import { readBackupFile } from "../../utils/readBackupFile";

/** The recovery screen's handlers, and the `task` that holds their progress and error. */
export function useRecovery() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const task = useAsyncTask();
  const { files } = useServices();
  const { formatDateTime } = useFormatters();
  const [progressTitle, setProgressTitle] = useState("");

  function handleRetry() {
    setProgressTitle(t("recovery.loading"));
    return task.run(async (taskOptions) => {
      const isLoaded = await dispatch(loadStoredState(taskOptions));
      return isLoaded ? {} : { error: { code: "retryFailed" } };
    });
  }

  function handleExport() {
    setProgressTitle(t("recovery.export"));
    return task.run(
      (taskOptions) => dispatch(exportRawData(taskOptions)),
      "exportFailed",
    );
  }

  async function handleRestore() {
    setProgressTitle(t("backup.restore.checking"));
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
    if (!isConfirmed) return;

    setProgressTitle(t("backup.restore.progress"));
    await task.run(
      (taskOptions) => dispatch(recoverFromBackup(backup, taskOptions)),
      "commitFailed",
    );
  }

  async function handleReset() {
    const isConfirmed = await confirm({
      title: t("recovery.confirmReset.title"),
      message: t("recovery.confirmReset.message"),
      confirmLabel: t("recovery.confirmReset.action"),
      isDestructive: true,
    });
    if (isConfirmed)
      await task.run(() => dispatch(resetStoredState()), "commitFailed");
  }

  return {
    task,
    progressTitle,
    handleRetry,
    handleExport,
    handleRestore,
    handleReset,
  };
}
