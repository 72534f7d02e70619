import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { buildTariff } from "../../../testing/builders";
import { buildRecords } from "../../../testing/buildRecords";
import { renderApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";

const TEN_A_DAY = { "2025-01-01": "0", "2025-04-11": "1000" };
const tariffs = [buildTariff({ unitPrice: "0.3", standingChargeYear: "120" })];

function renderTab(tab, recordOptions) {
  return renderApp({
    now: "2025-04-20T12:00:00Z",
    route: ["MeterDetail", { meterId: "meter-1", tab }],
    records: buildRecords(recordOptions),
  });
}

test.each(["history", "projection"])(
  "asks for another reading on the %s tab",
  async (tab) => {
    await renderTab(tab, { values: { "2025-01-01": "0" } });

    expect(screen.getByText("Add another reading")).toBeOnTheScreen();
  },
);

test.each([
  ["history", {}, /your latest 20 kWh a day \(1 Apr to 11 Apr\).*can differ/],
  ["projection", {}, /your average of 11 kWh a day \(1 Jan to 11 Apr\)/],
  [
    "history",
    { isUsedForHeating: true },
    /heating season, based on your usage/,
  ],
  [
    "history",
    { isUsedForHeating: true, previousYearUsage: "2000" },
    /based on your last bill/,
  ],
])(
  "explains the estimate on the %s tab of meter %j",
  async (tab, meter, expected) => {
    await renderTab(tab, {
      meter,
      values: { "2025-01-01": "0", "2025-04-01": "900", "2025-04-11": "1100" },
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

describe("history", () => {
  test("labels the current month as an estimate", async () => {
    await renderTab("history", { values: TEN_A_DAY });

    expect(screen.getByText("April 2025 · Estimate")).toBeOnTheScreen();
  });

  test("describes the measured share of a bar in text", async () => {
    await renderTab("history", { values: TEN_A_DAY });

    expect(
      screen.getByRole("button", {
        name: "April 2025, 300 kWh, 100 kWh measured, rest estimated",
      }),
    ).toBeOnTheScreen();
  });

  test("shows the usage of the selected bar", async () => {
    await renderTab("history", { values: TEN_A_DAY });

    await pressControl(/^February 2025/);

    expect(screen.getByText("280 kWh")).toBeOnTheScreen();
  });

  test.each([
    [150, "February 2025"],
    [-30, "January 2025"],
  ])("selects the bar under a drag to x = %d", async (x, expected) => {
    await renderTab("history", { values: TEN_A_DAY });
    const bar = screen.getByRole("button", { name: /^April 2025/ });
    await act(async () =>
      fireEvent(bar, "layout", { nativeEvent: { layout: { width: 400 } } }),
    );

    await act(async () =>
      fireGestureHandler(getByGestureTestId("column-drag"), [
        { x: 390 },
        { x: 380 },
        { x },
      ]),
    );

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("says how much of the total is estimated", async () => {
    await renderTab("history", { values: TEN_A_DAY });

    expect(screen.getByText("of which 200 kWh estimated")).toBeOnTheScreen();
  });

  test("titles a single month without a range", async () => {
    await renderTab("history", {
      values: { "2025-04-01": "0", "2025-04-11": "100" },
    });

    expect(screen.getByText("Apr 2025")).toBeOnTheScreen();
  });

  test("pages back by twelve months", async () => {
    await renderTab("history", {
      values: { "2023-01-01": "0", "2025-04-11": "8310" },
    });

    await pressControl("Previous year");

    expect(screen.getByText("May 2023 to Apr 2024")).toBeOnTheScreen();
  });

  test("scales the axis to the costs when cost is selected", async () => {
    await renderTab("history", { values: TEN_A_DAY, tariffs });

    await pressControl("Cost", "radio");

    expect(
      screen.getByText("120", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("says that costs need a tariff", async () => {
    await renderTab("history", { values: TEN_A_DAY });

    expect(
      screen.getByText("Add your tariff to see what each month costs."),
    ).toBeOnTheScreen();
  });
});

describe("projection", () => {
  test("shows the cost of the billing year", async () => {
    await renderTab("projection", { values: TEN_A_DAY, tariffs });

    expect(screen.getByText("€1,215")).toBeOnTheScreen();
  });

  test("estimates the usage and cost of a future month", async () => {
    await renderTab("projection", { values: TEN_A_DAY, tariffs });

    expect(
      screen.getByRole("button", {
        name: "December 2025, 310 kWh, €103, Estimated",
      }),
    ).toBeOnTheScreen();
  });

  test("says that only the supplier's bill is binding", async () => {
    await renderTab("projection", { values: TEN_A_DAY, tariffs });

    expect(
      screen.getByText("Only your supplier's bill is binding."),
    ).toBeOnTheScreen();
  });

  test("calls a projection from under 60 days rough", async () => {
    await renderTab("projection", {
      values: { "2025-04-01": "0", "2025-04-11": "100" },
    });

    expect(screen.getByText("Rough estimate")).toBeOnTheScreen();
  });

  test("does not project feed-in from less than a year", async () => {
    await renderTab("projection", {
      meter: { isFeedIn: true },
      values: TEN_A_DAY,
    });

    expect(screen.getByText("A full year comes first")).toBeOnTheScreen();
  });
});
