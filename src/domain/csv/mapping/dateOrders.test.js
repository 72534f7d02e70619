import { parseLines } from "../../../../testing/csvImport";

function parseDates(dates) {
  return parseLines(dates.map((date, index) => `${date},${100 + index}`));
}

test.each([
  [
    ["24-01-15", "24-02-15"],
    ["dayFirst", "yearFirst"],
  ],
  [
    ["12-01-05", "12-02-05"],
    ["dayFirst", "monthFirst", "yearFirst"],
  ],
  [
    ["15-01-24", "15-02-24", "15-03-29"],
    ["dayFirst", "yearFirst"],
  ],
])("asks whether %j is one of %j", (dates, orders) => {
  expect(parseDates(dates).questions).toMatchObject([
    { kind: "dateOrder", text: dates[0], orders },
  ]);
});

test.each([
  [["99-12-15", "00-01-15"], "1999-12-15"],
  [["24-01-31", "24-02-29"], "2024-01-31"],
  [["31-01-24", "29-02-24"], "2024-01-31"],
  [["01-15-24", "02-15-24"], "2024-01-15"],
])("reads %j in its only valid order, from %s", (dates, expectedDate) => {
  const { series, questions } = parseDates(dates);

  expect(series[0].readings[0].takenAt).toBe(`${expectedDate}T00:00:00.000Z`);
  expect(questions).toEqual([]);
});

test("does not take future rows without a value as proof of an order", () => {
  const lines = ["15-01-25,100", "15-01-26,", "15-01-27,"];

  expect(parseLines(lines).questions).toHaveLength(1);
});
