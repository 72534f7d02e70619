import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import Screen from "../../../components/Screen";
import SwitchRow from "../../../components/SwitchRow";
import { getPeriodPresets } from "../../domain/reports/periodPresets";
import { selectNow } from "../../redux/appSlice";
import { selectPropertyMeters } from "../../redux/propertySelectors";
import { selectProperty } from "../../redux/recordSelectors";
import { selectMeterSource } from "../../redux/reportSelectors";
import DocumentActions from "./DocumentActions";
import { buildPropertyReport } from "./documents/buildPropertyReport";
import LanguageRow from "./LanguageRow";
import NoMetersScreen from "./NoMetersScreen";
import PeriodFields from "./PeriodFields";
import PropertyReportPreview from "./PropertyReportPreview";

export default function PropertyReportScreen({ route }) {
  const { propertyId } = route.params;
  const { t, i18n } = useTranslation();
  const now = useSelector(selectNow);
  const property = useSelector((state) => selectProperty(state, propertyId));
  const meters = useSelector((state) =>
    selectPropertyMeters(state, propertyId),
  );
  const meterSources = useSelector(
    (state) => meters.map((meter) => selectMeterSource(state, meter.id)),
    shallowEqual,
  );
  const presets = getPeriodPresets({ now });
  const [dates, setDates] = useState(presets.lastTwelveMonths);
  const [language, setLanguage] = useState(i18n.language);
  const [hasSignatures, setHasSignatures] = useState(false);
  const isValid = dates.firstDate <= dates.lastDate;
  const title = t("reports.property.title");

  if (!property || meters.length === 0)
    return <NoMetersScreen title={title} property={property} />;

  function createTask(locale) {
    return buildPropertyReport(
      { property, meterSources, dates, hasSignatures, now },
      locale,
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <DocumentActions
          createTask={createTask}
          language={language}
          isDisabled={!isValid}
        />
      }
    >
      <PeriodFields dates={dates} presets={presets} onChange={setDates} />
      <ListGroup>
        <LanguageRow value={language} onChange={setLanguage} />
        <SwitchRow
          icon="draw-pen"
          title={t("reports.property.signatures")}
          subtitle={t("reports.property.signaturesHint")}
          value={hasSignatures}
          onChange={setHasSignatures}
        />
      </ListGroup>
      {isValid && (
        <PropertyReportPreview
          property={property}
          meters={meters}
          dates={dates}
        />
      )}
    </Screen>
  );
}
