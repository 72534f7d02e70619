import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import EmptyState from "../../../components/EmptyState";

/** `reason` is "needsReading", "needsThreeReadings" or "needsFullYear". */
export default function MissingReadingsCard({
  meter,
  reason = "needsReading",
}) {
  const { t } = useTranslation();

  return (
    <Card>
      <EmptyState
        icon="chart-bar"
        tone={meter.type}
        title={t(`history.${reason}.title`)}
        message={t(`history.${reason}.message`)}
      />
    </Card>
  );
}
