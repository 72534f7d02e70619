import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { createStorageEngine } from "./createStorageEngine";

const FIRST_STATE = {
  meters: { gas: { name: "Gas" } },
  readings: { gas: [{ value: "1" }], water: [{ value: "7" }] },
};
const SECOND_STATE = {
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
  return createStorageEngine(storage, migrations).readState();
}

function createLoadedEngine(storage, migrations) {
  const engine = createStorageEngine(storage, migrations);
  return { engine, state: engine.readState() };
}

describe("a commit", () => {
  test("is read back by the next start", () => {
    expect(readState(createStorageWith(FIRST_STATE, SECOND_STATE))).toEqual(
      SECOND_STATE,
    );
  });

  test("writes only the changed meter's readings, then the manifest", () => {
    const storage = createStorageWith(FIRST_STATE);
    const { engine, state } = createLoadedEngine(storage);
    jest.spyOn(storage, "set");

    engine.writeState({
      ...state,
      readings: { ...state.readings, gas: [{ value: "3" }] },
    });

    expect(storage.set.mock.calls.map(([key]) => key)).toEqual([
      "2/readings/gas",
      "manifest",
    ]);
  });

  test("removes the shards that it replaces or deletes", () => {
    const storage = createStorageWith(FIRST_STATE, {
      ...FIRST_STATE,
      readings: { gas: [] },
    });

    expect(storage.getAllKeys().sort()).toEqual([
      "1/slices/meters",
      "2/readings/gas",
      "manifest",
    ]);
  });
});

describe("an interrupted commit", () => {
  test.each([0, 1, 2, 3])(
    "leaves the previous state after %i of 4 writes",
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
