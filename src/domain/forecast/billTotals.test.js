import {
  buildAdvancePayment,
  buildMeter,
  buildTariff,
} from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { calculateBillTotals } from "./billTotals";
import { forecastBill } from "./forecastBill";

function createBill({
  yearlyUsage,
  unitPrice,
  monthlyAmount,
  currency = "EUR",
  isFeedIn,
}) {
  const meter = buildMeter({ isFeedIn });
  const forecast = forecastBill({
    meter,
    readings: buildReadingSeries({
      "2025-01-01": "0",
      "2026-01-01": yearlyUsage,
    }),
    tariffs: unitPrice
      ? [buildTariff({ unitPrice, currency, standingChargeYear: "0" })]
      : [],
    advancePayments: monthlyAmount
      ? [buildAdvancePayment({ monthlyAmount })]
      : [],
    now: new Date("2026-01-02"),
  });
  return { meter, forecast };
}

test("subtracts feed-in earnings from the net cost", () => {
  const { totals } = calculateBillTotals([
    createBill({ yearlyUsage: "100", unitPrice: "0.3" }),
    createBill({ yearlyUsage: "200", unitPrice: "0.08", isFeedIn: true }),
  ]);

  expect(totals[0].netCost.toString()).toBe("14");
});

test("adds only the balances of meters with advances", () => {
  const { totals } = calculateBillTotals([
    createBill({ yearlyUsage: "150", unitPrice: "1", monthlyAmount: "10" }),
    createBill({ yearlyUsage: "100", unitPrice: "1", monthlyAmount: "10" }),
    createBill({ yearlyUsage: "900", unitPrice: "1" }),
  ]);

  expect(totals[0].balance.toString()).toBe("10");
});

test("adds each bill in whole currency units", () => {
  const bill = createBill({
    yearlyUsage: "130.4",
    unitPrice: "1",
    monthlyAmount: "10",
  });

  const [{ balance, cost }] = calculateBillTotals([bill, bill]).totals;

  expect([balance, cost].map(String)).toEqual(["20", "260"]);
});

test("keeps one total for each currency", () => {
  const { totals } = calculateBillTotals([
    createBill({ yearlyUsage: "100", unitPrice: "1" }),
    createBill({ yearlyUsage: "200", unitPrice: "1", currency: "CHF" }),
  ]);

  expect(
    totals.map(({ currency, netCost }) => [currency, netCost.toString()]),
  ).toEqual([
    ["EUR", "100"],
    ["CHF", "200"],
  ]);
});

test("excludes a meter without a price", () => {
  expect(calculateBillTotals([createBill({ yearlyUsage: "100" })])).toEqual({
    totals: [],
    excludedCount: 1,
  });
});
