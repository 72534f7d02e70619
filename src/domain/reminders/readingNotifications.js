import { addLocalDays, toLocalInstant } from "./localDates";
import { findOccurrence } from "./recurrence";
import {
  findUpcomingOccurrence,
  hasNudge,
  NUDGE_DELAY_DAYS,
} from "./schedules";

/** Merges schedules that fire at the same instants, so that their dates are calculated once. */
function groupByTiming(schedules) {
  const groupsByKey = new Map();
  for (const schedule of schedules) {
    const { reminder, dueDate, meter } = schedule;
    const key = [
      dueDate,
      reminder.timeOfDay,
      reminder.kind,
      reminder.intervalDays,
    ].join();
    if (!groupsByKey.has(key)) groupsByKey.set(key, { schedule, meters: [] });
    groupsByKey.get(key).meters.push(meter);
  }
  return [...groupsByKey.values()];
}

/** A cursor points at one occurrence of a group. Returns null past the last one. */
function createCursor(group, occurrenceDate, delayDays) {
  if (!occurrenceDate) return null;

  const fireAt = toLocalInstant(
    addLocalDays(occurrenceDate, delayDays),
    group.schedule.reminder.timeOfDay,
  );
  return { group, occurrenceDate, delayDays, fireAtMs: fireAt.getTime() };
}

function advanceCursor({ group, occurrenceDate, delayDays }) {
  const nextDate = findOccurrence(
    group.schedule.recurrence,
    addLocalDays(occurrenceDate, 1),
  );
  return createCursor(group, nextDate, delayDays);
}

/** Merges the occurrences of all schedules in time order, one notification per instant. */
function listNotifications({ kind, schedules, delayDays, now, maxCount }) {
  const notifications = [];
  let cursors = groupByTiming(schedules)
    .map((group) =>
      createCursor(
        group,
        findUpcomingOccurrence(group.schedule, now, delayDays),
        delayDays,
      ),
    )
    .filter(Boolean);

  while (cursors.length > 0 && notifications.length < maxCount) {
    const fireAtMs = Math.min(...cursors.map((cursor) => cursor.fireAtMs));
    const meters = cursors
      .filter((cursor) => cursor.fireAtMs === fireAtMs)
      .flatMap((cursor) => cursor.group.meters);
    notifications.push({
      kind,
      fireAt: new Date(fireAtMs),
      meters: [...new Set(meters)],
    });

    cursors = cursors
      .map((cursor) =>
        cursor.fireAtMs === fireAtMs ? advanceCursor(cursor) : cursor,
      )
      .filter(Boolean);
  }
  return notifications;
}

/**
 * Returns the next `maxCount` reminders and the next `maxCount` nudges, on the
 * assumption that no further reading is saved.
 */
export function listReadingNotifications(schedules, now, maxCount) {
  const nudgeSchedules = schedules.filter(({ reminder }) => hasNudge(reminder));
  return [
    ...listNotifications({
      kind: "reading",
      schedules,
      delayDays: 0,
      now,
      maxCount,
    }),
    ...listNotifications({
      kind: "nudge",
      schedules: nudgeSchedules,
      delayDays: NUDGE_DELAY_DAYS,
      now,
      maxCount,
    }),
  ];
}
