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

// The tab navigator sets state from a timeout, which must not fire outside act().
jest.useFakeTimers();

function renderBills(recordOverrides, options) {
  return renderApp({
    records: buildBillRecords(recordOverrides),
    initialUrl: "meterblick://bills",
    ...options,
  });
}

/** Builds one meter with a projected cost of €1,215 for each of `monthlyAmounts`. */
function buildMetersWithAdvances(monthlyAmounts) {
  const meterIds = monthlyAmounts.map((_amount, index) => `meter-${index}`);
  return {
    meters: meterIds.map((id, sortIndex) => buildMeter({ id, sortIndex })),
    readings: meterIds.flatMap((meterId) =>
      buildReadingSeries({ "2025-01-01": "0", "2025-04-11": "1000" }, meterId),
    ),
    tariffs: meterIds.map((meterId) =>
      buildTariff({ meterId, unitPrice: "0.3", standingChargeYear: "120" }),
    ),
    advancePayments: meterIds.map((meterId, index) =>
      buildAdvancePayment({ meterId, monthlyAmount: monthlyAmounts[index] }),
    ),
  };
}

test("lists each meter's balance and their total", async () => {
  await renderBills(buildMetersWithAdvances(["90", "110"]));

  expect(screen.getByText("€135 to pay")).toBeOnTheScreen();
  expect(screen.getByText("€105 credit")).toBeOnTheScreen();
  expect(screen.getByText("€30")).toBeOnTheScreen();
});

test("updates the total after an advance is added in the radar", async () => {
  await renderBills({ advancePayments: [] });

  await pressControl("€1,215 a year");
  await pressControl("Add advance");
  await fillField(/^Monthly advance/, "100");
  await pressControl("Save");
  await pressControl("Back");

  expect(
    await screen.findByText("Expected balance in total"),
  ).toBeOnTheScreen();
  expect(screen.getByText("€15")).toBeOnTheScreen();
});

test("warns of a balance that lacks the period's first advances", async () => {
  await renderBills({
    advancePayments: [buildAdvancePayment({ validFrom: "2025-04-01" })],
  });

  expect(screen.getByText("Advances count from 1 Apr 2025")).toBeOnTheScreen();
});

test("shows no balance without Pro", async () => {
  await renderBills({}, { entitlement: "none" });

  expect(
    screen.getByRole("button", { name: "Unlock with Pro" }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/€135/)).toBeNull();
});

test("asks for readings before it offers Pro", async () => {
  await renderBills({ readings: [] }, { entitlement: "none" });

  expect(screen.getByText("Needs a reading")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Unlock with Pro" })).toBeNull();
});

test("has an empty state without meters", async () => {
  await renderBills(buildMetersWithAdvances([]));

  expect(screen.getByText("No bills to forecast yet")).toBeOnTheScreen();
});
