import { createImportRecords } from "../src/domain/csv/importing/importRecords";
import { planImport } from "../src/domain/csv/importing/planImport";
import { suggestTargets } from "../src/domain/csv/importing/suggestTargets";
import {
  analyzeCsv,
  parseReadingsCsv,
} from "../src/domain/csv/parseReadingsCsv";
import { calculateIntervals } from "../src/domain/readings/intervals";
import { runTask } from "../src/domain/tasks";
import { groupByMeterId } from "../src/redux/groupByMeterId";

const OPTIONS = { language: "en", now: new Date("2025-06-01T00:00:00Z") };

export function parseLines(lines, options) {
  return parseReadingsCsv(lines.join("\n"), { ...OPTIONS, ...options });
}

/** Returns the lines of a file with one of `cells` per day, from 1 January 2025 on line 2. */
export function buildDailyLines(label, cells) {
  const formatDate = (index) => `2025-01-${String(index + 1).padStart(2, "0")}`;
  return [
    `Date;${label}`,
    ...cells.map((cell, index) => `${formatDate(index)};${cell}`),
  ];
}

/**
 * Runs a whole import against the `stored` records. `targetOverrides` maps a
 * series index to changes of its suggested target.
 */
export function importLines(
  lines,
  { stored = {}, targetOverrides = {}, fileTitle = "Log" } = {},
) {
  const { properties = [], meters = [], readings = [] } = stored;
  const context = {
    properties,
    meters,
    readingsByMeterId: Object.fromEntries(groupByMeterId(readings)),
  };
  const { series = [] } = runTask(analyzeCsv(lines.join("\n"), OPTIONS));
  const targets = suggestTargets(series, context, fileTitle).map(
    (target, index) => ({
      ...target,
      ...targetOverrides[index],
      newMeter: { ...target.newMeter, ...targetOverrides[index]?.newMeter },
    }),
  );
  const plan = runTask(planImport(series, targets, context));

  let idCount = 0;
  const createId = () => `imported-${(idCount += 1)}`;
  const records = runTask(
    createImportRecords(plan, { createId, sortIndex: 0, now: OPTIONS.now }),
  );
  return { targets, plan, records };
}

export function listValues(readings) {
  return readings.map(({ value }) => value);
}

/** Returns the usage of each interval of the first meter in `records`. */
export function listUsage({ meters: [meter], readings }) {
  const meterReadings = readings.filter(({ meterId }) => meterId === meter.id);
  return calculateIntervals(meter, meterReadings).map(({ usage }) =>
    usage.toString(),
  );
}
