import { detectTrend } from "./seriesTrend";

/** Each of `valueLists` holds the values of one day. */
function buildReadings(valueLists) {
  return valueLists.flatMap((values, index) =>
    values.map((value) => ({
      takenAt: `2025-01-0${index + 1}`,
      value: String(value),
    })),
  );
}

test("recognises usage that has two rows at every instant", () => {
  const readings = buildReadings(
    [8, 6, 9, 7, 11, 5, 8].map((usage) => [usage, 0]),
  );

  expect(detectTrend(readings, "kWh")).toBe("fluctuating");
});

test("does not count a replacement within one instant as a fall", () => {
  const readings = buildReadings([[100], [200, 0], [8]]);

  expect(detectTrend(readings, "Verbrauch")).toBe("rising");
});
