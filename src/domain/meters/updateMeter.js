import { getRegisters } from "../readings/registers";
import { archiveGasFactors, haveGasFactorsChanged } from "./gasFactors";
import { omitUndefined } from "./omitUndefined";

function pinRolloverDigits(meter, reading) {
  const pinnedEntries = getRegisters(meter)
    .map(({ transitionKey }) => [transitionKey, reading[transitionKey]])
    .filter(
      ([, transition]) => transition?.kind === "rollover" && !transition.digits,
    )
    .map(([transitionKey, transition]) => [
      transitionKey,
      { ...transition, digits: meter.digits },
    ]);
  return pinnedEntries.length > 0
    ? [{ ...reading, ...Object.fromEntries(pinnedEntries) }]
    : [];
}

/**
 * Applies `changes` to `meter` without changing past usage, and returns the
 * `upserts` of the commit. An undefined value in `changes` unsets its field.
 *
 * New gas factors apply from `gasFactorsValidFrom`; without it they correct the
 * current factors. Rollovers keep the digit count at which they happened.
 */
export function updateMeter(
  meter,
  readings,
  { gasFactorsValidFrom, ...changes },
) {
  const updatedMeter = omitUndefined({ ...meter, ...changes });
  if (gasFactorsValidFrom && haveGasFactorsChanged(meter, changes)) {
    updatedMeter.previousGasFactors = archiveGasFactors(
      { ...meter, previousGasFactors: updatedMeter.previousGasFactors },
      gasFactorsValidFrom,
    );
  }
  const hasSameDigits = updatedMeter.digits === meter.digits;
  return {
    meters: [updatedMeter],
    readings: hasSameDigits
      ? []
      : readings.flatMap((reading) => pinRolloverDigits(meter, reading)),
  };
}
