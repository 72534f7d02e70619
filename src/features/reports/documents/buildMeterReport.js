import { buildFileName } from "../../../domain/fileNames";
import {
  summarizeMeterPeriod,
  summarizePeriodMonths,
} from "../../../domain/reports/meterPeriod";
import { scaleProgress } from "../../../domain/tasks";
import { createCostTable } from "./costTable";
import { createMeterOverview } from "./meterOverview";
import { createMonthlyChart } from "./monthlyChart";
import { createMonthsTable } from "./monthsTable";
import { createReadingsTable } from "./readingsTable";
import { renderDocument } from "./renderDocument";
import { createReportNotes } from "./reportNotes";
import { createTitle } from "./sections";

const MONTHS_PROGRESS = 0.1;

function* createUsageSections({ meter, tariffs }, period, locale) {
  if (!period.summary) return [];

  const { cost } = period.summary;
  const months = yield* summarizePeriodMonths(period, tariffs);
  return [
    createMonthlyChart(meter, months, locale),
    createMonthsTable(meter, months, locale),
    cost && createCostTable(meter, cost, locale),
  ].filter(Boolean);
}

/**
 * A task that returns the report of one meter. `source` is `{ meter, property,
 * readings, tariffs, dates, includesNotes, now }`; readings must cover some of `dates`.
 */
export function* buildMeterReport(source, locale) {
  const { meter, dates } = source;
  const period = summarizeMeterPeriod(source, dates);
  const reportName = locale.t("reports.document.meterReport");

  const usageSections = yield* scaleProgress(
    createUsageSections(source, period, locale),
    0,
    MONTHS_PROGRESS,
  );
  const readingsTable = yield* scaleProgress(
    createReadingsTable(source, period, locale),
    MONTHS_PROGRESS,
    1,
  );

  const sections = [
    createTitle(
      meter.name,
      locale.formatDateRange(dates.firstDate, dates.lastDate),
    ),
    ...createMeterOverview(source, period, locale),
    ...usageSections,
    readingsTable,
    createReportNotes([period], locale),
  ];
  return renderDocument(
    {
      title: `${reportName} · ${meter.name}`,
      fileName: buildFileName(
        [reportName, meter.name, dates.firstDate, dates.lastDate],
        "pdf",
      ),
      sections,
    },
    locale,
  );
}
