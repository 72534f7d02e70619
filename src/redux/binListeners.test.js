import { createFakeCrashReporter } from "../../dev/fakes/createFakeCrashReporter";
import { buildMeter } from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { appStarted } from "./appSlice";
import { startBinListeners } from "./binListeners";
import { recordsChanged } from "./recordActions";
import { selectBinnedMeters } from "./recordSelectors";
import { signedIn } from "./syncSlice";

async function createStoreWithExpiredMeter() {
  const store = await createLoadedStore();
  store.dispatch(
    recordsChanged({
      upserts: {
        meters: [buildMeter({ deletedAt: "2025-01-01T00:00:00.000Z" })],
      },
    }),
  );
  startBinListeners({
    store,
    services: { crashReporter: createFakeCrashReporter() },
  });
  return store;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("purges an expired meter at start", async () => {
  const store = await createStoreWithExpiredMeter();

  store.dispatch(appStarted({}));
  await jest.runAllTimersAsync();

  expect(selectBinnedMeters(store.getState())).toHaveLength(0);
});

test("leaves the purge to sync while signed in", async () => {
  const store = await createStoreWithExpiredMeter();
  store.dispatch(signedIn({ account: { uid: "user-1" } }));

  store.dispatch(appStarted({}));
  await jest.runAllTimersAsync();

  expect(selectBinnedMeters(store.getState())).toHaveLength(1);
});
