import { buildAdvancePayment } from "../../../testing/builders";
import { toTimeRange } from "../usage/timeRange";
import { summarizeAdvances } from "./advanceSchedule";

const PERIOD = toTimeRange("2025-01-01", "2026-01-01");
const NOW = new Date("2025-04-20");

test("counts the payments due by now as paid", () => {
  const advances = summarizeAdvances(
    [buildAdvancePayment({ monthlyAmount: "90" })],
    PERIOD,
    NOW,
  );

  expect(advances.paid.toString()).toBe("360");
  expect(advances.outstanding.toString()).toBe("720");
});

test("has no payment in the first month with 11 payments a year", () => {
  const advances = summarizeAdvances(
    [buildAdvancePayment({ paymentsPerYear: 11 })],
    PERIOD,
    NOW,
  );

  expect(advances).toMatchObject({
    paymentCount: 11,
    isIncomplete: false,
    groups: [{ firstDate: "2025-02-01" }],
  });
});

test("applies a changed amount from the next due date", () => {
  const advancePayments = [
    buildAdvancePayment({ monthlyAmount: "90" }),
    buildAdvancePayment({ validFrom: "2025-07-02", monthlyAmount: "110" }),
  ];

  expect(summarizeAdvances(advancePayments, PERIOD, NOW).total.toString()).toBe(
    "1180",
  );
});

test("has no payment before the first record", () => {
  const advances = summarizeAdvances(
    [buildAdvancePayment({ validFrom: "2025-04-01" })],
    PERIOD,
    NOW,
  );

  expect(advances).toMatchObject({ paymentCount: 9, isIncomplete: true });
});

test("has 12 payments in a period that starts on the 31st", () => {
  const advances = summarizeAdvances(
    [buildAdvancePayment()],
    toTimeRange("2025-01-31", "2026-01-31"),
    NOW,
  );

  expect(advances.groups).toMatchObject([
    { paymentCount: 12, lastDate: "2025-12-31" },
  ]);
});
