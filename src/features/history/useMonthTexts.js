import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";
import { useCostFormatter } from "./useCostFormatter";

/** Returns the functions that put a month summary of `meter` into words. */
export function useMonthTexts(meter) {
  const { t } = useTranslation();
  const { formatDateRange, formatMonthYear, formatQuantity, formatUnit } =
    useFormatters();
  const formatCost = useCostFormatter();

  function formatUsageSuffix({ energy }) {
    const unit = formatUnit(meter.unit);
    return energy ? `${unit} · ${formatQuantity(energy, "kWh")}` : unit;
  }

  function formatMeasuredShare({ isEstimated, measuredUsage }) {
    if (!isEstimated) return t("history.measured");
    if (measuredUsage.isZero()) return t("history.estimated");
    return t("history.partlyMeasured", {
      quantity: formatQuantity(measuredUsage, meter.unit),
    });
  }

  function formatMonthDetail(month) {
    if (month.isPartial)
      return t("history.partialMonth", {
        dates: formatDateRange(month.firstDate, month.lastDate),
      });
    if (!month.yearBefore) return formatMeasuredShare(month);
    return t("history.yearBeforeUsage", {
      quantity: formatQuantity(month.yearBefore.usage, meter.unit),
    });
  }

  /** The text alternative of a month's bar. */
  function describeMonth(month) {
    return [
      formatMonthYear(month.month),
      formatQuantity(month.usage, meter.unit),
      month.cost && formatCost(month.cost),
      formatMeasuredShare(month),
    ]
      .filter(Boolean)
      .join(", ");
  }

  return {
    describeMonth,
    formatMeasuredShare,
    formatMonthDetail,
    formatUsageSuffix,
  };
}
