import { CURRENCY_CODES } from "../currencies";
import {
  DECIMALS_RANGE,
  DIGITS_RANGE,
  NOTICE_PERIOD_RANGE,
  READING_DAY_RANGE,
} from "../meters/limits";
import { METER_TYPES, METER_UNITS } from "../meters/meterTypes";
import { isTank } from "../readings/registers";
import {
  INTERVAL_DAYS_RANGE,
  REMINDER_KINDS,
} from "../reminders/reminderInput";
import {
  allowArray,
  allowIntegers,
  allowMissing,
  allowObject,
  allowValues,
  isBoolean,
  isDecimal,
  isId,
  isInstant,
  isLocalDate,
  isSignedDecimal,
  isString,
  isTimeOfDay,
} from "./fieldChecks";

function requireDecimalFor(kind) {
  return requireWhen((transition) => transition.kind === kind, isDecimal);
}

export const isValidTransition = allowObject({
  kind: allowValues(["rollover", "replacement", "reset", "delivery"]),
  digits: allowMissing(allowIntegers(DIGITS_RANGE)),
  oldFinalValue: requireDecimalFor("replacement"),
  newInitialValue: requireDecimalFor("replacement"),
  oldNumber: allowMissing(isString),
  newNumber: allowMissing(isString),
  finalValue: requireDecimalFor("reset"),
  deliveredAmount: requireDecimalFor("delivery"),
  carriedOffset: allowMissing(isSignedDecimal),
});

const isCalorificUnit = allowMissing(allowValues(["kWh", "MJ"]));

/** Returns a check for a field that only records matching `isRequired` must have. */
function requireWhen(isRequired, check) {
  return (value, record) =>
    value === undefined ? !isRequired(record) : check(value);
}

function allowRecord(checksByField) {
  return allowObject({
    id: isId,
    createdAt: isInstant,
    updatedAt: isInstant,
    ...checksByField,
  });
}

const RECORD_CHECKS = {
  properties: allowRecord({
    name: isString,
    deletedAt: allowMissing(isInstant),
  }),
  meters: allowRecord({
    propertyId: isId,
    name: isString,
    type: allowValues(METER_TYPES),
    unit: allowValues(METER_UNITS),
    number: allowMissing(isString),
    digits: allowIntegers(DIGITS_RANGE),
    decimals: allowIntegers(DECIMALS_RANGE),
    anomalyThresholdPct: allowIntegers({ min: 0 }),
    readingDay: allowMissing(allowIntegers(READING_DAY_RANGE)),
    billingStart: isLocalDate,
    qrToken: isString,
    sortIndex: Number.isInteger,
    deletedAt: allowMissing(isInstant),
    isUsedForHeating: allowMissing(isBoolean),
    previousYearUsage: allowMissing(isDecimal),
    calorificValue: requireWhen((meter) => meter.correctionFactor, isDecimal),
    correctionFactor: requireWhen((meter) => meter.calorificValue, isDecimal),
    calorificUnit: isCalorificUnit,
    previousGasFactors: allowMissing(
      allowArray(
        allowObject({
          validUntil: isLocalDate,
          calorificValue: isDecimal,
          correctionFactor: isDecimal,
          calorificUnit: isCalorificUnit,
        }),
      ),
    ),
    measurementMode: allowMissing(allowValues(["tankLevel"])),
    tankCapacity: requireWhen(
      isTank,
      (value) => isDecimal(value) && Number(value) > 0,
    ),
    tankLevelUnit: allowMissing(allowValues(["l", "percent"])),
    hasNightRegister: allowMissing(isBoolean),
    isFeedIn: allowMissing(isBoolean),
    contractEnd: allowMissing(isLocalDate),
    noticePeriod: allowMissing(
      allowObject({
        count: allowIntegers(NOTICE_PERIOD_RANGE),
        unit: allowValues(["weeks", "months"]),
      }),
    ),
  }),
  readings: allowRecord({
    meterId: isId,
    takenAt: isInstant,
    value: isDecimal,
    nightValue: allowMissing(isDecimal),
    source: allowValues(["manual", "camera", "import"]),
    note: allowMissing(isString),
    transition: allowMissing(isValidTransition),
    nightTransition: allowMissing(isValidTransition),
  }),
  tariffs: allowRecord({
    meterId: isId,
    validFrom: isLocalDate,
    unitPrice: isDecimal,
    nightUnitPrice: allowMissing(isDecimal),
    sewageUnitPrice: allowMissing(isDecimal),
    standingChargeYear: isDecimal,
    currency: allowValues(CURRENCY_CODES),
  }),
  advancePayments: allowRecord({
    meterId: isId,
    validFrom: isLocalDate,
    monthlyAmount: isDecimal,
    paymentsPerYear: allowMissing(allowValues([11, 12])),
  }),
  reminders: allowRecord({
    meterId: allowMissing(isId),
    kind: allowValues(REMINDER_KINDS),
    date: requireWhen(({ kind }) => kind !== "auto", isLocalDate),
    intervalDays: requireWhen(
      ({ kind }) => kind === "repeating",
      allowIntegers(INTERVAL_DAYS_RANGE),
    ),
    readingDay: allowMissing(allowIntegers(READING_DAY_RANGE)),
    timeOfDay: isTimeOfDay,
    nudge: isBoolean,
  }),
};

/**
 * Returns whether `record` has every field that the app reads, with the right
 * type. `recordType` is a state key, such as "readings". References to other
 * records are not checked.
 */
export function isValidRecord(recordType, record) {
  return (
    Object.hasOwn(RECORD_CHECKS, recordType) &&
    RECORD_CHECKS[recordType](record)
  );
}
