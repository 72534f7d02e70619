import {
  buildAdvancePayment,
  buildMeter,
  buildProperty,
  buildReading,
  buildReminder,
  buildTariff,
} from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { purgeExpiredRecords, purgeMeters, restoreMeter } from "./binThunks";
import { deleteProperty } from "./propertyThunks";
import { recordsChanged } from "./recordActions";
import {
  selectAllRecords,
  selectMeter,
  selectProperty,
} from "./recordSelectors";

// The store's clock stands at 1 June 2025.
const RECENT = "2025-05-20T00:00:00.000Z";
const EXPIRED = "2025-04-01T00:00:00.000Z";

async function createStoreWith(records) {
  const store = await createLoadedStore();
  store.dispatch(
    recordsChanged({ upserts: { properties: [buildProperty()], ...records } }),
  );
  return store;
}

test("purges a meter with every record that depends on it", async () => {
  const store = await createStoreWith({
    meters: [buildMeter({ deletedAt: RECENT })],
    readings: [buildReading()],
    tariffs: [buildTariff()],
    advancePayments: [buildAdvancePayment()],
    reminders: [
      buildReminder({ id: "own", meterId: "meter-1" }),
      buildReminder({ id: "shared" }),
    ],
  });

  await store.dispatch(purgeMeters(["meter-1"]));

  expect(selectAllRecords(store.getState())).toMatchObject({
    meters: [],
    readings: [],
    tariffs: [],
    advancePayments: [],
    reminders: [{ id: "shared" }],
  });
});

test("does not purge a meter that has left the bin", async () => {
  const store = await createStoreWith({ meters: [buildMeter()] });

  await store.dispatch(purgeMeters(["meter-1"]));

  expect(selectMeter(store.getState(), "meter-1")).toBeDefined();
});

test("the automatic purge removes only expired meters", async () => {
  const store = await createStoreWith({
    meters: [
      buildMeter({ id: "active" }),
      buildMeter({ id: "recent", deletedAt: RECENT }),
      buildMeter({ id: "expired", deletedAt: EXPIRED }),
    ],
  });

  await store.dispatch(purgeExpiredRecords());

  expect(Object.keys(store.getState().meters)).toEqual(["active", "recent"]);
});

test("the automatic purge keeps a deleted property until its last meter expires", async () => {
  const store = await createStoreWith({
    properties: [
      buildProperty({ id: "in-use", deletedAt: EXPIRED }),
      buildProperty({ id: "unused", deletedAt: EXPIRED }),
    ],
    meters: [
      buildMeter({ id: "recent", propertyId: "in-use", deletedAt: RECENT }),
      buildMeter({ id: "expired", propertyId: "unused", deletedAt: EXPIRED }),
    ],
  });

  await store.dispatch(purgeExpiredRecords());

  expect(Object.keys(store.getState().properties)).toEqual(["in-use"]);
});

test("deleting a property leaves the deadline of a binned meter unchanged", async () => {
  const store = await createStoreWith({
    meters: [buildMeter({ deletedAt: RECENT })],
  });

  await store.dispatch(deleteProperty("property-1"));

  expect(selectMeter(store.getState(), "meter-1").deletedAt).toBe(RECENT);
});

test("restoring a meter restores its deleted property", async () => {
  const store = await createStoreWith({ meters: [buildMeter()] });
  await store.dispatch(deleteProperty("property-1"));

  await store.dispatch(restoreMeter("meter-1"));

  expect(selectProperty(store.getState(), "property-1")).not.toHaveProperty(
    "deletedAt",
  );
});
