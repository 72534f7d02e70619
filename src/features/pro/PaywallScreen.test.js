import { act, screen } from "@testing-library/react-native";

import { renderApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";
import { selectEntitlement } from "../../redux/entitlementSelectors";
import { SLOW_REPLY_MS } from "./useStoreRequest";

/** `offersBehavior` applies while the Paywall opens, and `behavior` afterwards. */
async function openPaywall({
  entitlement = "none",
  offersBehavior = "succeed",
  behavior,
} = {}) {
  const { services, store, navigation } = await renderApp({ entitlement });
  services.billing.setBehavior(offersBehavior);
  await act(async () => navigation.navigate("Paywall"));
  if (behavior) services.billing.setBehavior(behavior);
  return {
    ...services,
    getEntitlement: () => selectEntitlement(store.getState()),
  };
}

function passSlowReplyThreshold() {
  return act(() => jest.advanceTimersByTimeAsync(SLOW_REPLY_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("the offers", () => {
  test("show the store's prices, with the yearly trial selected", async () => {
    await openPaywall();

    expect(screen.getByRole("radio", { name: /€19.99 a year/ })).toBeChecked();
    expect(
      screen.getByRole("radio", { name: /€2.99 a month/ }),
    ).not.toBeChecked();
    expect(
      screen.getByText("1 month free, then €19.99 a year until you cancel."),
    ).toBeOnTheScreen();
  });

  test("promise no trial with the monthly plan", async () => {
    await openPaywall();

    await pressControl(/Monthly/, "radio");

    expect(
      screen.getByText("€2.99 a month, renews until you cancel."),
    ).toBeOnTheScreen();
  });

  test("promise no trial to a former subscriber", async () => {
    await openPaywall({ entitlement: "expired" });

    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
    expect(screen.queryByText(/month free/)).toBeNull();
  });

  test("cannot be bought while they load", async () => {
    await openPaywall({ offersBehavior: "slow" });

    expect(
      screen.getByText("Getting prices from the store…"),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
  });

  test("can be requested again when the store is slow", async () => {
    await openPaywall({ offersBehavior: "slow" });

    await passSlowReplyThreshold();

    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
  });

  test("are replaced by an error when the store fails", async () => {
    await openPaywall({ offersBehavior: "fail" });

    expect(screen.getByRole("alert")).toHaveTextContent(
      /store is not available/,
    );
  });

  test("appear after a retry", async () => {
    await openPaywall({ offersBehavior: "fail", behavior: "succeed" });

    await pressControl("Try again");

    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });
});

describe("a purchase", () => {
  test("of the yearly plan starts the trial and names the first payment", async () => {
    await openPaywall();

    await pressControl("Start free month");

    expect(screen.getByText("Welcome to Pro")).toBeOnTheScreen();
    expect(screen.getByText("1 Jul 2025")).toBeOnTheScreen();
  });

  test("of the monthly plan is active at once", async () => {
    const { getEntitlement } = await openPaywall();
    await pressControl(/Monthly/, "radio");

    await pressControl("Subscribe");

    expect(getEntitlement()).toMatchObject({
      status: "active",
      plan: "monthly",
    });
  });

  test.each([
    ["cancel", /You were not charged/],
    ["pending", "Waiting for approval"],
    ["fail", /store is not available/],
    ["slow", /taking longer than usual/],
  ])(
    "with behavior %s is explained and grants nothing",
    async (behavior, expectedText) => {
      const { getEntitlement } = await openPaywall({ behavior });

      await pressControl("Start free month");
      await passSlowReplyThreshold();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(getEntitlement().status).toBe("none");
    },
  );

  test("is started once by a double press", async () => {
    const { billing } = await openPaywall({ behavior: "slow" });
    jest.spyOn(billing, "purchase");

    await pressControl("Start free month");
    await pressControl("Start free month");

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test("that failed can be retried", async () => {
    const { billing } = await openPaywall({ behavior: "fail" });
    await pressControl("Start free month");
    billing.setBehavior("succeed");

    await pressControl("Try again");

    expect(screen.getByText("Welcome to Pro")).toBeOnTheScreen();
  });

  test("that is slow grants Pro when the store finally answers", async () => {
    const { billing } = await openPaywall({ behavior: "slow" });
    await pressControl("Start free month");
    await passSlowReplyThreshold();

    await act(async () => billing.setBehavior("succeed"));

    expect(screen.getByText("Welcome to Pro")).toBeOnTheScreen();
  });

  test("that is pending grants Pro on approval", async () => {
    const { billing } = await openPaywall({ behavior: "pending" });
    await pressControl("Start free month");

    await act(async () => billing.setStatus("trial"));

    expect(screen.getByText("Welcome to Pro")).toBeOnTheScreen();
  });
});

describe("restoring purchases", () => {
  test("says when there is nothing to restore", async () => {
    await openPaywall();

    await pressControl("Restore purchases");

    expect(
      screen.getByText(/no active subscription to restore/),
    ).toBeOnTheScreen();
  });

  test("grants the subscription that the store finds", async () => {
    const { billing } = await openPaywall();
    await billing.purchase("monthly");

    await pressControl("Restore purchases");

    expect(screen.getByText("Welcome to Pro")).toBeOnTheScreen();
  });

  test("shows no notice when the user dismisses the store's sign-in", async () => {
    const { billing } = await openPaywall({ behavior: "cancel" });
    jest.spyOn(billing, "restore");

    await pressControl("Restore purchases");

    expect(billing.restore).toHaveBeenCalled();
    expect(screen.queryByText(/not available|to restore|cancelled/)).toBeNull();
  });

  test("can be repeated after a failure", async () => {
    await openPaywall({ behavior: "fail" });

    await pressControl("Restore purchases");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /store is not available/,
    );
    expect(
      screen.getByRole("button", { name: "Restore purchases" }),
    ).toBeEnabled();
  });
});

test.each([
  ["Terms of use", "Pro is a subscription"],
  ["Privacy", "Your readings stay on your phone"],
])("links to %s", async (label, expectedText) => {
  await openPaywall();

  await pressControl(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
