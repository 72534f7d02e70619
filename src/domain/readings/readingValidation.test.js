import { buildMeter, buildReading } from "../../../testing/builders";
import { calculateIntervals } from "./intervals";
import { validateReading } from "./readingValidation";

const NOW = new Date("2025-06-01T00:00:00Z");
const METER = buildMeter({ digits: 5 });
const TANK = buildMeter({
  measurementMode: "tankLevel",
  tankCapacity: "3000",
  tankLevelUnit: "l",
});
const ROLLOVER = { kind: "rollover", digits: 5 };
const REPLACEMENT = {
  kind: "replacement",
  oldFinalValue: "5422",
  newInitialValue: "2",
};

function buildMonthReading(month, value, fields) {
  return buildReading({ takenAt: `2025-0${month}-01`, value, ...fields });
}

function listUsages({ readings }) {
  return calculateIntervals(METER, readings).map(({ usage }) =>
    usage.toString(),
  );
}

describe("date", () => {
  test("rejects the future", () => {
    const reading = buildReading({ takenAt: "2025-06-01T00:01:00Z" });

    expect(validateReading(METER, [], reading, NOW).error).toEqual({
      code: "futureDate",
    });
  });

  test.each(["2025-01-01T00:00:00Z", "2025-01-01T00:00:40Z"])(
    "rejects the minute of a reading at %s",
    (takenAt) => {
      const stored = [buildReading({ id: "stored", takenAt })];

      expect(
        validateReading(METER, stored, buildMonthReading(1, "0"), NOW).error,
      ).toEqual({ code: "duplicateTimestamp" });
    },
  );

  test("lets an edited reading keep its time", () => {
    const stored = [buildMonthReading(1, "100")];
    const edited = { ...stored[0], value: "90" };

    expect(validateReading(METER, stored, edited, NOW).changedReadings).toEqual(
      [edited],
    );
  });

  test("keeps a transition from moving away from the readings that need it", () => {
    const stored = [
      buildMonthReading(2, "99990"),
      buildMonthReading(3, "10", { transition: ROLLOVER }),
      buildMonthReading(4, "20"),
    ];
    const edited = { ...stored[1], takenAt: "2025-01-01T00:00:00.000Z" };

    expect(validateReading(METER, stored, edited, NOW).error).toEqual({
      code: "transitionOutOfOrder",
    });
  });
});

describe("between 100 on 1 January and 300 on 1 March", () => {
  const stored = [buildMonthReading(1, "100"), buildMonthReading(3, "300")];

  test("180 splits the interval", () => {
    expect(
      listUsages(
        validateReading(METER, stored, buildMonthReading(2, "180"), NOW),
      ),
    ).toEqual(["80", "120"]);
  });

  test("350 conflicts with the next reading", () => {
    const { error } = validateReading(
      METER,
      stored,
      buildMonthReading(2, "350"),
      NOW,
    );

    expect(error).toMatchObject({
      code: "conflictsWithNext",
      next: { value: "300" },
    });
  });

  test("50 conflicts with the previous reading", () => {
    const { error } = validateReading(
      METER,
      stored,
      buildMonthReading(2, "50"),
      NOW,
    );

    expect(error).toMatchObject({
      code: "conflictsWithPrevious",
      previous: { value: "100" },
    });
  });
});

describe("transition", () => {
  test("rejects an old meter's final value below its last reading", () => {
    const reading = buildMonthReading(2, "200", { transition: REPLACEMENT });

    expect(
      validateReading(METER, [buildMonthReading(1, "5500")], reading, NOW).error
        .code,
    ).toBe("finalValueBelowPrevious");
  });

  test("rejects a value below the new meter's initial value", () => {
    const reading = buildMonthReading(2, "1", { transition: REPLACEMENT });

    expect(
      validateReading(METER, [buildMonthReading(1, "5400")], reading, NOW).error
        .code,
    ).toBe("belowInitialValue");
  });

  test("names the minimum of a delivery that does not explain the level", () => {
    const reading = buildMonthReading(2, "2600", {
      transition: { kind: "delivery", deliveredAmount: "500" },
    });

    const { error } = validateReading(
      TANK,
      [buildMonthReading(1, "2000")],
      reading,
      NOW,
    );

    expect(error.code).toBe("deliveryTooSmall");
    expect(error.minimumAmount.toString()).toBe("600");
  });

  test("drops a rollover once the value is corrected upwards", () => {
    const stored = [
      buildMonthReading(1, "500"),
      buildMonthReading(2, "60", { transition: ROLLOVER }),
    ];

    const { changedReadings } = validateReading(
      METER,
      stored,
      { ...stored[1], value: "600" },
      NOW,
    );

    expect(changedReadings[0]).not.toHaveProperty("transition");
  });

  test("drops the next rollover once the value before it is corrected", () => {
    const stored = [
      buildMonthReading(1, "5100"),
      buildMonthReading(2, "520", { transition: ROLLOVER }),
    ];
    const edited = { ...stored[0], value: "510" };

    const { changedReadings } = validateReading(METER, stored, edited, NOW);

    expect(changedReadings).toEqual([edited, buildMonthReading(2, "520")]);
  });
});

test("names the night register when only it conflicts", () => {
  const stored = [buildMonthReading(1, "100", { nightValue: "50" })];
  const reading = buildMonthReading(2, "200", { nightValue: "40" });

  const { error } = validateReading(
    { ...METER, hasNightRegister: true },
    stored,
    reading,
    NOW,
  );

  expect(error).toMatchObject({
    code: "conflictsWithPrevious",
    register: { name: "night" },
  });
});
