import { findOccurrence } from "./recurrence";

test.each([
  ["2025-03-14", "2025-03-15"],
  ["2025-03-15", "2025-03-15"],
  ["2025-01-31", "2025-02-15"],
  ["2025-12-16", "2026-01-15"],
])(
  "from %s, a monthly recurrence on the 15th occurs on %s",
  (earliestDate, expectedDate) => {
    expect(findOccurrence({ kind: "auto", readingDay: 15 }, earliestDate)).toBe(
      expectedDate,
    );
  },
);

test.each([
  ["2023-01-01", "2024-02-15"],
  ["2024-02-16", "2024-02-29"],
  ["2024-02-29", "2024-02-29"],
  ["2024-03-01", "2024-03-14"],
])(
  "from %s, every 14 days since 15 February 2024 occurs on %s",
  (earliestDate, expectedDate) => {
    const recurrence = {
      kind: "repeating",
      date: "2024-02-15",
      intervalDays: 14,
    };

    expect(findOccurrence(recurrence, earliestDate)).toBe(expectedDate);
  },
);

test("a one-off recurrence has no occurrence after its date", () => {
  expect(
    findOccurrence({ kind: "once", date: "2025-03-15" }, "2025-03-16"),
  ).toBeNull();
});

test("keeps the weekday where daylight saving skips midnight", () => {
  setTimeZone("America/Santiago");
  const recurrence = { kind: "repeating", date: "2025-08-31", intervalDays: 7 };

  expect(findOccurrence(recurrence, "2025-09-07")).toBe("2025-09-07");
});
