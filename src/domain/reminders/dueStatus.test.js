import { buildMeter } from "../../../testing/builders";
import { getDueStatus, listNextReadings } from "./dueStatus";

const gas = buildMeter({ id: "gas", sortIndex: 0 });
const water = buildMeter({ id: "water", sortIndex: 1 });

test("lists a meter once, with its earliest due date", () => {
  const schedules = [
    { meter: gas, dueDate: "2025-04-01" },
    { meter: gas, dueDate: null },
    { meter: gas, dueDate: "2025-03-15" },
  ];

  expect(listNextReadings(schedules)).toEqual([
    { meter: gas, dueDate: "2025-03-15" },
  ]);
});

test("lists meters with the same due date by sortIndex", () => {
  const schedules = [
    { meter: water, dueDate: "2025-04-01" },
    { meter: gas, dueDate: "2025-04-01" },
  ];

  expect(listNextReadings(schedules).map(({ meter }) => meter.id)).toEqual([
    "gas",
    "water",
  ]);
});

test.each([
  ["2025-03-14", { isDue: false, isOverdue: false }],
  ["2025-03-15", { isDue: true, isOverdue: false }],
  ["2025-03-16", { isDue: true, isOverdue: true }],
])(
  "on %s, a reading due on 15 March has the status %j",
  (today, expectedStatus) => {
    expect(getDueStatus("2025-03-15", today)).toMatchObject(expectedStatus);
  },
);
