import { sumCostsByCurrency } from "../../../domain/reports/propertyTotals";
import {
  describeBoundary,
  describeMeterNumber,
  describeMeterType,
  describeTransitions,
  formatMeterUsage,
  formatMeterValue,
  getRegisterName,
  MISSING_VALUE,
} from "./meterTexts";
import { createTable, createTableRow } from "./sections";

export function listPropertyColumns({ t }) {
  return [
    {
      key: "meter",
      label: t("reports.document.meter"),
      width: 29,
      isText: true,
    },
    { key: "start", label: t("reports.document.start"), width: 18 },
    { key: "end", label: t("reports.document.end"), width: 18 },
    { key: "usage", label: t("reports.document.usage"), width: 18 },
    { key: "cost", label: t("reports.document.estimatedCost"), width: 17 },
  ];
}

/** Includes the events that make usage differ from the end value minus the start value. */
function listRemarks(meter, period, locale) {
  const events = period.transitionReadings.flatMap((reading) =>
    describeTransitions(reading, meter, locale).map(
      (text) => `${locale.formatDate(reading.takenAt)}: ${text}`,
    ),
  );
  return [
    !period.summary && locale.t("reports.document.singleReading"),
    meter.isFeedIn &&
      period.summary?.cost &&
      locale.t("reports.document.feedInRemark"),
    ...events,
  ].filter(Boolean);
}

function identifyMeter(meter, meterNumber, locale) {
  return (
    describeMeterNumber(meterNumber, locale) || describeMeterType(meter, locale)
  );
}

function buildRegisterCells(
  meter,
  { start, end, summary, meterNumber },
  registerIndex,
  locale,
) {
  const name = meter.hasNightRegister
    ? `${meter.name}, ${getRegisterName(registerIndex, locale)}`
    : meter.name;
  const describeValue = (boundary) => [
    formatMeterValue(boundary.values[registerIndex], meter, locale),
    describeBoundary(boundary, locale),
  ];
  const cells = {
    meter: [name, identifyMeter(meter, meterNumber, locale)],
    start: describeValue(start),
  };
  if (!summary) return cells;

  const registerUsages = [
    summary.usage.minus(summary.nightUsage),
    summary.nightUsage,
  ];
  return {
    ...cells,
    end: describeValue(end),
    usage: formatMeterUsage(registerUsages[registerIndex], meter, locale),
  };
}

function describeCost(meter, { summary }, { t, formatMoney }) {
  if (!summary?.cost) return MISSING_VALUE;
  const amount = formatMoney(summary.cost.total, summary.cost.currency);
  return meter.hasNightRegister
    ? [amount, t("reports.document.bothRegisters")]
    : amount;
}

/** Returns one row per register. The last one holds the meter's cost and remarks. */
export function createMeterRows(columns, meter, period, locale) {
  if (!period) {
    const cells = {
      meter: [meter.name, identifyMeter(meter, meter.number, locale)],
    };
    return [
      createTableRow(columns, cells, {
        remarks: [locale.t("reports.document.noReadings")],
      }),
    ];
  }

  return period.start.values.map((_value, registerIndex, values) => {
    const cells = buildRegisterCells(meter, period, registerIndex, locale);
    if (registerIndex < values.length - 1)
      return createTableRow(columns, cells);
    return createTableRow(
      columns,
      { ...cells, cost: describeCost(meter, period, locale) },
      { remarks: listRemarks(meter, period, locale) },
    );
  });
}

export function createPropertyTable(
  columns,
  meterRows,
  periods,
  { t, formatMoney },
) {
  const totalRows = sumCostsByCurrency(periods).map(({ total, currency }) =>
    createTableRow(
      columns,
      {
        meter: t("reports.document.total"),
        cost: formatMoney(total, currency),
      },
      { className: "total" },
    ),
  );
  return createTable(t("reports.document.propertyHeading"), columns, [
    ...meterRows,
    ...totalRows,
  ]);
}
