import { parseDecimalInput } from "../decimalInput";
import { isTank } from "../readings/registers";
import {
  formatGasFactorInput,
  formatPreviousGasFactorInputs,
  parseGasFactorInput,
  parsePreviousGasFactorInputs,
} from "./gasFactorInput";
import { DIGITS_RANGE } from "./limits";
import { hasSupplyContract, isGasVolumeMeter } from "./meterTypes";

/** The variants that a type can have. The first is preselected for a new meter. */
export function listVariants(type) {
  if (type === "electricity") return ["singleRate", "dayNight", "feedIn"];
  if (type === "heatingOil") return ["tank", "counter"];
  return ["counter"];
}

function getVariant(meter) {
  if (isTank(meter)) return "tank";
  if (meter.hasNightRegister) return "dayNight";
  if (meter.isFeedIn) return "feedIn";
  return meter.type === "electricity" ? "singleRate" : "counter";
}

/** Returns the fields that decide which options and prices apply to the meter of a form. */
export function getMeterKind({ type, unit, variant }) {
  return {
    type,
    unit,
    measurementMode: variant === "tank" ? "tankLevel" : undefined,
    hasNightRegister: variant === "dayNight" ? true : undefined,
    isFeedIn: variant === "feedIn" ? true : undefined,
  };
}

export function countIntegerDigits(decimalString) {
  return decimalString.split(".")[0].length;
}

/** Returns the form values of `meter`, with defaults for the options that it lacks. */
export function formatMeterInput(meter, formatInputNumber) {
  return {
    type: meter.type,
    variant: getVariant(meter),
    name: meter.name,
    number: meter.number ?? "",
    unit: meter.unit,
    digits: meter.digits,
    decimals: meter.decimals,
    tankCapacity: formatInputNumber(meter.tankCapacity),
    tankLevelUnit: meter.tankLevelUnit ?? "l",
    ...formatGasFactorInput(meter, formatInputNumber),
    previousGasFactors: formatPreviousGasFactorInputs(meter, formatInputNumber),
    billingStart: meter.billingStart,
    isUsedForHeating: Boolean(meter.isUsedForHeating),
    previousYearUsage: formatInputNumber(meter.previousYearUsage),
    anomalyThresholdPct: formatInputNumber(meter.anomalyThresholdPct),
    contractEnd: meter.contractEnd ?? "",
    noticeCount: formatInputNumber(meter.noticePeriod?.count),
    noticeUnit: meter.noticePeriod?.unit ?? "months",
  };
}

/** Returns meter fields from validated form values. A blank or inapplicable field is undefined. */
export function parseMeterInput(input, language) {
  const parseNumber = (text) => parseDecimalInput(text, language).value;
  const kind = getMeterKind(input);
  const gasFactors = isGasVolumeMeter(kind)
    ? parseGasFactorInput(input, language)
    : {};
  const tankCapacity = isTank(kind)
    ? parseNumber(input.tankCapacity)
    : undefined;
  const isUsedForHeating = input.isUsedForHeating && !kind.isFeedIn;
  const hasContract = hasSupplyContract(kind) && input.contractEnd !== "";
  const noticeCount = hasContract ? parseNumber(input.noticeCount) : undefined;

  return {
    ...kind,
    name: input.name.trim(),
    number: input.number.trim() || undefined,
    digits: tankCapacity
      ? Math.max(countIntegerDigits(tankCapacity), DIGITS_RANGE.min)
      : input.digits,
    decimals: input.decimals,
    tankCapacity,
    tankLevelUnit: tankCapacity ? input.tankLevelUnit : undefined,
    calorificUnit: gasFactors.calorificUnit,
    calorificValue: gasFactors.calorificValue,
    correctionFactor: gasFactors.correctionFactor,
    previousGasFactors: isGasVolumeMeter(kind)
      ? parsePreviousGasFactorInputs(input.previousGasFactors, language)
      : undefined,
    billingStart: input.billingStart,
    isUsedForHeating,
    previousYearUsage: isUsedForHeating
      ? parseNumber(input.previousYearUsage)
      : undefined,
    anomalyThresholdPct: Number(parseNumber(input.anomalyThresholdPct)),
    contractEnd: hasContract ? input.contractEnd : undefined,
    noticePeriod: noticeCount
      ? { count: Number(noticeCount), unit: input.noticeUnit }
      : undefined,
  };
}
