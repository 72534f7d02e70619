import {
  buildDailyLines,
  listValues,
  parseLines,
} from "../../../testing/csvImport";

describe("layouts", () => {
  test.each([
    ["commas", ["date,value", "2025-01-31,10.5", "2025-02-28,20"]],
    ["semicolons", ["DATUM;ZÄHLERSTAND", "31.01.25;10,5", "28.02.25;20"]],
    ["tabs", ["Date\tReading", "1/31/2025\t10,5", "2/28/2025\t20"]],
    ["no header", ["2025-01-31, 10.5", "2025-02-28, 20"]],
    [
      "the newest row first",
      ["Value;Date", "20;2025-02-28", "10,5;2025-01-31"],
    ],
    ["mixed line ends", ["date,value\r2025-01-31,10.5\r", "2025-02-28,20"]],
    [
      "a byte order mark and quotes",
      ['\uFEFF"date","value"', '"2025-01-31","10,5"', '"2025-02-28","20"'],
    ],
    [
      "a total row",
      ["date,value", "2025-01-31,10.5", "2025-02-28,20", "Total,9.5"],
    ],
    [
      "blank values",
      [
        "date,value",
        "2025-01-31,10.5",
        "2025-02-01,NaN",
        "2025-02-28,20",
        "2026-01-01,",
      ],
    ],
    [
      "titles, units, empty rows and a footer",
      [
        "Gas;01.03.25",
        "Nummer;4711",
        ";",
        "Datum;Stand",
        ";m³",
        "31.01.25;10,5",
        "",
        "28.02.25;20",
        ";",
        "Made with App 1.4;",
      ],
    ],
  ])("reads a file with %s", (_description, lines) => {
    expect(parseLines(lines)).toMatchObject({
      series: [
        {
          readings: [
            { takenAt: "2025-01-31T00:00:00.000Z", value: "10.5" },
            { takenAt: "2025-02-28T00:00:00.000Z", value: "20" },
          ],
        },
      ],
      errors: [],
      questions: [],
    });
  });

  test("combines a date and a time column", () => {
    const { series } = parseLines(["Datum;Zeit;Stand", "31.01.25;18:05;10"]);

    expect(series[0].readings[0].takenAt).toBe("2025-01-31T18:05:00.000Z");
  });

  test.each([
    [
      "one row per reading",
      [
        "meter_name,meter_type,date,value,note",
        "Gas,gas,2025-01-01,1,",
        "Water,water,2025-01-01,2,",
      ],
    ],
    [
      "one row per reading and no header",
      ["Gas,gas,2025-01-01,1,", "Water,water,2025-01-01,2,"],
    ],
    ["one column per meter", ["Date,Gas,Water", "2025-01-01,1,2"]],
  ])("separates the meters of a file with %s", (_description, lines) => {
    expect(parseLines(lines).series).toMatchObject([
      { name: "Gas", readings: [{ value: "1" }] },
      { name: "Water", readings: [{ value: "2" }] },
    ]);
  });

  test("names repeated labels after the group above them", () => {
    const { series } = parseLines([
      ";Strom;;Gas;",
      "Datum;Stand;Verbrauch;Stand;Verbrauch",
      "01.01.2025;100;5;200;6",
    ]);

    expect(series.map(({ name }) => name)).toEqual([
      "Strom Stand",
      "Gas Stand",
    ]);
  });

  test("keeps a comment after a value as the note", () => {
    const { series } = parseLines(
      buildDailyLines("Value", ["12 kWh moved in"]),
    );

    expect(series[0].readings[0]).toMatchObject({
      value: "12",
      note: "moved in",
    });
  });

  test("uses a given mapping instead of the suggested one", () => {
    const mapping = {
      roles: ["date", "ignore", "value"],
      formats: { 0: "monthFirst", 2: "," },
    };

    const { series } = parseLines(["date;value;other", "01/02/2025;5;1.234"], {
      mapping,
    });

    expect(series).toMatchObject([
      { readings: [{ takenAt: "2025-01-02T00:00:00.000Z", value: "1234" }] },
    ]);
  });
});

describe("row errors", () => {
  test.each([
    ["2025-02-30,2,", "invalidDate"],
    [",2,", "missingDate"],
    ["2025-06-02,2,", "futureDate"],
    ["2025-01-02,two,", "invalidValue"],
    ["2025-01-02,-2,", "negativeValue"],
    ["2025-01-01,2,", "duplicateTimestamp"],
    ["2025-01-02,2,5,", "tooManyCells"],
    ['2025-01-02,"2', "invalidValue"],
  ])("rejects only the line %j, as %s", (line, code) => {
    const { series, errors } = parseLines([
      "date,value,note",
      "2025-01-01,1,",
      line,
      "2025-01-03,3,",
    ]);

    expect(errors).toMatchObject([{ line: 3, code }]);
    expect(listValues(series[0].readings)).toEqual(["1", "3"]);
  });

  test("counts empty lines and line breaks in notes", () => {
    const { errors } = parseLines([
      "date,value,note",
      "",
      '2025-01-01,1,"two\nlines"',
      "2025-01-02,x,",
    ]);

    expect(errors).toEqual([{ line: 5, code: "invalidValue", text: "x" }]);
  });

  test("reports a bad first line of a file without a header", () => {
    expect(parseLines(["2025-02-30,1", "2025-03-01,2"]).errors).toMatchObject([
      { line: 1, code: "invalidDate" },
    ]);
  });

  test.each([
    [`${"x".repeat(81)},2025-01-01,1,`, { code: "nameTooLong", limit: 80 }],
    [
      `Gas,2025-01-01,1,${"x".repeat(501)}`,
      { code: "noteTooLong", limit: 500 },
    ],
  ])("rejects text past its limit (%#)", (line, expected) => {
    expect(parseLines(["meter_name,date,value,note", line]).errors).toEqual([
      { line: 2, ...expected },
    ]);
  });
});

describe("file errors", () => {
  test.each([
    ["noReadings", [""]],
    ["noReadings", ["Datum;Stand"]],
    ["noDates", ["date,value", "45356,12"]],
    ["notUtf8", ["d\0a\0t\0e\0"]],
    ["tooManyColumns", [`2025-01-01${",1".repeat(500)}`]],
    ["malformedQuotes", new Array(101).fill('2025-01-01,1,"a" b')],
    ["usageValues", buildDailyLines("kWh", [8, 6, 9, 7, 11, 5, 8])],
    ["usageValues", buildDailyLines("Verbrauch", [8, 6, 9])],
  ])("reports %s and imports nothing (%#)", (code, lines) => {
    expect(parseLines(lines)).toMatchObject({ series: [], errors: [{ code }] });
  });

  test.each([
    ["rows", new Array(301_000).fill("2025-01-01,1")],
    [
      "columns",
      Array.from(
        { length: 751 },
        (_, index) => `2025-01-01${`,${index}`.repeat(400)}`,
      ),
    ],
  ])("refuses more than 300,000 readings in %s", (_description, lines) => {
    expect(parseLines(lines).errors).toMatchObject([
      { code: "tooManyReadings", limit: 300_000 },
    ]);
  });
});
