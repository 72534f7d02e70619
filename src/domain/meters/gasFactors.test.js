import { archiveGasFactors, haveGasFactorsChanged } from "./gasFactors";

const METER = {
  calorificValue: "11.2",
  correctionFactor: "0.95",
  previousGasFactors: [
    { validUntil: "2024-01-01", calorificValue: "10", correctionFactor: "0.9" },
  ],
};

test("appends the current factors for a date after the last change", () => {
  expect(archiveGasFactors(METER, "2025-01-01")).toMatchObject([
    { validUntil: "2024-01-01", calorificValue: "10" },
    { validUntil: "2025-01-01", calorificValue: "11.2" },
  ]);
});

test.each(["2023-06-01", "2024-01-01"])(
  "new factors from %s supersede the change of 2024-01-01",
  (validFrom) => {
    expect(archiveGasFactors(METER, validFrom)).toMatchObject([
      { validUntil: validFrom, calorificValue: "10" },
    ]);
  },
);

test("detects a changed correction factor", () => {
  expect(
    haveGasFactorsChanged(METER, {
      calorificValue: "11.2",
      correctionFactor: "0.96",
    }),
  ).toBe(true);
});

test("ignores trailing zeros", () => {
  expect(
    haveGasFactorsChanged(METER, {
      calorificValue: "11.20",
      correctionFactor: "0.950",
    }),
  ).toBe(false);
});
