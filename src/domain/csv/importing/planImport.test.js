import { buildMeter } from "../../../../testing/builders";
import { buildReadingSeries } from "../../../../testing/buildReadingSeries";
import {
  buildDailyLines,
  importLines,
  listUsage,
  listValues,
} from "../../../../testing/csvImport";

const REPLACEMENT = {
  kind: "replacement",
  oldFinalValue: "5422",
  newInitialValue: "0",
};

function importIntoMeter(cells, storedEntries, meterFields) {
  const stored = {
    meters: [buildMeter(meterFields)],
    readings: buildReadingSeries(storedEntries),
  };
  return importLines(buildDailyLines("Electricity", cells), { stored });
}

describe("a new meter", () => {
  test.each([
    ["high", [100, 2000, 300, 400]],
    ["low", [100, 20, 300, 400]],
  ])("rejects only the row whose value is too %s", (_description, cells) => {
    const { plan, records } = importLines(buildDailyLines("Gas", cells));

    expect(plan.errors).toMatchObject([{ line: 3, code: "outOfSequence" }]);
    expect(listValues(records.readings)).toEqual(["100", "300", "400"]);
  });

  test("rejects a too high value in the last row but one", () => {
    const { records } = importLines(
      buildDailyLines("Gas", [100, 200, 3000, 400]),
    );

    expect(listValues(records.readings)).toEqual(["100", "200", "400"]);
  });

  test.each([
    ["between", [100, 0, 0, 0, 0, 0, 200]],
    ["after", [100, 200, 0, 0, 0, 0, 0]],
  ])("rejects a run of zeros %s the readings", (_description, cells) => {
    const { records } = importLines(buildDailyLines("Gas", cells));

    expect(listValues(records.readings)).toEqual(["100", "200"]);
  });

  test("widens the counter until the values fit", () => {
    const { records } = importLines(
      buildDailyLines("Electricity", ["1234567.25"]),
    );

    expect(records.meters).toMatchObject([{ digits: 7, decimals: 2 }]);
  });

  test("rejects a value of ten digits", () => {
    const { plan } = importLines(buildDailyLines("Gas", [1234567890]));

    expect(plan.errors).toMatchObject([
      { line: 2, code: "tooManyDigits", limit: 9 },
    ]);
  });
});

describe("an existing meter", () => {
  test("adds readings before, between and after the stored ones", () => {
    const { plan, records } = importIntoMeter([1, 2, 3, 4, 5], {
      "2025-01-02": "2",
      "2025-01-04": "4",
    });

    expect(listValues(records.readings)).toEqual(["1", "3", "5"]);
    expect(plan.existingCount).toBe(2);
  });

  test("does not overwrite a stored reading", () => {
    const { plan } = importIntoMeter([7], { "2025-01-01": "5" });

    expect(plan).toMatchObject({
      readingCount: 0,
      errors: [{ line: 2, code: "differsFromStored" }],
    });
  });

  test("rejects a value above a later stored reading", () => {
    const { plan } = importIntoMeter([100, 350], { "2025-03-01": "300" });

    expect(plan.errors).toMatchObject([
      { line: 3, code: "outOfSequence", value: "350" },
    ]);
  });

  test("rejects more decimals than the meter has", () => {
    const { plan } = importIntoMeter(["1.25"], {}, { decimals: 1 });

    expect(plan.errors).toMatchObject([{ code: "tooManyDecimals", limit: 1 }]);
  });

  test("does not repeat a replacement that a later stored reading records", () => {
    const { plan } = importIntoMeter([2, 4], {
      "2024-12-01": "5400",
      "2025-02-01": { value: "8", transition: REPLACEMENT },
    });

    expect(plan.entries[0]).toMatchObject({ events: [], readings: [] });
  });

  test("rejects a stated replacement that is stored with a later date", () => {
    const readings = buildReadingSeries({
      "2024-12-01": "5400",
      "2025-02-01": "5410",
      "2025-03-01": { value: "8", transition: REPLACEMENT },
    });
    const lines = buildDailyLines(
      "Electricity;transition;old_final_value;new_initial_value",
      ["3;replacement;5422;0"],
    );

    const { plan } = importLines(lines, {
      stored: { meters: [buildMeter()], readings },
    });

    expect(plan.errors).toMatchObject([{ line: 2, code: "outOfSequence" }]);
  });
});

describe("day and night registers", () => {
  test("joins two columns into one meter", () => {
    const { records } = importLines(
      buildDailyLines("HT;NT", ["100;50", "120;55"]),
    );

    expect(records.meters).toMatchObject([{ hasNightRegister: true }]);
    expect(listUsage(records)).toEqual(["25"]);
  });

  test("adds nothing when both columns are imported a second time", () => {
    const lines = buildDailyLines("HT;NT", ["100;50", "120;55"]);

    const { plan } = importLines(lines, { stored: importLines(lines).records });

    expect(plan).toMatchObject({
      readingCount: 0,
      existingCount: 2,
      hasProblem: false,
    });
  });

  test("rejects the rows that lack either value", () => {
    const { plan } = importLines(
      buildDailyLines("HT;NT", ["100;50", "110;", ";55"]),
    );

    expect(plan.errors).toMatchObject([
      { line: 3, code: "missingRegisterValue" },
      { line: 4, code: "missingRegisterValue" },
    ]);
  });

  test("replaces both registers at once", () => {
    const lines = [
      "Date;HT;NT",
      "2025-01-01;100;50",
      "2025-02-01;120;55",
      "2025-02-01;1;2",
      "2025-03-01;11;5",
    ];

    expect(listUsage(importLines(lines).records)).toEqual(["25", "13"]);
  });

  test("requires a night series for a meter with two registers", () => {
    const { plan } = importIntoMeter([1], {}, { hasNightRegister: true });

    expect(plan.entries[0].problem).toBe("nightSeriesRequired");
  });

  test("imports each feed-in register as a meter of its own", () => {
    const { records } = importLines(
      buildDailyLines("Einspeisung HT;Einspeisung NT", ["100;50"]),
    );

    expect(records.meters).toMatchObject([
      { isFeedIn: true },
      { isFeedIn: true },
    ]);
  });

  test("requires the day series of a night series", () => {
    const { plan } = importLines(buildDailyLines("HT;NT", ["100;50"]), {
      targetOverrides: { 0: { kind: "skip" } },
    });

    expect(plan.entries[1].problem).toBe("daySeriesRequired");
  });
});
