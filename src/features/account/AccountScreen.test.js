import { act, screen } from "@testing-library/react-native";

import { createFakeBackend } from "../../../dev/fakes/createFakeBackend";
import { renderSyncedAccount } from "../../../testing/renderAccount";
import { renderApp } from "../../../testing/renderApp";
import {
  buildHousehold,
  buildMarchReading,
  TEST_UID,
} from "../../../testing/syncDevices";
import { pressControl } from "../../../testing/userActions";
import { moveMeterToBin, purgeMeters } from "../../redux/binThunks";
import { commitRecords } from "../../redux/commitThunks";
import { selectActiveMeters } from "../../redux/recordSelectors";

function saveReadingOffline({ services, store }) {
  return act(async () => {
    services.network.setOnline(false);
    await store.dispatch(
      commitRecords({ upserts: { readings: [buildMarchReading()] } }),
    );
  });
}

describe("without an account", () => {
  test("makes no request to the backend", async () => {
    const { services } = await renderApp({
      records: buildHousehold(),
      route: ["Account"],
    });

    expect(
      await screen.findByText("Your meters on every device"),
    ).toBeOnTheScreen();
    expect(services.backend.getRequests()).toEqual([]);
  });

  test("links to the privacy text during onboarding", async () => {
    await renderApp({ settings: { isOnboarded: false } });
    await pressControl("I already have an account");

    await pressControl("Privacy");

    expect(
      await screen.findByText("Sync is end-to-end encrypted"),
    ).toBeOnTheScreen();
  });

  test("says that sync is unavailable in a build without Firebase settings", async () => {
    const backend = { ...createFakeBackend(), isConfigured: false };

    await renderApp({ route: ["Account"], services: { backend } });

    expect(await screen.findByText("Sync is unavailable")).toBeOnTheScreen();
  });

  test("stays signed out when a slow sign-in is cancelled", async () => {
    const { services } = await renderApp({ route: ["Account"] });
    services.signIn.setBehavior("slow");
    await pressControl("Continue with Apple");
    expect(await screen.findByText("Signing in…")).toBeOnTheScreen();

    await pressControl("Cancel");
    await act(async () => services.signIn.finishSlowRequest());

    expect(
      screen.getByRole("button", { name: "Continue with Apple" }),
    ).toBeOnTheScreen();
  });

  test.each([
    ["unreachable", /stays on this device.*can't be reached/],
    ["refused", /stays on this device.*refused/],
  ])(
    "stays local and says so when the sign-in is %s",
    async (errorCode, expectedText) => {
      const { services } = await renderApp({ route: ["Account"] });
      services.backend.failNextRequest("signIn", errorCode);

      await pressControl("Continue with Google");

      expect(await screen.findByRole("alert")).toHaveTextContent(expectedText);
    },
  );
});

describe("with an account", () => {
  test("counts the changes that wait while offline", async () => {
    const app = await renderSyncedAccount();

    await saveReadingOffline(app);

    expect(screen.getByText("1 change to send")).toBeOnTheScreen();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  test("shows another device's edit after Sync now", async () => {
    const { tablet } = await renderSyncedAccount();
    await tablet.editRecord("meters", "meter-1", { name: "Cellar" });
    await tablet.runSync();

    await pressControl("Sync now");
    await pressControl("Back");

    expect(await screen.findByText("Cellar")).toBeOnTheScreen();
  });

  test("explains a failed sync", async () => {
    const { services } = await renderSyncedAccount();
    services.backend.setReachable(false);

    await pressControl("Sync now");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /can't be reached/,
    );
  });

  test("leads from Home to a new sign-in when the token is refused", async () => {
    const { services } = await renderSyncedAccount();
    services.backend.failNextRequest("syncPull", "signInRequired");
    await pressControl("Sync now");
    await pressControl("Back");

    await pressControl("Resume sync");
    await pressControl("Continue with Google");

    expect(await screen.findByText("All up to date")).toBeOnTheScreen();
  });

  test("tells the user on Home that the server refused a change", async () => {
    const app = await renderSyncedAccount();
    await saveReadingOffline(app);
    app.services.backend.failNextRequest("syncPush", "refused");
    await pressControl("Back");

    await act(async () => app.services.network.setOnline(true));

    expect(await screen.findByText("Sync didn't finish")).toBeOnTheScreen();
  });

  test("tells the user on Home that a deleted meter was kept", async () => {
    const { tablet, ...app } = await renderSyncedAccount();
    await saveReadingOffline(app);
    await tablet.dispatch(moveMeterToBin("meter-1"));
    await tablet.dispatch(purgeMeters(["meter-1"]));
    await tablet.runSync();

    await pressControl("Sync now");
    await pressControl("Back");

    expect(
      await screen.findByText(/“Electricity” was deleted on one device/),
    ).toBeOnTheScreen();
  });

  test("warns of a pending change before signing out", async () => {
    await saveReadingOffline(await renderSyncedAccount());

    await pressControl("Sign out");

    expect(
      await screen.findByText(
        /^1 change hasn't reached your account yet\.\s+Your meters stay/,
      ),
    ).toBeOnTheScreen();
  });

  test("warns before signing out that the account's Pro ends", async () => {
    const { services } = await renderSyncedAccount();
    services.backend.setEntitlement({ status: "active" });
    await act(async () => services.billing.setStatus("none"));

    await pressControl("Sign out");

    expect(await screen.findByText(/ends on this device/)).toBeOnTheScreen();
  });

  test("offers the sign-in again after signing out", async () => {
    await renderSyncedAccount();
    await pressControl("Sign out");
    await screen.findByText("Sign out?");

    await pressControl("Sign out");

    expect(await screen.findByText("Continue with Google")).toBeOnTheScreen();
  });

  test("says before a deletion that the subscription continues", async () => {
    await renderSyncedAccount();

    await pressControl("Delete account");

    expect(
      await screen.findByText(/A Pro subscription continues/),
    ).toBeOnTheScreen();
  });

  test("deletes the account and keeps the device's meters", async () => {
    const { server, store } = await renderSyncedAccount();
    await pressControl("Delete account");
    await screen.findByText("Delete your account?");

    await pressControl("Delete account");

    expect(await screen.findByText(/^Account deleted/)).toBeOnTheScreen();
    expect(server.getEnvelopes(TEST_UID)).toEqual([]);
    expect(selectActiveMeters(store.getState())).toHaveLength(1);
  });
});
