import { MAX_NAME_LENGTH, TANK_CAPACITY_RANGE } from "../../meters/limits";
import { isDateCell, parseDateCell } from "../cells/dateCell";
import {
  isBlankCell,
  isNumberCell,
  parseNumberCell,
} from "../cells/numberCell";
import { parseTextCell } from "../cells/textCell";
import { findDeliveryColumn, listValueColumns } from "../mapping/columnRoles";
import { mentionsTotal } from "../mapping/headerNames";
import { mayHoldTankLevel } from "../mapping/meterKeywords";
import { createOptionalFieldReader, readMeterFields } from "./rowFields";

const IDENTITY_ROLES = ["meter_id", "property", "meter_name", "meter_type"];
const MAX_QUOTED_LENGTH = 40;

/** The columns that tell meters apart. A meter number changes on replacement, so it counts only without a name. */
function listIdentityColumns(roles) {
  const identityRoles = roles.includes("meter_name")
    ? IDENTITY_ROLES
    : [...IDENTITY_ROLES, "meter_number"];
  return identityRoles
    .map((role) => roles.indexOf(role))
    .filter((column) => column !== -1);
}

function hasOverlongName({ name = "", propertyName = "", number = "" }) {
  return (
    Math.max(name.length, propertyName.length, number.length) > MAX_NAME_LENGTH
  );
}

/** Returns the value column that `deliveryColumn` belongs to: preferably the nearest tank before it. */
function findTankColumn(labels, valueColumns, deliveryColumn) {
  const columns = valueColumns.filter((column) =>
    mayHoldTankLevel(labels[column]),
  );
  return (
    columns.findLast((column) => column < deliveryColumn) ??
    columns[0] ??
    valueColumns[0]
  );
}

/**
 * Returns `{ parseRow, output }`. `parseRow(row)` adds the row's readings to
 * `output.seriesByKey`, or its errors to `output.errors`.
 */
export function createRowParser(table, { roles, formats }, now) {
  const output = {
    seriesByKey: new Map(),
    errors: [],
    valueCount: 0,
    blankRowCount: 0,
  };
  const columnsByRole = Object.fromEntries(
    roles.map((role, column) => [role, column]),
  );
  const { date: dateColumn, time: timeColumn } = columnsByRole;
  const valueColumns = listValueColumns(roles);
  const deliveryColumn = findDeliveryColumn(roles);
  const tankColumn = findTankColumn(table.labels, valueColumns, deliveryColumn);
  const identityColumns = listIdentityColumns(roles);
  const addOptionalFields = createOptionalFieldReader(columnsByRole);
  const nowMs = now.getTime();
  const hasDate = ({ cells }) => isDateCell(cells[dateColumn]);
  const firstDataLine = table.rows.find(hasDate)?.line;
  const lastDataLine = table.rows.findLast(hasDate)?.line;

  function reportError(line, { text, ...error }) {
    if (text !== undefined)
      error.text = text.trim().slice(0, MAX_QUOTED_LENGTH);
    output.errors.push({ line, ...error });
  }

  function isTitleOrFooter({ line, cells }) {
    if (line >= firstDataLine && line <= lastDataLine) return false;
    if (/^\s*\d/.test(cells[dateColumn] ?? "")) return false;
    return (
      mentionsTotal(cells[dateColumn] ?? "") ||
      !valueColumns.some((column) => isNumberCell(cells[column]))
    );
  }

  /** An unquoted decimal comma splits a value in two and shifts the cells after it. */
  function hasShiftedCells(cells) {
    if (table.delimiter !== "," || !(cells.length > table.headerCellCount))
      return false;
    return (
      !cells.slice(table.headerCellCount).every(isBlankCell) ||
      isNumberCell(cells[columnsByRole.note])
    );
  }

  function getSeries(cells, column, unit) {
    let key = String(column);
    for (const identityColumn of identityColumns)
      key += `\0${parseTextCell(cells[identityColumn])}`;

    let series = output.seriesByKey.get(key);
    if (!series) {
      const meterFields = {
        ...(unit && { unit }),
        ...readMeterFields(cells, columnsByRole),
      };
      series = {
        column,
        meterFields,
        isNameTooLong: hasOverlongName(meterFields),
        readings: [],
        deliveriesByKey: new Map(),
      };
      output.seriesByKey.set(key, series);
    }
    return series;
  }

  function addReading({ line, cells }, column, takenAt, number) {
    if (number.code) return { code: number.code, text: cells[column] };
    const series = getSeries(cells, column, number.unit);
    if (series.isNameTooLong)
      return { code: "nameTooLong", limit: MAX_NAME_LENGTH };

    const reading = { line, takenAt, value: number.value };
    const error = addOptionalFields(reading, cells, number.comment);
    if (!error) series.readings.push(reading);
    return error;
  }

  function parseDelivery({ line, cells }, takenAt) {
    const text = cells[deliveryColumn];
    const { value: amount = "0", code } =
      parseNumberCell(text, formats[deliveryColumn]) ?? {};
    if (code || amount > Number(TANK_CAPACITY_RANGE.max)) {
      reportError(line, { code: "invalidDelivery", text });
    } else if (amount !== "0") {
      output.valueCount += 1;
      // The key makes a repeated row count once.
      getSeries(cells, tankColumn).deliveriesByKey.set(takenAt + amount, {
        takenAt,
        amount,
      });
    }
  }

  function parseValues(row, takenAt) {
    const previousCount = output.valueCount;
    for (const column of valueColumns) {
      const number = parseNumberCell(row.cells[column], formats[column]);
      if (!number) continue;
      output.valueCount += 1;
      const error = addReading(row, column, takenAt, number);
      if (error) reportError(row.line, error);
    }
    if (deliveryColumn !== -1) parseDelivery(row, takenAt);
    if (output.valueCount === previousCount) output.blankRowCount += 1;
  }

  function parseRow(row) {
    const { line, cells } = row;
    const dateCell = cells[dateColumn] ?? "";
    const timeCell =
      timeColumn === undefined || isBlankCell(cells[timeColumn])
        ? ""
        : cells[timeColumn];
    const date = parseDateCell(dateCell, formats[dateColumn], timeCell);

    if (!date) {
      const text = `${dateCell} ${timeCell}`;
      const code = dateCell.trim() === "" ? "missingDate" : "invalidDate";
      if (!isTitleOrFooter(row)) reportError(line, { code, text });
    } else if (hasShiftedCells(cells)) {
      reportError(line, { code: "tooManyCells" });
    } else if (
      date.getTime() > nowMs &&
      !valueColumns.every((column) => isBlankCell(cells[column]))
    ) {
      reportError(line, { code: "futureDate", text: dateCell });
    } else {
      parseValues(row, date.toISOString());
    }
  }

  return { parseRow, output };
}
