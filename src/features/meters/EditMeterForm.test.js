import { act, screen } from "@testing-library/react-native";

import {
  buildAdvancePayment,
  buildMeter,
  buildProperty,
  buildReading,
  buildTariff,
} from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import { saveForm } from "../../../testing/saveForm";
import {
  fillField,
  pickDate,
  pressControl,
} from "../../../testing/userActions";
import { recordsChanged } from "../../redux/recordActions";

const TANK = {
  type: "heatingOil",
  unit: "l",
  measurementMode: "tankLevel",
  tankCapacity: "3000",
};

function openEditor(meterFields, lastReading = { value: "50" }) {
  return renderApp({
    records: {
      properties: [
        buildProperty(),
        buildProperty({ id: "cabin", name: "Cabin" }),
      ],
      meters: [buildMeter(meterFields)],
      readings: [buildReading(lastReading)],
    },
    route: ["MeterEditor", { meterId: "meter-1" }],
  });
}

test("keeps the QR token and reading day of a renamed meter", async () => {
  const { store } = await openEditor({ qrToken: "printed", readingDay: 15 });

  await fillField("Meter name", "Cellar");
  const { meters } = await saveForm(store, "Save meter");

  expect(meters).toMatchObject([
    { name: "Cellar", qrToken: "printed", readingDay: 15 },
  ]);
});

test("moves a meter to another property", async () => {
  const { store } = await openEditor();

  await pressControl("Property: Garden flat");
  await pressControl("Cabin", "radio");
  const { meters } = await saveForm(store, "Save meter");

  expect(meters[0].propertyId).toBe("cabin");
});

test("offers no type, unit or variant once the meter has readings", async () => {
  await openEditor();

  expect(screen.getByText(/Type and unit are fixed/)).toBeOnTheScreen();
  expect(
    screen.queryAllByLabelText(/^(Meter type|Unit|What do you read)/),
  ).toEqual([]);
});

test.each([
  { value: "48080.4", nightValue: "900" },
  { value: "900", nightValue: "48080.4" },
])("refuses fewer digits than the last reading %j has", async (lastReading) => {
  await openEditor({ digits: 5, hasNightRegister: true }, lastReading);

  await pressControl("Decrease Digits, now 5");
  await pressControl("Save meter");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /last reading has 5 digits/,
  );
});

test("refuses a capacity below the last level", async () => {
  await openEditor({ ...TANK, tankLevelUnit: "l" }, { value: "2200" });

  await fillField("Tank capacity", "2000");
  await pressControl("Save meter");

  expect(await screen.findByRole("alert")).toHaveTextContent(/from 2,200/);
});

test("locks the capacity of a tank with readings in percent", async () => {
  await openEditor({ ...TANK, tankLevelUnit: "percent" });

  expect(screen.getByLabelText("Tank capacity")).toBeDisabled();
});

test("shows the last day to cancel a contract", async () => {
  await openEditor();

  await pressControl(/^Contract ends/);
  await pickDate("2025-12-31");
  await fillField("Notice period", "6");
  await pressControl("Weeks", "radio");

  expect(screen.getByText("Last day to cancel: 19 Nov 2025")).toBeOnTheScreen();
});

test("says so when another device deletes the meter", async () => {
  const { store } = await openEditor();

  await act(async () =>
    store.dispatch(
      recordsChanged({
        removals: { meters: [buildMeter()] },
        origin: "remote",
      }),
    ),
  );

  expect(screen.getByText("Meter not found")).toBeOnTheScreen();
});

test("warns about saved tariffs when the type changes", async () => {
  await renderApp({
    records: {
      properties: [buildProperty()],
      meters: [buildMeter()],
      tariffs: [buildTariff()],
    },
    route: ["MeterEditor", { meterId: "meter-1" }],
  });

  await pressControl("Water", "radio");

  expect(screen.getByText(/prices are not converted/)).toBeOnTheScreen();
});

test("moves the first advance with an earlier billing start", async () => {
  const { store } = await renderApp({
    records: {
      properties: [buildProperty()],
      meters: [buildMeter({ billingStart: "2025-01-01" })],
      advancePayments: [buildAdvancePayment({ validFrom: "2025-01-01" })],
    },
    route: ["MeterEditor", { meterId: "meter-1" }],
  });

  await pressControl(/^Billing year starts/);
  await pickDate("2024-10-01");
  const { advancePayments } = await saveForm(store, "Save meter");

  expect(advancePayments).toMatchObject([{ validFrom: "2024-10-01" }]);
});
