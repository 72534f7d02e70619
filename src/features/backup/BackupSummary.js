import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import Divider from "../../../components/Divider";
import Figure from "../../../components/Figure";
import IconCircle from "../../../components/IconCircle";
import ValueRow from "../../../components/ValueRow";
import { summarizeRecords } from "../../domain/backup/summarizeRecords";
import { useFormatters } from "../../hooks/useFormatters";

const COUNT_FIELDS = [
  "propertyCount",
  "meterCount",
  "binnedMeterCount",
  "tariffCount",
  "reminderCount",
];

export default function BackupSummary({ backup }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatNumber } = useFormatters();
  const summary = useMemo(() => summarizeRecords(backup.records), [backup]);

  return (
    <Card>
      <CardHeader
        leading={<IconCircle icon="file-check-outline" tone="success" />}
        title={t("backup.summary.title")}
        subtitle={t("backup.summary.createdAt", {
          date: formatDateTime(backup.createdAt),
        })}
      />
      <Figure
        variant="display"
        value={formatNumber(summary.readingCount)}
        suffix={t("csv.readings", { count: summary.readingCount })}
      />
      <Divider />
      {summary.latestReadingAt && (
        <ValueRow
          label={t("backup.summary.latestReading")}
          value={formatDate(summary.latestReadingAt)}
        />
      )}
      {COUNT_FIELDS.filter(
        (field) => field === "meterCount" || summary[field] > 0,
      ).map((field) => (
        <ValueRow
          key={field}
          label={t(`backup.summary.${field}`)}
          value={formatNumber(summary[field])}
        />
      ))}
    </Card>
  );
}
