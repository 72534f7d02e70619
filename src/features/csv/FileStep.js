import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Screen from "../../../components/Screen";
import { useCsvErrorText } from "./useCsvErrorText";

const ICONS_BY_TIP = {
  layout: "table-large",
  encoding: "content-save-outline",
  preview: "eye-check-outline",
};

export default function FileStep({ task, onPickFile }) {
  const { t } = useTranslation();
  const formatError = useCsvErrorText();
  const label = task.error
    ? t("csv.chooseOtherFile")
    : t("csv.import.chooseFile");

  return (
    <Screen
      title={t("csv.import.title")}
      footer={
        <Button
          icon="folder-open-outline"
          label={label}
          isLoading={task.isRunning}
          onPress={onPickFile}
        />
      }
    >
      {task.error ? (
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title={t("csv.import.errorTitle")}
          message={formatError(task.error)}
        />
      ) : (
        <>
          <EmptyState
            icon="tray-arrow-down"
            title={t("csv.import.introTitle")}
            message={t("csv.import.intro")}
          />
          <ListGroup>
            {Object.entries(ICONS_BY_TIP).map(([tip, icon]) => (
              <ListRow
                key={tip}
                icon={icon}
                title={t(`csv.import.tips.${tip}.title`)}
                subtitle={t(`csv.import.tips.${tip}.text`)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
