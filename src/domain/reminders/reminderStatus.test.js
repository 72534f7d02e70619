import {
  buildMeter,
  buildReading,
  buildReminder,
} from "../../../testing/builders";
import { calculateReminderStatus } from "./reminderStatus";
import { calculateSchedules } from "./schedules";

function calculateStatus({
  reminder = buildReminder(),
  meters = [buildMeter({ readingDay: 15 })],
  readings = [],
  now,
}) {
  const schedules = calculateSchedules({
    reminders: [reminder],
    meters,
    readingsByMeterId: { "meter-1": readings },
  });
  return calculateReminderStatus(reminder, schedules, new Date(now));
}

test.each([
  ["scheduled", "2025-01-14T23:00:00Z"],
  ["due", "2025-01-15T00:00:00Z"],
  ["due", "2025-01-18T17:59:00Z"],
  ["nudged", "2025-01-18T18:00:00Z"],
])("a reminder for the 15th at 18:00 is %s at %s", (expectedState, now) => {
  expect(calculateStatus({ now }).state).toBe(expectedState);
});

test("a reminder without a nudge stays due", () => {
  expect(
    calculateStatus({
      reminder: buildReminder({ nudge: false }),
      now: "2025-01-25",
    }).state,
  ).toBe("due");
});

test("a reading satisfies the reminder until its next date", () => {
  const readings = [buildReading({ takenAt: "2025-01-16" })];

  expect(calculateStatus({ readings, now: "2025-01-20" })).toMatchObject({
    state: "satisfied",
    nextDate: "2025-02-15",
  });
});

test("a reminder for all meters stays due until each has a reading", () => {
  const meters = [
    buildMeter({ readingDay: 15 }),
    buildMeter({ id: "gas", readingDay: 15 }),
  ];
  const readings = [buildReading({ takenAt: "2025-01-15" })];

  expect(calculateStatus({ meters, readings, now: "2025-01-16" }).state).toBe(
    "due",
  );
});

test.each([
  [15, 15],
  [null, 20],
])(
  "the common reading day is %s when the 15th meets day %i",
  (expectedDay, readingDay) => {
    const meters = [
      buildMeter({ readingDay: 15 }),
      buildMeter({ id: "gas", readingDay }),
    ];

    expect(calculateStatus({ meters, now: "2025-01-10" }).readingDay).toBe(
      expectedDay,
    );
  },
);
