import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import IconCircle from "../../../components/IconCircle";
import Notice from "../../../components/Notice";
import TaskProgressSheet from "../../../components/TaskProgressSheet";
import { useAsyncTask } from "../../hooks/useAsyncTask";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { shareBackup } from "../../redux/backupThunks";
import { selectRecordSummary } from "../../redux/fileSelectors";
import { selectSettings } from "../../redux/settingsSlice";
import { useCountTexts } from "../files/useCountTexts";

export default function BackupCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const task = useAsyncTask();
  const { formatDateTime } = useFormatters();
  const { formatContents } = useCountTexts();
  const now = useSelector(selectNow);
  const summary = useSelector(selectRecordSummary);
  const { lastBackupAt } = useSelector(selectSettings);

  function handleBackUp() {
    task.run((options) => dispatch(shareBackup(options)), "writeFailed");
  }

  return (
    <Card>
      <CardHeader
        leading={
          lastBackupAt ? (
            <IconCircle icon="shield-check-outline" tone="success" />
          ) : (
            <IconCircle icon="shield-alert-outline" tone="warning" />
          )
        }
        title={t("backup.card.title")}
        subtitle={t("backup.card.contents", {
          contents: formatContents(summary),
        })}
      />
      <AppText variant="title">
        {lastBackupAt
          ? formatDateTime(lastBackupAt, now)
          : t("backup.card.never")}
      </AppText>
      <AppText variant="label" color="secondaryText">
        {t("backup.card.hint")}
      </AppText>
      {task.error && (
        <Notice
          tone="error"
          message={t(`backup.errors.${task.error.code}`, task.error)}
        />
      )}
      <Button
        icon="content-save-outline"
        label={t("backup.card.action")}
        isLoading={task.isRunning}
        onPress={handleBackUp}
      />
      <TaskProgressSheet task={task} title={t("backup.card.progress")} />
    </Card>
  );
}
