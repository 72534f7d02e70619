import { buildMeter } from "../../../testing/builders";
import { parseCounterText } from "./counterText";

const ELECTRICITY = buildMeter({ digits: 6, decimals: 1 });
const GAS = buildMeter({ digits: 5, decimals: 3 });
const TANK = buildMeter({
  measurementMode: "tankLevel",
  tankCapacity: "3000",
  tankLevelUnit: "l",
  digits: 4,
});

test("reads digits without a mark as a whole number", () => {
  expect(parseCounterText(GAS, "7412")).toEqual({ value: "7412" });
});

test.each(["7412.385", "7412,385"])(
  "reads the single mark in %j as the decimal mark",
  (text) => {
    expect(parseCounterText(GAS, text)).toEqual({ value: "7412.385" });
  },
);

test.each([
  ["07412385", "7412.385"],
  ["074123", "7412.3"],
])(
  "continues %j in the decimal cells once the integer cells are full",
  (text, expected) => {
    expect(parseCounterText(GAS, text)).toEqual({ value: expected });
  },
);

test.each([
  "48,213.6",
  "48.213,6",
  " 48 213,6 ",
  "48'213.6",
  "48213.6 kWh",
  "048213.6",
])("accepts the pasted text %j", (text) => {
  expect(parseCounterText(ELECTRICITY, text)).toEqual({ value: "48213.6" });
});

test.each([
  ["0", "0"],
  [",5", "0.5"],
  ["12.", "12"],
  ["12.0", "12"],
])("normalises %j to %s", (text, expected) => {
  expect(parseCounterText(ELECTRICITY, text)).toEqual({ value: expected });
});

test.each([
  ["", { code: "required" }],
  [",", { code: "required" }],
  ["-5", { code: "notANumber" }],
  ["1e3", { code: "notANumber" }],
  ["1.2.3", { code: "notANumber" }],
  ["12345678", { code: "tooManyDigits", limit: 6 }],
  ["1234567.8", { code: "tooManyDigits", limit: 6 }],
  ["12.34", { code: "tooManyDecimals", limit: 1 }],
])("rejects %j with %j", (text, error) => {
  expect(parseCounterText(ELECTRICITY, text)).toEqual({ error });
});

test("does not shorten a number with a thousands separator to 48.2", () => {
  expect(parseCounterText(ELECTRICITY, "48.200").error.code).toBe(
    "tooManyDecimals",
  );
});

test("counts leading zeros when a counter is copied with a decimal too many", () => {
  expect(parseCounterText(GAS, "000012345").error.code).toBe("tooManyDigits");
});

test("rejects a level above the tank's capacity instead of moving a digit to the decimals", () => {
  expect(parseCounterText(TANK, "22000").error).toEqual({
    code: "aboveCapacity",
    limit: "3000",
  });
});

test("rejects a level above 100 percent", () => {
  const meter = { ...TANK, tankLevelUnit: "percent" };

  expect(parseCounterText(meter, "101").error).toEqual({
    code: "aboveCapacity",
    limit: "100",
  });
});
