import { isDateCell, isTimeCell } from "../cells/dateCell";
import { isBlankCell, isNumberCell } from "../cells/numberCell";
import { pickSample } from "../parsing/rows";
import { listValueColumns, SAMPLE_SIZE, sampleColumn } from "./columnRoles";
import { classifyQuantityLabel, findHeaderRole } from "./headerNames";
import { findMeterType, findUnit, findUnsupportedUnit } from "./meterKeywords";

// Longer than any counter.
const SERIAL_NUMBER = /^\d{12,}$/;

function isMajority(cells, predicate) {
  return (
    cells.length > 0 &&
    cells.filter((cell) => predicate(cell)).length * 2 >= cells.length
  );
}

function isMostlyDistinct(cells) {
  return new Set(cells).size * 2 > cells.length;
}

/**
 * Text names meters if every row has it, and it leads a file without a header,
 * dates repeat, or each cell names one of several meter types.
 */
function containsMeterNames({ rows, labels, dateColumn }, column) {
  const topRows = rows.slice(0, SAMPLE_SIZE);
  if (topRows.some(({ cells }) => isBlankCell(cells[column]))) return false;

  const dateCount = new Set(topRows.map(({ cells }) => cells[dateColumn])).size;
  const types = new Set(
    topRows.map(({ cells }) => findMeterType(cells[column])),
  );
  return (
    (column === 0 && labels[column] === "") ||
    dateCount * 2 <= topRows.length ||
    (types.size > 1 && !types.has(undefined))
  );
}

function suggestRoleFromContent(table, column, roles) {
  const cells = sampleColumn(table.rows, column);
  if (
    cells.length === 0 ||
    isMajority(cells, (cell) => isDateCell(cell) && !/^\d+$/.test(cell))
  ) {
    return "ignore";
  }
  if (isMajority(cells, isTimeCell)) return "time";
  if (cells.every((cell) => SERIAL_NUMBER.test(cell)))
    return roles.includes("meter_number") || isMostlyDistinct(cells)
      ? "ignore"
      : "meter_number";
  if (isMajority(cells, isNumberCell))
    return column >= table.headerCellCount ? "ignore" : "value";
  if (!roles.includes("meter_name") && containsMeterNames(table, column))
    return "meter_name";
  if (table.labels[column] !== "") return "ignore";
  return roles[column - 1] === "meter_name" && isMajority(cells, findMeterType)
    ? "meter_type"
    : "note";
}

/** A landlord's "Unit" is a flat: its cells differ, and none is a unit of measurement. */
function containsDwellings(cells) {
  return (
    new Set(cells).size > 1 &&
    !cells.some((cell) => findUnit(cell) ?? findUnsupportedUnit(cell))
  );
}

/** Returns the role that the label names, unless the content contradicts it. */
function suggestRoleFromLabel({ rows, labels }, column) {
  const role = findHeaderRole(labels[column]);
  if (
    role === "unit" &&
    containsDwellings(sampleColumn(pickSample(rows), column))
  )
    return "property";

  const isExpectedCell = {
    date: isDateCell,
    time: isTimeCell,
    meter_type: findMeterType,
    feed_in: (cell) => /^(true|false|wahr|falsch)$/i.test(cell),
  }[role];
  return !isExpectedCell ||
    sampleColumn(rows, column).some((cell) => isExpectedCell(cell))
    ? role
    : undefined;
}

/** In "Date;Meter;Usage", the second column holds readings, unless it repeats a few meter numbers. */
function containsReadings({ rows, labels }, column, roles) {
  const cells = sampleColumn(rows, column);
  const isSecondary = (valueColumn) =>
    isMostlyDistinct(cells) &&
    ["usage", "other"].includes(classifyQuantityLabel(labels[valueColumn]));
  return (
    isMajority(cells, isNumberCell) &&
    listValueColumns(roles).every(isSecondary)
  );
}

/** Returns one role per column of `table`. Every numeric column without another role is a "value". */
export function suggestRoles(table) {
  const roles = table.labels.map((_, column) =>
    suggestRoleFromLabel(table, column),
  );
  if (!roles.includes("date")) roles[table.dateColumn] = "date";
  for (const column of roles.keys()) {
    roles[column] ??= suggestRoleFromContent(table, column, roles);
  }

  const nameColumn = roles.indexOf("meter_name");
  if (nameColumn !== -1 && containsReadings(table, nameColumn, roles))
    roles[nameColumn] = "value";
  return roles.map((role, column) =>
    role === "value" || roles.indexOf(role) === column ? role : "ignore",
  );
}
