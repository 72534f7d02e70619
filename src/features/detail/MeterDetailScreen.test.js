import { screen } from "@testing-library/react-native";

import { buildProperty } from "../../../testing/builders";
import { buildRecords } from "../../../testing/buildRecords";
import { renderApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";

const route = ["MeterDetail", { meterId: "meter-1" }];
const TANK = {
  name: "Oil",
  type: "heatingOil",
  unit: "l",
  decimals: 0,
  measurementMode: "tankLevel",
  tankCapacity: "3000",
  tankLevelUnit: "l",
};

async function deleteMeter() {
  await pressControl("Meter options");
  await pressControl("Delete meter");
}

test("opens on the readings while the meter has no history", async () => {
  await renderApp({
    route,
    records: buildRecords({ values: { "2025-05-01": "10" } }),
  });

  expect(screen.getByRole("tab", { name: "Readings" })).toBeSelected();
});

test("opens on the history once the meter has two readings", async () => {
  await renderApp({
    route,
    records: buildRecords({
      values: { "2025-04-01": "0", "2025-05-01": "10" },
    }),
  });

  expect(screen.getByRole("tab", { name: "History" })).toBeSelected();
});

test("names the meter's property when there are several", async () => {
  const properties = [
    buildProperty({ name: "Garden flat" }),
    buildProperty({ id: "cabin", name: "Cabin" }),
  ];

  await renderApp({ route, records: buildRecords({ properties }) });

  expect(screen.getByText("Electricity (Garden flat)")).toBeOnTheScreen();
});

test("undoes the deletion of a meter", async () => {
  await renderApp({ route, records: buildRecords() });
  await deleteMeter();

  await pressControl("Undo");

  expect(
    await screen.findByRole("button", { name: "Add reading: Electricity" }),
  ).toBeOnTheScreen();
});

test("reports a deletion that cannot be stored", async () => {
  const { services } = await renderApp({ route, records: buildRecords() });
  services.storage.failWrites();

  await deleteMeter();

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test("shows when a tank is expected to run low", async () => {
  const values = { "2025-05-01": "1305", "2025-05-31": "1005" };

  await renderApp({ route, records: buildRecords({ meter: TANK, values }) });

  expect(screen.getByText("Runs low around 10 Jul")).toBeOnTheScreen();
});

test("warns about a tank under a fifth of its capacity", async () => {
  await renderApp({
    route,
    records: buildRecords({ meter: TANK, values: { "2025-05-31": "500" } }),
  });

  expect(screen.getByText("Low: time to order")).toBeOnTheScreen();
});
