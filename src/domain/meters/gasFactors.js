/** The volume correction that British regulations prescribe for a calorific value in MJ/m³. */
export const BRITISH_CORRECTION_FACTOR = "1.02264";

function pickGasFactors({
  calorificValue,
  correctionFactor,
  calorificUnit = "kWh",
}) {
  return { calorificValue, correctionFactor, calorificUnit };
}

/** True if both `meter` and `changes` have gas factors, and they differ. */
export function haveGasFactorsChanged(meter, changes) {
  if (!meter.calorificValue || !changes.calorificValue) return false;
  // The ranges of the calorific units do not overlap, so equal values have the same unit.
  return ["calorificValue", "correctionFactor"].some(
    (name) => Number(meter[name]) !== Number(changes[name]),
  );
}

/**
 * Returns the `previousGasFactors` that keep the factors of `meter` for all
 * usage before `validFrom`. Changes on or after that date are superseded.
 */
export function archiveGasFactors(meter, validFrom) {
  const { previousGasFactors = [] } = meter;
  const endedPeriods = previousGasFactors.filter(
    ({ validUntil }) => validUntil < validFrom,
  );
  const interruptedFactors = previousGasFactors[endedPeriods.length] ?? meter;
  return [
    ...endedPeriods,
    { validUntil: validFrom, ...pickGasFactors(interruptedFactors) },
  ];
}
