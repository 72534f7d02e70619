import {
  getRegisters,
  getValueUnit,
  isTank,
} from "../../../domain/readings/registers";

export const MISSING_VALUE = "–";

export function describeMeterType(meter, { t }) {
  if (isTank(meter)) return t("reports.meterTypes.tank");
  if (meter.isFeedIn) return t("reports.meterTypes.feedIn");
  if (meter.hasNightRegister) return t("reports.meterTypes.dayAndNight");
  return t(`common.meterTypes.${meter.type}`);
}

export function describeMeterNumber(number, { t }) {
  return number && t("reports.document.meterNumberShort", { number });
}

export function getUsageLabel(meter, { t }) {
  return meter.isFeedIn
    ? t("reports.document.feedIn")
    : t("reports.document.usage");
}

export function getEstimateLabel(meter, { t }) {
  return meter.isFeedIn
    ? t("reports.document.estimatedEarnings")
    : t("reports.document.estimatedCost");
}

/** Keeps the counter's decimals, so that usage is the visible difference of two readings. */
export function formatMeterUsage(usage, meter, { appendUnit, formatNumber }) {
  const decimals = { minDecimals: meter.decimals, maxDecimals: meter.decimals };
  return appendUnit(formatNumber(usage, decimals), meter.unit);
}

export function formatMeterValue(
  value,
  meter,
  { appendUnit, formatReadingValue },
) {
  if (value == null) return MISSING_VALUE;
  return appendUnit(formatReadingValue(value, meter), getValueUnit(meter));
}

/** A feed-in meter's cost is negative; its own report shows it as earnings. */
export function formatMeterAmount(amount, currency, meter, { formatMoney }) {
  return formatMoney(meter.isFeedIn ? amount.negated() : amount, currency);
}

export function getRegisterName(registerIndex, { t }) {
  return registerIndex === 0
    ? t("reports.document.day")
    : t("reports.document.night");
}

export function formatBoundaryValues({ values }, meter, locale) {
  return values.map((value, registerIndex) => {
    const text = formatMeterValue(value, meter, locale);
    return meter.hasNightRegister
      ? `${getRegisterName(registerIndex, locale)} ${text}`
      : text;
  });
}

export function describeBoundary({ date, isInterpolated }, { t, formatDate }) {
  return isInterpolated ? t("reports.document.calculated") : formatDate(date);
}

function describeTransition(transition, meter, locale) {
  const { t, appendUnit, formatExactNumber } = locale;
  const formatValue = (value) => formatMeterValue(value, meter, locale);
  const formatNumberedValue = (value, number) =>
    number
      ? `${formatValue(value)} (${describeMeterNumber(number, locale)})`
      : formatValue(value);

  switch (transition.kind) {
    case "replacement":
      return t("reports.events.replacement", {
        oldValue: formatNumberedValue(
          transition.oldFinalValue,
          transition.oldNumber,
        ),
        newValue: formatNumberedValue(
          transition.newInitialValue,
          transition.newNumber,
        ),
      });
    case "reset":
      return t("reports.events.reset", {
        value: formatValue(transition.finalValue),
      });
    case "delivery":
      return t("reports.events.delivery", {
        quantity: appendUnit(
          formatExactNumber(transition.deliveredAmount),
          meter.unit,
        ),
      });
    default:
      return t("reports.events.rollover");
  }
}

/** Returns a sentence for each transition of `reading`. */
export function describeTransitions(reading, meter, locale) {
  return getRegisters(meter).flatMap(({ transitionKey }, registerIndex) => {
    if (!reading[transitionKey]) return [];
    const text = describeTransition(reading[transitionKey], meter, locale);
    return meter.hasNightRegister
      ? `${getRegisterName(registerIndex, locale)}: ${text}`
      : text;
  });
}

/** Returns a sentence if the readings cover only a part of the requested dates, else null. */
export function describeCoverage(
  { isPartial, summary, start, end },
  { t, formatDateRange },
) {
  if (!summary) return t("reports.document.singleReading");
  return isPartial
    ? t("reports.document.partialCoverage", {
        dates: formatDateRange(start.date, end.date),
      })
    : null;
}
