import { findHeaderRole } from "../mapping/headerNames";

const MERGEABLE_ROLES = ["property", "meter_name", "meter_type"];

/** A spreadsheet saves a merged cell in its first row: no text repeats, and at least half of the cells are empty. */
function hasMergedCells(rows, column) {
  const texts = new Set();
  for (const { cells } of rows) {
    if (texts.has(cells[column])) return false;
    if (cells[column]) texts.add(cells[column]);
  }
  return texts.size * 2 <= rows.length;
}

/** Copies a name that spans several of `rows` into each of them, in place. */
export function fillMergedCells(rows, labels) {
  const columns = [...labels.keys()].filter(
    (column) =>
      MERGEABLE_ROLES.includes(findHeaderRole(labels[column])) &&
      /[a-z]/i.test(rows[0]?.cells[column] ?? "") &&
      hasMergedCells(rows, column),
  );
  for (const column of columns) {
    for (let index = 1; index < rows.length; index += 1)
      rows[index].cells[column] ||= rows[index - 1].cells[column];
  }
}
