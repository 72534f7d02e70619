import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { runTask } from "../domain/tasks";
import { createStorageEngine } from "./createStorageEngine";

const SYNC = { revision: 0, pending: [] };
const FIRST_STATE = {
  sync: SYNC,
  meters: { gas: { name: "Gas" } },
  readings: { gas: [{ value: "1" }], water: [{ value: "7" }] },
};
const SECOND_STATE = {
  sync: SYNC,
  meters: { gas: { name: "Boiler" } },
  readings: { gas: [{ value: "1" }, { value: "2" }], water: [{ value: "8" }] },
};

function createStorageWith(...states) {
  const storage = createFakeStorage();
  const engine = createStorageEngine(storage);
  for (const state of states) engine.writeState(state);
  return storage;
}

function readState(storage, migrations) {
  return runTask(createStorageEngine(storage, migrations).readState());
}

function createLoadedEngine(storage, migrations) {
  const engine = createStorageEngine(storage, migrations);
  return { engine, state: runTask(engine.readState()) };
}

/** Restarts on `storedState`, then commits the slices that `getChanges(state)` returns. */
function listWrittenKeys(storedState, getChanges) {
  const storage = createStorageWith(storedState);
  const { engine, state } = createLoadedEngine(storage);
  // redux-persist commits once after every load.
  engine.writeState(state);
  jest.spyOn(storage, "set");

  engine.writeState({ ...state, ...getChanges(state) });
  return storage.set.mock.calls.map(([key]) => key);
}

describe("a commit", () => {
  test("is read back by the next start", () => {
    expect(readState(createStorageWith(FIRST_STATE, SECOND_STATE))).toEqual(
      SECOND_STATE,
    );
  });

  test("writes only the changed meter's readings, then the manifest", () => {
    const keys = listWrittenKeys(FIRST_STATE, (state) => ({
      readings: { ...state.readings, gas: [{ value: "3" }] },
    }));

    expect(keys).toEqual(["3/readings/gas", "manifest"]);
  });

  test("removes the shards that it replaces or deletes", () => {
    const storage = createStorageWith(FIRST_STATE, {
      ...FIRST_STATE,
      readings: { gas: [] },
    });

    expect(storage.getAllKeys().sort()).toEqual([
      "1/slices/meters",
      "1/slices/sync",
      "1/sync/pending",
      "2/readings/gas",
      "manifest",
    ]);
  });
});

describe("an array of more than 4,000 items", () => {
  const ITEMS = Array.from({ length: 9000 }, (_, index) => ({ index }));
  const PAGED_STATE = {
    readings: { gas: ITEMS },
    sync: { revision: 0, pending: [...ITEMS].reverse() },
  };

  test("is read back in order", () => {
    expect(readState(createStorageWith(PAGED_STATE))).toEqual(PAGED_STATE);
  });

  test("has only its last page written when an item is appended", () => {
    const keys = listWrittenKeys(PAGED_STATE, ({ readings }) => ({
      readings: { gas: [...readings.gas, { index: 9000 }] },
    }));

    expect(keys).toEqual(["3/readings/gas/2", "manifest"]);
  });

  test("has only the page of an edited item written", () => {
    const keys = listWrittenKeys(PAGED_STATE, ({ readings }) => ({
      readings: { gas: readings.gas.with(4000, { index: -1 }) },
    }));

    expect(keys).toEqual(["3/readings/gas/1", "manifest"]);
  });

  test("is not written when another field of the sync slice changes", () => {
    const keys = listWrittenKeys(PAGED_STATE, ({ sync }) => ({
      sync: { ...sync, revision: 1 },
    }));

    expect(keys).toEqual(["3/slices/sync", "manifest"]);
  });

  test.each([8000, 4001, 4000, 1])("can shrink to %i items", (length) => {
    const gas = ITEMS.slice(0, length);
    const storage = createStorageWith(PAGED_STATE, {
      ...PAGED_STATE,
      readings: { gas },
    });

    expect(readState(storage).readings).toEqual({ gas });
  });
});

