import { buildMeter, buildTariff } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { createHistoryModel } from "../usage/usageModel";
import {
  calculateHistoryPage,
  calculateRecentMonths,
  estimateCurrentMonth,
} from "./history";

const NOW = new Date("2026-04-20");
const TARIFFS = [buildTariff({ unitPrice: "0.3", standingChargeYear: "365" })];

// 10 a day from 11 February 2025, and 12 a day in 2026.
const MODEL = createHistoryModel(
  buildMeter(),
  buildReadingSeries({
    "2025-02-11": "0",
    "2026-01-01": "3240",
    "2026-04-11": "4440",
  }),
);

function findMonth(monthKey, pageIndex = 0) {
  return calculateHistoryPage(MODEL, TARIFFS, NOW, pageIndex).months.find(
    ({ month }) => month === monthKey,
  );
}

test("starts page 0 eleven months before the current month", () => {
  const { months, pageCount } = calculateHistoryPage(MODEL, TARIFFS, NOW, 0);

  expect([months[0].month, months.at(-1).month]).toEqual([
    "2025-05",
    "2026-04",
  ]);
  expect(pageCount).toBe(2);
});

test("gives the oldest page for an index past the end", () => {
  const { months } = calculateHistoryPage(MODEL, TARIFFS, NOW, 9);

  expect(months.map(({ month }) => month)).toEqual([
    "2025-02",
    "2025-03",
    "2025-04",
  ]);
});

test("prices a month with its share of the standing charge", () => {
  expect(findMonth("2025-06").cost.total.toString()).toBe("120");
});

test("marks the month of the first reading as partial", () => {
  expect(findMonth("2025-02", 1)).toMatchObject({
    isPartial: true,
    firstDate: "2025-02-11",
  });
});

test("gives each month the usage of the year before", () => {
  expect(findMonth("2026-03").yearBefore.usage.toString()).toBe("310");
});

test("omits a partial month of the year before", () => {
  expect(findMonth("2026-02").yearBefore).toBeNull();
});

test("omits an estimated month of the year before", () => {
  const { months } = calculateHistoryPage(
    MODEL,
    TARIFFS,
    new Date("2027-06-15"),
    0,
  );

  expect(months.at(-1).yearBefore).toBeNull();
});

describe("with readings of the current month only", () => {
  const model = createHistoryModel(
    buildMeter(),
    buildReadingSeries({ "2026-04-06": "0", "2026-04-11": "50" }),
  );

  test("estimates the chart's month to its end", () => {
    const [{ measuredUsage, estimatedUsage }] = calculateRecentMonths(
      model,
      NOW,
    );

    expect([measuredUsage, estimatedUsage].map(String)).toEqual(["50", "200"]);
  });

  test("estimates the whole month, also before the first reading", () => {
    expect(estimateCurrentMonth(model, TARIFFS, NOW).usage.toString()).toBe(
      "300",
    );
  });
});
