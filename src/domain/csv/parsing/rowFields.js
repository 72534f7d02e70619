import { isValidTransition } from "../../backup/recordValidation";
import { MAX_NOTE_LENGTH } from "../../meters/limits";
import { parseNumberCell } from "../cells/numberCell";
import { parseTextCell } from "../cells/textCell";
import {
  METER_COLUMNS,
  OPTIONAL_METER_COLUMNS,
  TRANSITION_COLUMNS,
} from "../columns";

const ALL_METER_COLUMNS = [
  { name: "meter_name", field: "name", type: "text" },
  { name: "meter_type", field: "type", type: "text" },
  ...METER_COLUMNS,
  ...OPTIONAL_METER_COLUMNS,
];

function parseField(text, type) {
  if (type === "decimal") return text.replace(",", ".");
  if (type === "integer") return Number(text);
  // A German spreadsheet saves "true" as "WAHR".
  if (type === "boolean") return /^(true|wahr)$/i.test(text);
  return text;
}

/** Returns the fields of the non-empty cells among `columns`. */
function readFields(cells, columnsByRole, columns) {
  const fields = {};
  for (const { name, field, type } of columns) {
    const text = parseTextCell(cells[columnsByRole[name]]);
    if (text !== "") fields[field] = parseField(text, type);
  }
  return fields;
}

/** Returns what a row states about its meter. The values are not validated. */
export function readMeterFields(cells, columnsByRole) {
  return readFields(cells, columnsByRole, ALL_METER_COLUMNS);
}

/**
 * Returns `addOptionalFields(reading, cells, comment)`, which copies a row's
 * note, night value and transitions to `reading`. It returns an error or null.
 */
export function createOptionalFieldReader(columnsByRole) {
  const transitionKeys = Object.keys(TRANSITION_COLUMNS).filter(
    (key) => TRANSITION_COLUMNS[key][0].name in columnsByRole,
  );

  return function addOptionalFields(reading, cells, comment) {
    const noteText =
      "note" in columnsByRole ? parseTextCell(cells[columnsByRole.note]) : "";
    const note = comment ? `${comment} ${noteText}`.trim() : noteText;
    if (note.length > MAX_NOTE_LENGTH)
      return { code: "noteTooLong", limit: MAX_NOTE_LENGTH };
    if (note !== "") reading.note = note;

    if ("night_value" in columnsByRole) {
      const text = cells[columnsByRole.night_value];
      const number = parseNumberCell(text);
      if (number?.code) return { code: number.code, text };
      if (number) reading.nightValue = number.value;
    }

    for (const key of transitionKeys) {
      const columns = TRANSITION_COLUMNS[key];
      if (!cells[columnsByRole[columns[0].name]]?.trim()) continue;
      reading[key] = readFields(cells, columnsByRole, columns);
      if (!isValidTransition(reading[key]))
        return { code: "invalidTransition" };
    }
    return null;
  };
}
