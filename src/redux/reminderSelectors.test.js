import {
  buildMeter,
  buildReading,
  buildReminder,
} from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { appStarted } from "./appSlice";
import { recordsChanged } from "./recordActions";
import {
  selectActiveReminders,
  selectMeterDueStatus,
} from "./reminderSelectors";

async function createStoreWithReminder(reminder) {
  const store = await createLoadedStore();
  const meters = [
    buildMeter({ id: "gas", readingDay: 15 }),
    buildMeter({ id: "water", readingDay: 15 }),
    buildMeter({ id: "binned", deletedAt: "2025-01-10T00:00:00.000Z" }),
  ];
  store.dispatch(
    recordsChanged({ upserts: { meters, reminders: [reminder] } }),
  );
  store.dispatch(appStarted({ nowMs: Date.parse("2025-01-20") }));
  return store;
}

test("a meter is overdue after its reading day", async () => {
  const store = await createStoreWithReminder(buildReminder());

  expect(selectMeterDueStatus(store.getState(), "gas")).toEqual({
    dueDate: "2025-01-15",
    isDue: true,
    isOverdue: true,
  });
});

test("a meter that no reminder covers has no due status", async () => {
  const store = await createStoreWithReminder(
    buildReminder({ meterId: "water" }),
  );

  expect(selectMeterDueStatus(store.getState(), "gas")).toBeNull();
});

test("a reading of one meter keeps the due status object of another", async () => {
  const store = await createStoreWithReminder(buildReminder());
  const previousStatus = selectMeterDueStatus(store.getState(), "gas");

  store.dispatch(
    recordsChanged({
      upserts: {
        readings: [buildReading({ meterId: "water", takenAt: "2025-01-20" })],
      },
    }),
  );

  expect(selectMeterDueStatus(store.getState(), "gas")).toBe(previousStatus);
});

test("the reminder of a binned meter is not listed", async () => {
  const store = await createStoreWithReminder(
    buildReminder({ meterId: "binned" }),
  );

  expect(selectActiveReminders(store.getState())).toEqual([]);
});
