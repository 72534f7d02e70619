import {
  buildMeter,
  buildProperty,
  buildReading,
  buildReminder,
  buildTariff,
} from "../../testing/builders";
import { recordsChanged } from "./recordActions";
import {
  selectActiveMeters,
  selectAllRecords,
  selectBinnedMeters,
  selectMeter,
  selectMeterRecords,
  selectProperties,
  selectTariffs,
} from "./recordSelectors";
import { rootReducer } from "./rootReducer";

function upsertRecords(upserts, state) {
  return rootReducer(state, recordsChanged({ upserts }));
}

function getIds(records) {
  return records.map((record) => record.id);
}

test("lists a deleted property only while it has an active meter", () => {
  const deletedAt = "2025-03-01T00:00:00.000Z";
  const state = upsertRecords({
    properties: [
      buildProperty({ id: "loft", deletedAt }),
      buildProperty({ id: "barn", deletedAt }),
    ],
    meters: [
      buildMeter({ id: "gas", propertyId: "loft" }),
      buildMeter({ id: "oil", propertyId: "barn", deletedAt }),
    ],
  });

  expect(getIds(selectProperties(state))).toEqual(["loft"]);
});

test("lists the meters outside the bin by sortIndex", () => {
  const state = upsertRecords({
    meters: [
      buildMeter({ id: "gas", sortIndex: 10 }),
      buildMeter({
        id: "oil",
        sortIndex: 0,
        deletedAt: "2025-03-01T00:00:00.000Z",
      }),
      buildMeter({ id: "water", sortIndex: 2 }),
    ],
  });

  expect(getIds(selectActiveMeters(state))).toEqual(["water", "gas"]);
});

test("lists the most recently deleted meter first in the bin", () => {
  const state = upsertRecords({
    meters: [
      buildMeter({ id: "gas", deletedAt: "2025-02-01T00:00:00.000Z" }),
      buildMeter({ id: "oil", deletedAt: "2025-03-01T00:00:00.000Z" }),
      buildMeter({ id: "water" }),
    ],
  });

  expect(getIds(selectBinnedMeters(state))).toEqual(["oil", "gas"]);
});

test("lists one meter's tariffs by validFrom", () => {
  const state = upsertRecords({
    tariffs: [
      buildTariff({ id: "july", validFrom: "2025-07-01" }),
      buildTariff({ id: "other", meterId: "water" }),
      buildTariff({ id: "march", validFrom: "2025-03-01" }),
    ],
  });

  expect(getIds(selectTariffs(state, "meter-1"))).toEqual(["march", "july"]);
});

test("keeps the identity of a tariff list when a reading is saved", () => {
  const state = upsertRecords({ tariffs: [buildTariff()] });
  const tariffs = selectTariffs(state, "meter-1");

  const nextState = upsertRecords({ readings: [buildReading()] }, state);

  expect(selectTariffs(nextState, "meter-1")).toBe(tariffs);
});

test("keeps the identity of a tariff list when another meter's tariff is saved", () => {
  const state = upsertRecords({ tariffs: [buildTariff()] });
  const tariffs = selectTariffs(state, "meter-1");

  const nextState = upsertRecords(
    { tariffs: [buildTariff({ id: "other", meterId: "water" })] },
    state,
  );

  expect(selectTariffs(nextState, "meter-1")).toBe(tariffs);
});

test("excludes a reminder for all meters from one meter's records", () => {
  const state = upsertRecords({
    meters: [buildMeter()],
    reminders: [
      buildReminder({ id: "own", meterId: "meter-1" }),
      buildReminder({ id: "shared" }),
    ],
  });

  expect(getIds(selectMeterRecords(state, [buildMeter()]).reminders)).toEqual([
    "own",
  ]);
});

test("includes a binned meter and its readings in all records", () => {
  const state = upsertRecords({
    meters: [buildMeter({ deletedAt: "2025-03-01T00:00:00.000Z" })],
    readings: [buildReading({ id: "january" })],
  });

  expect(selectAllRecords(state)).toMatchObject({
    meters: [{ id: "meter-1" }],
    readings: [{ id: "january" }],
  });
});

test("finds no meter under the name of an inherited property", () => {
  expect(selectMeter(upsertRecords({}), "constructor")).toBeUndefined();
});
