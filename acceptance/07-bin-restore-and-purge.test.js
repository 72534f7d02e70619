import { screen } from "@testing-library/react-native";

import { selectAllRecords } from "../src/redux/recordSelectors";
import { buildMeter, buildProperty, buildReading } from "../testing/builders";
import { renderApp, restartApp } from "../testing/renderApp";
import { pressControl } from "../testing/userActions";

async function deleteMeter(now) {
  const { services } = await renderApp({
    now,
    records: {
      properties: [buildProperty()],
      meters: [buildMeter({ name: "Cellar" })],
      readings: [
        buildReading({ takenAt: "2025-04-01", value: "100" }),
        buildReading({ takenAt: "2025-05-01", value: "350" }),
      ],
    },
  });
  await pressControl("Cellar");
  await pressControl("Meter options");
  await pressControl("Delete meter");
  return services;
}

async function openBinAfterRestart(services, now) {
  services.clock.setNow(now);
  const app = await restartApp(services);
  await pressControl("Settings", "tab");
  await pressControl("Bin");
  return app;
}

test("a meter restored within 30 days returns with its readings", async () => {
  const services = await deleteMeter("2025-06-01T12:00:00Z");
  await openBinAfterRestart(services, "2025-06-30T12:00:00Z");

  await pressControl("Restore");

  await pressControl("Back");
  await pressControl("Meters", "tab");
  await pressControl("Cellar");
  await pressControl("Readings", "tab");
  expect(
    await screen.findByRole("button", { name: /100\.0/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /350\.0/ })).toBeOnTheScreen();
});

test("a deleted meter is gone 31 days later", async () => {
  const services = await deleteMeter("2025-06-01T12:00:00Z");

  const { store } = await openBinAfterRestart(services, "2025-07-02T12:00:00Z");

  expect(await screen.findByText("The bin is empty")).toBeOnTheScreen();
  expect(selectAllRecords(store.getState())).toMatchObject({
    meters: [],
    readings: [],
  });
});
