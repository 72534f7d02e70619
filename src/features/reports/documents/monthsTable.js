import {
  formatMeterAmount,
  formatMeterUsage,
  getEstimateLabel,
  getUsageLabel,
} from "./meterTexts";
import { createTable, createTableRow } from "./sections";

export function createMonthsTable(meter, months, locale) {
  const { t, appendUnit, formatDateRange, formatMonthYear, formatNumber } =
    locale;
  const columns = [
    {
      key: "month",
      label: t("reports.document.month"),
      width: 34,
      isText: true,
    },
    { key: "usage", label: getUsageLabel(meter, locale), width: 22 },
    meter.hasNightRegister && {
      key: "nightUsage",
      label: t("reports.document.nightPart"),
      width: 22,
    },
    months.some(({ energy }) => energy) && {
      key: "energy",
      label: t("reports.document.energy"),
      width: 22,
    },
    months.some(({ cost }) => cost) && {
      key: "cost",
      label: getEstimateLabel(meter, locale),
      width: 22,
    },
  ].filter(Boolean);

  const rows = months.map(
    ({
      month,
      isPartial,
      firstDate,
      lastDate,
      usage,
      nightUsage,
      energy,
      cost,
    }) =>
      createTableRow(columns, {
        month: isPartial
          ? formatDateRange(firstDate, lastDate)
          : formatMonthYear(month),
        usage: formatMeterUsage(usage, meter, locale),
        nightUsage:
          meter.hasNightRegister && formatMeterUsage(nightUsage, meter, locale),
        energy:
          energy && appendUnit(formatNumber(energy, { maxDecimals: 0 }), "kWh"),
        cost:
          cost && formatMeterAmount(cost.total, cost.currency, meter, locale),
      }),
  );
  return createTable(t("reports.document.months"), columns, rows);
}