describe("a staged state", () => {
  test("is not visible to the next start", () => {
    const storage = createStorageWith(FIRST_STATE);
    const { engine } = createLoadedEngine(storage);

    runTask(engine.stageState(SECOND_STATE));

    expect(readState(storage)).toEqual(FIRST_STATE);
  });

  test("keeps two slices that share one object", () => {
    const storage = createStorageWith(FIRST_STATE);
    const { engine } = createLoadedEngine(storage);
    const sharedSlice = {};
    const state = { ...FIRST_STATE, meters: sharedSlice, tariffs: sharedSlice };
    runTask(engine.stageState(state));

    engine.writeState(state);

    expect(readState(storage)).toEqual(state);
  });

  test("can be committed after its shards were discarded", () => {
    const storage = createStorageWith(FIRST_STATE);
    const { engine } = createLoadedEngine(storage);
    runTask(engine.stageState(SECOND_STATE));
    engine.discardStagedShards();

    engine.writeState(SECOND_STATE);

    expect(readState(storage)).toEqual(SECOND_STATE);
  });
});

describe("an interrupted commit", () => {
  test.each([0, 1, 2, 3, 4])(
    "leaves the previous state after %i of 5 writes",
    (afterWriteCount) => {
      const storage = createStorageWith(FIRST_STATE);
      const { engine } = createLoadedEngine(storage);
      storage.failWrites({ afterWriteCount });

      expect(() => engine.writeState(SECOND_STATE)).toThrow(
        "Failed to set value",
      );

      expect(readState(storage)).toEqual(FIRST_STATE);
    },
  );

  test("leaves the new state once the manifest is written", () => {
    const storage = createStorageWith(FIRST_STATE);
    const { engine } = createLoadedEngine({ ...storage, remove: () => false });

    engine.writeState(SECOND_STATE);

    expect(readState(storage)).toEqual(SECOND_STATE);
  });

  test("counts as a fresh install if it was the first commit", () => {
    const storage = createFakeStorage({ "1/slices/meters": "{}" });

    expect(readState(storage)).toBeUndefined();
  });

  test("counts as a fresh install if the first commit fails on two starts", () => {
    const storage = createFakeStorage({ "1/slices/meters": "{}" });
    const { engine } = createLoadedEngine(storage);
    storage.failWrites({ afterWriteCount: 1 });

    expect(() => engine.writeState(FIRST_STATE)).toThrow("Failed to set value");

    expect(readState(storage)).toBeUndefined();
  });

  test("has its shards removed by the next commit", () => {
    const storage = createStorageWith(FIRST_STATE);
    storage.set("2/readings/oil", "[]");
    const { engine, state } = createLoadedEngine(storage);

    engine.writeState(state);

    expect(storage.contains("2/readings/oil")).toBe(false);
  });
});

describe("corrupt data", () => {
  test.each([
    [
      "a truncated shard",
      (storage) => storage.set("2/readings/gas", '[{"value":"1"},{"va'),
    ],
    [
      "a shard that is not an object",
      (storage) => storage.set("2/slices/meters", "null"),
    ],
    ["a missing shard", (storage) => storage.remove("2/readings/water")],
    [
      "a truncated manifest",
      (storage) => storage.set("manifest", '{"schemaVer'),
    ],
    [
      "a manifest without shards",
      (storage) => storage.set("manifest", '{"schemaVersion":1}'),
    ],
    ["a missing manifest", (storage) => storage.remove("manifest")],
  ])("%s fails the load", (description, corruptStorage) => {
    const storage = createStorageWith(FIRST_STATE, SECOND_STATE);

    corruptStorage(storage);

    expect(() => readState(storage)).toThrow(
      expect.objectContaining({ reason: "corrupt" }),
    );
  });
});

describe("migrations", () => {
  const addStep = (step) => (state) => ({
    ...state,
    steps: [...(state.steps ?? []), step],
  });

  test("run in order from the stored version", () => {
    const storage = createStorageWith(FIRST_STATE);

    expect(
      readState(storage, [addStep("to 2"), addStep("to 3")]).steps,
    ).toEqual(["to 2", "to 3"]);
  });

  test("do not run again after a commit", () => {
    const storage = createStorageWith(FIRST_STATE);
    const { engine, state } = createLoadedEngine(storage, [addStep("to 2")]);

    engine.writeState(state);

    expect(readState(storage, [addStep("to 2")]).steps).toEqual(["to 2"]);
  });

  test("that throw fail the load and leave storage untouched", () => {
    const storage = createStorageWith(FIRST_STATE);
    const entries = storage.getEntries();
    const migrations = [
      () => {
        throw new TypeError("meters is not iterable");
      },
    ];

    expect(() => readState(storage, migrations)).toThrow(
      expect.objectContaining({ reason: "migrationFailed" }),
    );
    expect(storage.getEntries()).toEqual(entries);
  });
});
