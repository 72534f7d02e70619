import { createFakeCrashReporter } from "../../dev/fakes/createFakeCrashReporter";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { dayChanged } from "./appSlice";
import { settingsChanged } from "./settingsSlice";
import { startReconciler } from "./startReconciler";

async function startSettingsReconciler(reconcile) {
  const services = { crashReporter: createFakeCrashReporter() };
  const store = await createLoadedStore(services);
  const stop = startReconciler(
    { store, services },
    { sliceNames: ["settings"], reconcile },
  );
  return { ...services, store, stop };
}

async function dispatchAndSettle(store, ...actions) {
  actions.forEach((action) => store.dispatch(action));
  await jest.runAllTimersAsync();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("runs once for a burst of changes", async () => {
  const reconcile = jest.fn(async () => {});
  const { store } = await startSettingsReconciler(reconcile);

  await dispatchAndSettle(
    store,
    settingsChanged({ theme: "dark" }),
    settingsChanged({ language: "de" }),
  );

  expect(reconcile).toHaveBeenCalledTimes(1);
});

test("ignores a change of another slice", async () => {
  const reconcile = jest.fn(async () => {});
  const { store } = await startSettingsReconciler(reconcile);

  await dispatchAndSettle(store, dayChanged({ nowMs: 1 }));

  expect(reconcile).not.toHaveBeenCalled();
});

test("starts the next run only after the current one", async () => {
  const resolvers = [];
  const { store } = await startSettingsReconciler(
    () => new Promise((resolve) => resolvers.push(resolve)),
  );
  await dispatchAndSettle(store, settingsChanged({ theme: "dark" }));
  await dispatchAndSettle(store, settingsChanged({ language: "de" }));
  expect(resolvers).toHaveLength(1);

  resolvers[0]();
  await jest.runAllTimersAsync();

  expect(resolvers).toHaveLength(2);
});

test("reports a failure", async () => {
  const error = new Error("Widget update failed");
  const { store, crashReporter } = await startSettingsReconciler(() =>
    Promise.reject(error),
  );

  await dispatchAndSettle(store, settingsChanged({ theme: "dark" }));

  expect(crashReporter.getCapturedErrors()).toEqual([error]);
});

test("drops a waiting run when stopped", async () => {
  const reconcile = jest.fn(async () => {});
  const { store, stop } = await startSettingsReconciler(reconcile);
  store.dispatch(settingsChanged({ theme: "dark" }));

  stop();
  await jest.runAllTimersAsync();

  expect(reconcile).not.toHaveBeenCalled();
});
