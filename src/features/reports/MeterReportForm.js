import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import ListGroup from "../../../components/ListGroup";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import SwitchRow from "../../../components/SwitchRow";
import { getPeriodPresets } from "../../domain/reports/periodPresets";
import { selectNow } from "../../redux/appSlice";
import { selectProperty } from "../../redux/recordSelectors";
import { selectMeterPeriod } from "../../redux/reportSelectors";
import DocumentActions from "./DocumentActions";
import { buildMeterReport } from "./documents/buildMeterReport";
import LanguageRow from "./LanguageRow";
import MeterReportPreview from "./MeterReportPreview";
import PeriodFields from "./PeriodFields";

/** `source` is `{ meter, readings, tariffs }`, with at least one reading. */
export default function MeterReportForm({ source }) {
  const { meter, readings } = source;
  const { t, i18n } = useTranslation();
  const now = useSelector(selectNow);
  const property = useSelector((state) =>
    selectProperty(state, meter.propertyId),
  );
  const presets = getPeriodPresets({
    now,
    billingStart: meter.billingStart,
    firstReadingAt: readings[0].takenAt,
  });
  const [dates, setDates] = useState(presets.lastTwelveMonths);
  const [language, setLanguage] = useState(i18n.language);
  // Notes can be private, and a report goes to other people.
  const [includesNotes, setIncludesNotes] = useState(false);
  const period = useSelector((state) =>
    selectMeterPeriod(state, meter.id, dates),
  );

  function createTask(locale) {
    return buildMeterReport(
      { ...source, property, dates, includesNotes, now },
      locale,
    );
  }

  return (
    <Screen
      title={t("reports.meter.title")}
      footer={
        <DocumentActions
          createTask={createTask}
          language={language}
          isDisabled={!period}
        />
      }
    >
      <PeriodFields dates={dates} presets={presets} onChange={setDates} />
      {period && <MeterReportPreview meter={meter} period={period} />}
      {!period && dates.firstDate <= dates.lastDate && (
        <Notice
          tone="warning"
          title={t("reports.period.emptyTitle")}
          message={t("reports.period.emptyMessage")}
        />
      )}
      <ListGroup>
        <LanguageRow value={language} onChange={setLanguage} />
        {readings.some((reading) => reading.note) && (
          <SwitchRow
            icon="text"
            title={t("reports.meter.includeNotes")}
            subtitle={t("reports.meter.includeNotesHint")}
            value={includesNotes}
            onChange={setIncludesNotes}
          />
        )}
      </ListGroup>
      {period?.summary?.cost && <EstimateDisclaimer />}
    </Screen>
  );
}
