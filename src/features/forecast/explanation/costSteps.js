import { countCalendarDays } from "../../../domain/costs/standingCharge";
import { explainGasEnergy, listChargeLines } from "./chargeLines";
import { toDisplayedCost } from "../moneyDisplay";

// The steps that explain the cost of a bill and its range.

function explainSegmentUsage(
  { measuredUsage, estimatedUsage, usage },
  { translateKey, formatOperand, formatPreciseQuantity },
) {
  return {
    label: translateKey("cost.segmentUsage"),
    formula: `${formatOperand(measuredUsage)} + ${formatOperand(estimatedUsage)}`,
    result: formatPreciseQuantity(usage),
  };
}

function listSegmentLines({ meter, forecast }, segment, formatters) {
  const { translateKey, formatDays, formatMoney, formatTimeRange } = formatters;
  const { currency, summary } = forecast;
  const yearlyCharge = formatMoney(segment.tariff.standingChargeYear, currency);
  const isSplit = summary.cost.segments.length > 1;
  const lines = [
    isSplit && explainSegmentUsage(segment, formatters),
    segment.gasFactors &&
      explainGasEnergy(segment, segment.gasFactors, formatters),
    ...listChargeLines(
      { meter, charges: segment.charges, currency },
      formatters,
    ),
    !segment.standingCharge.isZero() && {
      label: translateKey("charges.standing"),
      formula: isSplit
        ? `${yearlyCharge} × ${formatDays(countCalendarDays(segment.range))} ÷ ${formatDays(countCalendarDays(summary.range))}`
        : undefined,
      result: formatMoney(segment.standingCharge, currency),
    },
  ].filter(Boolean);

  if (!isSplit) return lines;
  return [
    { ...lines[0], heading: formatTimeRange(segment.range) },
    ...lines.slice(1),
  ];
}

export function explainCost(bill, formatters) {
  const { translateKey, formatMoney } = formatters;
  const { currency, segments, standingCharge, total, usageCost } =
    bill.forecast.summary.cost;
  const operator = bill.meter.isFeedIn ? "−" : "+";

  return {
    title: translateKey("cost.title"),
    note: bill.meter.hasNightRegister && translateKey("cost.nightNote"),
    lines: [
      ...segments.flatMap((segment) =>
        listSegmentLines(bill, segment, formatters),
      ),
      {
        heading:
          segments.length > 1 ? translateKey("cost.wholePeriod") : undefined,
        label: translateKey("cost.total"),
        formula: `${formatMoney(usageCost.abs(), currency)} ${operator} ${formatMoney(standingCharge, currency)}`,
        result: formatMoney(toDisplayedCost(bill.meter, total), currency),
      },
    ],
  };
}

function listUsageRangeLines({ margin, projectedUsage, summary }, formatters) {
  const { translateKey, formatPreciseQuantity, formatShare } = formatters;
  const { low, expected, high } = projectedUsage;
  const expectedUsage = formatPreciseQuantity(expected);

  return [
    low.equals(summary.measuredUsage)
      ? {
          label: translateKey("range.lowMeasured"),
          result: formatPreciseQuantity(low),
        }
      : {
          label: translateKey("range.low"),
          formula: `${expectedUsage} − ${formatShare(margin)}`,
          result: formatPreciseQuantity(low),
        },
    {
      label: translateKey("range.high"),
      formula: `${expectedUsage} + ${formatShare(margin)}`,
      result: formatPreciseQuantity(high),
    },
  ];
}

function listCostRangeLines({ meter, forecast }, formatters) {
  const { translateKey, formatMoney, formatOperand, formatPrecisePrice } =
    formatters;
  const { cost, currency, estimatedUnitPrice, projectedUsage } = forecast;
  const [low, expected, high] = [
    projectedUsage.low,
    projectedUsage.expected,
    projectedUsage.high,
  ].map(formatOperand);
  const price = formatPrecisePrice(
    estimatedUnitPrice.abs(),
    currency,
    meter.unit,
  );
  const formatCost = (amount) =>
    formatMoney(toDisplayedCost(meter, amount), currency);

  return [
    {
      label: translateKey("range.lowCost"),
      formula: `${formatCost(cost.expected)} − (${expected} − ${low}) × ${price}`,
      result: formatCost(meter.isFeedIn ? cost.high : cost.low),
    },
    {
      label: translateKey("range.highCost"),
      formula: `${formatCost(cost.expected)} + (${high} − ${expected}) × ${price}`,
      result: formatCost(meter.isFeedIn ? cost.low : cost.high),
    },
  ];
}

export function explainRange(bill, formatters) {
  const { translateKey } = formatters;
  const usageLines = listUsageRangeLines(bill.forecast, formatters);
  if (!bill.forecast.cost)
    return { title: translateKey("range.title"), lines: usageLines };

  return {
    title: translateKey("range.title"),
    note: translateKey("range.note"),
    lines: [...usageLines, ...listCostRangeLines(bill, formatters)],
  };
}
