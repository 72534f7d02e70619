import { TEST_PHRASE } from "../../dev/testLogins";
import {
  buildMarchReading,
  createDevice,
  createSyncedDevices,
  setUpAccount,
  syncInTurn,
  TEST_UID,
} from "../../testing/syncDevices";
import { encryptVersion } from "../domain/sync/encryption";
import { deriveKeys } from "../domain/sync/keys";
import { toVersions } from "../domain/sync/versions";
import { moveMeterToBin } from "./binThunks";
import { commitActions } from "./commitThunks";
import { selectQuarantine, selectRevision } from "./syncSelectors";
import { pullApplied } from "./syncSlice";

function getEnvelope(server, id) {
  return server.getEnvelopes(TEST_UID).find((envelope) => envelope.id === id);
}

function storeNewerFormat(server, id) {
  server.storeEnvelope(TEST_UID, {
    ...getEnvelope(server, id),
    formatVersion: 2,
  });
}

function getQuarantinedIds(device) {
  return device.readState(selectQuarantine).map(({ id }) => id);
}

test("applies the records after an unreadable one", async () => {
  const { phone, tablet, server } = await createSyncedDevices();
  storeNewerFormat(server, "january");
  await phone.saveRecords({ readings: [buildMarchReading()] });

  await syncInTurn(phone, tablet);

  expect(getQuarantinedIds(tablet)).toEqual(["january"]);
  expect(tablet.getIds("readings")).toEqual(["january", "february", "march"]);
});

test("applies after a restart what an earlier app version had quarantined", async () => {
  const { phone } = await createSyncedDevices();
  const [version] = toVersions({ readings: [buildMarchReading()] });
  const envelope = encryptVersion(
    version,
    deriveKeys(TEST_PHRASE, TEST_UID),
    phone.services.random.getRandomBytes,
  );
  const earlierPull = pullApplied({
    revision: phone.readState(selectRevision),
    quarantine: [envelope],
    pending: [],
    keptMeterIds: [],
    tombstones: [],
  });
  await phone.dispatch(commitActions([earlierPull]));
  const restartedPhone = await createDevice(phone.services);

  await restartedPhone.runSync();

  expect(restartedPhone.getIds("readings")).toContain("march");
  expect(getQuarantinedIds(restartedPhone)).toEqual([]);
});

test("withholds readings until their meter is readable", async () => {
  const { phone, addDevice, server } = await createSyncedDevices();
  storeNewerFormat(server, "meter-1");
  const newPhone = await addDevice();
  await setUpAccount(newPhone);
  await newPhone.runSync();
  expect(newPhone.getIds("readings")).toEqual([]);

  await phone.editRecord("meters", "meter-1", { name: "Cellar" });
  await syncInTurn(phone, newPhone);

  expect(newPhone.getIds("readings")).toEqual(["january", "february"]);
});

test("releases a record from quarantine when a local edit replaces it", async () => {
  const { phone, server } = await createSyncedDevices();
  storeNewerFormat(server, "january");
  await phone.runSync();
  await phone.editRecord("readings", "january", { value: "101" });

  await phone.runSync();

  expect(getQuarantinedIds(phone)).toEqual([]);
});

test("does not purge a meter whose latest version is unreadable", async () => {
  const { phone, server, serverClock } = await createSyncedDevices();
  await phone.dispatch(moveMeterToBin("meter-1"));
  await phone.runSync();
  storeNewerFormat(server, "meter-1");
  serverClock.setNow("2025-07-02T00:00:00Z");

  await phone.runSync();

  expect(phone.getIds("meters")).toEqual(["meter-1"]);
});

test("sends its record again when the server replays an older version", async () => {
  const { phone, tablet, server } = await createSyncedDevices();
  const olderEnvelope = getEnvelope(server, "january");
  await phone.editRecord("readings", "january", { value: "101" });
  await phone.runSync();
  server.storeEnvelope(TEST_UID, olderEnvelope);

  await syncInTurn(phone, tablet);

  expect(tablet.getRecord("readings", "january").value).toBe("101");
});
