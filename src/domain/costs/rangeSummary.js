import { parseLocalDate, toLocalDate } from "../dates";
import { sumDecimals } from "../decimal";
import { isGasVolumeMeter } from "../meters/meterTypes";
import {
  convertGasToEnergy,
  getGasFactors,
  listGasFactorChanges,
} from "../usage/gasEnergy";
import { intersectRanges, splitRange } from "../usage/timeRange";
import { calculateRangeUsage } from "../usage/usageModel";
import { roundMoney } from "./money";
import { calculateStandingCharge } from "./standingCharge";
import { calculateUsageCharges, sumAmounts } from "./usageCharges";
import { findTariff } from "./validity";

function sumField(items, fieldName) {
  return sumDecimals(items.map((item) => item[fieldName]));
}

/** A segment is a part of `range` with one tariff and one set of gas factors. */
function listSegments(model, tariffs, range) {
  const boundariesMs = [
    ...tariffs
      .slice(1)
      .map(({ validFrom }) => parseLocalDate(validFrom).getTime()),
    ...listGasFactorChanges(model.meter),
  ];

  return splitRange(range, boundariesMs).map((segmentRange) => {
    const segmentUsage = calculateRangeUsage(model, segmentRange);
    const gasFactors = getGasFactors(model.meter, segmentRange.startMs);
    return {
      ...segmentUsage,
      range: segmentRange,
      tariff: findTariff(tariffs, segmentRange.startMs),
      gasFactors,
      energy: gasFactors && convertGasToEnergy(segmentUsage.usage, gasFactors),
    };
  });
}

function findCostError(meter, segments) {
  const [{ tariff: firstTariff }] = segments;
  if (!firstTariff) return "noTariff";
  if (isGasVolumeMeter(meter) && segments.some(({ energy }) => !energy))
    return "noGasFactors";
  if (segments.some(({ tariff }) => tariff.currency !== firstTariff.currency))
    return "mixedCurrencies";
  return null;
}

function calculateCost(meter, segments) {
  const pricedSegments = segments.map((segment) => ({
    ...segment,
    charges: calculateUsageCharges(meter, segment.tariff, segment),
    standingCharge: calculateStandingCharge(
      segment.tariff.standingChargeYear,
      meter.billingStart,
      segment.range,
    ),
  }));
  const usageCost = sumAmounts(
    pricedSegments.flatMap(({ charges }) => charges),
  );
  const standingCharge = sumField(pricedSegments, "standingCharge");

  return {
    total: roundMoney(usageCost.plus(standingCharge)),
    currency: segments[0].tariff.currency,
    usageCost,
    standingCharge,
    isPriceAssumed:
      toLocalDate(segments[0].range.startMs) < segments[0].tariff.validFrom,
    segments: pricedSegments,
  };
}

/**
 * Returns the usage, energy and cost of a non-empty `range`, with estimates
 * where readings do not cover it.
 *
 * `energy` is the kWh of a gas meter, otherwise null. If `cost` is null,
 * `costError` is "noTariff", "noGasFactors" or "mixedCurrencies". Only
 * `cost.total` is rounded.
 */
export function summarizeRange(model, tariffs, range) {
  const segments = listSegments(model, tariffs, range);
  const costError = findCostError(model.meter, segments);

  return {
    ...calculateRangeUsage(model, range),
    range,
    energy: segments.every(({ energy }) => energy)
      ? sumField(segments, "energy")
      : null,
    cost: costError ? null : calculateCost(model.meter, segments),
    costError,
  };
}

/** Summarises the part of `range` that readings cover; null if there is none or `model` is null. */
export function summarizeMeasuredRange(model, tariffs, range) {
  const measuredRange = model && intersectRanges(range, model.timeline.range);
  return measuredRange && summarizeRange(model, tariffs, measuredRange);
}
