import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Disclosure from "../../../components/Disclosure";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import { selectProjectionBasis } from "../../redux/forecastSelectors";

// With the first reading, this lists a year of monthly readings in full.
const MAX_LATEST_READINGS = 14;

/** Lists the readings that the projected usage of `meter` rests on. */
export default function ReadingsUsed({ meter }) {
  const { t } = useTranslation();
  const { appendUnit, formatDate, formatDateRange, formatReadingValue } =
    useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { readingsUsed } = useSelector((state) =>
    selectProjectionBasis(state, meter.id),
  );
  const [firstReading, ...laterReadings] = readingsUsed;
  const omittedCount = laterReadings.length - MAX_LATEST_READINGS;

  function formatValue(value) {
    return appendUnit(formatReadingValue(value, meter), meter.unit);
  }

  function renderReading({ id, takenAt, value, nightValue }) {
    return (
      <ValueRow
        key={id}
        label={formatDate(takenAt)}
        value={formatValue(value)}
        detail={
          nightValue &&
          t("forecast.readingsUsed.night", { value: formatValue(nightValue) })
        }
      />
    );
  }

  return (
    <Disclosure
      icon="counter"
      title={t("forecast.readingsUsed.title", { count: readingsUsed.length })}
      subtitle={formatDateRange(
        firstReading.takenAt,
        readingsUsed.at(-1).takenAt,
      )}
      isExpanded={isExpanded}
      onChange={setIsExpanded}
    >
      <Card>
        {renderReading(firstReading)}
        {omittedCount > 0 && (
          <AppText variant="caption" color="secondaryText" isCentered>
            {t("forecast.readingsUsed.omitted", { count: omittedCount })}
          </AppText>
        )}
        {laterReadings.slice(-MAX_LATEST_READINGS).map(renderReading)}
      </Card>
    </Disclosure>
  );
}
