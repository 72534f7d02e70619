/** Returns "15th" in English and "15." in German. */
export function formatDayOfMonth(dayOfMonth, { formatDatePattern }) {
  return formatDatePattern(new Date(2000, 0, dayOfMonth), "do");
}
