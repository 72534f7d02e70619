import { screen } from "@testing-library/react-native";

import { buildBillRecords } from "../../../testing/buildBillRecords";
import { buildMeter } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { renderApp } from "../../../testing/renderApp";
import { fillField, pressControl } from "../../../testing/userActions";

function renderTariffCheck(recordOverrides, options) {
  return renderApp({
    records: buildBillRecords(recordOverrides),
    route: ["TariffCheck", { meterId: "meter-1" }],
    ...options,
  });
}

async function compareOffer({ centsPerKwh, standingCharge = "", bonus = "" }) {
  await fillField(/^Unit price/, centsPerKwh);
  await fillField(/^Standing charge/, standingCharge);
  await fillField(/^First-year bonus/, bonus);
  await pressControl("Compare");
}

test("shows the offer's first and later years against the current tariff", async () => {
  await renderTariffCheck();

  await compareOffer({
    centsPerKwh: "28",
    standingCharge: "150",
    bonus: "100",
  });

  expect(screen.getByText("€1,072")).toBeOnTheScreen();
  expect(screen.getByText("€143 less")).toBeOnTheScreen();
  expect(screen.getByText("€1,172")).toBeOnTheScreen();
  expect(screen.getByText("€43 less")).toBeOnTheScreen();
});

test("warns if only the bonus makes the offer cheaper", async () => {
  await renderTariffCheck();

  await compareOffer({ centsPerKwh: "35", bonus: "200" });

  expect(
    screen.getByText(/Only the bonus makes this offer cheaper/),
  ).toBeOnTheScreen();
});

test("takes a day and a night price", async () => {
  await renderTariffCheck({
    meters: [buildMeter({ hasNightRegister: true })],
    readings: buildReadingSeries({
      "2025-01-01": { value: "0", nightValue: "0" },
      "2025-03-15": { value: "400", nightValue: "200" },
    }),
  });

  await fillField(/^Day price/, "30");
  await fillField(/^Night price/, "14");
  await fillField(/^Standing charge/, "120");
  await pressControl("Compare");

  expect(screen.getAllByText("€860")).toHaveLength(2);
});

test("keeps the input when the offer is changed", async () => {
  await renderTariffCheck();
  await compareOffer({ centsPerKwh: "28,5" });

  await pressControl("Change the offer");

  expect(screen.getByLabelText(/^Unit price/)).toHaveDisplayValue("28,5");
});

test("requires a unit price", async () => {
  await renderTariffCheck();

  await pressControl("Compare");

  expect(screen.getByText("Enter a value.")).toBeOnTheScreen();
});

test("lists only the readings that the projection rests on", async () => {
  await renderTariffCheck({
    readings: buildReadingSeries({
      "2023-01-01": "100",
      "2024-01-01": "4000",
      "2025-04-11": "9000",
    }),
  });

  await pressControl("2 readings used");

  expect(screen.getByText("4,000.0 kWh")).toBeOnTheScreen();
  expect(screen.queryByText("100.0 kWh")).toBeNull();
});

test("is not offered for water", async () => {
  await renderTariffCheck({
    meters: [buildMeter({ type: "water", unit: "m3" })],
  });

  expect(screen.getByText("For electricity and gas only")).toBeOnTheScreen();
});

test("is locked without Pro", async () => {
  await renderTariffCheck({}, { entitlement: "none" });

  expect(
    screen.getByRole("button", { name: "Unlock with Pro" }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Compare" })).toBeNull();
});
