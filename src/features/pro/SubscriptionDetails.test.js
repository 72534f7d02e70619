import { act, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";
import {
  accountEntitlementReceived,
  storeEntitlementReceived,
} from "../../redux/entitlementSlice";

function openSubscription(entitlement) {
  return renderApp({
    entitlement,
    now: "2025-06-01T12:00:00.000Z",
    route: ["Paywall"],
  });
}

async function openActiveSubscription(fields) {
  const { store } = await openSubscription("active");
  await act(async () =>
    store.dispatch(storeEntitlementReceived({ status: "active", ...fields })),
  );
}

test("shows a subscriber the renewal date", async () => {
  await openActiveSubscription({
    expiresAt: "2026-03-01T12:00:00.000Z",
    willRenew: true,
  });

  expect(screen.getByText("Renews on")).toBeOnTheScreen();
  expect(screen.getByText("1 Mar 2026")).toBeOnTheScreen();
});

test("shows the end date of a cancelled subscription", async () => {
  await openActiveSubscription({
    expiresAt: "2026-03-01T12:00:00.000Z",
    willRenew: false,
  });

  expect(screen.getByText("Ends on")).toBeOnTheScreen();
});

test("does not show an estimated date", async () => {
  await openActiveSubscription({
    expiresAt: "2026-03-01T12:00:00.000Z",
    isExpiryEstimated: true,
  });

  expect(screen.queryByText("1 Mar 2026")).toBeNull();
});

test("warns while a renewal is unconfirmed", async () => {
  await openActiveSubscription({
    expiresAt: "2025-05-30T12:00:00.000Z",
    willRenew: true,
  });

  expect(screen.getByText(/renewal is not confirmed yet/)).toBeOnTheScreen();
});

test("does not mention another account's claim on an expired purchase", async () => {
  const { store } = await openSubscription("expired");

  await act(async () =>
    store.dispatch(
      accountEntitlementReceived({
        status: "active",
        isProofLinkedElsewhere: true,
      }),
    ),
  );

  expect(
    screen.getByText(/comes from your Meterblick account/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/another Meterblick account/)).toBeNull();
});

test("opens the store's subscription page", async () => {
  const { services } = await openSubscription("active");

  await pressControl("Manage subscription", "link");

  expect(services.links.getOpenedUrls()).toEqual([
    "https://store.example/subscriptions",
  ]);
});

describe("the trial reminder", () => {
  test("is off until the user opts in", async () => {
    const { services } = await openSubscription("trial");

    expect(screen.getByRole("switch", { name: /Remind me/ })).not.toBeChecked();
    expect(services.notifier.getScheduled()).toEqual([]);
  });

  test("is scheduled two days before a trial that ends on 1 July", async () => {
    const { services } = await openSubscription("trial");

    await pressControl(/Remind me/, "switch");

    await waitFor(() =>
      expect(services.notifier.getScheduled()).toMatchObject([
        { fireAt: new Date("2025-06-29T12:00:00.000Z") },
      ]),
    );
  });

  test("warns if notifications are denied", async () => {
    const { services } = await openSubscription("trial");
    services.notifier.setPermission("denied");
    await act(async () => services.lifecycle.enterForeground());

    await pressControl(/Remind me/, "switch");

    expect(
      await screen.findByText(/this reminder cannot reach you/),
    ).toBeOnTheScreen();
  });
});
