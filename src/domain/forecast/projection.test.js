import { buildMeter, buildTariff } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { createUsageModel } from "../usage/usageModel";
import { projectMonths } from "./projection";

function projectTenADay(billingStart) {
  const readings = buildReadingSeries({
    "2025-01-01": "0",
    "2025-04-11": "1000",
  });
  const tariffs = [
    buildTariff({ unitPrice: "0.3", standingChargeYear: "120" }),
  ];
  return projectMonths(
    createUsageModel(buildMeter({ billingStart }), readings),
    tariffs,
    new Date("2025-04-20"),
  );
}

test("totals the usage and cost of the billing period", () => {
  const { usage, cost } = projectTenADay("2025-01-01").total;

  expect([usage, cost.total].map(String)).toEqual(["3650", "1215"]);
});

test("prices each month", () => {
  expect(projectTenADay("2025-01-01").months[5].cost.total.toString()).toBe(
    "99.86",
  );
});

test("marks months as estimated from that of the latest reading", () => {
  expect(
    projectTenADay("2025-01-01").months.find(({ isEstimated }) => isEstimated)
      .month,
  ).toBe("2025-04");
});

test("has two partial months if the period starts within a month", () => {
  const partialMonths = projectTenADay("2025-03-15").months.filter(
    ({ isPartial }) => isPartial,
  );

  expect(partialMonths).toMatchObject([
    { firstDate: "2025-03-15" },
    { lastDate: "2026-03-14" },
  ]);
});
