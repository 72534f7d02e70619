import { parseLocalDate } from "../dates";
import { isGasVolumeMeter } from "../meters/meterTypes";

export const MEGAJOULES_PER_KILOWATT_HOUR = "3.6";

/** Returns the instants, in epoch milliseconds, at which the gas factors change. */
export function listGasFactorChanges(meter) {
  return (meter.previousGasFactors ?? []).map(({ validUntil }) =>
    parseLocalDate(validUntil).getTime(),
  );
}

/** Returns the factors valid at `instantMs`, or null if the meter has no conversion. */
export function getGasFactors(meter, instantMs) {
  if (!isGasVolumeMeter(meter)) return null;

  const index = listGasFactorChanges(meter).findIndex(
    (changeMs) => instantMs < changeMs,
  );
  const {
    calorificValue,
    correctionFactor,
    calorificUnit = "kWh",
  } = index === -1 ? meter : meter.previousGasFactors[index];
  if (!calorificValue || !correctionFactor) return null;
  return { calorificValue, correctionFactor, calorificUnit };
}

/** Converts `volume`, a Decimal in m³, to kWh. */
export function convertGasToEnergy(
  volume,
  { calorificValue, correctionFactor, calorificUnit },
) {
  const energy = volume.times(calorificValue).times(correctionFactor);
  return calorificUnit === "MJ"
    ? energy.dividedBy(MEGAJOULES_PER_KILOWATT_HOUR)
    : energy;
}
