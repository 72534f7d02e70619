import Papa from "papaparse";

import { getUtcOffsetMs } from "../dates";
import { forEachBatch, mapTasks } from "../tasks";
import { FORMULA_PATTERN } from "./cells/textCell";
import {
  BASE_COLUMN_NAMES,
  METER_COLUMNS,
  NIGHT_VALUE_COLUMN,
  OPTIONAL_METER_COLUMNS,
  TRANSITION_COLUMNS,
} from "./columns";

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_END = "\r\n";

const DIALECTS = {
  en: { delimiter: ",", decimalMark: "." },
  de: { delimiter: ";", decimalMark: "," },
};

/** Returns the local time with its offset. Milliseconds are written only if they are not zero. */
function formatInstant(takenAt) {
  const instant = new Date(takenAt);
  const offsetMs = getUtcOffsetMs(instant);
  const localTime = new Date(instant.getTime() + offsetMs)
    .toISOString()
    .slice(0, -1);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${localTime.replace(".000", "")}${offsetMs < 0 ? "-" : "+"}${offset}`;
}

function formatCell(value, type, { delimiter, decimalMark }) {
  if (value === undefined) return "";
  if (type !== "text") return String(value).replace(".", decimalMark);
  return Papa.unparse([[value]], {
    delimiter,
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet may split at the delimiter of its own locale.
    quotes: /[,;\t]/.test(value),
  });
}

function formatFields(record, columns, dialect) {
  return columns.map(({ field, type }) =>
    formatCell(record[field], type, dialect),
  );
}

function filterUsedColumns(columns, records) {
  return columns.filter(({ field }) =>
    records.some((record) => record[field] !== undefined),
  );
}

/** Returns the columns of the night value and the transitions that any reading has. */
function listReadingColumns(readings) {
  const transitionColumns = Object.entries(TRANSITION_COLUMNS).flatMap(
    ([transitionKey, columns]) => {
      const transitions = readings
        .map((reading) => reading[transitionKey])
        .filter(Boolean);
      return filterUsedColumns(columns, transitions).map((column) => ({
        ...column,
        transitionKey,
      }));
    },
  );
  return [
    ...filterUsedColumns([NIGHT_VALUE_COLUMN], readings),
    ...transitionColumns,
  ];
}

function createLineFormatter(meter, { meterColumns, readingColumns, dialect }) {
  const name = formatCell(meter.name, "text", dialect);
  const meterCells = formatFields(meter, meterColumns, dialect).join(
    dialect.delimiter,
  );

  return (reading) => {
    const cells = [
      name,
      meter.type,
      formatInstant(reading.takenAt),
      formatCell(reading.value, "decimal", dialect),
      formatCell(reading.note, "text", dialect),
      meterCells,
    ];
    for (const { transitionKey, field, type } of readingColumns) {
      const record = transitionKey ? reading[transitionKey] : reading;
      cells.push(formatCell(record?.[field], type, dialect));
    }
    return cells.join(dialect.delimiter);
  };
}

/**
 * A task that passes the CSV text of `series`, an array of
 * `{ meter, propertyName, readings }`, to `appendText` in batches.
 */
export function* serializeReadingsCsv(series, { language }, appendText) {
  const dialect = DIALECTS[language];
  const meters = series.map(({ meter, ...rest }) => ({ ...meter, ...rest }));
  const meterColumns = [
    ...METER_COLUMNS,
    ...filterUsedColumns(OPTIONAL_METER_COLUMNS, meters),
  ];
  const readingColumns = listReadingColumns(
    series.flatMap(({ readings }) => readings),
  );
  const extraNames = [...meterColumns, ...readingColumns].map(
    ({ name }) => name,
  );

  const header = [...BASE_COLUMN_NAMES, ...extraNames].join(dialect.delimiter);
  appendText(BYTE_ORDER_MARK + header + LINE_END);
  yield* mapTasks(meters, (meter) => {
    const formatLine = createLineFormatter(meter, {
      meterColumns,
      readingColumns,
      dialect,
    });
    return forEachBatch(meter.readings, (batch) => {
      appendText(batch.map(formatLine).join(LINE_END) + LINE_END);
    });
  });
}
