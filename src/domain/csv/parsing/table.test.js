import { listValues, parseLines } from "../../../../testing/csvImport";

describe("tables side by side", () => {
  const LINES = [
    "Strom;;;;Gas;;",
    "Datum;Stand;Notiz;;Datum;Stand;Notiz",
    "01.01.2025;1000;Einzug;;15.06.2024;500;Wartung",
    ";;;;15.12.2024;700;",
  ];

  test("gives each reading the date and the note of its own table", () => {
    expect(parseLines(LINES).series).toMatchObject([
      { readings: [{ takenAt: "2025-01-01T00:00:00.000Z", note: "Einzug" }] },
      {
        readings: [
          { takenAt: "2024-06-15T00:00:00.000Z", note: "Wartung" },
          { takenAt: "2024-12-15T00:00:00.000Z" },
        ],
      },
    ]);
  });

  test("reports no missing date where one table is shorter", () => {
    expect(parseLines(LINES).errors).toEqual([]);
  });

  test("refuses tables that are too large to split", () => {
    const lines = [
      "Date,Gas,".repeat(100),
      ...new Array(51).fill("2025-01-01,1,".repeat(100)),
    ];

    expect(parseLines(lines).errors).toEqual([
      { code: "secondTable", line: 1 },
    ]);
  });
});

describe("tables below each other", () => {
  const FIRST_TABLE = ["Date,Gas", "2024-01-01,100", "2024-12-01,200"];

  test.each([
    ["other labels", ["Date,Water", "2025-01-01,300"]],
    ["the same period", ["Date,Gas", "2024-02-01,900", "2024-11-01,950"]],
  ])("refuses a second table with %s", (_description, lines) => {
    expect(parseLines([...FIRST_TABLE, ...lines]).errors).toEqual([
      { code: "secondTable", line: 4 },
    ]);
  });

  test("continues below a header that repeats above a new period", () => {
    const { series } = parseLines([
      ...FIRST_TABLE,
      "Date,Gas",
      "2025-01-01,300",
    ]);

    expect(listValues(series[0].readings)).toEqual(["100", "200", "300"]);
  });
});

test("applies the meter name of a merged cell to all of its rows", () => {
  const { series } = parseLines([
    "Meter,Date,Value",
    "Gas,2025-01-01,100",
    ",2025-02-01,200",
    "Water,2025-01-01,5",
    ",2025-02-01,6",
  ]);

  expect(series).toMatchObject([
    { name: "Gas", readings: [{ value: "100" }, { value: "200" }] },
    { name: "Water", readings: [{ value: "5" }, { value: "6" }] },
  ]);
});

test("refuses a table whose dates run along a row", () => {
  const lines = ["Meter,2025-01-01,2025-02-01", "Gas,100,200"];

  expect(parseLines(lines).errors).toMatchObject([{ code: "noDates" }]);
});
