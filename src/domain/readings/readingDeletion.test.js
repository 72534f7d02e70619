import { buildMeter, buildReading } from "../../../testing/builders";
import { calculateIntervals } from "./intervals";
import { planReadingDeletion } from "./readingDeletion";

const METER = buildMeter({ digits: 5 });
const ROLLOVER = { kind: "rollover", digits: 5 };

function buildReplacement(oldFinalValue, newInitialValue) {
  return { kind: "replacement", oldFinalValue, newInitialValue };
}

/** Each row is `[value, transition]`; rows are a year apart. */
function buildReadings(rows) {
  return rows.map(([value, transition], index) =>
    buildReading({ takenAt: `202${index}-01-01`, value, transition }),
  );
}

test("changes no other reading when there is no transition", () => {
  const readings = buildReadings([["100"], ["180"], ["300"]]);

  expect(planReadingDeletion(METER, readings, readings[1].id)).toEqual({
    upserts: {},
    removals: { readings: [readings[1]] },
  });
});

test("moves the transition to the next reading", () => {
  const readings = buildReadings([["99990"], ["10", ROLLOVER], ["25"]]);

  const { upserts } = planReadingDeletion(METER, readings, readings[1].id);

  expect(upserts.readings).toEqual([{ ...readings[2], transition: ROLLOVER }]);
});

test.each([
  ["two rollovers", [["99990"], ["500", ROLLOVER], ["20", ROLLOVER]], "100030"],
  [
    "a rollover and a replacement",
    [["99990"], ["10", ROLLOVER], ["3", buildReplacement("20", "0")]],
    "33",
  ],
  [
    "a replacement and a rollover",
    [["100"], ["99995", buildReplacement("110", "99990")], ["5", ROLLOVER]],
    "25",
  ],
  [
    "two replacements",
    [
      ["100"],
      ["5005", buildReplacement("110", "5000")],
      ["3", buildReplacement("5010", "0")],
    ],
    "23",
  ],
  [
    "two resets",
    [
      ["850"],
      ["12", { kind: "reset", finalValue: "900" }],
      ["7", { kind: "reset", finalValue: "900" }],
    ],
    "957",
  ],
  [
    "one rollover recorded twice",
    [["99990"], ["10", ROLLOVER], ["12", ROLLOVER]],
    "22",
  ],
  [
    "one replacement recorded twice",
    [
      ["5400"],
      ["8", buildReplacement("5422", "0")],
      ["9", buildReplacement("5422", "0")],
    ],
    "31",
  ],
])("keeps the total usage across %s", (_name, rows, expected) => {
  const readings = buildReadings(rows);

  const { upserts } = planReadingDeletion(METER, readings, readings[1].id);

  const [interval] = calculateIntervals(METER, [
    readings[0],
    ...upserts.readings,
  ]);
  expect(interval.usage.toString()).toBe(expected);
});

test("removes a rollover that only explained the deleted, mistyped reading", () => {
  const readings = buildReadings([["500"], ["5100"], ["520", ROLLOVER]]);

  const { upserts } = planReadingDeletion(METER, readings, readings[1].id);

  expect(upserts.readings[0]).not.toHaveProperty("transition");
});

test("adds up two deliveries", () => {
  const tank = buildMeter({
    measurementMode: "tankLevel",
    tankCapacity: "3000",
    tankLevelUnit: "l",
  });
  const readings = buildReadings([
    ["2000"],
    ["2200", { kind: "delivery", deliveredAmount: "500" }],
    ["2500", { kind: "delivery", deliveredAmount: "700" }],
  ]);

  const { upserts } = planReadingDeletion(tank, readings, readings[1].id);

  expect(upserts.readings[0].transition).toEqual({
    kind: "delivery",
    deliveredAmount: "1200",
  });
});

test("restores the meter number when the last reading takes its replacement with it", () => {
  const replacement = {
    ...buildReplacement("5422", "0"),
    oldNumber: "A1",
    newNumber: "B2",
  };
  const readings = buildReadings([["5400"], ["8", replacement]]);

  const { upserts } = planReadingDeletion(
    { ...METER, number: "B2" },
    readings,
    readings[1].id,
  );

  expect(upserts.meters[0].number).toBe("A1");
});
