import {
  buildMeter,
  buildReading,
  buildReminder,
} from "../../../testing/builders";
import { calculateSchedules } from "./schedules";

function calculateDueDate({ reminder, meter, latestTakenAt }) {
  const [schedule] = calculateSchedules({
    reminders: [buildReminder(reminder)],
    meters: [buildMeter(meter)],
    readingsByMeterId: {
      "meter-1": latestTakenAt
        ? [buildReading({ takenAt: latestTakenAt })]
        : [],
    },
  });
  return schedule.dueDate;
}

test.each([
  ["on the reading day", "2025-03-15", "2025-04-15"],
  ["a week late", "2025-03-22", "2025-04-15"],
  ["three days early", "2025-03-12", "2025-04-15"],
  ["four days early", "2025-03-11", "2025-03-15"],
])(
  "after a reading %s (%s), a meter read on the 15th is due on %s",
  (_title, latestTakenAt, expectedDate) => {
    expect(calculateDueDate({ meter: { readingDay: 15 }, latestTakenAt })).toBe(
      expectedDate,
    );
  },
);

test("a meter without readingDay is due on its usual day", () => {
  expect(calculateDueDate({ latestTakenAt: "2025-03-09" })).toBe("2025-04-09");
});

test("the readingDay of a reminder for all meters overrides that of a meter", () => {
  expect(
    calculateDueDate({
      reminder: { readingDay: 20 },
      meter: { readingDay: 15 },
    }),
  ).toBe("2025-01-20");
});

test("a daily reminder is due on the day after a reading", () => {
  const reminder = { kind: "repeating", date: "2025-03-01", intervalDays: 1 };

  expect(calculateDueDate({ reminder, latestTakenAt: "2025-03-09" })).toBe(
    "2025-03-10",
  );
});

test("a reading one day early satisfies a weekly reminder", () => {
  const reminder = { kind: "repeating", date: "2025-03-03", intervalDays: 7 };

  expect(calculateDueDate({ reminder, latestTakenAt: "2025-03-09" })).toBe(
    "2025-03-17",
  );
});

test("a reading on its date satisfies a one-off reminder", () => {
  const reminder = { kind: "once", date: "2025-03-10" };

  expect(
    calculateDueDate({ reminder, latestTakenAt: "2025-03-10T07:00:00Z" }),
  ).toBeNull();
});

test("a reading on the day before does not satisfy a one-off reminder", () => {
  const reminder = { kind: "once", date: "2025-03-10" };

  expect(calculateDueDate({ reminder, latestTakenAt: "2025-03-09" })).toBe(
    "2025-03-10",
  );
});

test("a reading older than a one-off reminder does not satisfy it", () => {
  const reminder = {
    kind: "once",
    date: "2025-03-10",
    createdAt: "2025-03-10T08:00:00.000Z",
  };

  expect(
    calculateDueDate({ reminder, latestTakenAt: "2025-03-10T07:00:00Z" }),
  ).toBe("2025-03-10");
});

test("a new reminder ignores earlier occurrences", () => {
  const reminder = { createdAt: "2025-06-20T08:00:00.000Z" };

  expect(
    calculateDueDate({
      reminder,
      meter: { readingDay: 15 },
      latestTakenAt: "2025-01-15",
    }),
  ).toBe("2025-07-15");
});

test("a new meter ignores earlier occurrences", () => {
  const meter = { readingDay: 15, createdAt: "2025-06-20T08:00:00.000Z" };

  expect(calculateDueDate({ meter })).toBe("2025-07-15");
});

test.each([
  [
    "without meterId covers every meter outside the bin",
    undefined,
    ["gas", "water"],
  ],
  ["with meterId covers that meter", "water", ["water"]],
  ["of a binned meter covers none", "binned", []],
  ["of a purged meter covers none", "purged", []],
])("a reminder %s", (_title, meterId, expectedMeterIds) => {
  const schedules = calculateSchedules({
    reminders: [buildReminder({ meterId })],
    meters: [
      buildMeter({ id: "gas" }),
      buildMeter({ id: "water" }),
      buildMeter({ id: "binned", deletedAt: "2025-02-01T00:00:00.000Z" }),
    ],
    readingsByMeterId: {},
  });

  expect(schedules.map(({ meter }) => meter.id)).toEqual(expectedMeterIds);
});
