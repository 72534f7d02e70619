import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import Divider from "../../../components/Divider";
import Figure from "../../../components/Figure";
import MeterIcon from "../../../components/MeterIcon";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import {
  describeBoundary,
  formatBoundaryValues,
  formatMeterAmount,
  getEstimateLabel,
} from "./documents/meterTexts";

export default function MeterReportPreview({
  meter,
  period: { start, end, summary },
}) {
  const { t } = useTranslation();
  const locale = { ...useFormatters(), t };

  function renderBoundary(label, boundary) {
    return (
      <ValueRow
        label={label}
        value={formatBoundaryValues(boundary, meter, locale).join("\n")}
        detail={describeBoundary(boundary, locale)}
      />
    );
  }

  return (
    <Card>
      <CardHeader
        leading={<MeterIcon meter={meter} />}
        title={meter.name}
        subtitle={locale.formatDateRange(start.date, end.date)}
      />
      {summary && (
        <Figure
          value={locale.formatNumber(summary.usage, {
            maxDecimals: meter.decimals,
          })}
          suffix={locale.formatUnit(meter.unit)}
        />
      )}
      {renderBoundary(t("reports.document.start"), start)}
      {summary && renderBoundary(t("reports.document.end"), end)}
      {summary?.cost && (
        <ValueRow
          label={getEstimateLabel(meter, locale)}
          value={formatMeterAmount(
            summary.cost.total,
            summary.cost.currency,
            meter,
            locale,
          )}
        />
      )}
      <Divider />
      <AppText variant="caption" color="secondaryText">
        {summary
          ? t("reports.meter.contents")
          : t("reports.document.singleReading")}
      </AppText>
    </Card>
  );
}
