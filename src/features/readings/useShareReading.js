import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../context/ToastContext";
import { getMeterNumberAt } from "../../domain/readings/meterNumbers";
import { getValueUnit } from "../../domain/readings/registers";
import { useFormatters } from "../../hooks/useFormatters";
import { selectReadings } from "../../redux/recordSelectors";
import { getTextContext } from "./useReadingTexts";

/** Returns `shareReading(reading)`, which opens the system's share sheet with a text for the supplier. */
export function useShareReading(meter) {
  const { t } = useTranslation();
  const { crashReporter, textSharer } = useServices();
  const showToast = useToast();
  const { decimalMark, formatDatePattern, formatReadingValue, formatUnit } =
    useFormatters();
  const readings = useSelector((state) => selectReadings(state, meter.id));

  // Spaces group the digits, so the only mark in the text is the decimal mark.
  function formatValue(value) {
    const digits = formatReadingValue(value, meter).replace(/[.,]/g, (mark) =>
      mark === decimalMark ? mark : " ",
    );
    return `${digits} ${formatUnit(getValueUnit(meter))}`;
  }

  function formatValues({ value, nightValue }) {
    if (nightValue == null) return formatValue(value);
    return t("readings.bothRegisters", {
      value: formatValue(value),
      nightValue: formatValue(nightValue),
    });
  }

  return async function shareReading(reading) {
    const number = getMeterNumberAt(meter, readings, reading);
    const text = t("readings.share.text", {
      context: getTextContext(meter),
      meter: number ? t("readings.share.meterNumber", { number }) : meter.name,
      value: formatValues(reading),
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
