import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import {
  buildMarchReading,
  createDevice,
  createDeviceFromSystemBackup,
  createSyncedDevices,
  setUpAccount,
  syncInTurn,
} from "../../testing/syncDevices";
import { signInWithProvider } from "./accountThunks";
import {
  selectPendingCount,
  selectSetupStep,
  selectSyncPhase,
} from "./syncSelectors";

let phone;
let tablet;
let server;

beforeEach(async () => {
  ({ phone, tablet, server } = await createSyncedDevices());
  await phone.saveRecords({ readings: [buildMarchReading()] });
});

test("keeps another device's later edit after a kill between push and acknowledgement", async () => {
  let entriesAtKill;
  phone.services.backend.interceptNextRequest("syncPush", (handleRequest) => {
    entriesAtKill = phone.services.storage.getEntries();
    return handleRequest();
  });
  await syncInTurn(phone, tablet);
  await tablet.editRecord("readings", "march", { value: "310" });
  const restartedPhone = await createDevice({
    ...phone.services,
    storage: createFakeStorage(entriesAtKill),
  });

  await syncInTurn(tablet, restartedPhone);

  expect(restartedPhone.getRecord("readings", "march").value).toBe("310");
  expect(restartedPhone.readState(selectPendingCount)).toBe(0);
});

test.each([0, 1, 2])(
  "repeats a pull after a restart when its commit failed after %i writes",
  async (afterWriteCount) => {
    tablet.services.storage.failWrites({ afterWriteCount });
    await syncInTurn(phone, tablet);
    const restartedTablet = await createDevice({
      ...tablet.services,
      storage: createFakeStorage(tablet.services.storage.getEntries()),
    });
    expect(restartedTablet.getIds("readings")).not.toContain("march");

    await restartedTablet.runSync();

    expect(restartedTablet.getRecords()).toEqual(phone.getRecords());
  },
);

describe("a phone restored from a system backup", () => {
  let newPhone;

  beforeEach(async () => {
    newPhone = await createDeviceFromSystemBackup(
      phone.services.storage.getEntries(),
      server,
    );
  });

  test("asks for a sign-in", async () => {
    await newPhone.runSync();

    expect(newPhone.readState(selectSyncPhase)).toBe("signInRequired");
  });

  test("asks for the phrase after the sign-in", async () => {
    await newPhone.dispatch(signInWithProvider("google"));

    expect(newPhone.readState(selectSetupStep)).toBe("enterPhrase");
  });

  test("sends a change that the old phone never sent", async () => {
    await setUpAccount(newPhone);

    await syncInTurn(newPhone, tablet);

    expect(tablet.getIds("readings")).toEqual(["january", "february", "march"]);
  });

  test("does not revert an edit that was made after the backup", async () => {
    await phone.editRecord("readings", "march", { value: "310" });
    await setUpAccount(newPhone);

    await syncInTurn(phone, newPhone, tablet);

    expect(newPhone.getRecord("readings", "march").value).toBe("310");
    expect(tablet.getRecords()).toEqual(newPhone.getRecords());
  });
});
