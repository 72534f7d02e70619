import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import Sheet from "../../../components/Sheet";
import TaskProgressSheet from "../../../components/TaskProgressSheet";
import { useServices } from "../../context/ServicesContext";
import { buildFileName } from "../../domain/fileNames";
import { forEachBatch } from "../../domain/tasks";
import { useAsyncTask } from "../../hooks/useAsyncTask";
import { createTextWriter } from "../../utils/createTextWriter";
import { useCountTexts } from "../files/useCountTexts";
import { useCsvErrorText } from "./useCsvErrorText";

const MAX_LISTED_ERRORS = 50;

export default function ErrorReportSheet({ errors, onClose }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { formatCount } = useCountTexts();
  const formatError = useCsvErrorText();
  const task = useAsyncTask();
  const title = t("csv.report.title");

  function formatLocation({ line, meterName }) {
    return [t("csv.report.line", { line }), meterName]
      .filter(Boolean)
      .join(" · ");
  }

  async function shareReport(taskOptions) {
    const formatLine = (error) =>
      `${formatLocation(error)}: ${formatError(error)}\n`;
    const createTask = (appendText) =>
      forEachBatch(errors, (batch) =>
        appendText(batch.map(formatLine).join("")),
      );
    const writeContent = createTextWriter(createTask, taskOptions);
    const name = buildFileName([t("common.appName"), title], "txt");
    await files.shareTextFile({ name, mimeType: "text/plain", writeContent });
  }

  const footer = (
    <>
      {task.error && (
        <Notice tone="error" message={t("backup.errors.writeFailed")} />
      )}
      <Button
        variant="tonal"
        icon="share-variant-outline"
        label={t("csv.report.share")}
        onPress={() => task.run(shareReport, "writeFailed")}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <AppText variant="label" color="secondaryText">
        {t("csv.report.intro")}
      </AppText>
      <ListGroup>
        {errors.slice(0, MAX_LISTED_ERRORS).map((error, index) => (
          <ListRow
            key={index}
            title={formatLocation(error)}
            subtitle={formatError(error)}
          />
        ))}
      </ListGroup>
      {errors.length > MAX_LISTED_ERRORS && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {formatCount("csv.report.more", errors.length - MAX_LISTED_ERRORS)}
        </AppText>
      )}
      <TaskProgressSheet task={task} title={title} />
    </Sheet>
  );
}
