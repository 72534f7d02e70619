import { runTask } from "../src/domain/tasks";
import { createDocumentLocale } from "../src/features/reports/documents/documentLocale";
import { buildMeter, buildReading, buildTariff } from "./builders";

/** Returns a meter with the readings `start` and `end`, which bound the year 2025. */
export function buildYearSource({ meter, start, end, tariff }) {
  return {
    meter: buildMeter(meter),
    readings: [
      buildReading({ takenAt: "2025-01-01", ...start }),
      buildReading({ takenAt: "2026-01-01", ...end }),
    ],
    tariffs: tariff ? [buildTariff(tariff)] : [],
  };
}

/** Runs the task of `buildDocument` for the year 2025. */
export function runDocumentTask(
  buildDocument,
  input,
  { language = "en", regionCode = "DE" } = {},
) {
  const defaults = {
    dates: { firstDate: "2025-01-01", lastDate: "2025-12-31" },
    now: new Date("2026-01-15"),
  };
  return runTask(
    buildDocument(
      { ...defaults, ...input },
      createDocumentLocale({ language, regionCode }),
    ),
  );
}

/** Returns the text of the document's body, with single spaces. */
export function getDocumentText({ html }) {
  return html
    .slice(html.indexOf("<body"))
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ");
}
