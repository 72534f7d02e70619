import { isExists } from "date-fns/isExists";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"];

const SHORT_DATE = /^(\d\d)-(\d\d?)-(\d\d?)(?!\d)/;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST_DATE = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const COMPACT_DATE = /^((?:19|20)\d\d)([01]\d)([0-3]\d)(?=$|[T ])/;
const DAY_AND_MONTH_NAME =
  /^(\d\d?)(?:\.|st|nd|rd|th)?[ -]?([a-zä]{3,9})\.?[ -](\d{4}|\d\d)(?![\d:])/i;
const MONTH_NAME_AND_DAY =
  /^([a-zä]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})/i;
const WEEKDAY_PREFIX = /^(mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*\.?,? +/i;
const TIME =
  /^[T, ]*(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)?\s*(?:([ap])m|uhr)? ?(z|utc|[+-]\d\d(?::?\d\d)?)?$/i;

const MONTH_PATTERNS =
  "jan feb mar|mär|mrz apr may|mai jun jul aug sep oct|okt nov dec|dez"
    .split(" ")
    .map((prefixes) => new RegExp(`^(${prefixes})`, "i"));

const MIN_YEAR = 1900;
const TWO_DIGIT_YEAR_PIVOT = 70;

function parseYear(text) {
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function parseMonthName(name) {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

function buildDateParts(match, year, month, day) {
  return {
    year: parseYear(year),
    monthIndex: month - 1,
    day: Number(day),
    timeText: match.input.slice(match[0].length),
  };
}

function splitDate(text, dateOrder) {
  let match = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (match) return buildDateParts(match, match[1], match[2], match[3]);

  match = dateOrder === "yearFirst" && SHORT_DATE.exec(text);
  if (match) return buildDateParts(match, match[1], match[2], match[3]);

  match = dateOrder !== "yearFirst" && YEAR_LAST_DATE.exec(text);
  if (match) {
    return dateOrder === "monthFirst"
      ? buildDateParts(match, match[4], match[1], match[3])
      : buildDateParts(match, match[4], match[3], match[1]);
  }

  match = DAY_AND_MONTH_NAME.exec(text);
  if (match)
    return buildDateParts(match, match[3], parseMonthName(match[2]), match[1]);

  match = MONTH_NAME_AND_DAY.exec(text);
  if (match)
    return buildDateParts(match, match[3], parseMonthName(match[1]), match[2]);
  return null;
}

function parseHours(text, meridiem) {
  const hours = Number(text);
  if (!meridiem) return hours;
  if (hours > 12) return NaN;
  return (hours % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0);
}

function parseOffsetMinutes(zone) {
  if (zone[0] !== "+" && zone[0] !== "-") return 0;
  const minutes =
    zone.slice(1, 3) * 60 + (zone.length > 3 ? Number(zone.slice(-2)) : 0);
  return zone[0] === "-" ? -minutes : minutes;
}

function combineDateAndTime({ year, monthIndex, day }, timeText) {
  if (timeText === "") return new Date(year, monthIndex, day);

  const match = TIME.exec(timeText);
  if (!match) return null;
  const hours = parseHours(match[1], match[5]);
  const minutes = Number(match[2]);
  const seconds = Number(match[3] ?? 0);
  const milliseconds = match[4]
    ? Number(match[4].padEnd(3, "0").slice(0, 3))
    : 0;
  const zone = match[6];
  const isValidTime = hours < 24 || (hours === 24 && minutes === 0);
  if (!isValidTime) return null;

  if (!zone)
    return new Date(
      year,
      monthIndex,
      day,
      hours,
      minutes,
      seconds,
      milliseconds,
    );
  const utcMinutes = minutes - parseOffsetMinutes(zone);
  return new Date(
    Date.UTC(year, monthIndex, day, hours, utcMinutes, seconds, milliseconds),
  );
}

/**
 * Returns the `Date` in `cell`, or null. `dateOrder`, one of `DATE_ORDERS`,
 * applies to numeric dates that do not start with a four-digit year. `timeCell` is
 * used if `cell` has no time. A time without an offset is in the device's time zone.
 */
export function parseDateCell(
  cell = "",
  dateOrder = "dayFirst",
  timeCell = "",
) {
  const text = cell.trim();
  const parts =
    splitDate(text, dateOrder) ??
    splitDate(text.replace(WEEKDAY_PREFIX, ""), dateOrder);
  if (!parts || parts.year < MIN_YEAR) return null;
  if (!isExists(parts.year, parts.monthIndex, parts.day)) return null;
  return combineDateAndTime(parts, parts.timeText || timeCell.trim());
}

export function isDateCell(cell) {
  return DATE_ORDERS.some((order) => parseDateCell(cell, order) !== null);
}

/** Returns whether `cell` has the form "24-01-15", whose year may be at either end. */
export function isShortDateCell(cell = "") {
  return SHORT_DATE.test(cell.trim().replace(WEEKDAY_PREFIX, ""));
}

export function isTimeCell(cell) {
  return TIME.test(cell.trim());
}

/**
 * Returns the order that `cell` proves ("dayFirst" or "monthFirst"),
 * "ambiguous", or null if the order does not matter. Dots imply day first.
 */
export function detectDateOrder(cell = "") {
  const match = YEAR_LAST_DATE.exec(cell.trim().replace(WEEKDAY_PREFIX, ""));
  if (!match) return null;

  const first = Number(match[1]);
  const second = Number(match[3]);
  if (first === second || (first > 12 && second > 12)) return null;
  if (second > 12) return "monthFirst";
  return first > 12 || match[2] === "." ? "dayFirst" : "ambiguous";
}
