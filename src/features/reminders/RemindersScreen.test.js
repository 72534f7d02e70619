import { act, screen, waitFor } from "@testing-library/react-native";

import { createFakeNotifier } from "../../../dev/fakes/createFakeNotifier";
import {
  buildMeter,
  buildProperty,
  buildReading,
  buildReminder,
} from "../../../testing/builders";
import { renderApp } from "../../../testing/renderApp";
import { submitReading } from "../../../testing/renderReadingScreen";
import { pressControl } from "../../../testing/userActions";

const RECORDS = {
  properties: [buildProperty()],
  meters: [buildMeter({ readingDay: 15 })],
  readings: [buildReading({ takenAt: "2025-05-15", value: "1000" })],
  reminders: [buildReminder()],
};
const AFTER_READING_DAY = "2025-06-16T12:00:00.000Z";

function renderRemindersTab({
  now = "2025-06-01T12:00:00.000Z",
  permission = "granted",
  ...records
} = {}) {
  const notifier = createFakeNotifier();
  notifier.setPermission(permission);
  return renderApp({
    now,
    records: { ...RECORDS, ...records },
    services: { notifier },
    route: ["Tabs", { screen: "Reminders" }],
  });
}

test("shows the next reading while nothing is due", async () => {
  await renderRemindersTab();

  expect(await screen.findByText("15 Jun in 14 days")).toBeOnTheScreen();
});

test("counts the due meters on the tab, also without the notification permission", async () => {
  await renderRemindersTab({ now: AFTER_READING_DAY, permission: "denied" });

  expect(
    screen.getByRole("tab", { name: "Reminders, 1 due" }),
  ).toBeOnTheScreen();
});

test("marks the reminder as done after the due reading is added", async () => {
  await renderRemindersTab({ now: AFTER_READING_DAY });

  await pressControl("Add reading: Electricity");
  await submitReading("1200");
  await pressControl("Done");

  expect(
    await screen.findByRole("button", { name: "All meters" }),
  ).toHaveTextContent(/Done.*Next: 15 Jul, 18:00/);
});

test("lists three due meters until the user asks for all", async () => {
  const meters = ["A", "B", "C", "D"].map((name) =>
    buildMeter({ id: name, name }),
  );
  await renderRemindersTab({ meters, readings: [] });
  expect(
    await screen.findAllByRole("button", { name: /^Add reading: / }),
  ).toHaveLength(3);

  await pressControl("Show all 4");

  expect(
    await screen.findByRole("button", { name: "Add reading: D" }),
  ).toBeOnTheScreen();
});

test("leads from the last day to cancel a contract to the tariff check", async () => {
  const meter = buildMeter({
    contractEnd: "2025-07-31",
    noticePeriod: { count: 1, unit: "months" },
  });
  const { navigation } = await renderRemindersTab({
    meters: [meter],
    reminders: [],
  });
  expect(await screen.findByText("Cancel by 30 Jun")).toBeOnTheScreen();

  await pressControl("Check another tariff");

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "TariffCheck",
    params: { meterId: "meter-1" },
  });
});

test("leads to the editor when there is no reminder", async () => {
  await renderRemindersTab({ reminders: [] });

  await pressControl("Add reminder");

  expect(await screen.findByText("New reminder")).toBeOnTheScreen();
});

test("asks for a meter when there is none", async () => {
  await renderRemindersTab({ meters: [], readings: [] });

  expect(await screen.findByText("Add a meter first")).toBeOnTheScreen();
});

test("opens Add reading when a notification launches the app", async () => {
  const notifier = createFakeNotifier();
  notifier.setLaunchNotification({ url: "meterblick://reading/meter-1" });

  await renderApp({ records: RECORDS, services: { notifier } });

  expect(
    await screen.findByRole("button", { name: "Save reading" }),
  ).toBeOnTheScreen();
});

describe("without the notification permission", () => {
  test("shows only the due badge", async () => {
    const { services } = await renderRemindersTab({
      now: AFTER_READING_DAY,
      permission: "denied",
    });

    expect(await screen.findByText("Overdue")).toBeOnTheScreen();
    expect(services.notifier.getScheduled()).toEqual([]);
  });

  test("schedules once the user allows notifications", async () => {
    const { services } = await renderRemindersTab({
      permission: "undetermined",
    });

    await pressControl("Allow notifications");

    await waitFor(() =>
      expect(services.notifier.getScheduled()).toHaveLength(60),
    );
  });

  test("offers the system settings after a refusal", async () => {
    const { services } = await renderRemindersTab({
      permission: "undetermined",
    });
    services.notifier.setPromptResult("denied");

    await pressControl("Allow notifications");
    await pressControl("Open settings");

    expect(services.links.getOpenedUrls()).toEqual(["app-settings:"]);
  });

  test("removes the notice when the user returns with the permission", async () => {
    const { services } = await renderRemindersTab({ permission: "denied" });
    await screen.findByText("Notifications are off");

    services.notifier.setPermission("granted");
    await act(async () => services.lifecycle.enterForeground());

    expect(screen.queryByText("Notifications are off")).not.toBeOnTheScreen();
  });
});
