import { classifyQuantityLabel } from "./mapping/headerNames";
import { findUnsupportedUnit } from "./mapping/meterKeywords";

/**
 * Returns why the values of `series` may not be readings, or null:
 * `{ code, text?, isLeftOut }`. A series that is left out is imported only if
 * the user chooses a meter for it.
 */
export function findSeriesWarning({ label, meterFields, trend }) {
  if (trend === "fluctuating") return { code: "usageValues", isLeftOut: true };

  const unit = findUnsupportedUnit(meterFields.unit ?? label);
  if (unit) return { code: "unsupportedUnit", text: unit, isLeftOut: true };

  // Some people call a counter "usage", and usage can rise for months in a row.
  return classifyQuantityLabel(label) === "usage"
    ? { code: "usageLabel", text: label, isLeftOut: false }
    : null;
}

export function isLeftOut(series) {
  return findSeriesWarning(series)?.isLeftOut ?? false;
}
