import { screen } from "@testing-library/react-native";

import {
  buildAdvancePayment,
  buildMeter,
  buildProperty,
  buildTariff,
} from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import { saveForm } from "../../../testing/saveForm";
import {
  fillField,
  pickDate,
  pressControl,
} from "../../../testing/userActions";

function openTariffs(records, options) {
  return renderApp({
    records: {
      properties: [buildProperty()],
      meters: [buildMeter()],
      ...records,
    },
    route: ["Tariffs", { meterId: "meter-1" }],
    ...options,
  });
}

test("a new tariff ends the previous one", async () => {
  const { store } = await openTariffs({
    tariffs: [buildTariff({ validFrom: "2025-01-01" })],
  });

  await pressControl("Add tariff");
  await pressControl(/^Valid from/);
  await pickDate("2025-07-01");
  await fillField("Unit price", "40");
  await saveForm(store);

  expect(screen.getByRole("button", { name: "Upcoming" })).toHaveTextContent(
    /40 ct\/kWh/,
  );
  expect(screen.getByRole("button", { name: "Current" })).toHaveTextContent(
    /1 Jan to 30 Jun 2025/,
  );
});

test("a new tariff keeps the standing charge unless it is edited", async () => {
  const { store } = await openTariffs({
    tariffs: [buildTariff({ standingChargeYear: "120" })],
  });

  await pressControl("Add tariff");
  await fillField("Unit price", "40");
  const { tariffs } = await saveForm(store);

  expect(tariffs[1]).toMatchObject({
    unitPrice: "0.4",
    standingChargeYear: "120",
  });
});

test("refuses a second tariff from the same date", async () => {
  await openTariffs(
    { tariffs: [buildTariff({ validFrom: "2025-06-01" })] },
    { now: "2025-06-01T12:00:00Z" },
  );

  await pressControl("Add tariff");
  await fillField("Unit price", "40");
  await pressControl("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /already starts on this day/,
  );
});

test("edits a tariff in place", async () => {
  const { store } = await openTariffs({
    tariffs: [buildTariff({ id: "first", standingChargeYear: "120" })],
  });

  await pressControl("30 ct/kWh");
  await fillField("Unit price", "31,25");
  const { tariffs } = await saveForm(store);

  expect(tariffs).toMatchObject([
    { id: "first", unitPrice: "0.3125", standingChargeYear: "120" },
  ]);
});

test("deletes an edited tariff after one confirmation", async () => {
  await openTariffs({ tariffs: [buildTariff()] });
  await pressControl("30 ct/kWh");
  await fillField("Unit price", "31");

  await pressControl("Delete tariff");
  await pressControl("Delete");

  expect(await screen.findByText(/^Enter your price/)).toBeOnTheScreen();
});

test("offers whole units for a price of less than a cent", async () => {
  const { store } = await openTariffs();
  await pressControl("Add tariff");
  await fillField("Unit price", "0.3");

  await pressControl("I meant €/kWh");
  const { tariffs } = await saveForm(store);

  expect(tariffs[0].unitPrice).toBe("0.3");
});

test("shows the yearly total of a daily standing charge in pence", async () => {
  await openTariffs({}, { settings: { currency: "GBP" } });
  await pressControl("Add tariff");

  await fillField("Standing charge", "53.8");

  expect(screen.getByText("That is £196.37 a year.")).toBeOnTheScreen();
});

test("requires the night price of a day and night meter", async () => {
  await openTariffs({ meters: [buildMeter({ hasNightRegister: true })] });

  await pressControl("Add tariff");
  await fillField("Day price", "30");
  await pressControl("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter a value.");
});

test("lists the sewage price of a water tariff", async () => {
  const { store } = await openTariffs({
    meters: [buildMeter({ type: "water", unit: "m3" })],
  });

  await pressControl("Add tariff");
  await fillField("Unit price", "1.65");
  await fillField("Sewage price", "2.36");
  await saveForm(store);

  expect(screen.getByText("plus €2.36/m³ for sewage")).toBeOnTheScreen();
});

test("moves a tariff to the currency of the settings without converting it", async () => {
  const { store } = await openTariffs(
    { tariffs: [buildTariff({ unitPrice: "0.3", currency: "EUR" })] },
    { settings: { currency: "CHF" } },
  );

  await pressControl("30 ct/kWh");
  await pressControl("CHF", "radio");
  const { tariffs } = await saveForm(store);

  expect(tariffs).toMatchObject([{ unitPrice: "0.3", currency: "CHF" }]);
});

test("adds an advance with 11 payments a year", async () => {
  const { store } = await openTariffs();

  await pressControl("Add advance");
  await fillField("Monthly advance", "90");
  await pressControl("11", "radio");
  const { advancePayments } = await saveForm(store);

  expect(advancePayments).toMatchObject([
    { monthlyAmount: "90", paymentsPerYear: 11, validFrom: "2025-01-01" },
  ]);
});

test("deletes an advance", async () => {
  await openTariffs({
    advancePayments: [buildAdvancePayment({ monthlyAmount: "90" })],
  });

  await pressControl("€90.00");
  await pressControl("Delete advance");
  await pressControl("Delete");

  expect(
    await screen.findByText(/^Enter your monthly advance/),
  ).toBeOnTheScreen();
});
