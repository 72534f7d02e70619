import { isBlankCell } from "../cells/numberCell";

export const SAMPLE_SIZE = 20;

/** The roles that a user can assign. Only "value" and "ignore" may repeat. */
export const SELECTABLE_ROLES = [
  "date",
  "time",
  "value",
  "delivered_amount",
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

export function listValueColumns(roles) {
  return [...roles.keys()].filter((column) => roles[column] === "value");
}

/** Returns -1 for the app's own export, where the amount is part of a stated transition. */
export function findDeliveryColumn(roles) {
  return roles.includes("transition") ? -1 : roles.indexOf("delivered_amount");
}

/** Only the app's own export has these columns. */
export function isOwnFormat(roles) {
  return roles.includes("digits") && roles.includes("decimals");
}
