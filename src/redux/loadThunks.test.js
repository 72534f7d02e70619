import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { buildMeter, buildReading } from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { TaskCancelledError } from "../utils/runTaskAsync";
import { commitRecords } from "./commitThunks";
import { selectLoadFailureReason, selectLoadStatus } from "./loadSlice";
import { recoverFromBackup } from "./loadThunks";
import { selectSettings, settingsChanged } from "./settingsSlice";

const BACKUP = {
  records: { meters: [buildMeter()], readings: [buildReading()] },
  settings: {},
};

function corruptShard(storage) {
  storage.set("1/readings/meter-1", '[{"value":"1');
}

function raiseSchemaVersion(storage) {
  const manifest = JSON.parse(storage.getString("manifest"));
  storage.set("manifest", JSON.stringify({ ...manifest, schemaVersion: 999 }));
}

async function restartAfter(modifyStorage) {
  const storage = createFakeStorage();
  const firstStore = await createLoadedStore({ storage });
  await firstStore.dispatch(
    commitRecords({ upserts: { readings: [buildReading()] } }),
  );
  modifyStorage(storage);

  const entries = storage.getEntries();
  return { storage, entries, store: await createLoadedStore({ storage }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a fresh install loads as ready", async () => {
  const store = await createLoadedStore();

  expect(selectLoadStatus(store.getState())).toBe("ready");
});

test("a plain action is persisted without a commit", async () => {
  const storage = createFakeStorage();
  const store = await createLoadedStore({ storage });

  store.dispatch(settingsChanged({ theme: "dark" }));
  jest.runAllTimers();

  const restartedStore = await createLoadedStore({ storage });
  expect(selectSettings(restartedStore.getState()).theme).toBe("dark");
});

test("a storage that throws fails the load as unreadable", async () => {
  const { store } = await restartAfter((storage) => {
    storage.getString = () => {
      throw new Error("I/O error");
    };
  });

  expect(selectLoadFailureReason(store.getState())).toBe("unreadable");
});

describe.each([
  ["a corrupt shard", corruptShard, "corrupt"],
  ["a newer schema version", raiseSchemaVersion, "newerVersion"],
])("%s", (description, modifyStorage, expectedReason) => {
  test(`fails the load as ${expectedReason}`, async () => {
    const { store } = await restartAfter(modifyStorage);

    expect(selectLoadFailureReason(store.getState())).toBe(expectedReason);
  });

  test("is not overwritten by a later action", async () => {
    const { store, storage, entries } = await restartAfter(modifyStorage);

    store.dispatch(settingsChanged({ theme: "dark" }));
    jest.runAllTimers();

    expect(storage.getEntries()).toEqual(entries);
  });

  test("survives an interrupted restore", async () => {
    const { store, storage, entries } = await restartAfter(modifyStorage);
    storage.failWrites({ afterWriteCount: 3 });

    await expect(store.dispatch(recoverFromBackup(BACKUP))).rejects.toThrow(
      "Failed to set value",
    );

    expect(storage.getEntries()).toMatchObject(entries);
  });

  test("is untouched after a cancelled restore", async () => {
    const { store, storage, entries } = await restartAfter(modifyStorage);
    const controller = new AbortController();
    const { set } = storage;
    storage.set = (key, value) => {
      set(key, value);
      controller.abort();
    };

    await expect(
      store.dispatch(recoverFromBackup(BACKUP, { signal: controller.signal })),
    ).rejects.toThrow(TaskCancelledError);

    expect(storage.getEntries()).toEqual(entries);
  });
});
