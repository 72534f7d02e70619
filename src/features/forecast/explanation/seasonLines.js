import {
  CONSTANT_SHARE,
  DAYS_PER_YEAR,
  HEATING_SHARE,
} from "../../../domain/usage/seasonalWeight";

function formatMonthTerm(
  { month, monthShare, monthDayCount, dayCount },
  { formatDatePattern, formatDays, formatOperand, formatShare },
) {
  const term = `${formatDatePattern(month, "LLL")}\u00A0${formatShare(monthShare)}`;
  if (dayCount.equals(monthDayCount)) return term;
  return `${term} × ${formatDays(dayCount)} ÷ ${formatOperand(monthDayCount)}`;
}

/** Derives the share of a year's usage that falls in `part` from the degree-day table. */
export function listYearShareLines(part, formatters) {
  const { translateKey, formatDays, formatShare, formatTimeRange } = formatters;
  const heatingTerm = `${formatShare(HEATING_SHARE)} × ${formatShare(part.degreeDayShare)}`;
  const constantTerm = `${formatShare(CONSTANT_SHARE)} × ${formatDays(part.dayCount)} ÷ ${DAYS_PER_YEAR}`;

  return [
    {
      label: translateKey("seasonShare", {
        dates: formatTimeRange(part.range),
      }),
      formula: part.monthParts
        .map((monthPart) => formatMonthTerm(monthPart, formatters))
        .join(" + "),
      result: formatShare(part.degreeDayShare),
    },
    {
      label: translateKey("yearShare"),
      formula: `${heatingTerm} + ${constantTerm}`,
      result: formatShare(part.yearShare),
    },
  ];
}
