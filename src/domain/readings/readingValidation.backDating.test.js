import { buildMeter, buildReading } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { calculateIntervals } from "./intervals";
import { validateReading } from "./readingValidation";

const METER = buildMeter({ digits: 5 });
const REPLACEMENT = {
  kind: "replacement",
  oldFinalValue: "5422",
  newInitialValue: "2",
};
const ROLLOVER_READINGS = buildReadingSeries({
  "2025-01-01": "99990",
  "2025-03-01": { value: "10", transition: { kind: "rollover" } },
});
const REPLACEMENT_READINGS = buildReadingSeries({
  "2025-01-01": "5400",
  "2025-03-01": { value: "8", transition: REPLACEMENT },
});

function insertInFebruary(storedReadings, fields, meter = METER) {
  const reading = buildReading({ takenAt: "2025-02-01", ...fields });
  return validateReading(
    meter,
    storedReadings,
    reading,
    new Date("2025-06-01"),
  );
}

test.each([
  ["before the rollover", ROLLOVER_READINGS, "99995", ["5", "15"]],
  ["after the rollover", ROLLOVER_READINGS, "4", ["14", "6"]],
  ["of the old meter", REPLACEMENT_READINGS, "5410", ["10", "18"]],
  ["of the new meter", REPLACEMENT_READINGS, "5", ["25", "3"]],
])("accepts a value %s", (_name, storedReadings, value, expected) => {
  const { readings } = insertInFebruary(storedReadings, { value });

  expect(
    calculateIntervals(METER, readings).map(({ usage }) => usage.toString()),
  ).toEqual(expected);
});

test("moves the transition to a reading that lies after the event", () => {
  const { changedReadings } = insertInFebruary(ROLLOVER_READINGS, {
    value: "4",
  });

  expect(changedReadings.map(({ transition }) => transition)).toEqual([
    { kind: "rollover" },
    undefined,
  ]);
});

test.each([
  ["rollover", ROLLOVER_READINGS, "50"],
  ["replacement", REPLACEMENT_READINGS, "5425"],
])(
  "rejects a value on neither side of the %s",
  (_name, storedReadings, value) => {
    const { error } = insertInFebruary(storedReadings, { value });

    expect(error.code).toBe("conflictsWithTransition");
  },
);

test("moves a replacement on both registers when only one value shows it", () => {
  const transitions = {
    transition: REPLACEMENT,
    nightTransition: { ...REPLACEMENT, oldFinalValue: "60" },
  };
  const storedReadings = buildReadingSeries({
    "2025-01-01": { value: "5400", nightValue: "50" },
    "2025-03-01": { value: "8", nightValue: "70", ...transitions },
  });

  const { changedReadings } = insertInFebruary(
    storedReadings,
    { value: "5", nightValue: "55" },
    { ...METER, hasNightRegister: true },
  );

  expect(changedReadings[0]).toMatchObject(transitions);
});
