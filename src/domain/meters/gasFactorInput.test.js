import {
  hasPresetGasFactors,
  parsePreviousGasFactorInputs,
} from "./gasFactorInput";

const PRESETS = {
  calorificUnit: "kWh",
  calorificValue: "11.2",
  correctionFactor: "0.95",
};

test.each([
  [PRESETS, true],
  [{ calorificUnit: "MJ", calorificValue: "39.5" }, true],
  [{ ...PRESETS, correctionFactor: "0.9627" }, false],
  [{ ...PRESETS, previousGasFactors: [{ validUntil: "2024-01-01" }] }, false],
])("hasPresetGasFactors(%j) is %s", (meter, expected) => {
  expect(hasPresetGasFactors(meter)).toBe(expected);
});

test("sorts earlier periods whose dates were edited", () => {
  const inputs = [
    { validUntil: "2024-06-01", ...PRESETS },
    { validUntil: "2024-01-01", ...PRESETS },
  ];

  expect(parsePreviousGasFactorInputs(inputs, "en")).toMatchObject([
    { validUntil: "2024-01-01" },
    { validUntil: "2024-06-01" },
  ]);
});
