const ICON_NAMES_BY_TYPE = {
  electricity: "lightning-bolt-outline",
  gas: "fire",
  water: "water-outline",
  districtHeating: "heat-wave",
  heatingOil: "barrel-outline",
  heatCostAllocator: "radiator",
};

/** Returns a MaterialCommunityIcons name. */
export function getMeterIconName({ type, isFeedIn }) {
  return isFeedIn ? "solar-power-variant-outline" : ICON_NAMES_BY_TYPE[type];
}
