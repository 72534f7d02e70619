import { startOfYear } from "date-fns/startOfYear";

import { toLocalDate } from "../dates";
import {
  DEFAULTS_BY_TYPE,
  DEFAULT_GAS_FACTORS,
  isGasVolumeMeter,
} from "./meterTypes";
import { omitUndefined } from "./omitUndefined";

const DEFAULT_ANOMALY_THRESHOLD_PCT = 50;

/**
 * Returns a new meter record without timestamps.
 *
 * `fields` holds id, qrToken, propertyId, name, type and sortIndex. Any other
 * field in it overrides the default of the type.
 */
export function createMeter(fields, now) {
  const meter = {
    ...DEFAULTS_BY_TYPE[fields.type],
    anomalyThresholdPct: DEFAULT_ANOMALY_THRESHOLD_PCT,
    billingStart: toLocalDate(startOfYear(now)),
    ...omitUndefined(fields),
  };
  return isGasVolumeMeter(meter) ? { ...DEFAULT_GAS_FACTORS, ...meter } : meter;
}
