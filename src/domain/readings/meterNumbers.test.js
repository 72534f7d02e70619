import { buildMeter, buildReading } from "../../../testing/builders";
import { getMeterNumberAt, renumberMeter } from "./meterNumbers";

function buildReplacementReading(takenAt, oldNumber, newNumber) {
  return buildReading({
    takenAt,
    transition: {
      kind: "replacement",
      oldFinalValue: "100",
      newInitialValue: "0",
      oldNumber,
      newNumber,
    },
  });
}

test("a reading before a replacement has the old number", () => {
  const readings = [
    buildReading({ takenAt: "2025-01-01" }),
    buildReplacementReading("2025-02-01", "A", "B"),
  ];

  expect(
    getMeterNumberAt(buildMeter({ number: "B" }), readings, readings[0]),
  ).toBe("A");
});

test("a replacement without a new number removes the old one", () => {
  const reading = buildReplacementReading("2025-02-01", "A");

  expect(
    renumberMeter(buildMeter({ number: "A" }), [], undefined, reading),
  ).not.toHaveProperty("number");
});

test("a replacement before a later one keeps the meter's number", () => {
  const readings = [buildReplacementReading("2025-03-01", "B", "C")];
  const reading = buildReplacementReading("2025-02-01", "A", "B");

  expect(
    renumberMeter(buildMeter({ number: "C" }), readings, undefined, reading),
  ).toBeNull();
});

test("editing a replacement keeps a number that was since changed on the meter", () => {
  const stored = buildReplacementReading("2025-02-01", "A", "B");

  expect(
    renumberMeter(buildMeter({ number: "B-1" }), [stored], stored, {
      ...stored,
      note: "Cellar",
    }),
  ).toBeNull();
});
