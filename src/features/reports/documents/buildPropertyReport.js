import { buildFileName } from "../../../domain/fileNames";
import { html } from "../../../domain/reports/html";
import { summarizeMeterPeriod } from "../../../domain/reports/meterPeriod";
import { mapItems } from "../../../domain/tasks";
import {
  createMeterRows,
  createPropertyTable,
  listPropertyColumns,
} from "./propertyTable";
import { renderDocument } from "./renderDocument";
import { createReportNotes } from "./reportNotes";
import { createBlock, createParagraph, createTitle } from "./sections";

const SIGNATURES_HEIGHT = 90;

function createSignatures({ t }) {
  const lines = ["placeAndDate", "tenant", "landlord"].map(
    (name) =>
      html`<small class="signature">${t(`reports.signatures.${name}`)}</small>`,
  );
  return createBlock(SIGNATURES_HEIGHT, html`<div class="row">${lines}</div>`);
}

/**
 * A task that returns the start value, end value, usage and cost of each meter of
 * a property. Each of `meterSources` is `{ meter, readings, tariffs }`.
 */
export function* buildPropertyReport(
  { property, meterSources, dates, hasSignatures, now },
  locale,
) {
  const { t, formatDate, formatDateRange } = locale;
  const columns = listPropertyColumns(locale);
  const results = yield* mapItems(meterSources, (source) => {
    const period = summarizeMeterPeriod(source, dates);
    return {
      period,
      rows: createMeterRows(columns, source.meter, period, locale),
    };
  });
  const periods = results.map(({ period }) => period).filter(Boolean);
  const meterRows = results.flatMap(({ rows }) => rows);

  const reportName = t("reports.document.propertyReport");
  const subtitle = `${formatDateRange(dates.firstDate, dates.lastDate)} · ${t("reports.document.createdOn")} ${formatDate(now)}`;
  return renderDocument(
    {
      title: `${reportName} · ${property.name}`,
      fileName: buildFileName(
        [reportName, property.name, dates.firstDate, dates.lastDate],
        "pdf",
      ),
      sections: [
        createTitle(property.name, subtitle),
        periods.some(({ isPartial }) => isPartial) &&
          createParagraph(t("reports.document.partialProperty")),
        createPropertyTable(columns, meterRows, periods, locale),
        createReportNotes(periods, locale),
        hasSignatures && createSignatures(locale),
      ].filter(Boolean),
    },
    locale,
  );
}
