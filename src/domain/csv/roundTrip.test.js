import * as fc from "fast-check";

import { collectText } from "../../../testing/collectText";
import { importLines } from "../../../testing/csvImport";
import { seriesListArbitrary } from "../../../testing/seriesArbitrary";
import { isValidRecord } from "../backup/recordValidation";
import { calculateIntervals } from "../readings/intervals";
import { serializeReadingsCsv } from "./serializeReadingsCsv";

const RUN_OPTIONS = { seed: 4, numRuns: 150 };
const TIMESTAMPS = {
  createdAt: "2025-06-01T00:00:00.000Z",
  updatedAt: "2025-06-01T00:00:00.000Z",
};

const exportArbitrary = fc
  .tuple(seriesListArbitrary, fc.constantFrom("en", "de"))
  .map(([series, language]) => ({
    series,
    text: collectText((appendText) =>
      serializeReadingsCsv(series, { language }, appendText),
    ),
  }));

const editArbitrary = fc.record({
  offset: fc.nat(),
  deletedCount: fc.nat(6),
  insertion: fc.constantFrom("", ...'",;\n.9-e'),
});

const damagedTextArbitrary = fc
  .tuple(exportArbitrary, fc.array(editArbitrary))
  .map(([{ text }, edits]) =>
    edits.reduce((edited, { offset, deletedCount, insertion }) => {
      const index = offset % edited.length;
      return (
        edited.slice(0, index) + insertion + edited.slice(index + deletedCount)
      );
    }, text),
  );

const randomLogArbitrary = fc
  .array(fc.tuple(fc.integer({ min: 10, max: 28 }), fc.nat(9999)), {
    maxLength: 15,
  })
  .map((rows) => [
    "date,value",
    ...rows.map(([day, value]) => `2025-01-${day},${value}`),
  ]);

function toSeries({ properties, meters, readings }) {
  return meters.map((meter) => ({
    meter,
    propertyName: properties.find(({ id }) => id === meter.propertyId).name,
    readings: readings.filter(({ meterId }) => meterId === meter.id),
  }));
}

function pickExportedFields({ meter, propertyName, readings }) {
  const {
    id,
    propertyId,
    qrToken,
    sortIndex,
    createdAt,
    updatedAt,
    ...meterFields
  } = meter;
  return JSON.parse(
    JSON.stringify({
      meter: meterFields,
      propertyName,
      readings: readings.map(
        ({ id, meterId, source, createdAt, updatedAt, ...fields }) => fields,
      ),
    }),
  );
}

function countContradictions({ meter, readings }) {
  return calculateIntervals(meter, readings).filter(
    ({ needsReview }) => needsReview,
  ).length;
}

test.each(["UTC", "Europe/Berlin", "America/St_Johns"])(
  "imports every export unchanged in %s",
  (timeZone) => {
    setTimeZone(timeZone);

    fc.assert(
      fc.property(exportArbitrary, ({ series, text }) => {
        expect(toSeries(importLines([text]).records)).toMatchObject(
          series.map(pickExportedFields),
        );
      }),
      RUN_OPTIONS,
    );
  },
);

test("adds nothing when an export is imported into the data that it came from", () => {
  fc.assert(
    fc.property(exportArbitrary, ({ series, text }) => {
      const stored = {
        meters: series.map(({ meter }) => meter),
        readings: series.flatMap(({ readings }) => readings),
      };

      expect(importLines([text], { stored }).plan.readingCount).toBe(0);
    }),
    RUN_OPTIONS,
  );
});

test("adds nothing when an export is imported a second time", () => {
  fc.assert(
    fc.property(exportArbitrary, ({ text }) => {
      const stored = importLines([text]).records;

      expect(importLines([text], { stored }).plan.readingCount).toBe(0);
    }),
    RUN_OPTIONS,
  );
});

test("adds nothing when a log with contradictions is imported a second time", () => {
  fc.assert(
    fc.property(randomLogArbitrary, (lines) => {
      const stored = importLines(lines).records;

      expect(importLines(lines, { stored }).plan.readingCount).toBe(0);
    }),
    RUN_OPTIONS,
  );
});

test("creates only valid records from a damaged file", () => {
  fc.assert(
    fc.property(damagedTextArbitrary, (text) => {
      const invalidRecords = Object.entries(
        importLines([text]).records,
      ).flatMap(([recordType, records]) =>
        records.filter(
          (record) => !isValidRecord(recordType, { ...record, ...TIMESTAMPS }),
        ),
      );

      expect(invalidRecords).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test("imports no contradicting readings from a damaged file", () => {
  fc.assert(
    fc.property(damagedTextArbitrary, (text) => {
      expect(
        toSeries(importLines([text]).records).filter(countContradictions),
      ).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test("never contradicts the stored readings of a meter", () => {
  fc.assert(
    fc.property(
      randomLogArbitrary,
      randomLogArbitrary,
      (firstLines, secondLines) => {
        const stored = importLines(firstLines).records;
        const [meter] = stored.meters;
        fc.pre(meter !== undefined);

        const targetOverrides = { 0: { kind: "existing", meterId: meter.id } };
        const added = importLines(secondLines, { stored, targetOverrides })
          .records.readings;
        const readings = [...stored.readings, ...added].sort((left, right) =>
          left.takenAt.localeCompare(right.takenAt),
        );

        expect(countContradictions({ meter, readings })).toBe(0);
      },
    ),
    RUN_OPTIONS,
  );
});
