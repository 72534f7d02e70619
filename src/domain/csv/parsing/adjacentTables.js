import { isDateCell } from "../cells/dateCell";
import { isBlankCell, isNumberCell } from "../cells/numberCell";
import { sampleColumn } from "../mapping/columnRoles";
import { findHeaderRole } from "../mapping/headerNames";

const DATE_LABEL = /\bdate\b|datum/i;
// Splitting multiplies the cells by the number of tables, in one blocking step.
const MAX_SPLIT_CELLS = 1_000_000;

/** Returns the role of a column that describes a reading, or undefined for one that may hold values. */
function findDescriptiveRole(label) {
  const role = DATE_LABEL.test(label) ? "date" : findHeaderRole(label);
  return role === "value" ? undefined : role;
}

/** Returns the columns of each table: a date column and those up to the next, with numbers among them. */
function listColumnGroups(rows, roles) {
  const hasCell = (column, predicate) =>
    sampleColumn(rows, column).some(predicate);
  const columns = [...roles.keys()];
  return columns
    .filter((column) => roles[column] === "date" && hasCell(column, isDateCell))
    .map((start, index, starts) => columns.slice(start, starts[index + 1]))
    .filter((group) =>
      group.some((column) => !roles[column] && hasCell(column, isNumberCell)),
    );
}

/** Returns, for each column, the column that fills it in a row of `group`, or -1. */
function listSourceColumns(group, roles) {
  return roles.map((role, column) => {
    const isShared = role
      ? roles.indexOf(role) === roles.lastIndexOf(role)
      : column < roles.indexOf("date");
    if (isShared || group.includes(column)) return column;
    return group.find((source) => role && roles[source] === role) ?? -1;
  });
}

/**
 * Splits each of `rows` into one row per table if tables with their own dates
 * stand side by side, so that one date column serves them all. Returns null if
 * the result would exceed `MAX_SPLIT_CELLS`.
 */
export function splitAdjacentTables(rows, labels) {
  const roles = labels.map(findDescriptiveRole);
  if (roles.indexOf("date") === roles.lastIndexOf("date")) return rows;
  const groups = listColumnGroups(rows, roles);
  if (groups.length < 2) return rows;
  if (rows.length * labels.length * groups.length > MAX_SPLIT_CELLS)
    return null;

  const sourceLists = groups.map((group) => listSourceColumns(group, roles));
  return rows.flatMap(({ line, cells }) =>
    sourceLists
      .filter((_, index) =>
        groups[index].some((column) => !isBlankCell(cells[column])),
      )
      .map((sources) => ({
        line,
        cells: sources.map((source) => cells[source] ?? ""),
      })),
  );
}
