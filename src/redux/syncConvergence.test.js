import * as fc from "fast-check";

import {
  createSyncedDevices,
  setUpAccount,
  syncInTurn,
} from "../../testing/syncDevices";
import { SYNC_OPERATIONS } from "../../testing/syncOperations";
import { RECORD_TYPES } from "../domain/recordTypes";
import { selectActiveMeters, selectProperties } from "./recordSelectors";
import { selectQuarantine, selectSyncPhase } from "./syncSelectors";

const DEVICE_COUNT = 3;
const RUN_OPTIONS = {
  seed: Number(process.env.SYNC_SEED ?? 20250601),
  numRuns: Number(process.env.SYNC_RUN_COUNT ?? 60),
};

const historyArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(SYNC_OPERATIONS)),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    index: fc.nat(9),
    syncsAfterwards: fc.boolean(),
  }),
  { maxLength: 50, size: "max" },
);

/** Runs `history`, then lets every device sync. The last returned device has only joined afterwards. */
async function runHistory(history) {
  const { devices, addDevice, server, serverClock } = await createSyncedDevices(
    { deviceCount: DEVICE_COUNT },
  );
  const backups = [devices[0].getRecords()];
  for (const [
    stepIndex,
    { operation, deviceIndex, index, syncsAfterwards },
  ] of history.entries()) {
    const device = devices[deviceIndex];
    await SYNC_OPERATIONS[operation]({
      device,
      index,
      id: `step-${stepIndex}`,
      backups,
      server,
      serverClock,
      replaceDevice: (newDevice) => devices.splice(deviceIndex, 1, newDevice),
    });
    if (syncsAfterwards) await device.runSync();
  }

  // Round 1 may meet a leftover request failure, round 2 sends everything, round 3 distributes it.
  await syncInTurn(...devices, ...devices, ...devices);
  const newDevice = await addDevice();
  await setUpAccount(newDevice);
  await newDevice.runSync();
  return [...devices, newDevice];
}

function selectRecordSlices(state) {
  return RECORD_TYPES.map((type) => state[type]);
}

test("three devices and a new one end with the same records", async () => {
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const devices = await runHistory(history);

      for (const device of devices) {
        expect(device.services.crashReporter.getCapturedErrors()).toEqual([]);
        expect(device.readState(selectSyncPhase)).toBe("synced");
        expect(device.readState(selectQuarantine)).toEqual([]);
        expect(device.readState(selectRecordSlices)).toEqual(
          devices[0].readState(selectRecordSlices),
        );
      }
    }),
    RUN_OPTIONS,
  );
});

test("every reading keeps its meter, and every active meter a visible property", async () => {
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const [device] = await runHistory(history);

      const meterIds = device
        .getRecords()
        .readings.map(({ meterId }) => meterId);
      const propertyIds = device
        .readState(selectActiveMeters)
        .map(({ propertyId }) => propertyId);
      expect(device.getIds("meters")).toEqual(expect.arrayContaining(meterIds));
      expect(device.readState(selectProperties).map(({ id }) => id)).toEqual(
        expect.arrayContaining(propertyIds),
      );
    }),
    RUN_OPTIONS,
  );
});
