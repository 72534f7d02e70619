import { buildMeter, buildReading } from "../../../testing/builders";
import { calculateIntervals } from "./intervals";
import { validateReading } from "./readingValidation";

const NOW = new Date("2025-06-01T00:00:00Z");
const METER = buildMeter({ digits: 5 });
const ROLLOVER = { kind: "rollover", digits: 5 };
const REPLACEMENT = {
  kind: "replacement",
  oldFinalValue: "5422",
  newInitialValue: "2",
};

function buildMonthReading(month, value, fields) {
  return buildReading({ takenAt: `2025-0${month}-01`, value, ...fields });
}

function listUsages({ readings }) {
  return calculateIntervals(METER, readings).map(({ usage }) =>
    usage.toString(),
  );
}

const rollover = [
  buildMonthReading(1, "99990"),
  buildMonthReading(3, "10", { transition: ROLLOVER }),
];
const replacement = [
  buildMonthReading(1, "5400"),
  buildMonthReading(3, "8", { transition: REPLACEMENT }),
];

test.each([
  ["before the rollover", rollover, "99995", ["5", "15"]],
  ["after the rollover", rollover, "4", ["14", "6"]],
  ["of the old meter", replacement, "5410", ["10", "18"]],
  ["of the new meter", replacement, "5", ["25", "3"]],
])("accepts a value %s", (_name, stored, value, expected) => {
  expect(
    listUsages(
      validateReading(METER, stored, buildMonthReading(2, value), NOW),
    ),
  ).toEqual(expected);
});

test("moves the transition to a reading that lies after the event", () => {
  const { changedReadings } = validateReading(
    METER,
    rollover,
    buildMonthReading(2, "4"),
    NOW,
  );

  expect(changedReadings.map(({ transition }) => transition)).toEqual([
    ROLLOVER,
    undefined,
  ]);
});

test.each([
  ["rollover", rollover, "50"],
  ["replacement", replacement, "5425"],
])("rejects a value on neither side of the %s", (_name, stored, value) => {
  expect(
    validateReading(METER, stored, buildMonthReading(2, value), NOW).error.code,
  ).toBe("conflictsWithTransition");
});

test("moves a replacement on both registers when only one value shows it", () => {
  const nightTransition = { ...REPLACEMENT, oldFinalValue: "60" };
  const stored = [
    buildMonthReading(1, "5400", { nightValue: "50" }),
    buildMonthReading(3, "8", {
      nightValue: "70",
      transition: REPLACEMENT,
      nightTransition,
    }),
  ];

  const { changedReadings } = validateReading(
    { ...METER, hasNightRegister: true },
    stored,
    buildMonthReading(2, "5", { nightValue: "55" }),
    NOW,
  );

  expect(changedReadings[0]).toMatchObject({
    transition: REPLACEMENT,
    nightTransition,
  });
});
