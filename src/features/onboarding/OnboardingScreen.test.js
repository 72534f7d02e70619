import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { restartApp, startApp } from "../../../testing/renderApp";
import { fillField, pressControl } from "../../../testing/userActions";
import { selectAllRecords } from "../../redux/recordSelectors";

async function openFirstMeterStep(fakeOptions) {
  const app = await startApp(createFakeServices(fakeOptions));
  await pressControl("Get started");
  await pressControl("Continue");
  return app;
}

test("preselects the language and currency of the device", async () => {
  await startApp(
    createFakeServices({
      locale: { languageCodes: ["de"], regionCode: "CH", currencyCode: "CHF" },
    }),
  );

  await pressControl("Los geht’s");

  expect(screen.getByText("Schweizer Franken (CHF)")).toBeOnTheScreen();
});

test("applies a chosen language at once", async () => {
  await startApp(createFakeServices());
  await pressControl("Get started");

  await pressControl("Language");
  await pressControl("Deutsch", "radio");

  expect(await screen.findByText("Schritt 1 von 2")).toBeOnTheScreen();
});

test("creates the first property and meter with a monthly reminder", async () => {
  const { store } = await openFirstMeterStep();

  await pressControl("Water", "radio");
  await fillField("Property name", " Boathouse ");
  await pressControl("Finish setup");

  await screen.findByRole("tab", { name: "Meters" });
  expect(selectAllRecords(store.getState())).toMatchObject({
    properties: [{ name: "Boathouse" }],
    meters: [{ name: "Water", type: "water" }],
    reminders: [{ kind: "auto" }],
  });
});

test("does not appear again after a restart", async () => {
  const { services } = await openFirstMeterStep();
  await pressControl("Finish setup");
  await screen.findByRole("tab", { name: "Meters" });

  await restartApp(services);

  expect(await screen.findByText("My home")).toBeOnTheScreen();
});

test("stays open with its input after a failed write", async () => {
  const { services } = await openFirstMeterStep();
  await fillField("Meter name", "Cellar");
  services.storage.failWrites();

  await pressControl("Finish setup");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /could not be saved/,
  );
  expect(screen.getByLabelText("Meter name")).toHaveDisplayValue("Cellar");
});

test.each([
  ["I already have an account", "Account"],
  ["Restore a backup", "RestoreBackup"],
])("%j opens %s", async (label, routeName) => {
  const { navigation } = await startApp(createFakeServices());

  await pressControl(label);

  expect(navigation.getCurrentRoute().name).toBe(routeName);
});
