import { detectDateOrder, parseDateCell } from "./dateCell";

test.each([
  "2024-03-05",
  "2024/3/5",
  "20240305",
  "05.03.2024",
  "5.3.24",
  "05-03-2024",
  " 05/03/2024 ",
  "5 Mar 2024",
  "5. März 2024",
  "05-Mar-24",
  "5th Mar 2024",
  "March 5, 2024",
  "March 5th, 2024",
  "Di, 05.03.2024",
])("reads %j as 5 March 2024", (cell) => {
  expect(parseDateCell(cell)).toEqual(new Date("2024-03-05T00:00:00Z"));
});

test.each([
  ["2024-03-05 18:05", "2024-03-05T17:05:00Z"],
  ["2024-07-05T18:05:09.25", "2024-07-05T16:05:09.250Z"],
  ["05.03.2024, 8:05 Uhr", "2024-03-05T07:05:00Z"],
  ["5/3/2024 12:30 AM", "2024-03-04T23:30:00Z"],
  ["5/3/2024 6:05 pm", "2024-03-05T17:05:00Z"],
  ["2024-03-05 24:00", "2024-03-05T23:00:00Z"],
  ["2024-03-05T18:05:00Z", "2024-03-05T18:05:00Z"],
  ["2024-03-05T18:05:00-03:30", "2024-03-05T21:35:00Z"],
])("reads %j in Berlin as %s", (cell, expected) => {
  setTimeZone("Europe/Berlin");

  expect(parseDateCell(cell)).toEqual(new Date(expected));
});

test("reads the month first on request", () => {
  expect(parseDateCell("3/5/99", "monthFirst")).toEqual(
    new Date("1999-03-05T00:00:00Z"),
  );
});

test.each([
  "",
  "29.02.2023",
  "2024-13-01",
  "1.2.202",
  "0202-01-01",
  "2024-03-05 25:00",
  "2024-03",
  "45356",
  "5 Foo 2024",
])("rejects %j", (cell) => {
  expect(parseDateCell(cell)).toBeNull();
});

test.each([
  ["13/01/2024", "dayFirst"],
  ["01/13/2024", "monthFirst"],
  ["01.02.2024", "dayFirst"],
  ["01/02/2024", "ambiguous"],
  ["01/01/2024", null],
  ["2024-01-02", null],
])("detects the order of %s as %s", (cell, expected) => {
  expect(detectDateOrder(cell)).toBe(expected);
});
