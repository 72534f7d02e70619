import { buildMeter, buildReading } from "../../../testing/builders";
import { MAIN_REGISTER, NIGHT_REGISTER } from "../readings/registers";
import { calculatePlausibleRange } from "./plausibleRange";

const TEN_A_DAY = [
  buildReading({ takenAt: "2025-01-01", value: "1000", nightValue: "500" }),
  buildReading({ takenAt: "2025-01-31", value: "1300", nightValue: "560" }),
];

function getRange({
  meter,
  readings = TEN_A_DAY,
  register = MAIN_REGISTER,
  takenAt = "2025-03-02",
}) {
  const { minimum, expectedValue, maximum } = calculatePlausibleRange({
    meter: buildMeter({ digits: 5, ...meter }),
    readings,
    register,
    takenAt: new Date(takenAt),
  });
  return [minimum, expectedValue, maximum].map((value) => value?.toString());
}

test("allows ten times the expected usage", () => {
  expect(getRange({})).toEqual(["1300", "1600", "4300"]);
});

test("allows the whole counter for a first reading", () => {
  expect(getRange({ readings: [] })).toEqual(["0", undefined, "100000"]);
});

test("allows a tenth of the counter for a heating meter with less than a year of readings", () => {
  expect(getRange({ meter: { isUsedForHeating: true } })).toEqual([
    "1300",
    "1600",
    "11300",
  ]);
});

test("uses only the night register for a night value", () => {
  expect(
    getRange({ meter: { hasNightRegister: true }, register: NIGHT_REGISTER }),
  ).toEqual(["560", "620", "1160"]);
});

test("ignores readings after takenAt", () => {
  expect(getRange({ takenAt: "2025-01-15" })).toEqual([
    "1000",
    "1000",
    "11000",
  ]);
});
