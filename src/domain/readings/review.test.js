import * as fc from "fast-check";

import { buildMeter, buildReading } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { MILLISECONDS_PER_DAY } from "../dates";
import { planReadingDeletion } from "./readingDeletion";
import { validateReading } from "./readingValidation";
import { findReadingsToReview } from "./review";

const NOW = new Date("2025-06-01T00:00:00Z");
const COUNTER = buildMeter({ digits: 4 });
const TANK = buildMeter({
  measurementMode: "tankLevel",
  tankCapacity: "9999",
  tankLevelUnit: "l",
});

const valueArbitrary = fc.noBias(fc.nat(9999)).map(String);

function createTransitionArbitrary(kind, ...fieldNames) {
  const fields = Object.fromEntries(
    fieldNames.map((name) => [name, valueArbitrary]),
  );
  return fc.record({ kind: fc.constant(kind), ...fields });
}

/** Saves or deletes the reading `id`, as the user would. A refused change has no effect. */
function applyChange(meter, readings, { isDeletion, ...fields }) {
  if (!isDeletion)
    return (
      validateReading(meter, readings, buildReading(fields), NOW).readings ??
      readings
    );
  if (!readings.some(({ id }) => id === fields.id)) return readings;

  const [next] =
    planReadingDeletion(meter, readings, fields.id).upserts.readings ?? [];
  return readings
    .filter(({ id }) => id !== fields.id)
    .map((reading) => (reading.id === next?.id ? next : reading));
}

test("finds the reading after a decrease without a transition", () => {
  const readings = buildReadingSeries({
    "2025-01-01": "100",
    "2025-02-01": "90",
    "2025-03-01": "120",
  });

  expect(findReadingsToReview(COUNTER, readings)).toEqual([readings[1]]);
});

test.each([
  [
    "a counter",
    COUNTER,
    fc.oneof(
      createTransitionArbitrary("rollover"),
      createTransitionArbitrary(
        "replacement",
        "oldFinalValue",
        "newInitialValue",
      ),
      createTransitionArbitrary("reset", "finalValue"),
    ),
  ],
  ["a tank", TANK, createTransitionArbitrary("delivery", "deliveredAmount")],
])(
  "changes on one device never leave %s in need of review",
  (_name, meter, transitionArbitrary) => {
    const changeArbitrary = fc.record({
      id: fc.nat(6).map(String),
      isDeletion: fc.constantFrom(false, false, true),
      takenAt: fc.nat(400).map((dayIndex) => dayIndex * MILLISECONDS_PER_DAY),
      value: valueArbitrary,
      transition: fc.option(transitionArbitrary, { nil: undefined, freq: 2 }),
    });

    fc.assert(
      fc.property(
        fc.array(changeArbitrary, { maxLength: 40, size: "max" }),
        (changes) => {
          const readings = changes.reduce(
            (current, change) => applyChange(meter, current, change),
            [],
          );

          expect(findReadingsToReview(meter, readings)).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  },
);
