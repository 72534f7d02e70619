import { buildMeter, buildReading } from "../../../testing/builders";
import { suggestDecimalShift } from "./decimalShift";
import { MAIN_REGISTER } from "./registers";

/** The stored values and the typed one are a month apart. */
function suggestValue(meterFields, storedValues, typedValue) {
  const readings = [...storedValues, typedValue].map((value, index) =>
    buildReading({ takenAt: `2025-0${index + 1}-01`, value }),
  );
  const reading = readings.pop();
  return suggestDecimalShift(
    buildMeter(meterFields),
    readings,
    reading,
    MAIN_REGISTER,
  );
}

const GAS = { type: "gas", unit: "m3", digits: 5, decimals: 3 };

test("suggests the omitted decimal mark", () => {
  expect(suggestValue({}, ["47850", "48080.4"], "482136")).toBe("48213.6");
});

test("suggests the omitted decimal mark at the second reading", () => {
  expect(suggestValue({}, ["48080.4"], "482136")).toBe("48213.6");
});

test("suggests the mark when two leading zeros were omitted", () => {
  expect(suggestValue(GAS, ["510", "516.2"], "52294")).toBe("522.94");
});

test("drops a red digit on a meter without decimals", () => {
  expect(suggestValue({ decimals: 0 }, ["47850", "48080"], "482136")).toBe(
    "48213",
  );
});

test("recognises a thousands separator that was read as the decimal mark", () => {
  expect(suggestValue(GAS, ["7200", "7310.5"], "7.41")).toBe("7410");
});

test.each([
  ["a first reading", {}, [], "482136"],
  ["ordinary usage", {}, ["47850", "48080.4"], "48213.6"],
  ["a tenfold value on a nearly new meter", {}, ["8"], "260"],
  ["the start of the heating season on a new meter", GAS, ["0", "12"], "190"],
  ["high usage that no shift explains", {}, ["47850", "48080"], "68000"],
  ["a rollover", { digits: 5 }, ["99700", "99998.7"], "1.2"],
])(
  "suggests nothing for %s",
  (_name, meterFields, storedValues, typedValue) => {
    expect(suggestValue(meterFields, storedValues, typedValue)).toBeNull();
  },
);
