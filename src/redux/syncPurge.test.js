import {
  buildMarchReading,
  createSyncedDevices,
  setUpAccount,
  syncInTurn,
} from "../../testing/syncDevices";
import { signOutOfAccount } from "./accountThunks";
import { moveMeterToBin, purgeExpiredRecords, restoreMeter } from "./binThunks";
import { deleteProperty } from "./propertyThunks";
import { selectActiveMeters } from "./recordSelectors";
import { selectQuarantine } from "./syncSelectors";

const AFTER_31_DAYS = "2025-07-02T00:00:00Z";

async function createDevicesWithBinnedMeter() {
  const setup = await createSyncedDevices();
  await setup.phone.dispatch(moveMeterToBin("meter-1"));
  await syncInTurn(setup.phone, setup.tablet);
  return setup;
}

test("purges a meter and its readings on every device after 30 days of server time", async () => {
  const { phone, tablet, serverClock } = await createDevicesWithBinnedMeter();
  serverClock.setNow(AFTER_31_DAYS);

  await syncInTurn(phone, tablet);

  expect(phone.getRecords()).toMatchObject({ meters: [], readings: [] });
  expect(tablet.getRecords()).toMatchObject({ meters: [], readings: [] });
});

test("leaves no reading of a purged meter for a new device", async () => {
  const { phone, addDevice, serverClock } =
    await createDevicesWithBinnedMeter();
  serverClock.setNow(AFTER_31_DAYS);
  const newPhone = await addDevice();
  await setUpAccount(newPhone);

  await syncInTurn(phone, newPhone);

  expect(newPhone.getIds("readings")).toEqual([]);
  expect(newPhone.readState(selectQuarantine)).toEqual([]);
});

test("does not purge by the device's clock", async () => {
  const { phone } = await createDevicesWithBinnedMeter();
  phone.services.clock.setNow(AFTER_31_DAYS);

  await phone.runSync();

  expect(phone.getIds("meters")).toEqual(["meter-1"]);
});

test.each([
  ["it", moveMeterToBin("meter-1")],
  ["its property", deleteProperty("property-1")],
])(
  "keeps a meter in the bin when a device whose clock is a year behind deletes %s",
  async (description, deletionThunk) => {
    const { phone } = await createSyncedDevices();
    phone.services.clock.setNow("2024-06-01T00:00:00Z");
    await phone.runSync();
    await phone.dispatch(deletionThunk);

    await phone.runSync();

    expect(phone.getIds("readings")).toEqual(["january", "february"]);
  },
);

test("keeps the meter until the server has accepted the purge", async () => {
  const { phone, serverClock } = await createDevicesWithBinnedMeter();
  serverClock.setNow(AFTER_31_DAYS);
  phone.services.backend.failNextRequest("syncPush", "unreachable");

  await phone.runSync();

  expect(phone.getIds("meters")).toEqual(["meter-1"]);
});

test("keeps a meter that was restored offline before another device purged it", async () => {
  const { phone, tablet, serverClock } = await createDevicesWithBinnedMeter();
  await tablet.dispatch(restoreMeter("meter-1"));
  serverClock.setNow(AFTER_31_DAYS);

  await syncInTurn(phone, tablet, phone);

  expect(phone.getIds("readings")).toEqual(["january", "february"]);
});

test("keeps a meter that is restored while its purge is being pushed", async () => {
  const { phone, tablet, serverClock } = await createDevicesWithBinnedMeter();
  serverClock.setNow(AFTER_31_DAYS);
  phone.services.backend.interceptNextRequest(
    "syncPush",
    async (handleRequest) => {
      await phone.dispatch(restoreMeter("meter-1"));
      return handleRequest();
    },
  );

  await syncInTurn(phone, tablet);

  expect(tablet.readState(selectActiveMeters)).toHaveLength(1);
  expect(tablet.getIds("readings")).toEqual(["january", "february"]);
});

test("keeps a restored meter that a signed-out device has purged", async () => {
  const { phone, tablet } = await createDevicesWithBinnedMeter();
  await tablet.dispatch(restoreMeter("meter-1"));
  await phone.dispatch(signOutOfAccount());
  phone.services.clock.setNow(AFTER_31_DAYS);
  await phone.dispatch(purgeExpiredRecords());
  await setUpAccount(phone);

  await syncInTurn(tablet, phone);

  expect(phone.getIds("readings")).toEqual(["january", "february"]);
});

test("keeps a meter with an unsent reading whose move to the bin arrives after 30 days", async () => {
  const { phone, tablet, serverClock } = await createSyncedDevices();
  await phone.dispatch(moveMeterToBin("meter-1"));
  await phone.runSync();
  await tablet.saveRecords({ readings: [buildMarchReading()] });
  serverClock.setNow(AFTER_31_DAYS);

  await syncInTurn(tablet, phone);

  expect(phone.getIds("readings")).toEqual(["january", "february", "march"]);
});
