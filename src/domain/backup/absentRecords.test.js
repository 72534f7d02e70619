import {
  buildMeter,
  buildReading,
  buildTariff,
} from "../../../testing/builders";
import { RECORD_TYPES } from "../recordTypes";
import { runTask } from "../tasks";
import { findAbsentRecords } from "./absentRecords";

const NO_RECORDS = Object.fromEntries(RECORD_TYPES.map((type) => [type, []]));

function findRemovals(storedRecords, restoredRecords) {
  return runTask(
    findAbsentRecords(
      { ...NO_RECORDS, ...storedRecords },
      { ...NO_RECORDS, ...restoredRecords },
    ),
  );
}

test("returns only the stored records that the backup lacks", () => {
  const gasMeter = buildMeter({ id: "gas" });
  const waterMeter = buildMeter({ id: "water" });

  const removals = findRemovals(
    { meters: [gasMeter, waterMeter] },
    { meters: [gasMeter] },
  );

  expect(removals.meters).toEqual([waterMeter]);
});

test.each([
  ["readings", buildReading({ meterId: "gas" })],
  ["tariffs", buildTariff({ meterId: "gas" })],
])("returns %s that belong to another meter in the backup", (type, record) => {
  const removals = findRemovals(
    { [type]: [record] },
    { [type]: [{ ...record, meterId: "water" }] },
  );

  expect(removals[type]).toEqual([record]);
});
