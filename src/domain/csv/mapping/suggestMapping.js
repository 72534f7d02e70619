import { runTask } from "../../tasks";
import { parseNumberCell } from "../cells/numberCell";
import { collectSeries } from "../parsing/series";
import { createMapping, GUESS_ROW_COUNT } from "./columnFormats";
import { assignRole, listValueColumns, sampleColumn } from "./columnRoles";
import { findDerivedColumns } from "./derivedColumns";
import {
  classifyQuantityLabel,
  findHeaderRole,
  mentionsTotal,
} from "./headerNames";
import {
  findUnsupportedUnit,
  mayHoldTankLevel,
  mentionsDelivery,
  mentionsTank,
} from "./meterKeywords";
import { suggestRoles } from "./suggestRoles";

const SAMPLE_ROW_COUNT = 40;
const MIN_NEGATIVE_CELLS = 2;
const NON_LITRE_LABEL = /%|schein|nummer|number|\b(no|nr|id)\b/i;

/** Applies `predicate` unless it would leave no column. */
function narrowColumns(columns, predicate) {
  const matchingColumns = columns.filter(predicate);
  return matchingColumns.length > 0 ? matchingColumns : columns;
}

function keepValueColumns(roles, columns) {
  return roles.map((role, column) =>
    role === "value" && !columns.includes(column) ? "ignore" : role,
  );
}

function narrowByLabel(columns, labels) {
  const quantities = labels.map(classifyQuantityLabel);
  const hasTank = labels.some(mentionsTank);
  const namedColumns = narrowColumns(
    columns,
    (column) => findHeaderRole(labels[column]) === "value",
  );
  const meterColumns = narrowColumns(
    namedColumns,
    (column) =>
      quantities[column] !== "other" &&
      !(hasTank && mentionsDelivery(labels[column])),
  );
  return narrowColumns(
    meterColumns,
    (column) => quantities[column] !== "usage",
  );
}

/** A number that every row repeats is an identifier, such as a contract number. */
function isConstantColumn(rows, column) {
  const firstCell = rows[0].cells[column];
  return (
    rows.length > 2 && rows.every(({ cells }) => cells[column] === firstCell)
  );
}

/** Data tools write the row index into a first column without a label. */
function isRowIndexColumn({ rows, labels }, column) {
  return (
    column === 0 &&
    labels[0] === "" &&
    rows.every(({ cells }, index) => cells[0] - rows[0].cells[0] === index)
  );
}

/** Differences and balances are often negative, which no reading is. */
function hasNegativeValues(rows, column) {
  const cells = sampleColumn(rows, column);
  const negativeCount = cells.filter(
    (cell) => parseNumberCell(cell).code === "negativeValue",
  ).length;
  return negativeCount >= MIN_NEGATIVE_CELLS;
}

function collectSampleSeries(table, roles, options) {
  const sample = { ...table, rows: table.rows.slice(0, SAMPLE_ROW_COUNT) };
  const formatSample = { ...table, rows: table.rows.slice(0, GUESS_ROW_COUNT) };
  const mapping = runTask(createMapping(formatSample, roles, options));
  const { series } = runTask(collectSeries(sample, mapping, options.now));
  return { sample, series };
}

function isDeliveredAmountLabel(label) {
  return (
    mentionsDelivery(label) &&
    classifyQuantityLabel(label) === "unknown" &&
    !NON_LITRE_LABEL.test(label) &&
    !mentionsTotal(label) &&
    !findUnsupportedUnit(label)
  );
}

/** "Delivered" is also the label of electricity counters, so the labels or values must indicate a tank. */
function assignDeliveryRole(table, roles, options) {
  const column = listValueColumns(roles).find((valueColumn) =>
    isDeliveredAmountLabel(table.labels[valueColumn]),
  );
  if (column === undefined) return roles;

  const tankRoles = assignRole(roles, column, "delivered_amount");
  const levelColumns = narrowByLabel(listValueColumns(tankRoles), table.labels);
  const { series } = collectSampleSeries(
    table,
    keepValueColumns(tankRoles, levelColumns),
    options,
  );
  const hasTank = series.some(
    ({ name, trend, readings, deliveries, meterFields: { unit = "" } }) =>
      mayHoldTankLevel(`${name} ${table.labels[column]} ${unit}`) ||
      (trend === "falling" && deliveries.length * 2 <= readings.length),
  );
  return hasTank ? tankRoles : roles;
}

function narrowByContent(table, roles, options) {
  const { sample, series } = collectSampleSeries(table, roles, options);
  const counters = series.filter(({ trend }) => trend !== "fluctuating");
  const counterColumns = new Set(counters.map(({ column }) => column));
  const excludedColumns = new Set([
    ...series
      .map(({ column }) => column)
      .filter((column) => !counterColumns.has(column)),
    ...(counterColumns.size === counters.length
      ? findDerivedColumns(counters)
      : []),
  ]);

  return narrowColumns(
    listValueColumns(roles),
    (column) =>
      !excludedColumns.has(column) &&
      !hasNegativeValues(sample.rows, column) &&
      !isRowIndexColumn(sample, column) &&
      !isConstantColumn(table.rows, column),
  );
}

/**
 * A task that returns the suggested mapping of `table`. Of several numeric
 * columns, those that hold usage, costs or totals are ignored.
 */
export function* suggestMapping(table, { language, now }) {
  let roles = assignDeliveryRole(table, suggestRoles(table), { language, now });
  roles = keepValueColumns(
    roles,
    narrowByLabel(listValueColumns(roles), table.labels),
  );
  if (listValueColumns(roles).length > 1) {
    roles = keepValueColumns(
      roles,
      narrowByContent(table, roles, { language, now }),
    );
  }
  return yield* createMapping(table, roles, { language, now });
}
