import { buildMeter } from "../../../testing/builders";
import {
  createReminderInput,
  createReminderUpserts,
  validateReminderInput,
} from "./reminderInput";

const NOW = new Date("2025-06-01T12:00:00Z");

function buildInput(overrides) {
  return { ...createReminderInput({ now: NOW }), ...overrides };
}

test.each(["", "0", "731", "1.5", "1e2", "-7", "weekly"])(
  "rejects the interval %j",
  (intervalDays) => {
    expect(
      validateReminderInput(
        buildInput({ kind: "repeating", intervalDays }),
        NOW,
      ),
    ).toEqual({
      field: "intervalDays",
      code: "invalidInterval",
    });
  },
);

test.each(["1", " 14 ", "730"])("accepts the interval %j", (intervalDays) => {
  expect(
    validateReminderInput(buildInput({ kind: "repeating", intervalDays }), NOW),
  ).toBeNull();
});

test.each([
  ["12:00", { field: "date", code: "inPast" }],
  ["12:01", null],
])(
  "at noon, a one-off reminder for %s today gives %j",
  (timeOfDay, expectedError) => {
    expect(
      validateReminderInput(
        buildInput({ kind: "once", date: "2025-06-01", timeOfDay }),
        NOW,
      ),
    ).toEqual(expectedError);
  },
);

test.each([
  ["auto", { readingDay: 15 }],
  ["once", { date: "2025-07-01" }],
  ["repeating", { date: "2025-07-01", intervalDays: 14 }],
])("a reminder of kind %s stores only %j", (kind, expectedFields) => {
  const input = buildInput({
    kind,
    readingDay: 15,
    date: "2025-07-01",
    intervalDays: "14",
  });

  expect(createReminderUpserts(input, { id: "reminder-1" }).reminders).toEqual([
    {
      id: "reminder-1",
      kind,
      timeOfDay: "18:00",
      nudge: true,
      ...expectedFields,
    },
  ]);
});

test("the usual day removes a meter's fixed reading day", () => {
  const input = buildInput({ meterId: "meter-1", readingDay: null });

  const { meters } = createReminderUpserts(input, {
    id: "reminder-1",
    meter: buildMeter({ readingDay: 15 }),
  });

  expect(meters).toStrictEqual([buildMeter()]);
});
