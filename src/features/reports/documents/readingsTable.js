import { calculateInterval } from "../../../domain/readings/intervals";
import { isTank } from "../../../domain/readings/registers";
import { forEachItem } from "../../../domain/tasks";
import {
  describeTransitions,
  formatMeterUsage,
  formatMeterValue,
  getUsageLabel,
} from "./meterTexts";
import { createTable, createTableRow } from "./sections";

function getValueLabel(meter, { t }) {
  if (meter.hasNightRegister) return t("reports.document.day");
  return isTank(meter)
    ? t("reports.document.level")
    : t("reports.document.reading");
}

function listColumns(meter, locale) {
  const { t } = locale;
  return [
    { key: "date", label: t("reports.document.date"), width: 25, isText: true },
    { key: "value", label: getValueLabel(meter, locale), width: 20 },
    meter.hasNightRegister && {
      key: "nightValue",
      label: t("reports.document.night"),
      width: 20,
    },
    { key: "usage", label: getUsageLabel(meter, locale), width: 18 },
    { key: "dailyUsage", label: t("reports.document.perDay"), width: 17 },
  ].filter(Boolean);
}

/** A task that returns the table of the readings that the `period` rests on. */
export function* createReadingsTable(
  { meter, readings, includesNotes },
  period,
  locale,
) {
  const { t, appendUnit, formatDateTime, formatNumber } = locale;
  const columns = listColumns(meter, locale);
  const dailyDecimals = { minDecimals: Math.max(meter.decimals, 2) };
  const rows = [];

  yield* forEachItem(
    readings.slice(period.firstIndex, period.lastIndex + 1),
    (reading) => {
      // The interval that ends at the first row lies before the period.
      const interval =
        rows.length > 0
          ? calculateInterval(meter, readings, period.firstIndex + rows.length)
          : null;
      const cells = {
        date: formatDateTime(Date.parse(reading.takenAt)),
        value: formatMeterValue(reading.value, meter, locale),
        nightValue: formatMeterValue(reading.nightValue, meter, locale),
        usage: interval && formatMeterUsage(interval.usage, meter, locale),
        dailyUsage:
          interval &&
          appendUnit(
            formatNumber(interval.dailyUsage, dailyDecimals),
            meter.unit,
          ),
      };
      const remarks = [
        ...describeTransitions(reading, meter, locale),
        interval?.needsReview && t("reports.events.needsReview"),
        includesNotes && reading.note,
      ].filter(Boolean);
      rows.push(createTableRow(columns, cells, { remarks }));
    },
  );
  return createTable(t("reports.document.readings"), columns, rows);
}
