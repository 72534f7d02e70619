import { toLocalDate } from "../dates";
import { DEFAULT_REMINDER } from "./defaultReminder";
import { addLocalDays, toLocalInstant } from "./localDates";

export const REMINDER_KINDS = ["auto", "once", "repeating"];
export const INTERVAL_DAYS_RANGE = { min: 1, max: 730 };

const DEFAULT_INTERVAL_DAYS = 7;

/** A fixed day is stored on the meter, or on the reminder when it covers all meters. */
export function getFixedReadingDay(reminder, meter) {
  return (meter ?? reminder)?.readingDay ?? null;
}

/** Returns the editor's values. `meterId` is "" for all meters, and `readingDay` is null for the usual day. */
export function createReminderInput({
  reminder = DEFAULT_REMINDER,
  meter,
  now,
}) {
  return {
    meterId: meter?.id ?? "",
    kind: reminder.kind,
    readingDay: getFixedReadingDay(reminder, meter),
    date: reminder.date ?? addLocalDays(toLocalDate(now), 1),
    intervalDays: String(reminder.intervalDays ?? DEFAULT_INTERVAL_DAYS),
    timeOfDay: reminder.timeOfDay,
    nudge: reminder.nudge,
  };
}

function isValidInterval(text) {
  const dayCount = Number(text);
  return (
    /^\d+$/.test(text.trim()) &&
    dayCount >= INTERVAL_DAYS_RANGE.min &&
    dayCount <= INTERVAL_DAYS_RANGE.max
  );
}

/** Returns `{ field, code }`, or null for valid input. */
export function validateReminderInput(
  { kind, date, intervalDays, timeOfDay },
  now,
) {
  if (kind === "repeating" && !isValidInterval(intervalDays))
    return { field: "intervalDays", code: "invalidInterval" };
  if (kind === "once" && toLocalInstant(date, timeOfDay) <= now)
    return { field: "date", code: "inPast" };
  return null;
}

function getKindFields({ kind, meterId, readingDay, date, intervalDays }) {
  if (kind === "once") return { date };
  if (kind === "repeating") return { date, intervalDays: Number(intervalDays) };
  return readingDay && !meterId ? { readingDay } : {};
}

function setReadingDay({ readingDay: _previousDay, ...meter }, readingDay) {
  return readingDay ? { ...meter, readingDay } : meter;
}

/** Returns the records that valid `input` changes. `meter` is the record of `input.meterId`. */
export function createReminderUpserts(input, { id, createdAt, meter }) {
  const { kind, meterId, readingDay, timeOfDay, nudge } = input;
  const isMeterChanged =
    kind === "auto" && meter && readingDay !== (meter.readingDay ?? null);

  return {
    reminders: [
      {
        id,
        ...(meterId && { meterId }),
        kind,
        ...getKindFields(input),
        timeOfDay,
        nudge,
        createdAt,
      },
    ],
    meters: isMeterChanged ? [setReadingDay(meter, readingDay)] : [],
  };
}
