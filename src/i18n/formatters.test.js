import { createFormatters } from "./formatters";

const english = createFormatters({ language: "en", regionCode: "GB" });
const american = createFormatters({ language: "en", regionCode: "US" });
const german = createFormatters({ language: "de", regionCode: "DE" });
const NOW = new Date("2025-06-01T12:00:00Z");

describe("numbers", () => {
  test("keeps digits that a double would lose", () => {
    expect(english.formatExactNumber("9007199254740993.001")).toBe(
      "9,007,199,254,740,993.001",
    );
  });

  test("uses German separators", () => {
    expect(german.formatNumber("1234567.5")).toBe("1.234.567,5");
  });

  test("omits the sign of a value that rounds to zero", () => {
    expect(english.formatNumber("-0.001")).toBe("0");
  });

  test.each([
    ["0.3244", "0.324"],
    ["2.279", "2.28"],
    ["133.24", "133.2"],
    ["1063.9", "1,064"],
  ])("rounds a usage of %s to %s", (value, expected) => {
    expect(english.formatUsage(value)).toBe(expected);
  });

  test("pads a reading to the meter's decimals", () => {
    expect(english.formatReadingValue("522.94", { decimals: 3 })).toBe(
      "522.940",
    );
  });

  test("does not round a reading with more decimals than its meter", () => {
    expect(english.formatReadingValue("522.94", { decimals: 0 })).toBe(
      "522.94",
    );
  });
});

describe("money", () => {
  test("rounds half up to the minor unit", () => {
    expect(english.formatMoney("1.005", "EUR")).toBe("€1.01");
  });

  test("puts the symbol last in German", () => {
    expect(german.formatMoney("1215", "EUR")).toBe("1.215,00\u00A0€");
  });

  test("puts the sign before the symbol in English", () => {
    expect(english.formatWholeMoney("-84", "GBP")).toBe("−£84");
  });

  test("keeps every decimal of a unit price", () => {
    expect(english.formatUnitPrice("0.31245", "CHF", "kWh")).toBe(
      "CHF\u00A00.31245/kWh",
    );
  });
});

describe("dates", () => {
  test.each([
    ["British", english, "1 Mar 2025, 18:05"],
    ["American", american, "Mar 1, 2025, 6:05 PM"],
    ["German", german, "1. März 2025, 18:05"],
  ])("formats a %s date and time", (name, formatters, expected) => {
    expect(formatters.formatDateTime("2025-03-01T18:05:00Z")).toBe(expected);
  });

  test("does not shift a calendar date west of UTC", () => {
    setTimeZone("America/New_York");

    expect(english.formatDate("2025-03-01")).toBe("1 Mar 2025");
  });

  test("omits the current year", () => {
    expect(english.formatDate("2025-03-01", NOW)).toBe("1 Mar");
  });

  test("names the previous day", () => {
    expect(english.formatRelativeDate("2025-05-31", NOW)).toBe("Yesterday");
  });

  test("shows both years of a range across a year end", () => {
    expect(english.formatDateRange("2024-12-01", "2025-01-05", NOW)).toBe(
      "1 Dec 2024 to 5 Jan 2025",
    );
  });
});
