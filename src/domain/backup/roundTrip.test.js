import * as fc from "fast-check";

import { buildProperty } from "../../../testing/builders";
import { collectText } from "../../../testing/collectText";
import { seriesListArbitrary } from "../../../testing/seriesArbitrary";
import { runTask } from "../tasks";
import version1 from "./fixtures/version1.json";
import { parseBackup } from "./parseBackup";
import { serializeBackup } from "./serializeBackup";

const RUN_OPTIONS = { seed: 4, numRuns: 150 };
const FIXTURE_TEXT = serializeRecords(version1);

function serializeRecords(records) {
  const { settings } = version1;
  return collectText((appendText) =>
    serializeBackup({ records, settings, now: new Date(0) }, appendText),
  );
}

/** Returns the fixture's text with its n-th string, number or boolean replaced. */
function replaceLeaf(leafNumber, replacement) {
  const leaves = [...FIXTURE_TEXT.matchAll(/(?<=":)("[^"]*"|\d+|true)/g)];
  const { 0: leaf, index } = leaves[leafNumber % leaves.length];
  return (
    FIXTURE_TEXT.slice(0, index) +
    replacement +
    FIXTURE_TEXT.slice(index + leaf.length)
  );
}

test("restores every backup unchanged", () => {
  fc.assert(
    fc.property(seriesListArbitrary, (series) => {
      const records = {
        properties: [buildProperty()],
        meters: series.map(({ meter }) => meter),
        readings: series.flatMap(({ readings }) => readings),
        tariffs: [],
        advancePayments: [],
        reminders: [],
      };

      const text = serializeRecords(records);

      expect(runTask(parseBackup(text)).backup.records).toEqual(records);
    }),
    RUN_OPTIONS,
  );
});

test("parses the readings in batches, whatever their notes contain", () => {
  const readings = Array.from({ length: 2500 }, (_, index) => ({
    ...version1.readings[0],
    id: `copy-${index}`,
    note: ',"readings":[\n,\n]}',
  }));
  const text = serializeRecords({ ...version1, readings });
  const parseSpy = jest.spyOn(JSON, "parse");

  const { backup } = runTask(parseBackup(text));
  const lengths = parseSpy.mock.calls.map(([json]) => json.length);
  parseSpy.mockRestore();

  expect(backup.records.readings).toEqual(readings);
  expect(Math.max(...lengths)).toBeLessThan(text.length / 2);
});

test("refuses a backup that is cut off at any length", () => {
  fc.assert(
    fc.property(fc.nat(FIXTURE_TEXT.length - 1), (length) => {
      expect(
        runTask(parseBackup(FIXTURE_TEXT.slice(0, length))),
      ).toHaveProperty("error.code");
    }),
    RUN_OPTIONS,
  );
});

test("refuses a backup in which any field has the wrong type", () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom("null", "[]", "{}", "0.5"),
      (leafNumber, replacement) => {
        expect(
          runTask(parseBackup(replaceLeaf(leafNumber, replacement))),
        ).toHaveProperty("error.code");
      },
    ),
    RUN_OPTIONS,
  );
});
