import { Decimal } from "../../domain/decimal";
import { toCostBar } from "./monthBars";

function buildMonth(total, currency = "EUR") {
  const usage = new Decimal(100);
  return {
    month: "2025-01",
    usage,
    measuredUsage: usage,
    cost: { total: new Decimal(total), currency },
  };
}

test("draws feed-in earnings upwards", () => {
  expect(toCostBar({ isFeedIn: true }, buildMonth("-16")).value).toBe(16);
});

test("draws no earnings for a feed-in month with a net cost", () => {
  expect(toCostBar({ isFeedIn: true }, buildMonth("2")).value).toBe(0);
});

test("omits the marker of a year before in another currency", () => {
  const month = {
    ...buildMonth("30", "EUR"),
    yearBefore: buildMonth("700", "CZK"),
  };

  expect(toCostBar({}, month).markerValue).toBeUndefined();
});
