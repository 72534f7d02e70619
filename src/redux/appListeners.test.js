import { createFakeLifecycle } from "../../dev/fakes/createFakeLifecycle";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { createClock } from "../services/clock";
import { startAppListeners } from "./appListeners";
import { selectNow } from "./appSlice";

const HOUR_MS = 3_600_000;

async function startAt(now) {
  const store = await createLoadedStore();
  jest.useFakeTimers({ now: new Date(now) });
  const services = {
    clock: createClock(),
    lifecycle: createFakeLifecycle(),
    locale: { getLocale: () => ({ regionCode: "DE" }) },
  };
  return { store, stopListeners: startAppListeners({ store, services }) };
}

afterEach(() => jest.useRealTimers());

test("advances the time at local midnight", async () => {
  setTimeZone("Europe/Berlin");
  const { store } = await startAt("2025-03-30T10:00:00Z");

  jest.advanceTimersByTime(13 * HOUR_MS);

  expect(selectNow(store.getState()).toISOString()).toBe(
    "2025-03-30T22:00:00.000Z",
  );
});

test("does not advance the time after it is stopped", async () => {
  const { store, stopListeners } = await startAt("2025-03-30T10:00:00Z");

  stopListeners();
  jest.advanceTimersByTime(48 * HOUR_MS);

  expect(selectNow(store.getState()).toISOString()).toBe(
    "2025-03-30T10:00:00.000Z",
  );
});
