import * as fc from "fast-check";

import {
  buildAdvancePayment,
  buildMeter,
  buildReading,
  buildTariff,
} from "../../../testing/builders";
import { MILLISECONDS_PER_DAY } from "../dates";
import { Decimal, sumDecimals } from "../decimal";
import { calculateIntervals } from "../readings/intervals";
import { calculateMonthlyUsage } from "../usage/monthlyUsage";
import { createHistoryModel, createUsageModel } from "../usage/usageModel";
import { compareYears } from "./comparisons";
import { forecastBill } from "./forecastBill";
import { calculateHistoryPage } from "./history";
import { projectMonths } from "./projection";
import { describeProjection } from "./projectionBasis";

const START_MS = Date.parse("2023-01-01");
const OPTIONS = { seed: 20250420, numRuns: 50 };

const instantArbitrary = fc
  .integer({ min: 0, max: 1100 * MILLISECONDS_PER_DAY })
  .map((offsetMs) => new Date(START_MS + offsetMs));
const dateArbitrary = instantArbitrary.map((instant) =>
  instant.toISOString().slice(0, 10),
);
const amountArbitrary = fc
  .nat(9_999_999)
  .map((thousandths) => Decimal.div(thousandths, 1000).toString());

const meterArbitrary = fc
  .tuple(
    dateArbitrary,
    fc.constantFrom(
      {},
      { hasNightRegister: true },
      {
        hasNightRegister: true,
        isUsedForHeating: true,
        previousYearUsage: "2000",
      },
      { isFeedIn: true },
      {
        type: "gas",
        unit: "m3",
        calorificValue: "11.2",
        correctionFactor: "0.95",
        isUsedForHeating: true,
      },
      {
        type: "heatingOil",
        unit: "l",
        measurementMode: "tankLevel",
        tankCapacity: "10000",
      },
    ),
  )
  .map(([billingStart, meterFields]) =>
    buildMeter({ billingStart, ...meterFields }),
  );

// Values are unordered, so the readings include the decreases that a merge can leave.
const readingsArbitrary = fc
  .array(
    fc.record({
      takenAt: instantArbitrary,
      value: amountArbitrary,
      nightValue: amountArbitrary,
    }),
    { minLength: 2, maxLength: 12 },
  )
  .map((readings) =>
    readings
      .sort((first, second) => first.takenAt - second.takenAt)
      .map(buildReading),
  );

const tariffsArbitrary = fc
  .array(
    fc.record({
      validFrom: dateArbitrary,
      unitPrice: amountArbitrary,
      nightUnitPrice: amountArbitrary,
    }),
    { minLength: 1, maxLength: 3 },
  )
  .map((tariffs) =>
    tariffs
      .sort((first, second) => first.validFrom.localeCompare(second.validFrom))
      .map(buildTariff),
  );

const inputArbitrary = fc.record({
  meter: meterArbitrary,
  readings: readingsArbitrary,
  tariffs: tariffsArbitrary,
  advancePayments: dateArbitrary.map((validFrom) => [
    buildAdvancePayment({ validFrom }),
  ]),
  now: instantArbitrary,
  isSouthernHemisphere: fc.boolean(),
});
const projectableInputArbitrary = inputArbitrary.filter(
  (input) => forecastBill(input) !== null,
);

function listNonFiniteNumbers(value) {
  if (Decimal.isDecimal(value)) return value.isFinite() ? [] : [value];
  if (typeof value === "number") return Number.isFinite(value) ? [] : [value];
  return value && typeof value === "object"
    ? Object.values(value).flatMap(listNonFiniteNumbers)
    : [];
}

describe.each(["Europe/Berlin", "America/New_York", "Australia/Sydney"])(
  "in %s",
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test("months sum exactly to the total usage", () => {
      fc.assert(
        fc.property(inputArbitrary, ({ meter, readings, now }) => {
          const monthTotal = sumDecimals(
            calculateMonthlyUsage(meter, readings, now).map(
              ({ measuredUsage }) => measuredUsage,
            ),
          );
          const intervalTotal = sumDecimals(
            calculateIntervals(meter, readings).map(({ usage }) => usage),
          );

          expect(monthTotal.toString()).toBe(intervalTotal.toString());
        }),
        OPTIONS,
      );
    });

    test("low ≤ expected ≤ high for usage and cost", () => {
      fc.assert(
        fc.property(projectableInputArbitrary, (input) => {
          const { projectedUsage, cost } = forecastBill(input);

          for (const { low, expected, high } of [projectedUsage, cost]) {
            expect(low.lessThanOrEqualTo(expected)).toBe(true);
            expect(expected.lessThanOrEqualTo(high)).toBe(true);
          }
        }),
        OPTIONS,
      );
    });

    test("no result is NaN or infinite", () => {
      fc.assert(
        fc.property(projectableInputArbitrary, (input) => {
          const { meter, readings, tariffs, now } = input;
          const model = createUsageModel(meter, readings);
          const results = [
            forecastBill(input),
            describeProjection({ model, readings, now }),
            projectMonths(model, tariffs, now),
            compareYears(model, now.getFullYear()),
            calculateHistoryPage(
              createHistoryModel(meter, readings),
              tariffs,
              now,
              0,
            ),
          ];

          expect(listNonFiniteNumbers(results)).toEqual([]);
        }),
        OPTIONS,
      );
    });
  },
);
