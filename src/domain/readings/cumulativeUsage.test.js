import * as fc from "fast-check";

import { buildMeter, buildReading } from "../../../testing/builders";
import { MILLISECONDS_PER_DAY } from "../dates";
import { sumDecimals } from "../decimal";
import { createCumulativeUsageLookup } from "./cumulativeUsage";
import { calculateIntervals } from "./intervals";

const valueArbitrary = fc.nat(99_999).map((tenths) => String(tenths / 10));
const transitionArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constant(undefined) },
  fc.record({
    kind: fc.constantFrom("rollover", "replacement", "reset", "delivery"),
    oldFinalValue: valueArbitrary,
    newInitialValue: valueArbitrary,
    finalValue: valueArbitrary,
    deliveredAmount: valueArbitrary,
  }),
);
const readingsArbitrary = fc
  .array(
    fc.record({
      takenAt: fc.nat(30).map((dayIndex) => dayIndex * MILLISECONDS_PER_DAY),
      value: valueArbitrary,
      nightValue: fc.option(valueArbitrary, { nil: undefined }),
      transition: transitionArbitrary,
      nightTransition: transitionArbitrary,
    }),
    { minLength: 1 },
  )
  .map((rows) => rows.sort((a, b) => a.takenAt - b.takenAt).map(buildReading));

test.each([
  ["a counter", { digits: 4 }],
  ["two registers", { digits: 4, hasNightRegister: true }],
  [
    "a tank",
    {
      measurementMode: "tankLevel",
      tankLevelUnit: "percent",
      tankCapacity: "3500",
    },
  ],
])("equals the sum of the intervals for %s", (_name, meterFields) => {
  const meter = buildMeter(meterFields);

  fc.assert(
    fc.property(readingsArbitrary, (readings) => {
      const intervals = calculateIntervals(meter, readings);

      const total = createCumulativeUsageLookup(
        meter,
        readings,
      )(readings.length - 1);

      for (const key of ["usage", "nightUsage"]) {
        const expected = sumDecimals(
          intervals.map((interval) => interval[key]),
        );
        expect(total[key].toString()).toBe(expected.toString());
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
