import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Divider from "../../../components/Divider";
import Figure from "../../../components/Figure";
import Notice from "../../../components/Notice";
import Row from "../../../components/Row";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import { selectIntervalSummary } from "../../redux/readingSelectors";
import PeriodBars from "./PeriodBars";
import TrendPill from "./TrendPill";
import { getTextContext, useReadingTexts } from "./useReadingTexts";

/** The usage up to a reading, compared with the previous interval. `summary.interval` must exist. */
export default function IntervalUsage({ meter, summary, onEdit }) {
  const { t } = useTranslation();
  const { formatExactNumber, formatQuantity, formatUnit } = useFormatters();
  const { formatMeasuredUsage } = useReadingTexts(meter);
  const { reading, interval, previousInterval, trend } = summary;
  const energy = useSelector(
    (state) => selectIntervalSummary(state, meter.id, reading.id)?.energy,
  );
  const context = getTextContext(meter);

  return (
    <>
      <Row>
        <Figure
          variant="display"
          value={formatExactNumber(interval.usage)}
          suffix={t("readings.result.suffix", {
            context,
            unit: formatUnit(meter.unit),
          })}
        />
        {trend && <TrendPill meter={meter} trend={trend} isDetailed />}
      </Row>
      {energy && (
        <ValueRow
          label={t("readings.result.energy")}
          value={formatQuantity(energy, "kWh")}
        />
      )}
      {meter.hasNightRegister && (
        <>
          <ValueRow
            label={t("readings.registers.main")}
            value={formatMeasuredUsage(interval.mainUsage)}
          />
          <ValueRow
            label={t("readings.registers.night")}
            value={formatMeasuredUsage(interval.nightUsage)}
          />
        </>
      )}
      {(energy || meter.hasNightRegister) && <Divider color="border" />}
      <PeriodBars
        meter={meter}
        interval={interval}
        previousInterval={trend && previousInterval}
      />
      {trend?.isUnusual && (
        <Notice
          tone="warning"
          title={t("readings.result.unusualTitle", { context })}
          message={t(`readings.result.unusual.${trend.direction}`, { context })}
        >
          <Button
            label={t("readings.form.editTitle")}
            variant="text"
            isCompact
            onPress={onEdit}
          />
        </Notice>
      )}
      {trend?.isSeasonal && (
        <Notice
          tone="neutral"
          icon="sun-snowflake-variant"
          title={t("readings.result.seasonalTitle")}
          message={t("readings.result.seasonalMessage")}
        />
      )}
    </>
  );
}
