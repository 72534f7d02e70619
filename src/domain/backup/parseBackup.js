import { CURRENCY_CODES } from "../currencies";
import { RECORD_TYPES } from "../recordTypes";
import { forEachItem, mapItems, scaleProgress } from "../tasks";
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  BATCH_SEPARATOR,
  pickPortableSettings,
  READINGS_PREFIX,
  READINGS_SUFFIX,
} from "./backupFormat";
import { allowObject, allowValues, isInstant } from "./fieldChecks";
import { isValidRecord } from "./recordValidation";

// `format` is the first field, so it survives truncation within this length.
const FORMAT_PREFIX_LENGTH = 100;

const hasValidHeader = allowObject({
  schemaVersion: allowValues([BACKUP_SCHEMA_VERSION]),
  createdAt: isInstant,
  settings: allowObject({
    currency: allowValues(CURRENCY_CODES),
    language: allowValues(["en", "de"]),
    theme: allowValues(["system", "light", "dark"]),
  }),
});

/** A task that returns `JSON.parse(text)`, in batches if `text` has the layout of `serializeBackup`. */
function* parseJson(text) {
  const [head, body] = text.split(READINGS_PREFIX, 2);
  if (!body?.endsWith(READINGS_SUFFIX)) return JSON.parse(text);

  const batches = yield* mapItems(
    body.slice(0, -READINGS_SUFFIX.length).split(BATCH_SEPARATOR),
    (line) => JSON.parse(`[${line}]`),
  );
  return { ...JSON.parse(`${head}}`), readings: [].concat(...batches) };
}

function* parseDocument(text) {
  try {
    return { document: yield* parseJson(text) };
  } catch {
    const isBackup = text
      .slice(0, FORMAT_PREFIX_LENGTH)
      .includes(BACKUP_FORMAT);
    return { error: { code: isBackup ? "truncated" : "foreign" } };
  }
}

function findDocumentErrorCode(document) {
  if (document?.format !== BACKUP_FORMAT) return "foreign";
  if (
    Number.isInteger(document.schemaVersion) &&
    document.schemaVersion > BACKUP_SCHEMA_VERSION
  ) {
    return "newerVersion";
  }
  const isComplete =
    hasValidHeader(document) &&
    RECORD_TYPES.every((recordType) => Array.isArray(document[recordType]));
  return isComplete ? null : "damaged";
}

function hasKnownParent(recordType, record, recordTypesById) {
  if (recordType === "meters")
    return recordTypesById.get(record.propertyId) === "properties";
  return (
    record.meterId === undefined ||
    recordTypesById.get(record.meterId) === "meters"
  );
}

/** A task that counts the records that are malformed, repeat an id or lack their parent. */
function* countInvalidRecords(records) {
  const totalCount = Object.values(records).reduce(
    (count, { length }) => count + length,
    0,
  );
  const recordTypesById = new Map();
  let checkedCount = 0;

  for (const recordType of RECORD_TYPES) {
    const task = forEachItem(records[recordType], (record) => {
      if (
        isValidRecord(recordType, record) &&
        hasKnownParent(recordType, record, recordTypesById)
      ) {
        recordTypesById.set(record.id, recordType);
      }
    });
    const start = checkedCount / totalCount;
    checkedCount += records[recordType].length;
    yield* scaleProgress(task, start, checkedCount / totalCount);
  }
  return totalCount - recordTypesById.size;
}

/**
 * A task that validates the whole of a backup's JSON `text`.
 *
 * Returns `{ backup: { createdAt, settings, records } }`, or `{ error }` with
 * the code "foreign", "truncated", "newerVersion", "damaged" or
 * "invalidRecords" (with `count`).
 */
export function* parseBackup(text) {
  const { document, error } = yield* scaleProgress(parseDocument(text), 0, 0.2);
  if (error) return { error };

  const code = findDocumentErrorCode(document);
  if (code) return { error: { code } };

  const records = Object.fromEntries(
    RECORD_TYPES.map((recordType) => [recordType, document[recordType]]),
  );
  const count = yield* scaleProgress(countInvalidRecords(records), 0.2, 1);
  if (count > 0) return { error: { code: "invalidRecords", count } };

  return {
    backup: {
      createdAt: document.createdAt,
      settings: pickPortableSettings(document.settings),
      records,
    },
  };
}
