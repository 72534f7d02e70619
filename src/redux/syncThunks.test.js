import { setTimeout as yieldToTimers } from "node:timers/promises";

import { createSampleHouse } from "../../dev/sampleData/createSampleHouse";
import { buildReading } from "../../testing/builders";
import { simulateSlowTasks } from "../../testing/simulateSlowTasks";
import {
  buildMarchReading,
  createDevice,
  createSyncedDevices,
  dropResponse,
  getPushSizes,
  syncInTurn,
} from "../../testing/syncDevices";
import { selectSettings } from "./settingsSlice";
import { selectPendingCount, selectSyncPhase } from "./syncSelectors";
import { syncCancelled } from "./syncStatusSlice";

function buildHourlyReadings(count) {
  return Array.from({ length: count }, (_, hour) =>
    buildReading({ takenAt: hour * 3_600_000 }),
  );
}

test("makes no request and queues nothing without an account", async () => {
  const phone = await createDevice();
  await phone.saveRecords({ readings: [buildMarchReading()] });

  await phone.runSync();

  expect(phone.services.backend.getRequests()).toEqual([]);
  expect(phone.readState(selectPendingCount)).toBe(0);
});

test("passes tanks, registers, allocators, feed-in and contracts through unchanged", async () => {
  const records = createSampleHouse(new Date("2025-06-01T00:00:00Z"));

  const { phone, tablet } = await createSyncedDevices({ records });

  expect(tablet.getIds("meters")).toHaveLength(6);
  expect(tablet.getRecords()).toEqual(phone.getRecords());
});

test("ends onboarding when a pull brings meters", async () => {
  const { tablet } = await createSyncedDevices();

  expect(tablet.readState(selectSettings).isOnboarded).toBe(true);
});

test("pushes one record for one new reading", async () => {
  const { phone } = await createSyncedDevices();
  await phone.saveRecords({ readings: [buildMarchReading()] });

  await phone.runSync();

  expect(getPushSizes(phone).at(-1)).toBe(1);
});

test("pushes in batches of 200", async () => {
  const { tablet } = await createSyncedDevices();
  await tablet.saveRecords({ readings: buildHourlyReadings(450) });

  await tablet.runSync();

  expect(getPushSizes(tablet)).toEqual([200, 200, 50]);
});

test("pulls every page", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.saveRecords({ readings: buildHourlyReadings(1100) });

  await syncInTurn(phone, tablet);

  expect(tablet.getIds("readings")).toHaveLength(1102);
});

test("keeps the unsent batches queued after a cancellation", async () => {
  const { phone } = await createSyncedDevices();
  await phone.saveRecords({ readings: buildHourlyReadings(450) });
  phone.services.backend.interceptNextRequest("syncPush", (handleRequest) => {
    phone.dispatch(syncCancelled());
    return handleRequest();
  });

  await phone.runSync();

  expect(phone.readState(selectPendingCount)).toBe(250);
});

test("sends an offline change after a restart", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.saveRecords({ readings: [buildMarchReading()] });

  await syncInTurn(await createDevice(phone.services), tablet);

  expect(tablet.getIds("readings")).toEqual(["january", "february", "march"]);
});

test("runs one sync at a time", async () => {
  const { tablet } = await createSyncedDevices();
  await tablet.saveRecords({ readings: [buildMarchReading()] });

  await Promise.all([tablet.runSync(), tablet.runSync()]);

  expect(getPushSizes(tablet)).toEqual([1]);
});

test("pulls again when another device has pushed first", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.saveRecords({ readings: [buildMarchReading()] });
  await tablet.editRecord("meters", "meter-1", { name: "Cellar" });
  phone.services.backend.interceptNextRequest(
    "syncPush",
    async (handleRequest) => {
      await tablet.runSync();
      return handleRequest();
    },
  );

  await phone.runSync();

  expect(phone.readState(selectSyncPhase)).toBe("synced");
  expect(phone.getRecord("meters", "meter-1").name).toBe("Cellar");
});

test("sends an edit that was made while its record was being pushed", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.editRecord("meters", "meter-1", { name: "Cellar" });
  phone.services.backend.interceptNextRequest(
    "syncPush",
    async (handleRequest) => {
      await phone.editRecord("meters", "meter-1", { name: "Garage" });
      return handleRequest();
    },
  );

  await syncInTurn(phone, tablet);

  expect(tablet.getRecord("meters", "meter-1").name).toBe("Garage");
});

test("sends an edit that was made between two time slices of a merge", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await tablet.editRecord("meters", "meter-1", { name: "Cellar" });
  await tablet.runSync();
  simulateSlowTasks();

  const sync = phone.runSync();
  for (const reading of buildHourlyReadings(5)) {
    await yieldToTimers();
    await phone.saveRecords({ readings: [reading] });
  }
  await sync;
  jest.restoreAllMocks();
  await tablet.runSync();

  expect(tablet.getIds("readings")).toHaveLength(7);
  expect(tablet.getRecords()).toEqual(phone.getRecords());
});

test("does not send a record again after a lost response", async () => {
  const { tablet } = await createSyncedDevices();
  await tablet.saveRecords({ readings: [buildMarchReading()] });
  tablet.services.backend.interceptNextRequest("syncPush", dropResponse);

  await syncInTurn(tablet, tablet);

  expect(getPushSizes(tablet)).toEqual([1]);
  expect(tablet.readState(selectPendingCount)).toBe(0);
});

test("repeats a pull whose commit failed", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.saveRecords({ readings: [buildMarchReading()] });
  tablet.services.storage.failWrites();
  await syncInTurn(phone, tablet);
  expect(tablet.readState(selectSyncPhase)).toBe("failed");

  tablet.services.storage.allowWrites();
  await tablet.runSync();

  expect(tablet.getIds("readings")).toEqual(["january", "february", "march"]);
});
