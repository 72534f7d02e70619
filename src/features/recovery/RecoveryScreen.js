import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import ScreenLayout from "../../../components/ScreenLayout";
import TaskProgressSheet from "../../../components/TaskProgressSheet";
import { selectLoadFailureReason } from "../../redux/loadSlice";
import { useRecovery } from "./useRecovery";

/** Replaces the navigator while the stored state cannot be loaded. */
export default function RecoveryScreen() {
  const { t } = useTranslation();
  const reason = useSelector(selectLoadFailureReason);
  const {
    task,
    progressTitle,
    handleRetry,
    handleExport,
    handleRestore,
    handleReset,
  } = useRecovery();
  const { error, isRunning } = task;

  const footer = (
    <>
      {error && (
        <Notice
          tone="error"
          message={t(
            [`recovery.errors.${error.code}`, `backup.errors.${error.code}`],
            error,
          )}
        />
      )}
      <Button
        label={t("common.retry")}
        isLoading={isRunning}
        onPress={handleRetry}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <EmptyState
        icon={reason === "newerVersion" ? "update" : "database-alert-outline"}
        tone="warning"
        title={t(`recovery.reasons.${reason}.title`)}
        message={t(`recovery.reasons.${reason}.message`)}
      />
      {!error && (
        <Notice
          tone="success"
          icon="shield-check-outline"
          message={t("recovery.untouched")}
        />
      )}
      <ListGroup>
        <ListRow
          icon="export-variant"
          title={t("recovery.export")}
          isDisabled={isRunning}
          onPress={handleExport}
        />
        <ListRow
          icon="backup-restore"
          title={t("backup.restore.title")}
          isDisabled={isRunning}
          onPress={handleRestore}
        />
        {reason === "corrupt" && (
          <ListRow
            icon="delete-outline"
            title={t("recovery.reset")}
            isDestructive
            isDisabled={isRunning}
            onPress={handleReset}
          />
        )}
      </ListGroup>
      <TaskProgressSheet task={task} title={progressTitle} />
    </ScreenLayout>
  );
}
