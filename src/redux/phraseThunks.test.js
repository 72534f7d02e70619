import { createFakeBackend } from "../../dev/fakes/createFakeBackend";
import { TEST_LOGINS, TEST_PHRASE } from "../../dev/testLogins";
import { buildMeter, buildProperty } from "../../testing/builders";
import { runAfterNextWrite } from "../../testing/runAfterNextWrite";
import {
  buildHousehold,
  buildMarchReading,
  createDevice,
  createSyncedDevices,
  dropResponse,
  getPushSizes,
  OTHER_PHRASE,
  setUpAccount,
  syncInTurn,
  TEST_UID,
} from "../../testing/syncDevices";
import { signInWithProvider, signOutOfAccount } from "./accountThunks";
import {
  mergeLocalData,
  registerPhrase,
  replaceLocalData,
  unlockWithPhrase,
} from "./phraseThunks";
import {
  selectAccountLink,
  selectPendingChanges,
  selectSetupStep,
} from "./syncSelectors";
import { accountUnlinked } from "./syncSlice";

test("asks the second of two devices that create a phrase for the first one's", async () => {
  const phone = await createDevice();
  const tablet = await createDevice({
    backend: createFakeBackend({ server: phone.services.backend.server }),
  });
  await tablet.dispatch(signInWithProvider("google"));
  await setUpAccount(phone);

  await expect(
    tablet.dispatch(registerPhrase(OTHER_PHRASE)),
  ).rejects.toMatchObject({ code: "keyMismatch" });

  expect(tablet.readState(selectSetupStep)).toBe("enterPhrase");
});

test("registers a phrase on the second attempt after a lost response", async () => {
  const phone = await createDevice();
  phone.services.backend.interceptNextRequest("syncPush", dropResponse);
  await expect(setUpAccount(phone)).rejects.toMatchObject({
    code: "unreachable",
  });

  await phone.dispatch(registerPhrase(TEST_PHRASE));

  expect(phone.readState(selectSetupStep)).toBeNull();
});

test("queues a reading that is saved while the account is being linked", async () => {
  const phone = await createDevice();
  await phone.saveRecords(buildHousehold());
  await phone.dispatch(signInWithProvider("google"));
  runAfterNextWrite(phone.services.storage, () =>
    phone.saveRecords({ readings: [buildMarchReading()] }),
  );

  await phone.dispatch(registerPhrase(TEST_PHRASE));

  const pendingIds = phone.readState(selectPendingChanges).map(({ id }) => id);
  expect(pendingIds).toContain("march");
});

test("does not link an account that is deleted while it is being linked", async () => {
  const phone = await createDevice();
  await phone.saveRecords(buildHousehold());
  await phone.dispatch(signInWithProvider("google"));
  runAfterNextWrite(phone.services.storage, () =>
    phone.dispatch(accountUnlinked()),
  );

  await phone.dispatch(registerPhrase(TEST_PHRASE));

  expect(phone.readState(selectAccountLink)).toBeNull();
});

test("writes nothing for a well-formed phrase that is not the account's", async () => {
  const newPhone = await (await createSyncedDevices()).addDevice();
  await newPhone.dispatch(signInWithProvider("google"));

  await expect(
    newPhone.dispatch(unlockWithPhrase(OTHER_PHRASE)),
  ).rejects.toMatchObject({ code: "wrongPhrase" });

  expect(await newPhone.services.keyStore.getPhrase(TEST_UID)).toBeNull();
  expect(getPushSizes(newPhone)).toEqual([]);
});

test("asks for the phrase when the key store has lost it", async () => {
  const { phone } = await createSyncedDevices();
  await phone.services.keyStore.deletePhrase(TEST_UID);

  await phone.runSync();

  expect(phone.readState(selectSetupStep)).toBe("enterPhrase");
});

test("does not upload one account's records to another, empty account unasked", async () => {
  const { phone, server } = await createSyncedDevices();
  await phone.dispatch(signOutOfAccount());
  phone.services.signIn.setLogin(TEST_LOGINS[1]);

  await setUpAccount(phone);
  await phone.runSync();

  expect(phone.readState(selectSetupStep)).toBe("chooseData");
  expect(server.getEnvelopes(TEST_LOGINS[1].sub)).toEqual([]);
});

describe("a device with its own meter that joins an account", () => {
  let phone;
  let joiningDevice;

  beforeEach(async () => {
    const setup = await createSyncedDevices();
    phone = setup.phone;
    joiningDevice = await setup.addDevice();
    await joiningDevice.saveRecords({
      properties: [buildProperty({ id: "property-2" })],
      meters: [buildMeter({ id: "meter-2", propertyId: "property-2" })],
    });
    await setUpAccount(joiningDevice);
  });

  test("uploads nothing before the user chooses", async () => {
    await joiningDevice.runSync();

    expect(getPushSizes(joiningDevice)).toEqual([]);
  });

  test("adds its meter to the account on a merge", async () => {
    await joiningDevice.dispatch(mergeLocalData());

    await syncInTurn(joiningDevice, phone);

    expect(phone.getIds("meters")).toEqual(["meter-1", "meter-2"]);
  });

  test("holds only the account's records after a replacement", async () => {
    await joiningDevice.dispatch(replaceLocalData());

    await syncInTurn(joiningDevice, phone);

    expect(joiningDevice.getIds("meters")).toEqual(["meter-1"]);
    expect(joiningDevice.getRecords()).toEqual(phone.getRecords());
  });

  test("keeps its meter when the download of a replacement fails", async () => {
    joiningDevice.services.backend.setReachable(false);

    await joiningDevice.dispatch(replaceLocalData());

    expect(joiningDevice.getIds("meters")).toEqual(["meter-2"]);
  });
});
