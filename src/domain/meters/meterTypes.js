export const METER_UNITS = ["kWh", "m3", "l", "MWh", "units"];

export const UNITS_BY_TYPE = {
  electricity: ["kWh", "MWh"],
  gas: ["m3", "kWh"],
  water: ["m3", "l"],
  districtHeating: ["kWh", "MWh"],
  heatingOil: ["l"],
  heatCostAllocator: ["units"],
};

export const METER_TYPES = Object.keys(UNITS_BY_TYPE);

/** Typical of natural gas in Europe; a bill states the exact values. */
export const DEFAULT_GAS_FACTORS = {
  calorificValue: "11.2",
  correctionFactor: "0.95",
};

/** The most common household counter of each type. */
export const DEFAULTS_BY_TYPE = {
  electricity: { unit: "kWh", digits: 6, decimals: 1, isUsedForHeating: false },
  gas: { unit: "m3", digits: 5, decimals: 3, isUsedForHeating: true },
  water: { unit: "m3", digits: 5, decimals: 3, isUsedForHeating: false },
  districtHeating: {
    unit: "kWh",
    digits: 7,
    decimals: 0,
    isUsedForHeating: true,
  },
  heatingOil: { unit: "l", digits: 5, decimals: 0, isUsedForHeating: true },
  heatCostAllocator: {
    unit: "units",
    digits: 5,
    decimals: 0,
    isUsedForHeating: true,
  },
};

/** True for a gas meter that counts m³, which its gas factors convert to kWh. */
export function isGasVolumeMeter(meter) {
  return meter.type === "gas" && meter.unit === "m3";
}

/** True for a meter whose supply contract can be cancelled. */
export function hasSupplyContract(meter) {
  return (
    !meter.isFeedIn &&
    ["electricity", "gas", "districtHeating"].includes(meter.type)
  );
}

/** Returns the unit that a tariff's `unitPrice` refers to. */
export function getPricedUnit(meter) {
  return meter.type === "gas" ? "kWh" : meter.unit;
}
