import { isDateCell, isTimeCell } from "../cells/dateCell";
import { isBlankCell, isNumberCell } from "../cells/numberCell";
import { findHeaderRole } from "./headerNames";
import { findMeterType } from "./meterKeywords";

const SAMPLE_SIZE = 20;

/** The roles that a user can assign. Only "value" and "ignore" may repeat. */
export const SELECTABLE_ROLES = [
  "date",
  "time",
  "value",
  "note",
  "meter_name",
  "meter_type",
  "meter_number",
  "unit",
  "property",
  "ignore",
];

/** Returns the first `count` non-blank cells of `column`. */
export function sampleColumn(rows, column, count = SAMPLE_SIZE) {
  const cells = [];
  for (let index = 0; index < rows.length && cells.length < count; index += 1) {
    const cell = rows[index].cells[column];
    if (!isBlankCell(cell)) cells.push(cell.trim());
  }
  return cells;
}

/** Returns `roles` with `role` at `column`. The column that had a unique role loses it. */
export function assignRole(roles, column, role) {
  return roles.map((currentRole, index) => {
    if (index === column) return role;
    return currentRole === role && role !== "value" ? "ignore" : currentRole;
  });
}

function isMajority(cells, predicate) {
  return (
    cells.length > 0 &&
    cells.filter((cell) => predicate(cell)).length * 2 >= cells.length
  );
}

/** Text names meters if every row has it, and it leads a file without a header or dates repeat. */
function holdsMeterNames({ rows, labels, dateColumn }, column) {
  const topRows = rows.slice(0, SAMPLE_SIZE);
  if (topRows.some(({ cells }) => isBlankCell(cells[column]))) return false;

  const dateCount = new Set(topRows.map(({ cells }) => cells[dateColumn])).size;
  return (
    (column === 0 && labels[column] === "") || dateCount * 2 <= topRows.length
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
  if (isMajority(cells, isNumberCell))
    return column >= table.headerCellCount ? "ignore" : "value";
  if (!roles.includes("meter_name") && holdsMeterNames(table, column))
    return "meter_name";
  if (table.labels[column] !== "") return "ignore";
  return roles[column - 1] === "meter_name" && isMajority(cells, findMeterType)
    ? "meter_type"
    : "note";
}

/** Returns the role that the label names, unless the content contradicts it. */
function suggestRoleFromLabel({ rows, labels }, column) {
  const role = findHeaderRole(labels[column]);
  const isExpectedCell = {
    date: isDateCell,
    time: isTimeCell,
    meter_type: findMeterType,
  }[role];
  return !isExpectedCell ||
    sampleColumn(rows, column).some((cell) => isExpectedCell(cell))
    ? role
    : undefined;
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

  // In "Date;Meter", the second column holds the readings.
  if (!roles.includes("value") && roles.includes("meter_name")) {
    const column = roles.indexOf("meter_name");
    if (isMajority(sampleColumn(table.rows, column), isNumberCell))
      roles[column] = "value";
  }
  return roles.map((role, column) =>
    role === "value" || roles.indexOf(role) === column ? role : "ignore",
  );
}

export function listValueColumns(roles) {
  return [...roles.keys()].filter((column) => roles[column] === "value");
}

/** Only the app's own export has these columns. */
export function isOwnFormat(roles) {
  return roles.includes("digits") && roles.includes("decimals");
}
