import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useConfirm } from "../../context/ConfirmContext";
import { useServices } from "../../context/ServicesContext";
import { useFormatters } from "../../hooks/useFormatters";
import {
  exportRawData,
  loadStoredState,
  recoverFromBackup,
} from "../../redux/loadThunks";
import { readBackupFile } from "../../utils/readBackupFile";

/** The recovery screen's handlers. `runningCommand` is "retry", "export", "restore" or null. */
export function useRecovery() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { crashReporter, files } = useServices();
  const { formatDateTime } = useFormatters();
  const [runningCommand, setRunningCommand] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runCommand(command, operation) {
    setRunningCommand(command);
    setErrorMessage(null);
    try {
      await operation();
    } catch (error) {
      crashReporter.captureException(error);
      setErrorMessage(t(`recovery.errors.${command}`));
    }
    setRunningCommand(null);
  }

  async function retryLoad() {
    const isLoaded = await dispatch(loadStoredState());
    if (!isLoaded) setErrorMessage(t("recovery.errors.retry"));
  }

  async function restoreBackup() {
    const file = await files.pickFile();
    if (!file) return;

    const { backup, error } = await readBackupFile(file);
    if (error) {
      setErrorMessage(t(`backup.errors.${error.code}`, error));
      return;
    }

    const isConfirmed = await confirm({
      title: t("recovery.confirm.title"),
      message: t("recovery.confirm.message", {
        date: formatDateTime(backup.createdAt),
        count: backup.records.meters.length,
      }),
      confirmLabel: t("recovery.confirm.action"),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(recoverFromBackup(backup));
  }

  return {
    errorMessage,
    runningCommand,
    handleRetry: () => runCommand("retry", retryLoad),
    handleExport: () => runCommand("export", () => dispatch(exportRawData())),
    handleRestore: () => runCommand("restore", restoreBackup),
  };
}
