import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { buildMeter, buildReading } from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { commitActions, commitRecords } from "./commitThunks";
import { selectIsFirstReadingUsed } from "./entitlementSelectors";
import { firstReadingUsed } from "./entitlementSlice";
import { selectMeter, selectProperty, selectReadings } from "./recordSelectors";
import { selectSettings, settingsChanged } from "./settingsSlice";
import { createStore } from "./store";
import { accountLinked, signedIn } from "./syncSlice";

const clock = { getNow: () => new Date("2025-06-01T12:00:00Z") };

function commitReading(overrides, extraActions) {
  return commitRecords(
    { upserts: { readings: [buildReading(overrides)] } },
    extraActions,
  );
}

function getReadingValues(store) {
  return selectReadings(store.getState(), "meter-1").map(
    (reading) => reading.value,
  );
}

describe("timestamps", () => {
  test("stamps a new record with the current time", async () => {
    const store = await createLoadedStore({ clock });

    await store.dispatch(
      commitRecords({ upserts: { properties: [{ id: "p", name: "Loft" }] } }),
    );

    expect(selectProperty(store.getState(), "p")).toEqual({
      id: "p",
      name: "Loft",
      createdAt: "2025-06-01T12:00:00.000Z",
      updatedAt: "2025-06-01T12:00:00.000Z",
    });
  });

  test("keeps the stored createdAt when an edit omits it", async () => {
    const store = await createLoadedStore({ clock });
    await store.dispatch(
      commitReading({ createdAt: "2024-03-01T00:00:00.000Z" }),
    );

    await store.dispatch(commitReading({ createdAt: undefined }));

    const [reading] = selectReadings(store.getState(), "meter-1");
    expect(reading.createdAt).toBe("2024-03-01T00:00:00.000Z");
  });

  test("stamps an edit 2 ms after the stored version when the clock has not advanced", async () => {
    const store = await createLoadedStore({ clock });
    await store.dispatch(
      commitRecords({ upserts: { meters: [buildMeter()] } }),
    );

    await store.dispatch(
      commitRecords({ upserts: { meters: [buildMeter({ name: "Cellar" })] } }),
    );

    expect(selectMeter(store.getState(), "meter-1").updatedAt).toBe(
      "2025-06-01T12:00:00.002Z",
    );
  });

  test("stamps a re-created record later than its tombstone", async () => {
    const store = await createLoadedStore({ clock });
    store.dispatch(signedIn({ account: { uid: "alice" }, setupStep: null }));
    store.dispatch(
      accountLinked({ link: { uid: "alice", keyId: "key" }, pending: [] }),
    );
    await store.dispatch(commitReading());
    await store.dispatch(
      commitRecords({ removals: { readings: [buildReading()] } }),
    );

    const { upserts } = await store.dispatch(commitReading());

    expect(upserts.readings[0].updatedAt).toBe("2025-06-01T12:00:00.004Z");
  });

  test("stamps a removal later than the stored version", async () => {
    const store = await createLoadedStore({ clock });
    await store.dispatch(commitReading());

    const { removals } = await store.dispatch(
      commitRecords({ removals: { readings: [buildReading()] } }),
    );

    expect(removals.readings[0].updatedAt).toBe("2025-06-01T12:00:00.002Z");
  });
});

describe("durability", () => {
  test("a committed reading survives a restart", async () => {
    const storage = createFakeStorage();
    const store = await createLoadedStore({ storage });

    await store.dispatch(commitReading({ value: "1234.5" }));

    expect(getReadingValues(await createLoadedStore({ storage }))).toEqual([
      "1234.5",
    ]);
  });

  test("committed settings survive a restart", async () => {
    const storage = createFakeStorage();
    const store = await createLoadedStore({ storage });

    await store.dispatch(commitActions([settingsChanged({ currency: "CHF" })]));

    const restartedStore = await createLoadedStore({ storage });
    expect(selectSettings(restartedStore.getState()).currency).toBe("CHF");
  });

  test("rejects a commit from a store that a later one has superseded", async () => {
    const storage = createFakeStorage();
    const previousStore = await createLoadedStore({ storage });
    await createLoadedStore({ storage });

    await expect(previousStore.dispatch(commitReading())).rejects.toThrow(
      "Another store",
    );
  });

  test("rejects a commit before the load", async () => {
    const store = createStore({ storage: createFakeStorage(), clock });

    await expect(store.dispatch(commitReading())).rejects.toThrow(
      "Writes are disabled",
    );
  });
});

describe("a failed write", () => {
  test("rejects and rolls back the records with their extra actions", async () => {
    const storage = createFakeStorage();
    const store = await createLoadedStore({ storage });
    storage.failWrites();

    await expect(
      store.dispatch(commitReading({}, [firstReadingUsed()])),
    ).rejects.toThrow("Failed to set value");

    expect(getReadingValues(store)).toEqual([]);
    expect(selectIsFirstReadingUsed(store.getState())).toBe(false);
  });

  test("is not written by a later commit", async () => {
    const storage = createFakeStorage();
    const store = await createLoadedStore({ storage });
    storage.failWrites();
    await Promise.allSettled([
      store.dispatch(commitReading({ takenAt: "2025-01-01", value: "1" })),
    ]);
    storage.allowWrites();

    await store.dispatch(commitReading({ takenAt: "2025-02-01", value: "2" }));

    expect(getReadingValues(await createLoadedStore({ storage }))).toEqual([
      "2",
    ]);
  });

  test("does not roll back a concurrent commit", async () => {
    const storage = createFakeStorage();
    const store = await createLoadedStore({ storage });

    storage.failWrites();
    const failedCommit = store.dispatch(
      commitReading({ takenAt: "2025-01-01", value: "1" }),
    );
    storage.allowWrites();
    const laterCommit = store.dispatch(
      commitReading({ takenAt: "2025-02-01", value: "2" }),
    );
    await Promise.allSettled([failedCommit, laterCommit]);

    expect(getReadingValues(store)).toEqual(["2"]);
  });
});
