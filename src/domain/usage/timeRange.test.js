import {
  countDays,
  fromInclusiveDates,
  getRangeYearBefore,
  splitRange,
  toInclusiveDates,
} from "./timeRange";

test("maps 29 February to 28 February of the year before", () => {
  const range = fromInclusiveDates({
    firstDate: "2024-02-29",
    lastDate: "2024-02-29",
  });

  expect(toInclusiveDates(getRangeYearBefore(range))).toEqual({
    firstDate: "2023-02-28",
    lastDate: "2023-02-28",
  });
});

test("includes the last date of a range", () => {
  const range = fromInclusiveDates({
    firstDate: "2025-09-17",
    lastDate: "2025-11-19",
  });

  expect(countDays(range).toString()).toBe("64");
});

test("splits a range once at each inner boundary, in order", () => {
  expect(splitRange({ startMs: 10, endMs: 40 }, [30, 10, 20, 30, 50])).toEqual([
    { startMs: 10, endMs: 20 },
    { startMs: 20, endMs: 30 },
    { startMs: 30, endMs: 40 },
  ]);
});
