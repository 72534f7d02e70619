import { buildMeter } from "../../testing/builders";
import {
  buildMarchReading,
  createSyncedDevices,
  dropResponse,
  syncInTurn,
} from "../../testing/syncDevices";
import { moveMeterToBin, purgeMeters } from "./binThunks";
import { deleteProperty } from "./propertyThunks";
import { selectProperties } from "./recordSelectors";
import { selectKeptMeters } from "./syncSelectors";

async function deleteMeterPermanently(device) {
  await device.dispatch(moveMeterToBin("meter-1"));
  await device.dispatch(purgeMeters(["meter-1"]));
}

test("keeps the later edit when the earlier one is sent last", async () => {
  const { phone, tablet } = await createSyncedDevices();
  phone.services.clock.setNow("2025-06-03T00:00:00Z");
  await phone.editRecord("meters", "meter-1", { name: "Later" });
  tablet.services.clock.setNow("2025-06-02T00:00:00Z");
  await tablet.editRecord("meters", "meter-1", { name: "Earlier" });

  await syncInTurn(phone, tablet);

  expect(tablet.getRecord("meters", "meter-1").name).toBe("Later");
});

test("keeps the server's version when both edits have the same time", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.editRecord("meters", "meter-1", { name: "Sent first" });
  await tablet.editRecord("meters", "meter-1", { name: "Sent second" });

  await syncInTurn(phone, tablet);

  expect(tablet.getRecord("meters", "meter-1").name).toBe("Sent first");
});

test("applies an edit from a device whose clock is behind", async () => {
  const { phone, tablet } = await createSyncedDevices();
  tablet.services.clock.setNow("2020-01-01T00:00:00Z");
  await tablet.editRecord("meters", "meter-1", { name: "Cellar" });

  await syncInTurn(tablet, phone);

  expect(phone.getRecord("meters", "meter-1").name).toBe("Cellar");
});

test("deletes a reading on the other device", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.removeRecord("readings", "january");

  await syncInTurn(phone, tablet);

  expect(tablet.getIds("readings")).toEqual(["february"]);
});

test("moves a reading that a restore has assigned to another meter", async () => {
  const { phone, tablet } = await createSyncedDevices();
  const reading = phone.getRecord("readings", "january");
  await phone.removeRecord("readings", "january");
  await phone.saveRecords({
    meters: [buildMeter({ id: "meter-2" })],
    readings: [{ ...reading, meterId: "meter-2" }],
  });

  await syncInTurn(phone, tablet);

  expect(tablet.getRecords().readings).toMatchObject([
    { id: "february", meterId: "meter-1" },
    { id: "january", meterId: "meter-2" },
  ]);
});

test("keeps a re-created reading whose tombstone was sent without a response", async () => {
  const { phone, tablet } = await createSyncedDevices();
  const reading = phone.getRecord("readings", "january");
  await phone.removeRecord("readings", "january");
  phone.services.backend.interceptNextRequest("syncPush", dropResponse);
  await phone.runSync();
  await phone.saveRecords({ readings: [reading] });

  await syncInTurn(phone, tablet);

  expect(tablet.getIds("readings")).toEqual(["january", "february"]);
});

test("deletes a meter and its readings on a device without changes", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await deleteMeterPermanently(phone);

  await syncInTurn(phone, tablet);

  expect(tablet.getRecords()).toMatchObject({ meters: [], readings: [] });
});

describe("a meter that one device deletes while another adds a reading", () => {
  async function createConflict() {
    const { phone, tablet } = await createSyncedDevices();
    await tablet.saveRecords({ readings: [buildMarchReading()] });
    phone.services.clock.setNow("2025-06-05T00:00:00Z");
    await deleteMeterPermanently(phone);
    return { deletingDevice: phone, editingDevice: tablet };
  }

  test("returns with all readings if the deletion is sent first", async () => {
    const { deletingDevice, editingDevice } = await createConflict();

    await syncInTurn(deletingDevice, editingDevice, deletingDevice);

    expect(deletingDevice.getIds("readings")).toEqual([
      "january",
      "february",
      "march",
    ]);
    expect(editingDevice.readState(selectKeptMeters)).toMatchObject([
      { id: "meter-1" },
    ]);
  });

  test("returns with all readings if the reading is sent first", async () => {
    const { deletingDevice, editingDevice } = await createConflict();

    await syncInTurn(editingDevice, deletingDevice);

    expect(deletingDevice.getIds("readings")).toEqual([
      "january",
      "february",
      "march",
    ]);
    expect(deletingDevice.readState(selectKeptMeters)).toMatchObject([
      { id: "meter-1" },
    ]);
  });
});

test("restores a deleted property to which another device has added a meter", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.dispatch(deleteProperty("property-1"));
  await tablet.saveRecords({ meters: [buildMeter({ id: "meter-2" })] });

  await syncInTurn(phone, tablet, phone);

  expect(phone.readState(selectProperties)).toMatchObject([
    { id: "property-1" },
  ]);
});

test("restores a purged property to which another device has added a meter", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await deleteMeterPermanently(phone);
  await phone.dispatch(deleteProperty("property-1"));
  await phone.runSync();
  expect(phone.getIds("properties")).toEqual([]);
  await tablet.saveRecords({ meters: [buildMeter({ id: "meter-2" })] });

  await syncInTurn(tablet, phone);

  expect(phone.readState(selectProperties)).toMatchObject([
    { id: "property-1" },
  ]);
});
