import * as fc from "fast-check";

import { buildMeter, buildReminder } from "../../../testing/builders";
import { MILLISECONDS_PER_DAY } from "../dates";
import { listReadingNotifications } from "./readingNotifications";
import { calculateSchedules } from "./schedules";

const START_MS = Date.UTC(2025, 0, 1);
const DAY_COUNT = 90;

function getDateAt(dayIndex) {
  return new Date(START_MS + dayIndex * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

function isOccurrence(reminder, meter, date) {
  if (reminder.kind === "auto")
    return Number(date.slice(8)) === meter.readingDay;
  if (reminder.kind === "once") return date === reminder.date;
  const dayCount =
    (Date.parse(date) - Date.parse(reminder.date)) / MILLISECONDS_PER_DAY;
  return dayCount >= 0 && dayCount % reminder.intervalDays === 0;
}

/** The reference implementation: tests every reminder against every meter on every day. */
function scanDays(reminders, meters, now) {
  const dates = Array.from({ length: DAY_COUNT }, (_, dayIndex) =>
    getDateAt(dayIndex),
  );
  return dates.flatMap((date) =>
    reminders.flatMap((reminder) => {
      const fireAt = new Date(`${date}T${reminder.timeOfDay}Z`);
      return meters
        .filter((meter) => fireAt > now && isOccurrence(reminder, meter, date))
        .map((meter) => `${fireAt.toISOString()} ${meter.id}`);
    }),
  );
}

const reminderArbitrary = fc
  .record({
    kind: fc.constantFrom("auto", "once", "repeating"),
    date: fc.nat(60).map(getDateAt),
    intervalDays: fc.integer({ min: 1, max: 40 }),
    timeOfDay: fc.constantFrom("00:00", "08:15", "23:59"),
  })
  .map(buildReminder);

test("agrees with a day-by-day scan for any combination of reminders", () => {
  fc.assert(
    fc.property(
      fc.array(reminderArbitrary, { maxLength: 5 }),
      fc.array(fc.integer({ min: 1, max: 28 }), { maxLength: 4 }),
      fc.nat(30 * MILLISECONDS_PER_DAY),
      (reminders, readingDays, elapsedMs) => {
        const meters = readingDays.map((readingDay, index) =>
          buildMeter({ id: `meter-${index}`, readingDay }),
        );
        const now = new Date(START_MS + elapsedMs);
        const schedules = calculateSchedules({
          reminders,
          meters,
          readingsByMeterId: {},
        });

        const occurrences = listReadingNotifications(
          schedules,
          now,
          3 * DAY_COUNT,
        )
          .filter(
            ({ kind, fireAt }) =>
              kind === "reading" && fireAt < new Date(getDateAt(DAY_COUNT)),
          )
          .flatMap((notification) =>
            notification.meters.map(
              ({ id }) => `${notification.fireAt.toISOString()} ${id}`,
            ),
          );

        expect(occurrences.sort()).toEqual(
          [...new Set(scanDays(reminders, meters, now))].sort(),
        );
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
