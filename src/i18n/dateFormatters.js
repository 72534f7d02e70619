import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { parseISO } from "date-fns/parseISO";

import { getTranslator } from "./i18n";

const GERMAN_PATTERNS = {
  date: "d. MMM yyyy",
  dayMonth: "d. MMM",
  time: "HH:mm",
};
const BRITISH_PATTERNS = {
  date: "d MMM yyyy",
  dayMonth: "d MMM",
  time: "HH:mm",
};
const AMERICAN_PATTERNS = {
  date: "MMM d, yyyy",
  dayMonth: "MMM d",
  time: "h:mm a",
};

function getPatterns(language, regionCode) {
  if (language === "de") return GERMAN_PATTERNS;
  return ["US", "CA"].includes(regionCode)
    ? AMERICAN_PATTERNS
    : BRITISH_PATTERNS;
}

// Unlike `new Date`, `parseISO` reads "2025-02-01" and "2025-02" as local time.
function toDate(value) {
  return typeof value === "string" ? parseISO(value) : value;
}

/** Every `value` is a Date, milliseconds, an ISO instant, `YYYY-MM-DD` or `YYYY-MM`. */
export function createDateFormatters(language, regionCode) {
  const t = getTranslator(language);
  const patterns = getPatterns(language, regionCode);
  const locale = language === "de" ? de : enUS;

  /** `pattern` uses date-fns tokens. */
  function formatDatePattern(value, pattern) {
    return format(toDate(value), pattern, { locale });
  }

  /** Omits the year when `now` is given and lies in the same year. */
  function formatDate(value, now) {
    const isCurrentYear = now !== undefined && isSameYear(toDate(value), now);
    return formatDatePattern(
      value,
      isCurrentYear ? patterns.dayMonth : patterns.date,
    );
  }

  function formatTime(value) {
    return formatDatePattern(value, patterns.time);
  }

  function formatRelativeDate(value, now) {
    const dayOffset = differenceInCalendarDays(toDate(value), now);
    if (dayOffset === -1) return t("common.yesterday");
    if (dayOffset === 0) return t("common.today");
    if (dayOffset === 1) return t("common.tomorrow");
    return formatDate(value, now);
  }

  /** Says "Today" or "Yesterday" when `now` is given. */
  function formatDateTime(value, now) {
    const date =
      now === undefined ? formatDate(value) : formatRelativeDate(value, now);
    return `${date}, ${formatTime(value)}`;
  }

  /** Both ends are shown as given. A shared year appears at most once. */
  function formatDateRange(start, end, now) {
    const endDate = toDate(end);
    if (isSameDay(toDate(start), endDate)) return formatDate(end, now);

    const hasSharedYear = isSameYear(toDate(start), endDate);
    return t("common.range", {
      start: formatDate(start, endDate),
      end: hasSharedYear ? formatDate(end, now) : formatDate(end),
    });
  }

  function formatMonth(value) {
    return formatDatePattern(value, "LLLL");
  }

  function formatMonthYear(value) {
    return formatDatePattern(value, "LLLL yyyy");
  }

  return {
    formatDate,
    formatDatePattern,
    formatDateRange,
    formatDateTime,
    formatMonth,
    formatMonthYear,
    formatRelativeDate,
    formatTime,
  };
}
