import { buildMeter, buildReading } from "../../../testing/builders";
import { calculateIntervals } from "./intervals";

const ROLLOVER = { kind: "rollover" };
const REPLACEMENT = {
  kind: "replacement",
  oldFinalValue: "5422",
  newInitialValue: "0",
};
const LITRE_TANK = {
  measurementMode: "tankLevel",
  tankCapacity: "3000",
  tankLevelUnit: "l",
};

/** Readings without `takenAt` are one day apart. */
function calculateUsages(meterFields, readingFields) {
  const readings = readingFields.map((fields, index) =>
    buildReading({ takenAt: `2025-01-0${index + 1}`, ...fields }),
  );
  return calculateIntervals(buildMeter(meterFields), readings).map(
    ({ usage }) => usage.toString(),
  );
}

describe("one counter", () => {
  test("has no interval with a single reading", () => {
    expect(calculateUsages({}, [{ value: "100" }])).toEqual([]);
  });

  test("subtracts decimals exactly", () => {
    expect(
      calculateUsages({}, [{ value: "1234.567" }, { value: "1234.891" }]),
    ).toEqual(["0.324"]);
  });

  test("divides usage by fractional days", () => {
    const [interval] = calculateIntervals(buildMeter(), [
      buildReading({ takenAt: "2025-01-01T00:00:00Z", value: "100" }),
      buildReading({ takenAt: "2025-01-03T12:00:00Z", value: "110" }),
    ]);

    expect(interval.dailyUsage.toString()).toBe("4");
  });

  test("adds 10^digits across a rollover", () => {
    const readings = [
      { value: "99998.7" },
      { value: "1.2", transition: ROLLOVER },
    ];

    expect(calculateUsages({ digits: 5 }, readings)).toEqual(["2.5"]);
  });

  test("prefers the digits stored with a rollover to the meter's", () => {
    const readings = [
      { value: "99990" },
      { value: "10", transition: { kind: "rollover", digits: 5 } },
    ];

    expect(calculateUsages({ digits: 7 }, readings)).toEqual(["20"]);
  });

  test("adds the usage of the old and the new meter across a replacement", () => {
    const readings = [
      { value: "5400" },
      { value: "8", transition: REPLACEMENT },
    ];

    expect(calculateUsages({}, readings)).toEqual(["30"]);
  });

  test("handles a replacement whose new meter starts higher", () => {
    const transition = {
      kind: "replacement",
      oldFinalValue: "110",
      newInitialValue: "5000",
    };

    expect(
      calculateUsages({}, [{ value: "100" }, { value: "5005", transition }]),
    ).toEqual(["15"]);
  });

  test("adds the rest of the year across a reset", () => {
    const transition = { kind: "reset", finalValue: "900" };

    expect(
      calculateUsages({}, [{ value: "850" }, { value: "12", transition }]),
    ).toEqual(["62"]);
  });
});

describe("tank", () => {
  test("counts a falling level as usage", () => {
    expect(
      calculateUsages(LITRE_TANK, [{ value: "2000" }, { value: "1750" }]),
    ).toEqual(["250"]);
  });

  test("does not mark a tank that stays empty for review", () => {
    const readings = ["2025-01-01", "2025-02-01"].map((takenAt) =>
      buildReading({ takenAt, value: "0" }),
    );

    expect(
      calculateIntervals(buildMeter(LITRE_TANK), readings)[0].needsReview,
    ).toBe(false);
  });

  test("adds a delivery", () => {
    const transition = { kind: "delivery", deliveredAmount: "500" };

    expect(
      calculateUsages(LITRE_TANK, [
        { value: "2000" },
        { value: "2200", transition },
      ]),
    ).toEqual(["300"]);
  });

  test("converts percent of the capacity to litres", () => {
    const meter = { ...LITRE_TANK, tankLevelUnit: "percent" };

    expect(calculateUsages(meter, [{ value: "82" }, { value: "54" }])).toEqual([
      "840",
    ]);
  });
});

test("totals both registers and reports the night part", () => {
  const [interval] = calculateIntervals(
    buildMeter({ hasNightRegister: true, digits: 5 }),
    [
      buildReading({
        takenAt: "2025-01-01",
        value: "100",
        nightValue: "99990",
      }),
      buildReading({
        takenAt: "2025-02-01",
        value: "150",
        nightValue: "10",
        nightTransition: ROLLOVER,
      }),
    ],
  );

  expect(interval.usage.toString()).toBe("70");
  expect(interval.nightUsage.toString()).toBe("20");
});

test.each([
  ["a decrease without a transition", { takenAt: "2025-02-01", value: "90" }],
  [
    "a second reading at the same instant",
    { takenAt: "2025-01-01", value: "110" },
  ],
])("marks %s for review and counts no usage", (_name, fields) => {
  const [interval] = calculateIntervals(buildMeter(), [
    buildReading({ takenAt: "2025-01-01", value: "100" }),
    buildReading(fields),
  ]);

  expect(interval.needsReview).toBe(true);
  expect(interval.usage.toString()).toBe("0");
  expect(interval.dailyUsage.toString()).toBe("0");
});
