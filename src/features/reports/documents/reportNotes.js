import { createNotes } from "./sections";

/** Explains how the figures of `periods`, results of `summarizeMeterPeriod`, came about. */
export function createReportNotes(periods, { t }) {
  const summaries = periods.map(({ summary }) => summary).filter(Boolean);
  const hasCostError = (code) =>
    summaries.some(({ costError }) => costError === code);
  const hasCost = summaries.some(({ cost }) => cost);

  return createNotes(t("reports.notes.title"), [
    t("reports.notes.source"),
    summaries.length > 0 && t("reports.notes.interpolation"),
    periods.some(
      ({ summary, start, end }) =>
        summary && !(start.isInterpolated && end.isInterpolated),
    ) && t("reports.notes.readingTime"),
    periods.some(({ start, end }) =>
      [...start.values, ...end.values].includes(null),
    ) && t("reports.notes.unknownValue"),
    hasCost && t("reports.notes.estimate"),
    hasCost && hasCostError("noTariff") && t("reports.notes.noTariff"),
    summaries.some(({ cost }) => cost?.isPriceAssumed) &&
      t("reports.notes.assumedPrice"),
    hasCostError("mixedCurrencies") && t("reports.notes.mixedCurrencies"),
    hasCostError("noGasFactors") && t("reports.notes.noGasFactors"),
  ]);
}
