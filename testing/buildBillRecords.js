import {
  buildAdvancePayment,
  buildMeter,
  buildProperty,
  buildTariff,
} from "./builders";
import { buildReadingSeries } from "./buildReadingSeries";

/** One electricity meter that is projected to use 3,650 kWh in 2025, for €1,215 against €1,080 of advances. */
export function buildBillRecords(overrides) {
  return {
    properties: [buildProperty()],
    meters: [buildMeter({ billingStart: "2025-01-01" })],
    readings: buildReadingSeries({ "2025-01-01": "0", "2025-04-11": "1000" }),
    tariffs: [buildTariff({ unitPrice: "0.3", standingChargeYear: "120" })],
    advancePayments: [buildAdvancePayment({ monthlyAmount: "90" })],
    ...overrides,
  };
}
