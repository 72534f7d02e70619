import { act, screen } from "@testing-library/react-native";

import { selectAllRecords } from "../src/redux/recordSelectors";
import { buildMeter, buildProperty, buildReading } from "../testing/builders";
import { renderApp } from "../testing/renderApp";
import { submitReading } from "../testing/renderReadingScreen";
import { fillField, pressControl } from "../testing/userActions";

const FIRST_METER_NAMES = ["Flat", "Garage", "Workshop"];

async function addFourthMeterAsLegacyUser() {
  const { navigation, store } = await renderApp({
    entitlement: "legacyFree",
    records: {
      properties: [buildProperty()],
      meters: FIRST_METER_NAMES.map((name) => buildMeter({ id: name, name })),
      readings: [buildReading({ meterId: "Flat", value: "100" })],
    },
  });
  await pressControl("Add meter");
  await fillField("Meter name", "Heat pump");
  await pressControl("Save meter");
  await act(async () => navigation.navigate("Tabs", undefined, { pop: true }));
  return store;
}

test("the gate blocks a legacy user's reading on a fourth meter", async () => {
  const store = await addFourthMeterAsLegacyUser();
  await pressControl("Add reading: Heat pump");

  await submitReading("200");

  expect(await screen.findByText("This meter needs Pro")).toBeOnTheScreen();
  expect(selectAllRecords(store.getState()).readings).toMatchObject([
    { value: "100" },
  ]);
});

test.each(FIRST_METER_NAMES)(
  "a legacy user's reading on %s still saves",
  async (name) => {
    await addFourthMeterAsLegacyUser();
    await pressControl(`Add reading: ${name}`);

    await submitReading("200");

    expect(await screen.findByText("Reading saved")).toBeOnTheScreen();
  },
);
