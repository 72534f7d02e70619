import { buildMeter } from "../../../testing/builders";
import { Decimal } from "../decimal";
import { convertGasToEnergy } from "../usage/gasEnergy";
import { formatMeterInput, parseMeterInput } from "./meterInput";

function parseInput(values) {
  return parseMeterInput(
    { ...formatMeterInput(buildMeter(), String), ...values },
    "en",
  );
}

test.each([
  ["a plain meter", { number: "1234567" }],
  ["a day and night meter", { hasNightRegister: true }],
  ["an export meter", { isFeedIn: true }],
  ["a heat pump", { isUsedForHeating: true, previousYearUsage: "4200.5" }],
  [
    "a contract",
    { contractEnd: "2026-03-31", noticePeriod: { count: 6, unit: "weeks" } },
  ],
  [
    "a tank",
    {
      type: "heatingOil",
      unit: "l",
      digits: 4,
      measurementMode: "tankLevel",
      tankCapacity: "3000",
      tankLevelUnit: "percent",
    },
  ],
  [
    "a British gas meter",
    {
      type: "gas",
      unit: "m3",
      calorificUnit: "MJ",
      calorificValue: "40",
      correctionFactor: "1.02264",
    },
  ],
])("an unedited form of %s changes no field", (_, fields) => {
  const meter = buildMeter({ isUsedForHeating: false, ...fields });

  expect({
    ...meter,
    ...parseMeterInput(formatMeterInput(meter, String), "en"),
  }).toEqual(meter);
});

test("100 m³ at a typed 40 MJ/m³ is 1,136.27 kWh", () => {
  const meter = parseInput({
    type: "gas",
    unit: "m3",
    calorificUnit: "MJ",
    megajouleValue: "40",
  });

  expect(convertGasToEnergy(new Decimal(100), meter).toFixed(2)).toBe(
    "1136.27",
  );
});

test("drops the gas factors of a meter of another type", () => {
  expect(
    parseInput({ type: "water", unit: "m3", calorificValue: "11" })
      .calorificValue,
  ).toBeUndefined();
});

test("drops the capacity of an oil counter", () => {
  expect(
    parseInput({ type: "heatingOil", variant: "counter", tankCapacity: "3000" })
      .tankCapacity,
  ).toBeUndefined();
});

test("drops the notice period without a contract end", () => {
  expect(
    parseInput({ contractEnd: "", noticeCount: "3" }).noticePeriod,
  ).toBeUndefined();
});

test("drops the contract end of an export meter", () => {
  expect(
    parseInput({ variant: "feedIn", contractEnd: "2026-03-31" }).contractEnd,
  ).toBeUndefined();
});

test("never treats an export meter as heating", () => {
  expect(
    parseInput({ variant: "feedIn", isUsedForHeating: true }).isUsedForHeating,
  ).toBe(false);
});

test.each([
  ["750", 4],
  ["12000", 5],
])("a tank of %s litres has %i digits", (tankCapacity, expected) => {
  expect(
    parseInput({ type: "heatingOil", variant: "tank", tankCapacity }).digits,
  ).toBe(expected);
});
