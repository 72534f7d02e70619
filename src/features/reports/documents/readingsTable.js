import { calculateInterval } from "../../../domain/readings/intervals";
import { isTank } from "../../../domain/readings/registers";
import { mapItems } from "../../../domain/tasks";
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

function buildUsageCells({ usage, dailyUsage }, meter, locale) {
  const dailyText = locale.formatNumber(dailyUsage, {
    minDecimals: Math.max(meter.decimals, 2),
  });
  return {
    usage: formatMeterUsage(usage, meter, locale),
    dailyUsage: locale.appendUnit(dailyText, meter.unit),
  };
}

/** A task that returns the table of the readings that the `period` rests on. */
export function* createReadingsTable(
  { meter, readings, includesNotes },
  { firstIndex, lastIndex },
  locale,
) {
  const { t, formatDateTime } = locale;
  const columns = listColumns(meter, locale);

  function createReadingRow(reading, rowIndex) {
    // The interval that ends at the first row lies before the period.
    const interval =
      rowIndex > 0
        ? calculateInterval(meter, readings, firstIndex + rowIndex)
        : null;
    const cells = {
      date: formatDateTime(Date.parse(reading.takenAt)),
      value: formatMeterValue(reading.value, meter, locale),
      nightValue: formatMeterValue(reading.nightValue, meter, locale),
      ...(interval && buildUsageCells(interval, meter, locale)),
    };
    const remarks = [
      ...describeTransitions(reading, meter, locale),
      interval?.needsReview && t("reports.events.needsReview"),
      includesNotes && reading.note,
    ].filter(Boolean);
    return createTableRow(columns, cells, { remarks });
  }

  const rows = yield* mapItems(
    readings.slice(firstIndex, lastIndex + 1),
    createReadingRow,
  );
  return createTable(t("reports.document.readings"), columns, rows);
}
