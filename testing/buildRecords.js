import { buildMeter, buildProperty } from "./builders";
import { buildReadingSeries } from "./buildReadingSeries";

/**
 * Returns the records of one property with one meter. `meter` holds overrides of
 * `buildMeter`, and `values` is the input of `buildReadingSeries`. Other record
 * lists pass through.
 */
export function buildRecords({ meter, values = {}, ...otherRecords } = {}) {
  return {
    properties: [buildProperty()],
    meters: [buildMeter(meter)],
    readings: buildReadingSeries(values),
    ...otherRecords,
  };
}
