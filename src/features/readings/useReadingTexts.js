import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import { MILLISECONDS_PER_DAY } from "../../domain/dates";
import { getValueUnit, isTank } from "../../domain/readings/registers";
import { useFormatters } from "../../hooks/useFormatters";

const HOURS_PER_DAY = 24;

/** Returns the i18next `context` of texts that differ for a tank or a feed-in meter. */
export function getTextContext(meter) {
  if (isTank(meter)) return "tank";
  return meter.isFeedIn ? "feedIn" : undefined;
}

function getTrendTone(meter, { direction, isUnusual, isSeasonal }) {
  if (direction === "steady" || isSeasonal) return "neutral";
  const favourableDirection = meter.isFeedIn ? "more" : "less";
  if (direction === favourableDirection)
    return isUnusual ? "warning" : "success";
  return isUnusual ? "error" : "warning";
}

/** Returns formatters for the readings and usage of `meter`. */
export function useReadingTexts(meter) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const {
    appendUnit,
    formatDate,
    formatExactNumber,
    formatPercent,
    formatQuantity,
    formatReadingValue,
  } = useFormatters();

  function formatValue(value) {
    return appendUnit(formatReadingValue(value, meter), getValueUnit(meter));
  }

  /** Formats the value of each register. */
  function formatReading({ value, nightValue }, formatRegister = formatValue) {
    if (nightValue == null) return formatRegister(value);
    return t("readings.bothRegisters", {
      value: formatRegister(value),
      nightValue: formatRegister(nightValue),
    });
  }

  /** Measured usage is never rounded, so it matches the difference of the readings. */
  function formatMeasuredUsage(usage) {
    return appendUnit(formatExactNumber(usage), meter.unit);
  }

  /** Signs `usage` by its effect on the reading: a counter rises and a tank falls. */
  function formatChange(usage) {
    const sign = isTank(meter) ? "−" : "+";
    return (usage.isZero() ? "" : sign) + formatMeasuredUsage(usage);
  }

  function formatDailyUsage(dailyUsage) {
    return t("common.perDay", {
      quantity: formatQuantity(dailyUsage, meter.unit),
    });
  }

  function formatDuration(durationMs) {
    const dayCount = durationMs / MILLISECONDS_PER_DAY;
    return dayCount < 1
      ? t("readings.duration.hours", {
          count: Math.floor(dayCount * HOURS_PER_DAY),
        })
      : t("readings.duration.days", { count: Math.round(dayCount) });
  }

  /** Returns the `value` and `date` that a text about a neighbouring reading interpolates. */
  function describeNeighbour(reading, { valueKey }) {
    return {
      value: reading[valueKey] && formatValue(reading[valueKey]),
      date: formatDate(reading.takenAt, clock.getNow()),
    };
  }

  /** Returns the `label` and `tone` of a change. `trend` needs `direction` and `percentChange`. */
  function describeTrend(trend) {
    const { direction, percentChange } = trend;
    const label =
      direction === "steady" || percentChange === null
        ? t(`readings.trend.${direction}`)
        : t(`readings.trend.percent.${direction}`, {
            percent: formatPercent(percentChange.abs()),
          });
    return { label, tone: getTrendTone(meter, trend) };
  }

  return {
    describeNeighbour,
    describeTrend,
    formatChange,
    formatDailyUsage,
    formatDuration,
    formatMeasuredUsage,
    formatReading,
    formatValue,
  };
}
