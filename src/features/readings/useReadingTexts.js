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

/** Returns formatters for the readings and usage of `meter`. */
export function useReadingTexts(meter) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const {
    appendUnit,
    formatDate,
    formatExactNumber,
    formatQuantity,
    formatReadingValue,
  } = useFormatters();

  function formatValue(value) {
    return appendUnit(formatReadingValue(value, meter), getValueUnit(meter));
  }

  /** Formats the value of each register. */
  function formatReading({ value, nightValue }) {
    if (nightValue == null) return formatValue(value);
    return t("readings.bothRegisters", {
      value: formatValue(value),
      nightValue: formatValue(nightValue),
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

  return {
    describeNeighbour,
    formatChange,
    formatDailyUsage,
    formatDuration,
    formatMeasuredUsage,
    formatReading,
    formatValue,
  };
}
