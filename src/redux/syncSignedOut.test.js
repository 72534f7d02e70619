import {
  buildMarchReading,
  createSyncedDevices,
  setUpAccount,
  syncInTurn,
} from "../../testing/syncDevices";
import { signOutOfAccount } from "./accountThunks";
import { moveMeterToBin, purgeMeters } from "./binThunks";

let phone;
let tablet;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedDevices());
});

async function signInAndSync() {
  await setUpAccount(phone);
  await syncInTurn(phone, tablet);
}

test("sends a reading that was saved while signed out", async () => {
  await phone.dispatch(signOutOfAccount());
  await phone.saveRecords({ readings: [buildMarchReading()] });

  await signInAndSync();

  expect(tablet.getIds("readings")).toEqual(["january", "february", "march"]);
});

test("sends a deletion that was pending at sign-out", async () => {
  await phone.removeRecord("readings", "january");
  await phone.dispatch(signOutOfAccount());

  await signInAndSync();

  expect(tablet.getIds("readings")).toEqual(["february"]);
});

test("downloads a meter again that was purged while signed out", async () => {
  await phone.dispatch(signOutOfAccount());
  await phone.dispatch(moveMeterToBin("meter-1"));
  await phone.dispatch(purgeMeters(["meter-1"]));

  await signInAndSync();

  expect(phone.getIds("readings")).toEqual(["january", "february"]);
  expect(tablet.getRecords()).toEqual(phone.getRecords());
});

test("downloads a removed reading again when a push is acknowledged after the sign-out", async () => {
  await phone.saveRecords({ readings: [buildMarchReading()] });
  phone.services.backend.interceptNextRequest(
    "syncPush",
    async (handleRequest) => {
      const response = handleRequest();
      await phone.dispatch(signOutOfAccount());
      await phone.removeRecord("readings", "january");
      return response;
    },
  );
  await phone.runSync();

  await signInAndSync();

  expect(phone.getIds("readings")).toEqual(["january", "february", "march"]);
});
