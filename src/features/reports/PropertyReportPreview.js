import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";

import Button from "../../../components/Button";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import MeterIcon from "../../../components/MeterIcon";
import Notice from "../../../components/Notice";
import SectionTitle from "../../../components/SectionTitle";
import { useFormatters } from "../../hooks/useFormatters";
import { selectMeterPeriod } from "../../redux/reportSelectors";
import { formatBoundaryValues, formatMeterUsage } from "./documents/meterTexts";
import PreviewOverflow from "./PreviewOverflow";

const MAX_PREVIEW_COUNT = 8;

function describePeriod(meter, period, locale) {
  const { t, formatDate, formatDateRange } = locale;
  if (!period) return t("reports.period.emptyTitle");

  const { start, end, summary } = period;
  if (summary) return formatDateRange(start.date, end.date);
  return t("reports.property.singleReading", {
    value: formatBoundaryValues(start, meter, locale).join(", "),
    date: formatDate(start.date),
  });
}

export default function PropertyReportPreview({ property, meters, dates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = { ...useFormatters(), t };
  const shownMeters = meters.slice(0, MAX_PREVIEW_COUNT);
  const periods = useSelector(
    (state) =>
      shownMeters.map((meter) => selectMeterPeriod(state, meter.id, dates)),
    shallowEqual,
  );
  const isExact = periods.every(
    (period) => period && !period.isInterpolated && !period.isPartial,
  );

  return (
    <>
      <SectionTitle
        title={property.name}
        action={
          <Button
            variant="text"
            isCompact
            label={t("readings.readAll.title")}
            onPress={() =>
              navigation.navigate("ReadAll", { propertyId: property.id })
            }
          />
        }
      />
      <ListGroup>
        {shownMeters.map((meter, index) => (
          <ListRow
            key={meter.id}
            leading={<MeterIcon meter={meter} size={36} />}
            title={meter.name}
            value={
              periods[index]?.summary &&
              formatMeterUsage(periods[index].summary.usage, meter, locale)
            }
            subtitle={describePeriod(meter, periods[index], locale)}
          />
        ))}
      </ListGroup>
      <PreviewOverflow omittedMeterCount={meters.length - shownMeters.length} />
      {!isExact && (
        <Notice tone="neutral" message={t("reports.property.inexact")} />
      )}
    </>
  );
}
