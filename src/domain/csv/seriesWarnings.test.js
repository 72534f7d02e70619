import { findSeriesWarning } from "./seriesWarnings";

function buildSeries(label, meterFields = {}) {
  return { label, meterFields, trend: "rising" };
}

test.each([
  [buildSeries("Energy (Wh)"), "Wh"],
  [buildSeries("Gas ft³"), "ft³"],
  [buildSeries("Füllstand in cm"), "cm"],
  [buildSeries("Value", { unit: "gallons" }), "gallons"],
])("leaves out a series in a unit that no meter has (%#)", (series, text) => {
  expect(findSeriesWarning(series)).toEqual({
    code: "unsupportedUnit",
    text,
    isLeftOut: true,
  });
});

test("only questions rising values that are labelled as usage", () => {
  expect(findSeriesWarning(buildSeries("Verbrauch"))).toMatchObject({
    code: "usageLabel",
    isLeftOut: false,
  });
});

test.each(["Strom (kWh)", "Therme", "Galerie"])(
  "has no warning for %j",
  (label) => {
    expect(findSeriesWarning(buildSeries(label))).toBeNull();
  },
);
