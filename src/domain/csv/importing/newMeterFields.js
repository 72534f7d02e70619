import { allowIntegers, isDecimal } from "../../backup/fieldChecks";
import {
  CALORIFIC_VALUE_RANGES,
  DECIMALS_RANGE,
  DIGITS_RANGE,
  MAX_NAME_LENGTH,
  TANK_CAPACITY_RANGE,
} from "../../meters/limits";
import { getMeterKind } from "../../meters/meterInput";
import {
  DEFAULTS_BY_TYPE,
  isGasVolumeMeter,
  UNITS_BY_TYPE,
} from "../../meters/meterTypes";
import { omitUndefined } from "../../meters/omitUndefined";
import { classifyQuantityLabel } from "../mapping/headerNames";
import {
  findMeterType,
  findUnit,
  mentionsFeedIn,
  mentionsTank,
} from "../mapping/meterKeywords";

const TYPES_BY_UNIT = {
  m3: "gas",
  l: "water",
  MWh: "districtHeating",
  units: "heatCostAllocator",
  percent: "heatingOil",
};

function isDecimalInRange(value, { min, max }) {
  return (
    isDecimal(value) &&
    Number(value) >= Number(min) &&
    Number(value) <= Number(max)
  );
}

/** Returns the unit that the file states for `series`, "percent", or undefined. */
export function findStatedUnit({ meterFields, label }) {
  if (meterFields.tankLevelUnit === "percent") return "percent";
  return findUnit(meterFields.unit ?? label);
}

/** Returns the meter type that the series or the file's name mentions, or undefined. */
export function findStatedType(series, fileTitle) {
  return (
    findMeterType(series.meterFields.type ?? "") ??
    findMeterType(series.name) ??
    (series.trend === "falling" ? "heatingOil" : findMeterType(fileTitle))
  );
}

/** A label such as "Value" says nothing about the meter, so the file's name is used. */
function suggestName({ name, label }, fileTitle) {
  const isGeneric =
    name === label &&
    classifyQuantityLabel(label) === "reading" &&
    /^(meter ?|zähler|zaehler|mess)?(reading|value|counter|stand|wert)\s*($|[([]|in )/i.test(
      label,
    );
  return (name === "" || isGeneric ? fileTitle : name).slice(
    0,
    MAX_NAME_LENGTH,
  );
}

function suggestTankFields(series, statedUnit) {
  const { tankCapacity } = series.meterFields;
  const isPercent = statedUnit
    ? statedUnit === "percent"
    : series.readings.every(({ value }) => Number(value) <= 100);
  return {
    measurementMode: "tankLevel",
    tankLevelUnit: isPercent ? "percent" : "l",
    ...(isDecimalInRange(tankCapacity, TANK_CAPACITY_RANGE) && {
      tankCapacity,
    }),
  };
}

function parseGasFactors({ calorificValue, correctionFactor, calorificUnit }) {
  const isMegajoules = calorificUnit === "MJ";
  const range = CALORIFIC_VALUE_RANGES[isMegajoules ? "MJ" : "kWh"];
  if (!isDecimalInRange(calorificValue, range) || !isDecimal(correctionFactor))
    return {};
  return {
    calorificValue,
    correctionFactor,
    ...(isMegajoules && { calorificUnit }),
  };
}

/** Returns the fields of a new meter for `series`. A tank's capacity may be missing. */
export function suggestMeterFields(series, fileTitle) {
  const { meterFields, name } = series;
  const { number, isUsedForHeating } = meterFields;
  // The app's own export states these options, so its names are not interpreted.
  const keywords = meterFields.digits ? "" : name;
  const statedUnit = findStatedUnit(series);
  const type =
    findStatedType(series, fileTitle) ??
    TYPES_BY_UNIT[statedUnit] ??
    "electricity";
  const unit = UNITS_BY_TYPE[type].includes(statedUnit)
    ? statedUnit
    : DEFAULTS_BY_TYPE[type].unit;
  const isTankLevel =
    type === "heatingOil" &&
    (series.trend === "falling" ||
      statedUnit === "percent" ||
      mentionsTank(keywords));
  const isFeedIn =
    type === "electricity" &&
    (meterFields.isFeedIn || mentionsFeedIn(keywords));

  return {
    name: suggestName(series, fileTitle),
    type,
    unit,
    ...(number && { number }),
    ...(isUsedForHeating !== undefined && { isUsedForHeating }),
    ...(isFeedIn && { isFeedIn }),
    ...(isTankLevel && suggestTankFields(series, statedUnit)),
    ...(isGasVolumeMeter({ type, unit }) && parseGasFactors(meterFields)),
  };
}

/** Applies the user's choices. What the file states about heating and gas holds only for its type and unit. */
export function editMeterFields(
  fields,
  { type, unit, variant, tankCapacity, tankLevelUnit, ...names },
) {
  const { propertyId, propertyName, ...statedFields } = fields;
  const isSameKind = type === fields.type && unit === fields.unit;
  return omitUndefined({
    ...(isSameKind ? statedFields : { number: fields.number }),
    ...names,
    ...getMeterKind({ type, unit, variant }),
    tankCapacity: variant === "tank" ? tankCapacity : undefined,
    tankLevelUnit: variant === "tank" ? tankLevelUnit : undefined,
  });
}

/** Returns `{ digits, decimals }`: the stated or usual layout, widened until all `readings` fit. */
export function fitCounterLayout(type, meterFields, readings) {
  const lastTransition = readings.findLast(
    ({ transition }) => transition,
  )?.transition;
  let digits = allowIntegers(DIGITS_RANGE)(meterFields.digits)
    ? meterFields.digits
    : (lastTransition?.digits ?? DEFAULTS_BY_TYPE[type].digits);
  let decimals = allowIntegers(DECIMALS_RANGE)(meterFields.decimals)
    ? meterFields.decimals
    : DEFAULTS_BY_TYPE[type].decimals;

  function fitValue(value) {
    const markIndex = value.indexOf(".");
    digits = Math.max(digits, markIndex === -1 ? value.length : markIndex);
    if (markIndex !== -1)
      decimals = Math.max(decimals, value.length - markIndex - 1);
  }

  for (const { value, nightValue } of readings) {
    fitValue(value);
    if (nightValue) fitValue(nightValue);
  }
  return { digits, decimals };
}
