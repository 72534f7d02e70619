import { act, screen } from "@testing-library/react-native";

import { buildProperty } from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import { saveForm } from "../../../testing/saveForm";
import {
  fillField,
  pickDate,
  pressControl,
} from "../../../testing/userActions";
import { recordsChanged } from "../../redux/recordActions";

function openEditor(settings) {
  return renderApp({
    records: { properties: [buildProperty()] },
    settings,
    route: ["MeterEditor"],
  });
}

test.each([
  [
    "Electricity",
    { type: "electricity", unit: "kWh", isUsedForHeating: false },
  ],
  [
    "Gas",
    { type: "gas", unit: "m3", calorificValue: "11.2", isUsedForHeating: true },
  ],
  ["Water", { type: "water", unit: "m3", isUsedForHeating: false }],
  [
    "District heating",
    { type: "districtHeating", unit: "kWh", isUsedForHeating: true },
  ],
  [
    "Heat cost allocator",
    { type: "heatCostAllocator", unit: "units", isUsedForHeating: true },
  ],
])("%s needs no input but its type", async (name, expected) => {
  const { store } = await openEditor();

  await pressControl(name, "radio");
  const records = await saveForm(store, "Save meter");

  expect(records).toMatchObject({
    meters: [{ name, propertyId: "property-1", ...expected }],
    tariffs: [],
  });
});

test("saves heating oil as a tank with its capacity and level unit", async () => {
  const { store } = await openEditor();

  await pressControl("Heating oil", "radio");
  await fillField("Tank capacity", "3000");
  await pressControl("Percent", "radio");
  const { meters } = await saveForm(store, "Save meter");

  expect(meters).toMatchObject([
    {
      measurementMode: "tankLevel",
      tankCapacity: "3000",
      tankLevelUnit: "percent",
    },
  ]);
});

test("keeps a typed name when the type changes", async () => {
  await openEditor();

  await fillField("Meter name", "Cellar");
  await pressControl("Gas", "radio");

  expect(screen.getByLabelText("Meter name")).toHaveDisplayValue("Cellar");
});

test.each([
  ["Meter name", "   ", "Enter a name."],
  ["Meter name", "x".repeat(81), "Use at most 80 characters."],
  ["Calorific value", "13.1", "Enter a value from 8 to 13."],
  ["Correction factor", "0.89", "Enter a value from 0.9 to 1."],
])("refuses %s %j", async (label, text, expected) => {
  await openEditor();
  await pressControl("Gas", "radio");
  await pressControl("More options");

  await fillField(label, text);
  await pressControl("Save meter");

  expect(await screen.findByRole("alert")).toHaveTextContent(expected);
});

test("expands a collapsed section that has an error", async () => {
  await openEditor();
  await pressControl("Price and advance");
  await fillField("Standing charge", "10");
  await pressControl("Price and advance");

  await pressControl("Save meter");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter a value.");
});

test("starts the first tariff and advance with the billing year", async () => {
  const { store } = await openEditor();

  await pressControl("Price and advance");
  await fillField("Unit price", "30");
  await fillField("Standing charge", "10");
  await fillField("Monthly advance", "90");
  await pressControl(/^Billing year starts/);
  await pickDate("2023-10-01");
  const records = await saveForm(store, "Save meter");

  expect(records).toMatchObject({
    tariffs: [
      {
        validFrom: "2024-10-01",
        unitPrice: "0.3",
        standingChargeYear: "120",
        currency: "EUR",
      },
    ],
    advancePayments: [{ validFrom: "2024-10-01", monthlyAmount: "90" }],
  });
});

test.each([
  ["Day and night", { hasNightRegister: true }],
  ["Solar export", { isFeedIn: true }],
])("saves the electricity variant %j", async (label, expected) => {
  const { store } = await openEditor();

  await pressControl("More options");
  await pressControl(/^What do you read/);
  await pressControl(label, "radio");
  const { meters } = await saveForm(store, "Save meter");

  expect(meters).toMatchObject([expected]);
});

test("names an export meter after its variant", async () => {
  await openEditor();

  await pressControl("More options");
  await pressControl(/^What do you read/);
  await pressControl("Solar export", "radio");

  expect(screen.getByLabelText("Meter name")).toHaveDisplayValue(
    "Solar export",
  );
});

test("refuses a property that sync removed while the form was open", async () => {
  const { store } = await openEditor();
  const removals = { properties: [buildProperty()] };
  await act(async () =>
    store.dispatch(recordsChanged({ removals, origin: "remote" })),
  );

  await pressControl("Save meter");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /no longer exists/,
  );
});

test("takes the calorific value in MJ/m³ when the currency is GBP", async () => {
  const { store } = await openEditor({ currency: "GBP" });

  await pressControl("Gas", "radio");
  await pressControl("More options");
  await fillField("Calorific value", "40");
  const { meters } = await saveForm(store, "Save meter");

  expect(meters).toMatchObject([
    { calorificUnit: "MJ", calorificValue: "40", correctionFactor: "1.02264" },
  ]);
});

test("asks before discarding input", async () => {
  await openEditor();
  await fillField("Meter name", "Cellar");

  await pressControl("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
