import * as fc from "fast-check";

import { buildReading } from "../../testing/builders";
import { createMeterRecordReducer } from "./createMeterRecordReducer";
import { recordsChanged } from "./recordActions";

const JANUARY = buildReading({ id: "january", takenAt: "2025-01-01" });
const FEBRUARY = buildReading({ id: "february", takenAt: "2025-02-01" });
const MARCH = buildReading({ id: "march", takenAt: "2025-03-01" });

const reduceReadings = createMeterRecordReducer("readings");

function applyChanges(state, { upserts = [], removals = [] }) {
  return reduceReadings(
    state,
    recordsChanged({
      upserts: { readings: upserts },
      removals: { readings: removals },
    }),
  );
}

function getIds(state) {
  return state["meter-1"].map((reading) => reading.id);
}

test("inserts a back-dated reading between its neighbours", () => {
  const state = applyChanges(
    { "meter-1": [JANUARY, MARCH] },
    { upserts: [FEBRUARY] },
  );

  expect(getIds(state)).toEqual(["january", "february", "march"]);
});

test("moves a reading whose takenAt was edited", () => {
  const edited = buildReading({ id: "january", takenAt: "2025-04-01" });

  const state = applyChanges(
    { "meter-1": [JANUARY, MARCH] },
    { upserts: [edited] },
  );

  expect(getIds(state)).toEqual(["march", "january"]);
});

test("keeps a reading that is both removed and upserted", () => {
  const state = applyChanges(
    { "meter-1": [JANUARY] },
    { upserts: [JANUARY], removals: [JANUARY] },
  );

  expect(getIds(state)).toEqual(["january"]);
});

test("drops the key of a meter whose last reading is removed", () => {
  expect(
    applyChanges({ "meter-1": [JANUARY] }, { removals: [JANUARY] }),
  ).toEqual({});
});

test("keeps the array identity of an unaffected meter", () => {
  const waterReadings = [buildReading({ meterId: "water" })];

  const state = applyChanges({ water: waterReadings }, { upserts: [JANUARY] });

  expect(state.water).toBe(waterReadings);
});

test("orders readings identically whether they arrive together or singly in reverse", () => {
  const days = fc.array(fc.integer({ min: 1, max: 9 }), {
    minLength: 1,
    maxLength: 20,
  });

  const property = fc.property(days, (dayNumbers) => {
    const readings = dayNumbers.map((day, index) =>
      buildReading({ id: `reading-${index}`, takenAt: `2025-01-0${day}` }),
    );
    const singlyInserted = readings.reduceRight(
      (state, reading) => applyChanges(state, { upserts: [reading] }),
      {},
    );

    expect(getIds(singlyInserted)).toEqual(
      getIds(applyChanges({}, { upserts: readings })),
    );
  });

  fc.assert(property, { seed: 1 });
});
