// ISO 3166-1 codes of regions whose population lives mostly south of the equator.
const SOUTHERN_REGION_CODES = new Set(
  "AO AR AU BO BR BW CL FJ FK LS MG MU MW MZ NA NC NZ PE PF PG PY RE SZ TZ UY ZA ZM ZW".split(
    " ",
  ),
);

export function isSouthernRegion(regionCode) {
  return SOUTHERN_REGION_CODES.has(regionCode);
}
