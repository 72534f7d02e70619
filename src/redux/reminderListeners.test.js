import { createFakeClock } from "../../dev/fakes/createFakeClock";
import { createFakeCrashReporter } from "../../dev/fakes/createFakeCrashReporter";
import { createFakeNotifier } from "../../dev/fakes/createFakeNotifier";
import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import {
  buildMeter,
  buildReading,
  buildReminder,
} from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { appForegrounded, appStarted } from "./appSlice";
import { commitRecords } from "./commitThunks";
import { recordsChanged } from "./recordActions";
import { startReminderListeners } from "./reminderListeners";
import { requestNotificationPermission } from "./reminderThunks";
import { settingsChanged } from "./settingsSlice";

const NOW_MS = Date.parse("2025-01-14T12:00:00Z");
const METER = buildMeter({ readingDay: 15 });

async function startListeners({
  meters = [METER],
  reminders = [buildReminder()],
  permission = "granted",
} = {}) {
  const services = {
    clock: createFakeClock(NOW_MS),
    crashReporter: createFakeCrashReporter(),
    notifier: createFakeNotifier(),
    storage: createFakeStorage(),
  };
  services.notifier.setPermission(permission);
  const store = await createLoadedStore(services);
  store.dispatch(recordsChanged({ upserts: { meters, reminders } }));

  async function dispatchAndSettle(action) {
    await Promise.allSettled([store.dispatch(action)]);
    await jest.runAllTimersAsync();
  }

  startReminderListeners({ store, services });
  await dispatchAndSettle(appStarted({ nowMs: NOW_MS }));
  return { ...services, dispatchAndSettle };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("schedules the next reminder at start", async () => {
  const { notifier } = await startListeners();

  expect(notifier.getScheduled()[0].fireAt).toEqual(
    new Date("2025-01-15T18:00:00Z"),
  );
});

test("keeps 200 meters within the 64 pending notifications of iOS while all times change", async () => {
  const meters = Array.from({ length: 200 }, (_, index) =>
    buildMeter({ id: `meter-${index}`, readingDay: (index % 28) + 1 }),
  );
  const reminders = meters.map(({ id }) =>
    buildReminder({ id: `reminder-${id}`, meterId: id }),
  );
  const { crashReporter, notifier, dispatchAndSettle } = await startListeners({
    meters,
    reminders,
  });

  const movedReminders = reminders.map((reminder) => ({
    ...reminder,
    timeOfDay: "07:00",
  }));
  await dispatchAndSettle(
    commitRecords({ upserts: { reminders: movedReminders } }),
  );

  // The fake rejects a 65th pending notification.
  expect(crashReporter.getCapturedErrors()).toEqual([]);
  expect(notifier.getScheduled()).toHaveLength(60);
});

test("cancels the notifications of a meter that moves to the bin", async () => {
  const { notifier, dispatchAndSettle } = await startListeners();

  await dispatchAndSettle(
    commitRecords({
      upserts: {
        meters: [{ ...METER, deletedAt: "2025-01-14T12:00:00.000Z" }],
      },
    }),
  );

  expect(notifier.getScheduled()).toEqual([]);
});

test("keeps the reminder when a reading could not be written", async () => {
  const { notifier, storage, dispatchAndSettle } = await startListeners();
  storage.failWrites();

  await dispatchAndSettle(
    commitRecords({
      upserts: { readings: [buildReading({ takenAt: "2025-01-14" })] },
    }),
  );

  expect(notifier.getScheduled()[0].fireAt).toEqual(
    new Date("2025-01-15T18:00:00Z"),
  );
});

test("translates pending notifications when the language changes", async () => {
  const { notifier, dispatchAndSettle } = await startListeners();

  await dispatchAndSettle(settingsChanged({ language: "de" }));

  expect(notifier.getScheduled()[0].title).toBe("Zeit zum Ablesen");
});

test("moves notifications to the local time of a new time zone on foreground", async () => {
  const { notifier, dispatchAndSettle } = await startListeners();

  setTimeZone("America/New_York");
  await dispatchAndSettle(appForegrounded({ nowMs: NOW_MS }));

  expect(notifier.getScheduled()[0].fireAt).toEqual(
    new Date("2025-01-15T23:00:00Z"),
  );
});

test("does not schedule an unchanged notification again", async () => {
  const { notifier, dispatchAndSettle } = await startListeners();
  const schedule = jest.spyOn(notifier, "schedule");

  await dispatchAndSettle(settingsChanged({ theme: "dark" }));

  expect(schedule).not.toHaveBeenCalled();
});

test("schedules nothing while the permission is denied", async () => {
  const { notifier } = await startListeners({ permission: "denied" });

  expect(notifier.getScheduled()).toEqual([]);
});

test("schedules once the user grants the permission", async () => {
  const { notifier, dispatchAndSettle } = await startListeners({
    permission: "undetermined",
  });

  await dispatchAndSettle(requestNotificationPermission());

  expect(notifier.getScheduled()).toHaveLength(60);
});

test("retries a rejected notification on the next foreground", async () => {
  const { notifier, dispatchAndSettle } = await startListeners();
  jest
    .spyOn(notifier, "schedule")
    .mockRejectedValueOnce(new Error("Scheduling failed"));
  await dispatchAndSettle(settingsChanged({ language: "de" }));

  await dispatchAndSettle(appForegrounded({ nowMs: NOW_MS }));

  expect(notifier.getScheduled()[0].title).toBe("Zeit zum Ablesen");
});
