import { MILLISECONDS_PER_DAY } from "../src/domain/dates";
import { SyncError } from "../src/domain/sync/SyncError";
import { signOutOfAccount } from "../src/redux/accountThunks";
import {
  moveMeterToBin,
  purgeExpiredRecords,
  purgeMeters,
  restoreMeter,
} from "../src/redux/binThunks";
import { commitRecords } from "../src/redux/commitThunks";
import { deleteProperty } from "../src/redux/propertyThunks";
import {
  selectActiveMeters,
  selectBinnedMeters,
  selectProperties,
} from "../src/redux/recordSelectors";
import { buildMeter, buildProperty, buildReading } from "./builders";
import {
  createDeviceFromSystemBackup,
  dropResponse,
  setUpAccount,
  TEST_UID,
} from "./syncDevices";

/** Calls `applyToId` with the id of the record that `index` picks, if there is one. */
function withRecordId(records, index, applyToId) {
  return records.length > 0
    ? applyToId(records[index % records.length].id)
    : undefined;
}

function advanceClock(clock, dayCount) {
  clock.setNow(clock.getNow().getTime() + dayCount * MILLISECONDS_PER_DAY);
}

/**
 * The steps of a random sync history. `index` is a random integer from 0 to 9, `id` is
 * unique to the step, and `backups` lists earlier results of `getRecords()`.
 */
export const SYNC_OPERATIONS = {
  addProperty: ({ device, id }) =>
    device.saveRecords({ properties: [buildProperty({ id })] }),
  deleteProperty: ({ device, index }) =>
    withRecordId(device.readState(selectProperties), index, (id) =>
      device.dispatch(deleteProperty(id)),
    ),
  addMeter: ({ device, index, id }) =>
    withRecordId(device.readState(selectProperties), index, (propertyId) =>
      device.saveRecords({ meters: [buildMeter({ id, propertyId })] }),
    ),
  editMeter: ({ device, index, id }) =>
    withRecordId(device.readState(selectActiveMeters), index, (meterId) =>
      withRecordId(device.readState(selectProperties), index, (propertyId) =>
        device.editRecord("meters", meterId, { name: id, propertyId }),
      ),
    ),
  moveMeterToBin: ({ device, index }) =>
    withRecordId(device.readState(selectActiveMeters), index, (id) =>
      device.dispatch(moveMeterToBin(id)),
    ),
  restoreMeter: ({ device, index }) =>
    withRecordId(device.readState(selectBinnedMeters), index, (id) =>
      device.dispatch(restoreMeter(id)),
    ),
  purgeMeter: ({ device, index }) =>
    withRecordId(device.readState(selectBinnedMeters), index, (id) =>
      device.dispatch(purgeMeters([id])),
    ),
  addReading: ({ device, index, id }) =>
    withRecordId(device.readState(selectActiveMeters), index, (meterId) =>
      device.saveRecords({ readings: [buildReading({ id, meterId })] }),
    ),
  editReading: ({ device, index, id }) =>
    withRecordId(device.getRecords().readings, index, (readingId) =>
      device.editRecord("readings", readingId, { note: id }),
    ),
  deleteReading: ({ device, index }) =>
    withRecordId(device.getRecords().readings, index, (id) =>
      device.removeRecord("readings", id),
    ),
  createBackup: ({ device, backups }) => backups.push(device.getRecords()),
  restoreBackup: ({ device, index, backups }) =>
    device.dispatch(
      commitRecords({
        removals: device.getRecords(),
        upserts: backups[index % backups.length],
      }),
    ),

  skewDeviceClock: ({ device, index }) =>
    advanceClock(device.services.clock, (index - 3) * 6),
  advanceServerClock: ({ serverClock }) => advanceClock(serverClock, 16),
  async purgeWhileSignedOut({ device }) {
    await device.dispatch(signOutOfAccount());
    await device.dispatch(purgeExpiredRecords());
    await setUpAccount(device);
  },
  async restoreBackupWhileSignedOut(step) {
    await step.device.dispatch(signOutOfAccount());
    await SYNC_OPERATIONS.restoreBackup(step);
    await setUpAccount(step.device);
  },
  /** The old phone syncs once more after its system backup, as if killed before an acknowledgement. */
  async replacePhone({ device, server, replaceDevice }) {
    const entries = device.services.storage.getEntries();
    await device.runSync();
    const newDevice = await createDeviceFromSystemBackup(entries, server);
    await setUpAccount(newDevice);
    replaceDevice(newDevice);
  },

  syncWithLostResponse({ device }) {
    device.services.backend.interceptNextRequest("syncPush", dropResponse);
    return device.runSync();
  },
  /** The server ends up as if the connection had failed between two batches. */
  syncWithPartialPush({ device, index, server }) {
    const { backend } = device.services;
    backend.interceptNextRequest("syncPush", () => {
      const { data } = backend.getRequests().at(-1);
      server.syncPush(TEST_UID, {
        ...data,
        records: data.records.slice(0, 1 + (index % 3)),
      });
      throw new SyncError("unreachable");
    });
    return device.runSync();
  },
  syncWithConcurrentEdit(step) {
    step.device.services.backend.interceptNextRequest(
      "syncPush",
      async (handleRequest) => {
        await SYNC_OPERATIONS.editReading(step);
        return handleRequest();
      },
    );
    return step.device.runSync();
  },
};
