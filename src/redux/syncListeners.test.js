import {
  buildMarchReading,
  createSyncedDevices,
} from "../../testing/syncDevices";
import { appForegrounded, appStarted } from "./appSlice";
import { startSyncListeners } from "./syncListeners";
import { selectPendingCount } from "./syncSelectors";

const ONE_HOUR_MS = 3_600_000;

let phone;
let stopListeners;
let pullTimesMs;

beforeEach(async () => {
  ({ phone } = await createSyncedDevices({ deviceCount: 1 }));
  jest.useFakeTimers({ now: 0 });
  stopListeners = startSyncListeners(phone);

  const { backend } = phone.services;
  const { syncPull } = backend;
  pullTimesMs = [];
  backend.syncPull = (data) => {
    pullTimesMs.push(Date.now());
    return syncPull(data);
  };
});

afterEach(() => {
  stopListeners();
  jest.useRealTimers();
});

test.each([appStarted(), appForegrounded()])(
  "syncs once after $type and never polls",
  async (action) => {
    phone.dispatch(action);

    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(pullTimesMs).toEqual([0]);
  },
);

test("syncs once after a series of edits", async () => {
  await phone.editRecord("meters", "meter-1", { name: "Cellar" });
  await jest.advanceTimersByTimeAsync(1000);
  await phone.editRecord("meters", "meter-1", { name: "Garage" });

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(pullTimesMs).toEqual([2500]);
});

test("makes no request while offline", async () => {
  phone.services.network.setOnline(false);
  await phone.saveRecords({ readings: [buildMarchReading()] });

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(pullTimesMs).toEqual([]);
});

test("sends the queue on reconnect", async () => {
  phone.services.network.setOnline(false);
  await phone.saveRecords({ readings: [buildMarchReading()] });

  phone.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.readState(selectPendingCount)).toBe(0);
});

test("doubles the retry delay up to 5 minutes", async () => {
  phone.services.backend.setReachable(false);
  phone.dispatch(appForegrounded());

  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(pullTimesMs.map((timeMs) => timeMs / 1000)).toEqual([
    0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110,
  ]);
});

test("stops syncing until the user signs in again", async () => {
  await phone.saveRecords({ readings: [buildMarchReading()] });
  phone.services.backend.failNextRequest("syncPull", "signInRequired");
  await phone.runSync();

  phone.dispatch(appForegrounded());
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(pullTimesMs).toEqual([0]);
});
