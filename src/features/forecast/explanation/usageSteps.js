import {
  CONSTANT_SHARE,
  DAYS_PER_YEAR,
  HEATING_SHARE,
} from "../../../domain/usage/seasonalWeight";

// The steps that explain `basis`, a result of `describeProjection`.

function explainYearShare(
  { range, degreeDayShare, dayCount, yearShare },
  formatters,
) {
  const { translate, formatDays, formatShare, formatTimeRange } = formatters;
  const heatingTerm = `${formatShare(HEATING_SHARE)} × ${formatShare(degreeDayShare)}`;
  const constantTerm = `${formatShare(CONSTANT_SHARE)} × ${formatDays(dayCount)} ÷ ${DAYS_PER_YEAR}`;
  return {
    label: translate("yearShare", { dates: formatTimeRange(range) }),
    formula: `${heatingTerm} + ${constantTerm}`,
    result: formatShare(yearShare),
  };
}

function formatDegreeDayTable(shares, { formatDatePattern, formatPercent }) {
  return shares
    .map((share, monthIndex) => {
      const monthName = formatDatePattern(new Date(2000, monthIndex), "LLL");
      return `${monthName}\u00A0${formatPercent(share.times(100), { maxDecimals: 2 })}`;
    })
    .join(", ");
}

function explainSeasonalBasis(
  { window, lastBill, yearlyUsage, monthlyDegreeDayShares },
  formatters,
) {
  const { translate, formatPreciseQuantity, formatShare } = formatters;
  const windowUsage = formatPreciseQuantity(window.usage);

  return {
    title: translate("seasonal.title"),
    note: translate("seasonal.note", {
      heatingShare: formatShare(HEATING_SHARE),
      constantShare: formatShare(CONSTANT_SHARE),
      table: formatDegreeDayTable(monthlyDegreeDayShares, formatters),
    }),
    lines: [
      explainYearShare(window, formatters),
      {
        label: translate(
          lastBill ? "seasonal.withLastBill" : "seasonal.wholeYear",
        ),
        formula: lastBill
          ? `${windowUsage} + ${formatPreciseQuantity(lastBill.usage)} × ${formatShare(lastBill.yearShare)}`
          : `${windowUsage} ÷ ${formatShare(window.yearShare)}`,
        result: formatPreciseQuantity(yearlyUsage),
      },
    ],
  };
}

function explainLinearBasis({ window, dailyUsage }, formatters) {
  const { translate, formatDays, formatPreciseQuantity, formatTimeRange } =
    formatters;
  return {
    title: translate("linear.title"),
    lines: [
      {
        label: translate("measured", { dates: formatTimeRange(window.range) }),
        formula: `${formatPreciseQuantity(window.usage)} ÷ ${formatDays(window.dayCount)}`,
        result: translate("perDay", {
          quantity: formatPreciseQuantity(dailyUsage),
        }),
      },
    ],
  };
}

function explainPreviousYearBasis(
  { window },
  { translate, formatPreciseQuantity, formatTimeRange },
) {
  return {
    title: translate("previousYear.title"),
    note: translate("previousYear.note"),
    lines: [
      {
        label: translate("measured", { dates: formatTimeRange(window.range) }),
        result: formatPreciseQuantity(window.usage),
      },
    ],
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
    translate,
    formatDays,
    formatPreciseQuantity,
    formatShare,
    formatTimeRange,
  } = formatters;
  const line = {
    label: translate(partName, { dates: formatTimeRange(part.range) }),
    result: formatPreciseQuantity(part.usage),
  };
  if (basis.method === "seasonal") {
    const formula = `${formatPreciseQuantity(basis.yearlyUsage)} × ${formatShare(part.yearShare)}`;
    return [explainYearShare(part, formatters), { ...line, formula }];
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
  const { translate, formatOperand, formatPreciseQuantity, formatTimeRange } =
    formatters;
  const { earlier, measured, later } = basis;
  const terms = [earlier, measured, later]
    .filter(Boolean)
    .map(({ usage }) => formatOperand(usage));

  return {
    title: translate("period.title"),
    lines: [
      ...listEstimateLines(basis, "earlier", formatters),
      measured && {
        label: translate("measured", {
          dates: formatTimeRange(measured.range),
        }),
        result: formatPreciseQuantity(measured.usage),
      },
      ...listEstimateLines(basis, "later", formatters),
      terms.length > 1 && {
        label: translate("period.total"),
        formula: terms.join(" + "),
        result: formatPreciseQuantity(basis.usage),
      },
      basis.method === "seasonal" && {
        label: translate("period.straightLine", {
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
