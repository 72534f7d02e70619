import { screen } from "@testing-library/react-native";

import { buildBillRecords } from "../../../testing/buildBillRecords";
import {
  buildAdvancePayment,
  buildMeter,
  buildTariff,
} from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { renderApp } from "../../../testing/renderApp";
import { fillField, pressControl } from "../../../testing/userActions";

function renderRadar(recordOverrides, options) {
  return renderApp({
    records: buildBillRecords(recordOverrides),
    route: ["BillingRadar", { meterId: "meter-1" }],
    now: "2025-04-20T12:00:00.000Z",
    ...options,
  });
}

function expectTexts(...texts) {
  for (const text of texts)
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

describe("forecast", () => {
  test("shows the amount to pay with its range", async () => {
    await renderRadar();

    expectTexts(
      "You can expect to pay",
      "€135",
      "Low: €29 credit",
      "High: €299 to pay",
    );
  });

  test("shows the figures behind the balance", async () => {
    await renderRadar();

    expectTexts(
      "1 Jan to 31 Dec",
      "1,000 kWh",
      "3,650 kWh",
      "€1,051 to €1,379",
      "€360 paid, €720 still due",
    );
  });

  test("suggests an advance and an amount for the remaining payments", async () => {
    await renderRadar();

    expectTexts("€102", /each of the 8 remaining payments would be €106.88/);
  });

  test("shows a credit if the advances exceed the cost", async () => {
    await renderRadar({
      advancePayments: [buildAdvancePayment({ monthlyAmount: "110" })],
    });

    expectTexts("You can expect a credit of", "€105");
  });

  test("shows cents where whole amounts would not add up", async () => {
    await renderRadar({
      advancePayments: [
        buildAdvancePayment({ monthlyAmount: "90.5", paymentsPerYear: 11 }),
      ],
    });

    expectTexts("€1,215.00", "−€995.50", "€219.50");
  });

  test("shows feed-in as positive earnings", async () => {
    await renderRadar({
      meters: [buildMeter({ isFeedIn: true })],
      readings: buildReadingSeries({ "2024-04-11": "0", "2025-04-11": "4000" }),
      tariffs: [buildTariff({ unitPrice: "0.08", standingChargeYear: "0" })],
      advancePayments: [],
    });

    expectTexts("Expected earnings for the year", "€320");
  });
});

describe("explanation", () => {
  test("derives the balance from the user's numbers", async () => {
    await renderRadar();

    await pressControl("How this is calculated");

    expectTexts(
      "1,000 kWh ÷ 100 days",
      "10 kWh × 265 days",
      "1,000 + 2,650",
      "3,650 kWh × €0.30/kWh",
      "€1,095.00 + €120.00",
      "12 × €90.00",
      "€1,215.00 − €1,080.00",
      "= €135.00",
    );
  });

  test("prices the days of each tariff separately", async () => {
    await renderRadar({
      tariffs: [
        buildTariff({ unitPrice: "0.3" }),
        buildTariff({ validFrom: "2025-07-01", unitPrice: "0.4" }),
      ],
    });

    await pressControl("How this is calculated");

    expectTexts(
      "1,810 kWh × €0.30/kWh",
      "1,840 kWh × €0.40/kWh",
      "€120.00 × 184 days ÷ 365 days",
    );
  });

  test("sets a heating meter's projection beside the straight line", async () => {
    await renderRadar({
      meters: [buildMeter({ type: "gas", unit: "m3", isUsedForHeating: true })],
      readings: buildReadingSeries({ "2025-01-01": "0", "2025-04-01": "996" }),
    });

    await pressControl("How this is calculated");

    expectTexts(
      "Jan 17% + Feb 15% + Mar 13%",
      "996 m³ ÷ 42.9658%",
      "= 2,318.13 m³",
      "4,039.33 m³",
    );
  });
});

describe("incomplete data", () => {
  test("shows the balance once the missing tariff is added", async () => {
    await renderRadar({ tariffs: [] });

    await pressControl("Add tariff");
    await fillField(/^Unit price/, "40");
    await pressControl("Save");

    expectTexts("You can expect to pay", "€380");
  });

  test("shows the cost instead of a balance without an advance", async () => {
    await renderRadar({ advancePayments: [] });

    expectTexts("Expected cost for the year", "Add advance");
    expect(screen.queryByText("To pay")).toBeNull();
  });

  test("warns if the advances start within the period", async () => {
    await renderRadar({
      advancePayments: [buildAdvancePayment({ validFrom: "2025-04-01" })],
    });

    expectTexts("Advances count from 1 Apr 2025");
  });

  test("advises against changing the advance after 30 days", async () => {
    await renderRadar({
      readings: buildReadingSeries({ "2025-03-01": "0", "2025-03-31": "300" }),
    });

    expectTexts("Too early to change your advance");
  });

  test("labels the days before the first reading as estimated", async () => {
    await renderRadar({
      readings: buildReadingSeries({ "2025-02-01": "0", "2025-04-11": "690" }),
    });

    expectTexts("since 1 Feb 2025; earlier days are estimated");
  });

  test("says that no reading covers a new billing period", async () => {
    await renderRadar({}, { now: "2026-02-01T12:00:00.000Z" });

    expectTexts("no reading in this period yet");
  });

  test("says how old a stale reading is", async () => {
    await renderRadar({}, { now: "2025-09-01T12:00:00.000Z" });

    expectTexts("Your last reading is 143 days old");
  });

  test("waits for a year of feed-in", async () => {
    await renderRadar({ meters: [buildMeter({ isFeedIn: true })] });

    expectTexts("Solar needs a full year");
  });
});

test.each(["none", "expired", "legacyFree"])(
  "is locked with entitlement %s",
  async (entitlement) => {
    await renderRadar({}, { entitlement });

    expect(
      screen.getByRole("button", { name: "Unlock with Pro" }),
    ).toBeOnTheScreen();
    expect(screen.queryByText("€135")).toBeNull();
  },
);
