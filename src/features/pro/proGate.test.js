import { screen, waitFor } from "@testing-library/react-native";

import { createFakeBilling } from "../../../dev/fakes/createFakeBilling";
import { renderApp, restartApp } from "../../../testing/renderApp";
import {
  renderReadingScreen,
  submitReading,
} from "../../../testing/renderReadingScreen";
import { pressControl } from "../../../testing/userActions";
import backup from "../../domain/backup/fixtures/version1.json";
import { selectCanSaveReading } from "../../redux/entitlementSelectors";
import { selectBinnedMeters } from "../../redux/recordSelectors";

function renderWithOneReading(screenName, options) {
  return renderReadingScreen(screenName, {
    readings: { "2025-05-01": "4711" },
    ...options,
  });
}

function renderWithFailingBilling(screenName) {
  const billing = createFakeBilling({ behavior: "fail" });
  return renderWithOneReading(screenName, { services: { billing } });
}

describe("a blocked reading", () => {
  test("is saved after the purchase without being typed again", async () => {
    const { getReadings } = await renderWithOneReading("AddReading", {
      entitlement: "none",
    });
    await submitReading("4800");
    await pressControl("Start free month");
    await pressControl("Back to your reading");

    await pressControl("Save reading");

    expect(await screen.findByText("Reading saved")).toBeOnTheScreen();
    expect(getReadings()).toMatchObject([{ value: "4711" }, { value: "4800" }]);
  });

  test("stays in the form when the Paywall is closed", async () => {
    await renderWithOneReading("AddReading", { entitlement: "none" });
    await submitReading("4800");
    await screen.findByText("Save this reading with Pro");

    await pressControl("Close");

    expect(await screen.findByLabelText("Meter reading")).toHaveDisplayValue(
      "4800",
    );
  });
});

test("a subscriber who is offline across a renewal can save a reading", async () => {
  const { services } = await renderWithOneReading("AddReading", {
    entitlement: "active",
  });
  await submitReading("4800");
  await screen.findByText("Reading saved");
  services.billing.setBehavior("fail");
  services.clock.setNow("2026-06-04T00:00:00Z");
  await restartApp(services);
  await pressControl("Add reading: Electricity");

  await submitReading("5800");

  expect(await screen.findByText("Reading saved")).toBeOnTheScreen();
});

test("an edited backup does not open the gate", async () => {
  const { services, store } = await renderWithFailingBilling("RestoreBackup");
  const entitlement = {
    status: "active",
    store: { status: "active" },
    firstReadingUsed: false,
  };
  const settings = {
    currency: "EUR",
    language: "en",
    theme: "light",
    entitlement,
  };
  services.files.setPickedFile({
    name: "edited.json",
    content: JSON.stringify({ ...backup, entitlement, settings }),
  });
  await pressControl("Choose backup file");
  await pressControl("Restore this backup");

  await pressControl("Replace data");

  expect(await screen.findByText("Backup restored")).toBeOnTheScreen();
  expect(selectCanSaveReading(store.getState(), backup.meters[0].id)).toBe(
    false,
  );
});

describe("without Pro and with Billing failing", () => {
  test("readings can be viewed", async () => {
    await renderWithFailingBilling("MeterDetail");

    expect(
      await screen.findByRole("button", { name: /4,711\.0/ }),
    ).toBeOnTheScreen();
  });

  test.each([
    ["exported", "CsvExport", "Save or share"],
    ["backed up", "ImportExport", "Back up now"],
  ])("readings can be %s", async (description, screenName, buttonName) => {
    const { services } = await renderWithFailingBilling(screenName);

    await pressControl(buttonName);

    await waitFor(() =>
      expect(services.files.getSharedFiles()[0].text).toContain("4711"),
    );
  });

  test("a meter can be deleted", async () => {
    const { store } = await renderWithFailingBilling("MeterDetail");
    await pressControl("Meter options");

    await pressControl("Delete meter");

    expect(selectBinnedMeters(store.getState())).toMatchObject([
      { id: "meter-1" },
    ]);
  });
});

describe("the banner on Home", () => {
  test("opens the Paywall", async () => {
    await renderWithOneReading("Tabs", { entitlement: "none" });

    await pressControl("Keep reading with Pro");

    expect(await screen.findByText("No more surprise bills")).toBeOnTheScreen();
  });

  test("is absent for a subscriber", async () => {
    await renderWithOneReading("Tabs", { entitlement: "active" });

    expect(screen.queryByText(/Pro\b/)).toBeNull();
  });
});

test("Settings shows the subscription's status", async () => {
  await renderApp({ entitlement: "trial" });

  await pressControl("Settings", "tab");

  expect(
    screen.getByRole("button", { name: "Meterblick Pro" }),
  ).toHaveTextContent(/Free trial/);
});
