import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Figure from "../../../components/Figure";
import ProgressBar from "../../../components/ProgressBar";
import Sheet from "../../../components/Sheet";
import { useFormatters } from "../../hooks/useFormatters";

/** Appears only once `task`, a result of `useFileTask`, has run long enough to report progress. */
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
