import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import TaskProgressSheet from "../../../components/TaskProgressSheet";
import { useServices } from "../../context/ServicesContext";
import { useAsyncTask } from "../../hooks/useAsyncTask";
import { readBackupFile } from "../../utils/readBackupFile";
import RestorePointList from "./RestorePointList";
import RestoreReview from "./RestoreReview";

export default function RestoreBackupScreen() {
  const { t } = useTranslation();
  const { files } = useServices();
  const task = useAsyncTask();
  const [backup, setBackup] = useState(null);
  if (backup)
    return <RestoreReview backup={backup} onBack={() => setBackup(null)} />;

  async function openBackup(getFile) {
    const result = await task.run(async (options) => {
      const file = await getFile();
      return file && readBackupFile(file, options);
    }, "readFailed");
    if (result) setBackup(result.backup);
  }

  const { error } = task;
  const footer = (
    <Button
      icon="folder-open-outline"
      label={error ? t("csv.chooseOtherFile") : t("backup.restore.chooseFile")}
      isLoading={task.isRunning}
      onPress={() => openBackup(() => files.pickFile())}
    />
  );

  return (
    <Screen title={t("backup.restore.title")} footer={footer}>
      {error ? (
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title={t("backup.restore.errorTitle")}
          message={t(`backup.errors.${error.code}`, error)}
        />
      ) : (
        <EmptyState
          icon="backup-restore"
          title={t("backup.restore.introTitle")}
          message={t("backup.restore.intro")}
        />
      )}
      <RestorePointList onSelect={(file) => openBackup(() => file)} />
      <TaskProgressSheet task={task} title={t("backup.restore.checking")} />
    </Screen>
  );
}
