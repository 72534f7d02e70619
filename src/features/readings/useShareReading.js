import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { getMeterNumberAt } from "../../domain/readings/meterNumbers";
import { getValueUnit } from "../../domain/readings/registers";
import { useFormatters } from "../../hooks/useFormatters";
import { selectReadings } from "../../redux/recordSelectors";
import { getTextContext, useReadingTexts } from "./useReadingTexts";

/** Returns `shareReading(reading)`, which opens the system's share sheet with a text for the supplier. */
export function useShareReading(meter) {
  const { t } = useTranslation();
  const { crashReporter, textSharer } = useServices();
  const showToast = useToast();
  const { decimalMark, formatDatePattern, formatReadingValue, formatUnit } =
    useFormatters();
  const { formatReading } = useReadingTexts(meter);
  const readings = useSelector((state) => selectReadings(state, meter.id));

  // Spaces group the digits, so the only mark in the text is the decimal mark.
  function formatValue(value) {
    const digits = formatReadingValue(value, meter).replace(/[.,]/g, (mark) =>
      mark === decimalMark ? mark : " ",
    );
    return `${digits} ${formatUnit(getValueUnit(meter))}`;
  }

  return async function shareReading(reading) {
    const number = getMeterNumberAt(meter, readings, reading);
    const text = t("readings.share.text", {
      context: getTextContext(meter),
      meter: number ? t("readings.share.meterNumber", { number }) : meter.name,
      value: formatReading(reading, formatValue),
      date: formatDatePattern(reading.takenAt, t("readings.share.datePattern")),
    });

    try {
      await textSharer.shareText(text);
    } catch (error) {
      crashReporter.captureException(error);
      showToast(t("readings.share.failed"));
    }
  };
}
