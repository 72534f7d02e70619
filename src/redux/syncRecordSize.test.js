import { buildMeter, buildReading } from "../../testing/builders";
import {
  buildMarchReading,
  createSyncedDevices,
  syncInTurn,
} from "../../testing/syncDevices";
import {
  MAX_METER_NUMBER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from "../domain/meters/limits";
import { selectSyncStatus } from "./syncSelectors";

const UUID = "3f2b8c1e-5d4a-4b6f-9e7d-1a2b3c4d5e6f";
// JSON needs 6 bytes for a control character, more than for any other.
const WIDEST_CHARACTER = "\u0001";

let phone;
let tablet;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedDevices());
});

test("syncs a reading with the longest note and a replacement of both registers", async () => {
  const value = "999999999.999";
  const transition = {
    kind: "replacement",
    oldFinalValue: value,
    newInitialValue: value,
    oldNumber: WIDEST_CHARACTER.repeat(MAX_METER_NUMBER_LENGTH),
    newNumber: WIDEST_CHARACTER.repeat(MAX_METER_NUMBER_LENGTH),
  };
  const reading = buildReading({
    id: UUID,
    value,
    nightValue: value,
    note: WIDEST_CHARACTER.repeat(MAX_NOTE_LENGTH),
    transition,
    nightTransition: transition,
  });
  await phone.saveRecords({ readings: [reading] });

  await syncInTurn(phone, tablet);

  expect(tablet.getIds("readings")).toContain(UUID);
});

test("syncs a meter with the longest texts and 40 earlier gas factors", async () => {
  const factors = {
    calorificValue: "39.123",
    correctionFactor: "1.02264",
    calorificUnit: "MJ",
  };
  const meter = buildMeter({
    id: UUID,
    type: "gas",
    unit: "m3",
    name: "€".repeat(MAX_NAME_LENGTH),
    number: "€".repeat(MAX_METER_NUMBER_LENGTH),
    ...factors,
    previousGasFactors: Array(40).fill({
      validUntil: "2025-01-01",
      ...factors,
    }),
  });
  await phone.saveRecords({ meters: [meter] });

  await syncInTurn(phone, tablet);

  expect(tablet.getIds("meters")).toContain(UUID);
});

test("sends the other records when one is too large", async () => {
  await phone.editRecord("readings", "january", { note: "x".repeat(9000) });
  await phone.saveRecords({ readings: [buildMarchReading()] });

  await syncInTurn(phone, tablet);

  expect(phone.readState(selectSyncStatus).errorCode).toBe("recordTooLarge");
  expect(tablet.getIds("readings")).toContain("march");
});
