import { detectDecimalMark, parseNumberCell } from "./numberCell";

test.each([
  "1234.5",
  "1234,50",
  "001234.500",
  "1,234.5",
  "1.234,5",
  "1\u00A0234,5",
  "1'234.5",
  "1.2345E+03",
  "1234.5000000000002",
  "1234.4999999999998",
  " 1234.5 kWh",
  "1234.5m3",
])("reads %j as 1234.5", (cell) => {
  expect(parseNumberCell(cell).value).toBe("1234.5");
});

test.each([
  [".", "1.234"],
  [",", "1234"],
])("reads 1.234 with the decimal mark %j as %s", (decimalMark, expected) => {
  expect(parseNumberCell("1.234", decimalMark)).toEqual({ value: expected });
});

test("reads an unambiguous cell regardless of the column's decimal mark", () => {
  expect(parseNumberCell("12.5", ",")).toEqual({ value: "12.5" });
});

test("separates the unit and the comment after a value", () => {
  expect(parseNumberCell("120 m³ (estimated)")).toEqual({
    value: "120",
    unit: "m³",
    comment: "(estimated)",
  });
});

test.each([undefined, "", " ", "-", "NA", "n/a", "NaN", "#N/A"])(
  "treats %j as blank",
  (cell) => {
    expect(parseNumberCell(cell)).toBeNull();
  },
);

test.each([
  "12O4",
  "12 34",
  "1.2.3",
  "about 12",
  "#DIV/0!",
  "inf",
  "12:30",
  "12k",
])("rejects %j", (cell) => {
  expect(parseNumberCell(cell)).toEqual({ code: "invalidValue" });
});

test.each(["-5", "−5", "(5)", "5-"])("rejects %j as negative", (cell) => {
  expect(parseNumberCell(cell)).toEqual({ code: "negativeValue" });
});

test.each([
  ["12,5", ","],
  ["0.125", "."],
  ["1.234,5", ","],
  ["1.234.567", ","],
  ["1.234 kWh", "ambiguous"],
  ["1234", null],
])("detects the decimal mark of %j as %j", (cell, expected) => {
  expect(detectDecimalMark(cell)).toBe(expected);
});
