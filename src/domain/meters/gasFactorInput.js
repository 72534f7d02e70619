import { parseDecimalInput } from "../decimalInput";
import { BRITISH_CORRECTION_FACTOR } from "./gasFactors";
import { DEFAULT_GAS_FACTORS } from "./meterTypes";

const DEFAULT_MEGAJOULE_VALUE = "39.5";

/** True while `meter` has had no factors but those that the form presets, which come from no bill. */
export function hasPresetGasFactors(meter) {
  if (!meter.calorificValue) return true;
  if (meter.previousGasFactors?.length > 0) return false;
  if (meter.calorificUnit === "MJ")
    return meter.calorificValue === DEFAULT_MEGAJOULE_VALUE;
  return (
    meter.calorificValue === DEFAULT_GAS_FACTORS.calorificValue &&
    meter.correctionFactor === DEFAULT_GAS_FACTORS.correctionFactor
  );
}

/** Returns the form values of `factors`, with presets for the other calorific unit. */
export function formatGasFactorInput(factors, formatInputNumber) {
  const { calorificUnit = "kWh" } = factors;
  const { calorificValue, correctionFactor } = {
    ...DEFAULT_GAS_FACTORS,
    ...(calorificUnit === "kWh" && factors),
  };
  const megajouleValue =
    calorificUnit === "MJ" ? factors.calorificValue : undefined;
  return {
    calorificUnit,
    calorificValue: formatInputNumber(calorificValue),
    correctionFactor: formatInputNumber(correctionFactor),
    megajouleValue: formatInputNumber(
      megajouleValue ?? DEFAULT_MEGAJOULE_VALUE,
    ),
  };
}

/** A factor that is not a number is undefined. */
export function parseGasFactorInput(input, language) {
  const isBritish = input.calorificUnit === "MJ";
  return {
    calorificUnit: input.calorificUnit,
    calorificValue: parseDecimalInput(
      isBritish ? input.megajouleValue : input.calorificValue,
      language,
    ).value,
    correctionFactor: isBritish
      ? BRITISH_CORRECTION_FACTOR
      : parseDecimalInput(input.correctionFactor, language).value,
  };
}

export function formatPreviousGasFactorInputs(
  { previousGasFactors = [] },
  formatInputNumber,
) {
  return previousGasFactors.map((factors) => ({
    validUntil: factors.validUntil,
    ...formatGasFactorInput(factors, formatInputNumber),
  }));
}

/** Returns `previousGasFactors` in ascending order, or undefined if `inputs` is empty. */
export function parsePreviousGasFactorInputs(inputs, language) {
  if (inputs.length === 0) return undefined;
  return inputs
    .map((input) => ({
      validUntil: input.validUntil,
      ...parseGasFactorInput(input, language),
    }))
    .sort((left, right) => (left.validUntil < right.validUntil ? -1 : 1));
}
