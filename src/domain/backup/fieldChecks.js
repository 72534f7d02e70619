// Plain predicates, because a backup can hold several hundred thousand records
// and Yup allocates a context for every field that it validates.

const ID = /^[A-Za-z0-9][\w-]{0,63}$/;
const DECIMAL = /^\d{1,40}(\.\d{1,60})?$/;
const LOCAL_DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const INSTANT =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

// The `in` operator would intern every id as a property key.
const INHERITED_PROPERTY_NAMES = new Set(
  Object.getOwnPropertyNames(Object.prototype),
);

export function isString(value) {
  return typeof value === "string";
}

export function isBoolean(value) {
  return typeof value === "boolean";
}

/** An id is an object key in the state and a document id on the server. */
export function isId(value) {
  return (
    isString(value) && ID.test(value) && !INHERITED_PROPERTY_NAMES.has(value)
  );
}

export function isDecimal(value) {
  return isString(value) && DECIMAL.test(value);
}

export function isSignedDecimal(value) {
  return isString(value) && isDecimal(value.replace(/^-/, ""));
}

function hasExistingDay(isoText) {
  const day = Number(isoText.slice(8, 10));
  return day <= 28 || new Date(isoText.slice(0, 10)).getUTCDate() === day;
}

export function isLocalDate(value) {
  return isString(value) && LOCAL_DATE.test(value) && hasExistingDay(value);
}

/** Accepts only the form of `toISOString`, because instants are compared as strings. */
export function isInstant(value) {
  return isString(value) && INSTANT.test(value) && hasExistingDay(value);
}

export function isTimeOfDay(value) {
  return isString(value) && TIME_OF_DAY.test(value);
}

export function allowMissing(check) {
  return (value) => value === undefined || check(value);
}

export function allowValues(values) {
  return (value) => values.includes(value);
}

export function allowIntegers({ min, max = Infinity }) {
  return (value) => Number.isInteger(value) && value >= min && value <= max;
}

export function allowArray(check) {
  return (value) => Array.isArray(value) && value.every(check);
}

/** Returns a check for an object whose fields pass `checksByField`. Other fields are ignored. */
export function allowObject(checksByField) {
  const fields = Object.keys(checksByField);
  return (value) =>
    typeof value === "object" &&
    value !== null &&
    fields.every((field) => checksByField[field](value[field], value));
}
