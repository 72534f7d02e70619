import {
  buildDailyLines,
  importLines,
  listUsage,
  listValues,
} from "../../../../testing/csvImport";

const REPLACEMENT_LINES = [
  "2025-01-01,5400",
  "2025-02-01,5422",
  "2025-02-01,0",
  "2025-03-01,8",
];

function listTransitions({ plan }) {
  return plan.entries[0].events.map(({ transition }) => transition);
}

function importTank(lines) {
  return importLines(lines, {
    targetOverrides: { 0: { newMeter: { tankCapacity: "3000" } } },
  });
}

describe("counters", () => {
  test.each([
    ["oldest", REPLACEMENT_LINES],
    ["newest", [...REPLACEMENT_LINES].reverse()],
  ])(
    "offers two rows at one time as a replacement, %s first",
    (_description, lines) => {
      const result = importLines(lines);

      expect(listTransitions(result)).toEqual([
        { kind: "replacement", oldFinalValue: "5422", newInitialValue: "0" },
      ]);
      expect(listUsage(result.records)).toEqual(["22", "8"]);
    },
  );

  test("rejects the rows of the new meter when the replacement is declined", () => {
    const { plan } = importLines(REPLACEMENT_LINES, {
      targetOverrides: { 0: { declinedLines: [3] } },
    });

    expect(plan.errors).toMatchObject([
      { line: 3, code: "duplicateTimestamp" },
      { line: 4, code: "outOfSequence" },
    ]);
  });

  test.each([
    ["two rows at one time", REPLACEMENT_LINES],
    [
      "a lasting drop",
      ["2025-01-01,5400", "2025-02-01,5422", "2025-02-02,0", "2025-03-01,8"],
    ],
  ])("rejects a mistyped value shortly before %s", (_description, lines) => {
    const { plan } = importLines(["2025-01-15,54100", ...lines]);

    expect(plan.errors).toMatchObject([{ line: 1, code: "outOfSequence" }]);
  });

  test("does not take two readings of one day, newest first, for a replacement", () => {
    const lines = [
      "2025-01-03,130",
      "2025-01-02,120",
      "2025-01-02,110",
      "2025-01-01,100",
    ];

    expect(listTransitions(importLines(lines))).toEqual([]);
  });

  test("offers a lasting drop as a replacement without inventing usage", () => {
    const { records } = importLines(
      buildDailyLines("Gas", [5300, 5400, 8, 30]),
    );

    expect(listUsage(records)).toEqual(["100", "0", "22"]);
  });

  test("offers a drop from a nearly full counter as a rollover", () => {
    const result = importLines(buildDailyLines("Gas", [99990, 10]));

    expect(listTransitions(result)).toEqual([{ kind: "rollover", digits: 5 }]);
    expect(listUsage(result.records)).toEqual(["20"]);
  });

  test("does not offer a rollover that implies an implausible usage", () => {
    const result = importLines(buildDailyLines("Gas", [9100, 9200, 8, 110]));

    expect(listTransitions(result)).toMatchObject([{ kind: "replacement" }]);
  });

  test("does not take a missing digit for a rollover", () => {
    const { plan } = importLines(buildDailyLines("Gas", [95000, 9510]));

    expect(plan.errors).toMatchObject([{ line: 3, code: "outOfSequence" }]);
  });

  test("offers the drop of a heat cost allocator as a reset", () => {
    const result = importLines(
      buildDailyLines("Heizkostenverteiler", [850, 12]),
    );

    expect(listTransitions(result)).toEqual([
      { kind: "reset", finalValue: "850" },
    ]);
  });
});

describe("tanks", () => {
  test("asks for the capacity of a falling series", () => {
    const { plan } = importLines(buildDailyLines("Value", [9900, 4000, 900]));

    expect(plan.entries).toMatchObject([
      { problem: "capacityRequired", events: [] },
    ]);
  });

  test("offers a rise in percent as a delivery in litres", () => {
    const result = importTank(
      buildDailyLines("Level in %", [50, 40, 30, 90, 85]),
    );

    expect(listTransitions(result)).toEqual([
      { kind: "delivery", deliveredAmount: "1800" },
    ]);
    expect(listUsage(result.records)).toEqual(["300", "300", "0", "150"]);
  });

  test("keeps the usage before a refill that is logged as two rows at one time", () => {
    const lines = [
      "Date,Tank",
      "2025-01-01,2000",
      "2025-02-01,900",
      "2025-02-01,2900",
      "2025-03-01,2500",
    ];

    expect(listUsage(importTank(lines).records)).toEqual(["1100", "400"]);
  });

  test("rejects a rise that is too small for a delivery", () => {
    const { records } = importTank(
      buildDailyLines("Level in %", [50, 40, 40.5, 30]),
    );

    expect(listValues(records.readings)).toEqual(["50", "40", "30"]);
  });

  test("rejects a stray level instead of offering a delivery", () => {
    const { plan } = importTank([
      "Date,Level in %",
      "2025-02-15,10",
      "2025-01-01,70",
      "2025-02-01,61",
      "2025-03-01,60",
    ]);

    expect(plan.errors).toMatchObject([{ line: 2, code: "outOfSequence" }]);
  });
});
