import { calculateIntervals } from "../readings/intervals";
import { runTask } from "../tasks";
import version1 from "./fixtures/version1.json";
import { parseBackup } from "./parseBackup";

function parseText(text) {
  return runTask(parseBackup(text));
}

function parseFixture(overrides) {
  return parseText(JSON.stringify({ ...version1, ...overrides }));
}

test("opens a version 1 file whole", () => {
  const { format, schemaVersion, createdAt, settings, ...records } = version1;

  expect(parseFixture()).toEqual({ backup: { createdAt, settings, records } });
});

test("keeps the usage of a version 1 file", () => {
  const { meters, readings } = parseFixture().backup.records;

  const intervals = calculateIntervals(meters[0], readings.slice(0, 3));

  expect(intervals.map(({ usage }) => usage.toString())).toEqual([
    "180.5",
    "160",
  ]);
});

test("ignores an entitlement that was added to the file", () => {
  const entitlement = { status: "active" };

  const result = parseFixture({
    entitlement,
    settings: { ...version1.settings, entitlement },
  });

  expect(result).toEqual(parseFixture());
});

test("reports a file that was cut off", () => {
  expect(parseText(JSON.stringify(version1).slice(0, -20))).toEqual({
    error: { code: "truncated" },
  });
});

test.each(["", "date,value", "null", "[]", '{"schemaVersion":1}'])(
  "reports %j as a foreign file",
  (text) => {
    expect(parseText(text)).toEqual({ error: { code: "foreign" } });
  },
);

test("reports a newer schema version before it looks at the content", () => {
  expect(parseFixture({ schemaVersion: 2, meters: null })).toEqual({
    error: { code: "newerVersion" },
  });
});

test.each([{ schemaVersion: "1" }, { settings: null }, { tariffs: null }])(
  "reports %j as damaged",
  (overrides) => {
    expect(parseFixture(overrides)).toEqual({ error: { code: "damaged" } });
  },
);

test.each([
  ["has a numeric value", { id: "new", value: 5 }],
  ["belongs to an unknown meter", { id: "new", meterId: "unknown" }],
  ["repeats the id of a reading", {}],
  ["repeats the id of a tariff", { id: version1.tariffs[0].id }],
])("rejects the file when a reading %s", (_description, overrides) => {
  const readings = [
    ...version1.readings,
    { ...version1.readings[0], ...overrides },
  ];

  expect(parseFixture({ readings })).toEqual({
    error: { code: "invalidRecords", count: 1 },
  });
});
