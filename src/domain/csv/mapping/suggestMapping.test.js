import {
  buildDailyLines,
  listValues,
  parseLines,
} from "../../../../testing/csvImport";

function listSeriesNames(lines) {
  return parseLines(lines).series.map(({ name }) => name);
}

describe("value columns", () => {
  test("ignores columns that are labelled as usage, costs or row numbers", () => {
    const lines = buildDailyLines("Nr;Gas;Verbrauch;Kosten", [
      "1;100;5;2",
      "2;106;6;3",
    ]);

    expect(listSeriesNames(lines)).toEqual(["Gas"]);
  });

  test.each([
    [
      "a row index",
      [",date,Gas", "0,2025-01-01,100", "1,2025-01-02,106"],
      "Gas",
    ],
    [
      "usage beside a column called Meter",
      buildDailyLines("Meter;Usage", ["100;5", "106;6"]),
      "Meter",
    ],
    [
      "deliveries beside a tank",
      buildDailyLines("Tank;Lieferung", ["900;", "2800;2000"]),
      "Tank",
    ],
  ])("ignores %s", (_description, lines, expectedName) => {
    expect(listSeriesNames(lines)).toEqual([expectedName]);
  });

  test("reads a billing period as its closing reading on its last day", () => {
    const { series } = parseLines([
      "Von;Bis;Stand alt;Stand neu",
      "01.01.2024;31.12.2024;1000;3500",
    ]);

    expect(series).toMatchObject([
      { readings: [{ takenAt: "2024-12-31T00:00:00.000Z", value: "3500" }] },
    ]);
  });

  test("ignores a column that goes up and down", () => {
    const cells = [8, 6, 9, 7, 11, 5, 8].map(
      (usage, index) => `${100 + index};${usage}`,
    );

    expect(listSeriesNames(buildDailyLines("A;B", cells))).toEqual(["A"]);
  });

  test("ignores a column of negative differences", () => {
    expect(
      listSeriesNames(buildDailyLines("A;B", ["1;0", "2;-1", "4;-2"])),
    ).toEqual(["A"]);
  });

  test("ignores a number that every row repeats", () => {
    expect(
      listSeriesNames(
        buildDailyLines("Contract;Gas", ["77;1", "77;2", "77;3"]),
      ),
    ).toEqual(["Gas"]);
  });

  test("ignores the balance of other columns", () => {
    const lines = buildDailyLines("Saldo;Bezug;Einspeisung", [
      "90;100;10",
      "95;120;25",
      "120;150;30",
    ]);

    expect(listSeriesNames(lines)).toEqual(["Bezug", "Einspeisung"]);
  });

  test("keeps readings whose label is also that of an exported option", () => {
    expect(
      listSeriesNames(buildDailyLines("Grid;Feed-in", ["100;50"])),
    ).toEqual(["Grid", "Feed-in"]);
  });

  test("keeps a total that is a meter of its own", () => {
    const lines = buildDailyLines("Wasser gesamt;Garten;Gas", [
      "90;10;500",
      "95;11;520",
      "120;15;530",
    ]);

    expect(listSeriesNames(lines)).toEqual(["Wasser gesamt", "Garten", "Gas"]);
  });

  test("does not split a meter by a type column that names no meter type", () => {
    expect(
      listSeriesNames(buildDailyLines("Gas;Type", ["1;Actual", "2;Estimated"])),
    ).toEqual(["Gas"]);
  });
});

describe("meter columns", () => {
  test.each([
    ["entity_id", "sensor.a", "sensor.b"],
    ["Was", "Strom", "Gas"],
    ["Unit", "A1", "A2"],
    ["EAN", "541400000000001", "541400000000002"],
  ])("separates meters by a column called %s", (label, first, second) => {
    const lines = buildDailyLines(`${label};Value`, [
      `${first};100`,
      `${second};150`,
      `${first};160`,
      `${second};190`,
    ]);

    expect(parseLines(lines).series).toHaveLength(2);
  });
});

describe("formats", () => {
  test("decides the decimal mark per column", () => {
    const { series, questions } = parseLines(
      buildDailyLines("A;B", ["1.234;1.234", "1.5;1.300,5"]),
    );

    expect(series.map(({ readings }) => listValues(readings))).toEqual([
      ["1.234", "1.5"],
      ["1234", "1300.5"],
    ]);
    expect(questions).toEqual([]);
  });

  test("asks when a mark could separate decimals or thousands", () => {
    expect(
      parseLines(buildDailyLines("Gas", ["1.130", "1.240"])).questions,
    ).toEqual([{ kind: "decimalMark", column: 1, line: 2, text: "1.130" }]);
  });

  test("suggests the mark that continues an adjacent whole number", () => {
    const { series } = parseLines(
      buildDailyLines("Gas", ["9", "10.774", "29"]),
    );

    expect(listValues(series[0].readings)).toEqual(["9", "10.774", "29"]);
  });

  test("suggests the mark of another column for a column without evidence", () => {
    const { series } = parseLines(
      buildDailyLines("A;B", ["990;2,100", "1,010;2,200"]),
    );

    expect(listValues(series[1].readings)).toEqual(["2100", "2200"]);
  });

  test("asks when no date tells the day from the month", () => {
    expect(
      parseLines(["01/01/2024,1", "01/02/2024,2"]).questions,
    ).toMatchObject([
      { kind: "dateOrder", column: 0, line: 2, text: "01/02/2024" },
    ]);
  });

  test("asks when dates prove both orders", () => {
    expect(
      parseLines(["13/01/2024,1", "01/14/2024,2", "01/02/2024,3"]).questions,
    ).toHaveLength(1);
  });

  test("applies the order that one date proves to the whole column", () => {
    const { series } = parseLines(["01/02/2024,1", "01/13/2024,2"]);

    expect(series[0].readings[0].takenAt).toBe("2024-01-02T00:00:00.000Z");
  });
});
