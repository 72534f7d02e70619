import { createFakeCrashReporter } from "../dev/fakes/createFakeCrashReporter";
import { createFakeStorage } from "../dev/fakes/createFakeStorage";
import { loadStoredState } from "../src/redux/loadThunks";
import { createStore } from "../src/redux/store";

/**
 * Returns a store whose load has settled. `services` defaults to empty storage
 * and a clock fixed at 1 June 2025.
 */
export async function createLoadedStore(services) {
  const store = createStore({
    storage: createFakeStorage(),
    clock: { getNow: () => new Date("2025-06-01T00:00:00Z") },
    crashReporter: createFakeCrashReporter(),
    ...services,
  });
  await store.dispatch(loadStoredState());
  return store;
}
