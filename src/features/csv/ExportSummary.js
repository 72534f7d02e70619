import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import Divider from "../../../components/Divider";
import Figure from "../../../components/Figure";
import IconCircle from "../../../components/IconCircle";
import MeterIcon from "../../../components/MeterIcon";
import ValueRow from "../../../components/ValueRow";
import { summarizeSeries } from "../../domain/csv/summarizeSeries";
import { useFormatters } from "../../hooks/useFormatters";
import { useCountTexts } from "../files/useCountTexts";

export default function ExportSummary({ series }) {
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormatters();
  const { formatCount } = useCountTexts();
  const { readingCount, startAt, endAt } = summarizeSeries(series);
  const [{ meter, propertyName }] = series;

  return (
    <Card>
      {series.length === 1 ? (
        <CardHeader
          leading={<MeterIcon meter={meter} />}
          title={meter.name}
          subtitle={propertyName}
        />
      ) : (
        <CardHeader
          leading={<IconCircle icon="table-large" />}
          title={formatCount("csv.meterCount", series.length)}
          subtitle={t("csv.export.oneFile")}
        />
      )}
      <Figure
        variant="display"
        value={formatNumber(readingCount)}
        suffix={t("csv.readings", { count: readingCount })}
      />
      <Divider />
      <ValueRow
        label={t("csv.export.period")}
        value={formatDateRange(startAt, endAt)}
      />
      <ValueRow
        label={t("csv.export.format")}
        value={t("csv.export.dialect")}
      />
    </Card>
  );
}
