// Invented daily usage of a two-person flat, by the month in which an interval starts.
export const ELECTRICITY_PROFILE = [
  10.4, 9.9, 9.1, 8.3, 7.6, 7.2, 7.3, 7.7, 7.9, 7.4, 9.3, 10.6,
];
export const GAS_PROFILE = [
  5.9, 5.2, 3.8, 2.2, 1, 0.7, 0.7, 0.9, 2.6, 3.4, 4.9, 5.7,
];
export const WATER_PROFILE = [
  0.19, 0.2, 0.2, 0.22, 0.24, 0.27, 0.3, 0.26, 0.212, 0.21, 0.2, 0.21,
];

// Daily amounts relative to the highest month.
export const HEATING_PROFILE = [
  1, 0.95, 0.75, 0.47, 0.22, 0.09, 0.08, 0.08, 0.19, 0.48, 0.74, 0.93,
];
export const SOLAR_PROFILE = [
  0.1, 0.24, 0.52, 0.8, 0.95, 1, 0.97, 0.85, 0.62, 0.35, 0.13, 0.07,
];

export function scaleProfile(profile, factor) {
  return profile.map((dailyUsage) => dailyUsage * factor);
}
