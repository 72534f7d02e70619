import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { buildReading } from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { runAfterNextWrite } from "../../testing/runAfterNextWrite";
import { simulateSlowTasks } from "../../testing/simulateSlowTasks";
import { TaskCancelledError } from "../utils/runTaskAsync";
import { commitInBatches } from "./batchedCommitThunks";
import { commitActions, commitRecords } from "./commitThunks";
import { selectAllRecords } from "./recordSelectors";
import { selectSettings, settingsChanged } from "./settingsSlice";
import { selectLastSyncAt, selectPendingCount } from "./syncSelectors";
import { accountLinked, signedIn, syncCompleted } from "./syncSlice";

const LINK_ACTIONS = [
  signedIn({ account: { uid: "alice" }, setupStep: null }),
  accountLinked({ link: { uid: "alice", keyId: "key" }, pending: [] }),
];
const NEW_READINGS = [
  buildReading({ id: "new-gas", meterId: "gas", takenAt: "2025-02-01" }),
  buildReading({ id: "new-water", meterId: "water", takenAt: "2025-02-01" }),
];

let storage;
let store;

function commitGasReading(id, takenAt) {
  const reading = buildReading({ id, meterId: "gas", takenAt });
  return store.dispatch(commitRecords({ upserts: { readings: [reading] } }));
}

function commitNewReadings(options, taskOptions) {
  const baseState = store.getState();
  const upserts = { readings: NEW_READINGS };
  return store.dispatch(
    commitInBatches({ baseState, upserts, ...options }, taskOptions),
  );
}

function getReadings({ getState }) {
  return selectAllRecords(getState()).readings;
}

async function loadReadingIds(entries = storage.getEntries()) {
  const restartedStore = await createLoadedStore({
    storage: createFakeStorage(entries),
  });
  return getReadings(restartedStore).map(({ id }) => id);
}

afterEach(() => jest.restoreAllMocks());

beforeEach(async () => {
  simulateSlowTasks();
  storage = createFakeStorage();
  store = await createLoadedStore({ storage });
  await commitGasReading("stored", "2025-01-01");
});

test("the records survive a restart", async () => {
  await commitNewReadings();

  expect(await loadReadingIds()).toEqual(["stored", "new-gas", "new-water"]);
});

test("commits the extra actions", async () => {
  await commitNewReadings({
    extraActions: [settingsChanged({ currency: "CHF" })],
  });

  const restartedStore = await createLoadedStore({ storage });
  expect(selectSettings(restartedStore.getState()).currency).toBe("CHF");
});

test("writes each large shard once, ahead of the manifest", async () => {
  await store.dispatch(commitActions(LINK_ACTIONS));
  jest.spyOn(storage, "set");

  await commitNewReadings();

  expect(storage.set.mock.calls.map(([key]) => key)).toEqual([
    "3.1/slices/sync",
    "3.2/readings/gas",
    "3.3/readings/water",
    "3.4/sync/pending",
    "manifest",
  ]);
});

test("stamps local records", async () => {
  await commitNewReadings();

  expect(getReadings(store)[1].updatedAt).toBe("2025-06-01T00:00:00.000Z");
});

test("leaves the records unchanged without needsStamps", async () => {
  await commitNewReadings({ needsStamps: false });

  expect(getReadings(store)[1]).toBe(NEW_READINGS[0]);
});

test("a cancellation leaves storage as it was", async () => {
  const entries = storage.getEntries();
  const controller = new AbortController();
  runAfterNextWrite(storage, () => controller.abort());

  await expect(
    commitNewReadings({}, { signal: controller.signal }),
  ).rejects.toThrow(TaskCancelledError);

  expect(storage.getEntries()).toEqual(entries);
});

test.each([0, 1, 2])(
  "a failure after %i of 3 writes changes nothing",
  async (afterWriteCount) => {
    const entries = storage.getEntries();
    storage.failWrites({ afterWriteCount });

    await expect(commitNewReadings()).rejects.toThrow("Failed to set value");

    expect(storage.getEntries()).toEqual(entries);
    expect(getReadings(store)).toHaveLength(1);
  },
);

test("a process that is killed between batches leaves the previous records", async () => {
  let entries;
  runAfterNextWrite(storage, () => (entries = storage.getEntries()));

  await commitNewReadings();

  expect(await loadReadingIds(entries)).toEqual(["stored"]);
});

test("resolves to false and keeps a reading that is saved between batches", async () => {
  runAfterNextWrite(storage, () =>
    commitGasReading("concurrent", "2025-03-01"),
  );

  expect(await commitNewReadings()).toBe(false);
  expect(await loadReadingIds()).toEqual(["stored", "concurrent"]);
});

test("the cleanup of the first commit after a start spares staged shards", async () => {
  store = await createLoadedStore({ storage });
  runAfterNextWrite(storage, () =>
    store.dispatch(commitActions([settingsChanged({ theme: "dark" })])),
  );

  await commitNewReadings();

  expect(await loadReadingIds()).toEqual(["stored", "new-gas", "new-water"]);
});

test("queues the records in a sync slice that changes between batches", async () => {
  await store.dispatch(commitActions(LINK_ACTIONS));
  runAfterNextWrite(storage, () =>
    store.dispatch(syncCompleted("2025-06-01T00:00:00.000Z")),
  );

  await commitNewReadings();

  expect(selectPendingCount(store.getState())).toBe(2);
  expect(selectLastSyncAt(store.getState())).toBe("2025-06-01T00:00:00.000Z");
});

test("rejects once a later store has loaded the storage", async () => {
  runAfterNextWrite(storage, () => createLoadedStore({ storage }));

  await expect(commitNewReadings()).rejects.toThrow("Another store");
});
