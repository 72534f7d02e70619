import { buildMeter } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { calculateIntervals } from "./intervals";

function calculateUsages(entriesByTakenAt, meterFields) {
  return calculateIntervals(
    buildMeter(meterFields),
    buildReadingSeries(entriesByTakenAt),
  ).map(({ usage }) => usage.toString());
}

test("counts a rollover that was recorded twice once", () => {
  const transition = { kind: "rollover" };
  const readings = {
    "2025-01-01": "99990",
    "2025-01-02": { value: "10", transition },
    "2025-01-03": { value: "12", transition },
  };

  expect(calculateUsages(readings, { digits: 5 })).toEqual(["20", "2"]);
});

test("counts a reset that was recorded twice once", () => {
  const transition = { kind: "reset", finalValue: "900" };
  const readings = {
    "2024-12-01": "850",
    "2025-01-02": { value: "12", transition },
    "2025-01-03": { value: "15", transition },
  };

  expect(calculateUsages(readings)).toEqual(["62", "3"]);
});

test.each([
  ["once on consecutive days", "2025-01-03", "10"],
  ["twice when they are a year apart", "2026-01-02", "510"],
])("counts equal deliveries %s", (_name, takenAt, expected) => {
  const transition = { kind: "delivery", deliveredAmount: "500" };
  const readings = {
    "2025-01-01": "2000",
    "2025-01-02": { value: "2200", transition },
    [takenAt]: { value: "2190", transition },
  };

  expect(calculateUsages(readings, { measurementMode: "tankLevel" })).toEqual([
    "300",
    expected,
  ]);
});

describe("a second replacement after one with the final value 5,422", () => {
  const replacement = {
    kind: "replacement",
    oldFinalValue: "5422",
    newInitialValue: "0",
  };
  const numbers = { oldNumber: "A1", newNumber: "B2" };

  /** Returns the usage from 9 on the new meter to the 12 that has the `later` replacement. */
  function calculateLastUsage({ earlier, later, takenAt = "2025-01-04" }) {
    return calculateUsages({
      "2025-01-01": "5400",
      "2025-01-02": { value: "8", transition: { ...replacement, ...earlier } },
      "2025-01-03": "9",
      [takenAt]: { value: "12", transition: { ...replacement, ...later } },
    }).at(-1);
  }

  test.each([
    ["equal values", {}],
    ["equal values a year later", { takenAt: "2026-01-04" }],
    ["a slightly different final value", { later: { oldFinalValue: "5400" } }],
    ["another initial value", { later: { newInitialValue: "1" } }],
    [
      "another spelling of the new number",
      { earlier: numbers, later: { oldNumber: "A1", newNumber: "B 2" } },
    ],
    [
      "the same numbers and a mistyped final value",
      { earlier: numbers, later: { ...numbers, oldFinalValue: "542" } },
    ],
  ])("is a duplicate with %s", (_name, options) => {
    expect(calculateLastUsage(options)).toBe("3");
  });

  test.each([
    ["it continues the new meter", { later: { oldFinalValue: "20" } }, "23"],
    [
      "it is years later",
      { later: { oldFinalValue: "5400" }, takenAt: "2028-01-04" },
      "5403",
    ],
    [
      "it names the new meter as the old one",
      { earlier: numbers, later: { oldNumber: "B2", newNumber: "C3" } },
      "5425",
    ],
  ])("counts separately when %s", (_name, options, expected) => {
    expect(calculateLastUsage(options)).toBe(expected);
  });
});
