import { createFakeBackend } from "../dev/fakes/createFakeBackend";
import { createFakeClock } from "../dev/fakes/createFakeClock";
import { createFakeCrashReporter } from "../dev/fakes/createFakeCrashReporter";
import { createFakeFiles } from "../dev/fakes/createFakeFiles";
import { createFakeKeyStore } from "../dev/fakes/createFakeKeyStore";
import { createFakeNetwork } from "../dev/fakes/createFakeNetwork";
import { createFakeRandom } from "../dev/fakes/createFakeRandom";
import { createFakeSignIn } from "../dev/fakes/createFakeSignIn";
import { createFakeStorage } from "../dev/fakes/createFakeStorage";
import { createFakeSyncServer } from "../dev/fakes/createFakeSyncServer";
import { TEST_LOGINS, TEST_PHRASE } from "../dev/testLogins";
import { SyncError } from "../src/domain/sync/SyncError";
import { signInWithProvider } from "../src/redux/accountThunks";
import { commitRecords } from "../src/redux/commitThunks";
import { registerPhrase, unlockWithPhrase } from "../src/redux/phraseThunks";
import { selectAllRecords } from "../src/redux/recordSelectors";
import { selectSetupStep } from "../src/redux/syncSelectors";
import { runSync } from "../src/redux/syncThunks";
import { buildMeter, buildProperty, buildReading } from "./builders";
import { createLoadedStore } from "./createLoadedStore";

export const TEST_UID = TEST_LOGINS[0].sub;
export const OTHER_PHRASE =
  "legal winner thank year wave sausage worth useful legal winner thank yellow";
const START_TIME = "2025-06-01T00:00:00.000Z";

/** One property, "meter-1", and its readings "january" and "february". */
export function buildHousehold() {
  return {
    properties: [buildProperty()],
    meters: [buildMeter()],
    readings: [
      buildReading({ id: "january", takenAt: "2025-01-01", value: "100" }),
      buildReading({ id: "february", takenAt: "2025-02-01", value: "200" }),
    ],
  };
}

export function buildMarchReading() {
  return buildReading({ id: "march", takenAt: "2025-03-01", value: "300" });
}

/** A store without listeners. Pass another device's `services` to restart that device. */
export async function createDevice(serviceOverrides) {
  const services = {
    backend: createFakeBackend(),
    clock: createFakeClock(START_TIME),
    crashReporter: createFakeCrashReporter(),
    files: createFakeFiles(),
    keyStore: createFakeKeyStore(),
    network: createFakeNetwork(),
    random: createFakeRandom(),
    signIn: createFakeSignIn(),
    storage: createFakeStorage(),
    ...serviceOverrides,
  };
  const store = await createLoadedStore(services);
  const getRecords = () => selectAllRecords(store.getState());
  const getRecord = (type, id) =>
    getRecords()[type].find((record) => record.id === id);
  const saveRecords = (upserts) => store.dispatch(commitRecords({ upserts }));

  return {
    services,
    store,
    dispatch: store.dispatch,
    readState: (selector) => selector(store.getState()),
    getRecords,
    getRecord,
    getIds: (type) => getRecords()[type].map(({ id }) => id),
    saveRecords,
    editRecord: (type, id, changes) =>
      saveRecords({ [type]: [{ ...getRecord(type, id), ...changes }] }),
    removeRecord: (type, id) =>
      store.dispatch(
        commitRecords({ removals: { [type]: [getRecord(type, id)] } }),
      ),
    runSync: () => store.dispatch(runSync()),
  };
}

/** A new phone that has the stored `entries` of an old one, but neither its phrase nor its session. */
export function createDeviceFromSystemBackup(entries, server) {
  return createDevice({
    storage: createFakeStorage(entries),
    backend: createFakeBackend({ server }),
  });
}

/** Signs in, then creates or enters TEST_PHRASE. */
export async function setUpAccount(device) {
  await device.dispatch(signInWithProvider("google"));
  const isNewAccount = device.readState(selectSetupStep) === "createPhrase";
  await device.dispatch(
    isNewAccount ? registerPhrase(TEST_PHRASE) : unlockWithPhrase(TEST_PHRASE),
  );
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.runSync();
}

/** Saves `records` on the first of `devices`, and brings all of them into one account. */
export async function shareRecords(devices, records) {
  await devices[0].saveRecords(records);
  for (const device of devices) await setUpAccount(device);
  await syncInTurn(...devices);
}

/** Devices of one account on a fake server, all holding `records`. */
export async function createSyncedDevices({
  deviceCount = 2,
  records = buildHousehold(),
} = {}) {
  const serverClock = createFakeClock(START_TIME);
  const server = createFakeSyncServer({ clock: serverClock });
  const addDevice = () =>
    createDevice({ backend: createFakeBackend({ server }) });
  const devices = await Promise.all(
    Array.from({ length: deviceCount }, addDevice),
  );
  await shareRecords(devices, records);
  return {
    phone: devices[0],
    tablet: devices[1],
    devices,
    addDevice,
    server,
    serverClock,
  };
}

/** A request interceptor: the server handles the request, but its response is lost. */
export async function dropResponse(handleRequest) {
  await handleRequest();
  throw new SyncError("unreachable");
}

/** Returns the record count of each push that a device with a fake backend has sent. */
export function getPushSizes(device) {
  return device.services.backend
    .getRequests()
    .filter(({ name }) => name === "syncPush")
    .map(({ data }) => data.records.length);
}
