import {
  CONSTANT_SHARE,
  HEATING_SHARE,
} from "../../../domain/usage/seasonalWeight";
import { listYearShareLines } from "./seasonLines";

// The steps that explain `basis`, a result of `describeProjection`.

function explainMeasuredUsage(
  { range, usage },
  { translateKey, formatPreciseQuantity, formatTimeRange },
) {
  return {
    label: translateKey("measured", { dates: formatTimeRange(range) }),
    result: formatPreciseQuantity(usage),
  };
}

function listYearlyUsageLines({ window, lastBill, yearlyUsage }, formatters) {
  if (window.yearShare.equals(1)) return [];

  const { translateKey, formatPreciseQuantity, formatShare } = formatters;
  const windowUsage = formatPreciseQuantity(window.usage);
  return [
    ...listYearShareLines(window, formatters),
    {
      label: translateKey(
        lastBill ? "seasonal.withLastBill" : "seasonal.wholeYear",
      ),
      formula: lastBill
        ? `${windowUsage} + ${formatPreciseQuantity(lastBill.usage)} × ${formatShare(lastBill.yearShare)}`
        : `${windowUsage} ÷ ${formatShare(window.yearShare)}`,
      result: formatPreciseQuantity(yearlyUsage),
    },
  ];
}

function explainSeasonalBasis(basis, formatters) {
  const { translateKey, formatShare } = formatters;
  return {
    title: translateKey("seasonal.title"),
    note: translateKey("seasonal.note", {
      heatingShare: formatShare(HEATING_SHARE),
      constantShare: formatShare(CONSTANT_SHARE),
    }),
    lines: [
      explainMeasuredUsage(basis.window, formatters),
      ...listYearlyUsageLines(basis, formatters),
    ],
  };
}

function explainLinearBasis({ window, dailyUsage }, formatters) {
  const { translateKey, formatDays, formatPreciseQuantity, formatTimeRange } =
    formatters;
  return {
    title: translateKey("linear.title"),
    lines: [
      {
        label: translateKey("measured", {
          dates: formatTimeRange(window.range),
        }),
        formula: `${formatPreciseQuantity(window.usage)} ÷ ${formatDays(window.dayCount)}`,
        result: translateKey("perDay", {
          quantity: formatPreciseQuantity(dailyUsage),
        }),
      },
    ],
  };
}

function explainPreviousYearBasis({ window }, formatters) {
  return {
    title: formatters.translateKey("previousYear.title"),
    note: formatters.translateKey("previousYear.note"),
    lines: [explainMeasuredUsage(window, formatters)],
  };
}

function explainBasis(basis, formatters) {
  if (basis.method === "seasonal")
    return explainSeasonalBasis(basis, formatters);
  if (basis.method === "linear") return explainLinearBasis(basis, formatters);
  return explainPreviousYearBasis(basis, formatters);
}

/** `partName` is "earlier" or "later". */
function listEstimateLines(basis, partName, formatters) {
  const part = basis[partName];
  if (!part) return [];

  const {
    translateKey,
    formatDays,
    formatPreciseQuantity,
    formatShare,
    formatTimeRange,
  } = formatters;
  const line = {
    label: translateKey(partName, { dates: formatTimeRange(part.range) }),
    result: formatPreciseQuantity(part.usage),
  };
  if (basis.method === "seasonal") {
    const formula = `${formatPreciseQuantity(basis.yearlyUsage)} × ${formatShare(part.yearShare)}`;
    return [...listYearShareLines(part, formatters), { ...line, formula }];
  }
  if (basis.method === "linear") {
    return [
      {
        ...line,
        formula: `${formatPreciseQuantity(basis.dailyUsage)} × ${formatDays(part.dayCount)}`,
      },
    ];
  }
  return [line];
}

function explainPeriodUsage(basis, formatters) {
  const { translateKey, formatOperand, formatPreciseQuantity } = formatters;
  const { earlier, measured, later } = basis;
  const terms = [earlier, measured, later]
    .filter(Boolean)
    .map(({ usage }) => formatOperand(usage));

  return {
    title: translateKey("period.title"),
    lines: [
      ...listEstimateLines(basis, "earlier", formatters),
      measured && explainMeasuredUsage(measured, formatters),
      ...listEstimateLines(basis, "later", formatters),
      terms.length > 1 && {
        label: translateKey("period.total"),
        formula: terms.join(" + "),
        result: formatPreciseQuantity(basis.usage),
      },
      basis.method === "seasonal" && {
        label: translateKey("period.straightLine", {
          quantity: formatPreciseQuantity(basis.dailyUsage),
        }),
        result: formatPreciseQuantity(basis.straightLineUsage),
      },
    ].filter(Boolean),
  };
}

export function listUsageSteps(basis, formatters) {
  return [
    explainBasis(basis, formatters),
    explainPeriodUsage(basis, formatters),
  ];
}
