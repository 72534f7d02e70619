import { persistReducer, persistStore } from "redux-persist";

import { runTaskAsync } from "../utils/runTaskAsync";
import { createStorageEngine } from "./createStorageEngine";

// Android can mount the app again in the same JavaScript runtime while a request
// of the previous store is pending. Only the engine that loaded last may write.
const activeEnginesByStorage = new WeakMap();

/**
 * Connects redux-persist to the storage engine. On its own, redux-persist
 * overwrites the stored state after a failed load and resolves `flush()` after
 * a failed write. So it starts only once the engine has read the state, and
 * `flushState` reports the engine's error.
 */
export function createPersistence({ storage, reducer, sliceNames }) {
  const engine = createStorageEngine(storage);
  let persistor;
  let storedState;
  let writeError = null;

  const isActive = () => activeEnginesByStorage.get(storage) === engine;

  function assertActive() {
    if (!isActive())
      throw new Error(
        "Another store has loaded this storage since this one did",
      );
  }

  function assertLoaded() {
    if (!persistor.getState().bootstrapped)
      throw new Error(
        "Writes are disabled until loadStoredState() has succeeded",
      );
  }

  function pickPersistedSlices(state) {
    return Object.fromEntries(sliceNames.map((name) => [name, state[name]]));
  }

  function writeState(state) {
    assertActive();
    engine.writeState(pickPersistedSlices(state));
  }

  const config = {
    key: "root",
    whitelist: sliceNames,
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: async () => storedState,
      async setItem(key, state) {
        try {
          writeState(state);
        } catch (error) {
          writeError = error;
        }
      },
    },
  };

  let resolveRehydration;
  const rehydration = new Promise((resolve) => {
    resolveRehydration = resolve;
  });

  return {
    reducer: persistReducer(config, reducer),

    attachStore(store) {
      persistor = persistStore(
        store,
        { manualPersist: true },
        resolveRehydration,
      );
    },

    /** Rehydrates the store and enables writes. If it rejects, storage is untouched. */
    async loadState(taskOptions) {
      activeEnginesByStorage.set(storage, engine);
      storedState = await runTaskAsync(engine.readState(), taskOptions);
      persistor.persist();
      await rehydration;
      storedState = undefined;
    },

    /** Writes the pending changes synchronously, and throws if the write fails. */
    flushState() {
      assertLoaded();
      writeError = null;
      persistor.flush();
      if (writeError) throw writeError;
    },

    /** A task that writes the changed shards of `state` ahead of their commit. */
    *stageState(state) {
      assertActive();
      for (const progress of engine.stageState(pickPersistedSlices(state))) {
        yield progress;
        assertActive();
      }
    },

    discardStagedShards() {
      // The engine of a later store may have committed the same keys.
      if (isActive()) engine.discardStagedShards();
    },

    /** Replaces a stored state that cannot be loaded. */
    overwriteState: writeState,
  };
}
