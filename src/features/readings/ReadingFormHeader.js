import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import CardHeader from "../../../components/CardHeader";
import MeterIcon from "../../../components/MeterIcon";
import { useServices } from "../../context/ServicesContext";
import { findPreviousIndex } from "../../domain/readings/intervals";
import { getTakenAt } from "../../domain/readings/readingForm";
import { useFormatters } from "../../hooks/useFormatters";
import { selectMeterLabel } from "../../redux/meterLabelSelectors";
import { selectReadings } from "../../redux/recordSelectors";
import { useReadingTexts } from "./useReadingTexts";

/** Names the meter and its reading before the date in the form. */
export default function ReadingFormHeader({ meter }) {
  const { t } = useTranslation();
  const now = useServices().clock.getNow();
  const { formatDate } = useFormatters();
  const { formatReading } = useReadingTexts(meter);
  const { values } = useFormikContext();
  const label = useSelector((state) => selectMeterLabel(state, meter));
  const readings = useSelector((state) => selectReadings(state, meter.id));
  const previous =
    readings[
      findPreviousIndex(readings, {
        id: values.id,
        takenAt: getTakenAt(values, now),
      })
    ];

  const subtitle = previous
    ? t(values.takenAt ? "readings.form.previous" : "readings.form.last", {
        value: formatReading(previous),
        date: formatDate(previous.takenAt, now),
      })
    : t("readings.form.noPrevious");

  return (
    <CardHeader
      leading={<MeterIcon meter={meter} />}
      title={label}
      subtitle={subtitle}
    />
  );
}
