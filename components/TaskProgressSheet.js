import { useTranslation } from "react-i18next";

import { useFormatters } from "../src/hooks/useFormatters";
import Button from "./Button";
import Figure from "./Figure";
import ProgressBar from "./ProgressBar";
import Sheet from "./Sheet";

/** Appears only once `task`, a result of `useAsyncTask`, has run long enough to report progress. */
export default function TaskProgressSheet({ task, title }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (task.progress === null) return null;

  return (
    <Sheet
      title={title}
      onClose={task.cancel}
      footer={
        <Button
          variant="neutral"
          label={t("common.cancel")}
          onPress={task.cancel}
        />
      }
    >
      <Figure value={formatPercent(task.progress * 100)} />
      <ProgressBar ratio={task.progress} label={title} />
    </Sheet>
  );
}
