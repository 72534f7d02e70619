import { buildMeter } from "../../../testing/builders";
import { calculateWidgetTimeline } from "./widgetTimeline";

const gas = buildMeter({ id: "gas" });
const water = buildMeter({ id: "water" });

test("changes status at local midnights around the due date", () => {
  setTimeZone("Europe/Berlin");

  const timeline = calculateWidgetTimeline(
    [{ meter: gas, dueDate: "2025-03-30" }],
    new Date("2025-03-20T09:00:00Z"),
  );

  expect(
    timeline.map(({ date, status }) => [date.toISOString(), status]),
  ).toEqual([
    ["2025-03-20T09:00:00.000Z", "upcoming"],
    ["2025-03-28T23:00:00.000Z", "tomorrow"],
    ["2025-03-29T23:00:00.000Z", "today"],
    ["2025-03-30T22:00:00.000Z", "overdue"],
  ]);
});

test("has one entry for a meter that is already overdue", () => {
  const timeline = calculateWidgetTimeline(
    [{ meter: gas, dueDate: "2025-03-15" }],
    new Date("2025-03-20"),
  );

  expect(timeline).toMatchObject([
    { status: "overdue", meter: gas, otherMeterCount: 0 },
  ]);
});

test("counts a later meter from its own due date", () => {
  const nextReadings = [
    { meter: gas, dueDate: "2025-03-15" },
    { meter: water, dueDate: "2025-04-01" },
  ];

  expect(
    calculateWidgetTimeline(nextReadings, new Date("2025-03-20")),
  ).toMatchObject([
    { otherMeterCount: 0 },
    { date: new Date("2025-04-01"), meter: gas, otherMeterCount: 1 },
  ]);
});
