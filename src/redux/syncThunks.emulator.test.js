import { subDays } from "date-fns/subDays";

import {
  accessAsServer,
  createEmulatorDevice,
  createUniqueLogin,
  readDocument,
  readStoredRecords,
} from "../../testing/emulators";
import {
  buildHousehold,
  buildMarchReading,
  dropResponse,
  shareRecords,
  syncInTurn,
} from "../../testing/syncDevices";
import { restoreBackup } from "./backupThunks";
import { restoreMeter } from "./binThunks";
import { selectActiveMeters } from "./recordSelectors";
import {
  selectAccountLink,
  selectQuarantine,
  selectSyncPhase,
} from "./syncSelectors";

let phone;
let tablet;

beforeEach(async () => {
  const login = createUniqueLogin();
  phone = await createEmulatorDevice(login);
  tablet = await createEmulatorDevice(login);
  await shareRecords([phone, tablet], buildHousehold());
});

function dropNextPushResponse({ services: { backend } }) {
  const { syncPush } = backend;
  jest
    .spyOn(backend, "syncPush")
    .mockImplementationOnce((data) => dropResponse(() => syncPush(data)));
}

async function syncAtServerTime(device, serverTime) {
  const { backend } = device.services;
  const { syncPull } = backend;
  const spy = jest
    .spyOn(backend, "syncPull")
    .mockImplementation(async (data) => ({
      ...(await syncPull(data)),
      serverTime,
    }));
  await device.runSync();
  spy.mockRestore();
}

/** Overwrites fields of the stored record "january" and gives it a new revision. */
async function tamperWithJanuary(getFields) {
  const { uid, keyId } = phone.readState(selectAccountLink);
  const records = await readStoredRecords(uid, keyId);
  const fields = getFields(
    Object.fromEntries(records.map((record) => [record.id, record])),
  );
  await accessAsServer(async (firestore) => {
    await firestore
      .doc(`users/${uid}/keys/${keyId}/records/january`)
      .update({ ...fields, revision: 100 });
    await firestore.doc(`users/${uid}`).update({ revision: 100 });
  });
}

test("converges after offline edits and deletions on both devices", async () => {
  await phone.saveRecords({ readings: [buildMarchReading()] });
  await phone.removeRecord("readings", "january");
  await tablet.editRecord("readings", "february", { value: "210" });

  await syncInTurn(phone, tablet, phone);

  expect(phone.getRecords().readings).toMatchObject([
    { value: "210" },
    { value: "300" },
  ]);
  expect(tablet.getRecords()).toEqual(phone.getRecords());
});

test("converges when both devices sync at once", async () => {
  await phone.editRecord("readings", "january", { value: "110" });
  await tablet.editRecord("readings", "february", { value: "210" });

  await Promise.all([phone.runSync(), tablet.runSync()]);
  await syncInTurn(phone, tablet);

  expect(phone.getRecords().readings).toMatchObject([
    { value: "110" },
    { value: "210" },
  ]);
  expect(tablet.getRecords()).toEqual(phone.getRecords());
});

test("converges after one device restores a backup", async () => {
  const backup = { records: phone.getRecords(), settings: {} };
  await tablet.removeRecord("readings", "january");
  await tablet.saveRecords({ readings: [buildMarchReading()] });
  await syncInTurn(tablet, phone);
  await phone.dispatch(restoreBackup(backup));

  await syncInTurn(phone, tablet);

  expect(tablet.getIds("readings")).toEqual(["january", "february"]);
  expect(tablet.getRecords()).toEqual(phone.getRecords());
});

test("converges after a lost response", async () => {
  await phone.saveRecords({ readings: [buildMarchReading()] });
  dropNextPushResponse(phone);
  await syncInTurn(phone, tablet);
  await tablet.editRecord("readings", "march", { value: "310" });

  await syncInTurn(tablet, phone);

  expect(phone.getRecord("readings", "march").value).toBe("310");
  expect(phone.readState(selectSyncPhase)).toBe("synced");
});

describe("a meter that has been in the bin for 31 days", () => {
  beforeEach(async () => {
    const deletedAt = subDays(Date.now(), 31).toISOString();
    await phone.editRecord("meters", "meter-1", { deletedAt });
    // Both devices sync as of the day of the deletion.
    for (const device of [phone, tablet])
      await syncAtServerTime(device, deletedAt);
  });

  test("is purged on both devices", async () => {
    await syncInTurn(phone, tablet);

    expect(phone.getRecords()).toMatchObject({ meters: [], readings: [] });
    expect(tablet.getRecords()).toMatchObject({ meters: [], readings: [] });
  });

  test("is not purged by a stale device after another device has restored it", async () => {
    await tablet.dispatch(restoreMeter("meter-1"));

    await syncInTurn(tablet, phone, tablet);

    expect(phone.readState(selectActiveMeters)).toHaveLength(1);
    expect(tablet.getIds("readings")).toEqual(["january", "february"]);
  });
});

test("stores no meter name, value or note", async () => {
  await phone.editRecord("readings", "january", {
    value: "48213.6",
    note: "Behind the boiler",
  });
  await phone.runSync();

  const { uid, keyId } = phone.readState(selectAccountLink);
  const records = await readStoredRecords(uid, keyId);
  const decodedCiphertexts = records.map(({ ciphertext }) => atob(ciphertext));
  const storedText = JSON.stringify([
    await readDocument(`users/${uid}`),
    records,
    decodedCiphertexts,
  ]);

  expect(records).toHaveLength(4);
  expect(storedText).not.toMatch(
    /Electricity|Garden flat|48213\.6|Behind the boiler/,
  );
});

test.each([
  [
    "another record's ciphertext",
    ({ february }) => ({ ciphertext: february.ciphertext }),
  ],
  [
    "an altered ciphertext",
    ({ january }) => ({
      ciphertext: `${january.ciphertext.slice(0, -8)}AAAAAAAA`,
    }),
  ],
  ["an altered updatedAt", () => ({ updatedAt: "2099-01-01T00:00:00.000Z" })],
])(
  "quarantines a record with %s and keeps the local reading",
  async (description, getFields) => {
    await tamperWithJanuary(getFields);

    await tablet.runSync();

    expect(tablet.readState(selectQuarantine)).toMatchObject([
      { id: "january" },
    ]);
    expect(tablet.getRecords().readings).toMatchObject([
      { value: "100" },
      { value: "200" },
    ]);
  },
);
