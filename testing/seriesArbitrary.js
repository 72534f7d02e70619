import * as fc from "fast-check";

import { Decimal } from "../src/domain/decimal";
import { buildMeter, buildReading } from "./builders";

const START_MS = Date.UTC(2020, 0, 1);
const MAX_GAP_MS = 100 * 86_400_000;

const METER_VARIANTS = [
  { type: "electricity", unit: "kWh" },
  { type: "electricity", unit: "kWh", hasNightRegister: true },
  { type: "electricity", unit: "MWh", isFeedIn: true },
  {
    type: "gas",
    unit: "m3",
    calorificValue: "40",
    correctionFactor: "1.02264",
    calorificUnit: "MJ",
  },
  { type: "water", unit: "l" },
  { type: "districtHeating", unit: "MWh", isUsedForHeating: false },
  { type: "heatCostAllocator", unit: "units" },
  { type: "heatingOil", unit: "l" },
  {
    type: "heatingOil",
    unit: "l",
    measurementMode: "tankLevel",
    tankCapacity: "3000",
    tankLevelUnit: "l",
  },
  {
    type: "heatingOil",
    unit: "l",
    measurementMode: "tankLevel",
    tankCapacity: "2500.5",
    tankLevelUnit: "percent",
  },
];

const textArbitrary = fc
  .array(
    fc.constantFrom(
      ...`=+-@'",;\t\n ä💡1`,
      "Tank",
      " NT",
      "Export",
      "2024-01-01",
    ),
    { maxLength: 8 },
  )
  .map((parts) => parts.join("").trim() || "x");

const stepArbitrary = fc.record({
  gapMs: fc.integer({ min: 1, max: MAX_GAP_MS }),
  usage: fc
    .integer({ min: 0, max: 5000 })
    .map((thousandths) => Decimal.div(thousandths, 1000)),
  event: fc.constantFrom(null, null, "rollover", "replacement"),
  note: fc.option(textArbitrary),
});

/** Returns the `{ value, transition }` of the reading after `previousValue`. */
function advanceValue(meter, previousValue, { usage, event }) {
  const risenValue = usage.plus(previousValue).toString();
  if (meter.tankCapacity) {
    if (event)
      return {
        value: "100",
        transition: {
          kind: "delivery",
          deliveredAmount: usage.plus(2000).toString(),
        },
      };
    return { value: Decimal.sub(previousValue, usage).toString() };
  }
  if (!event) return { value: risenValue };
  if (meter.type === "heatCostAllocator")
    return {
      value: "0",
      transition: { kind: "reset", finalValue: risenValue },
    };
  if (event === "rollover")
    return { value: "0", transition: { kind: "rollover", digits: 4 } };
  return {
    value: "7.5",
    transition: {
      kind: event,
      oldFinalValue: risenValue,
      newInitialValue: "1.25",
      oldNumber: "-007",
      carriedOffset: "0.5",
    },
  };
}

function buildReadings(meter, steps) {
  let previous = { takenAt: START_MS, value: "100" };
  return steps.map((step) => {
    const fields = advanceValue(meter, previous.value, step);
    previous = { ...fields, takenAt: previous.takenAt + step.gapMs };
    return buildReading({
      ...previous,
      meterId: meter.id,
      ...(step.note && { note: step.note }),
      ...(meter.hasNightRegister && {
        nightValue: fields.value,
        nightTransition: fields.transition,
      }),
    });
  });
}

/** Generates valid `{ meter, propertyName, readings }` of every meter variant, with awkward user text. */
export const seriesListArbitrary = fc
  .array(
    fc.record({
      variant: fc.constantFrom(...METER_VARIANTS),
      name: textArbitrary,
      number: textArbitrary,
      propertyName: textArbitrary,
      steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 10 }),
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map((entries) =>
    entries.map(({ variant, name, number, propertyName, steps }, index) => {
      const meter = buildMeter({
        ...variant,
        id: `meter-${index}`,
        name,
        number,
        digits: 5,
        decimals: 3,
      });
      return { meter, propertyName, readings: buildReadings(meter, steps) };
    }),
  );
