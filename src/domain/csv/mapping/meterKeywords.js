// The first match wins, so "Wärmepumpe" is electricity and not district heating.
const TYPE_PATTERNS = Object.entries({
  heatCostAllocator: /allocator|heizkosten|\bhkv\b/i,
  electricity:
    /electri|elektri|strom|power|pumpe?\b|solar|\bpv\b|wallbox|einspeis/i,
  gas: /gas(?!t)/i,
  water: /water|wasser/i,
  heatingOil: /(\b|heating)oil|heizöl|(^|\s)öl|tank/i,
  districtHeating: /district|wärme|waerme/i,
});

const UNIT_PATTERNS = Object.entries({
  MWh: /mwh/i,
  kWh: /kwh/i,
  m3: /m3|m³|cbm/i,
  l: /(^|[\s([_])(l|liters?|litres?)($|[\s)\]])/i,
  units: /^(units|einheiten)$/i,
  percent: /%|percent|prozent/i,
});

const UNSUPPORTED_UNIT =
  /(?:^|[\s([_])(wh|gj|ft3|ft³|[ch]cf|gal|gallons?|therms?|cm|kg)(?:$|[\s)\]])/i;
const DELIVERY = /deliver|refill|top.?up|liefer|getankt|tankung|nach(ge)?füll/i;
const TANK = /tank|level|füllstand/i;
const TANK_CONTENT = /refill|remaining|left|stock|bestand|inhalt|\brest/i;
const FEED_IN = /feed.?in|export|einspeis|\b2\.8\.\d/i;
const NIGHT_REGISTER = /\b(nt|night|nacht|off.?peak|niedertarif)\b|\.8\.2/gi;
const DAY_REGISTER = /\b(ht|day|tag|peak|hochtarif)\b|\.8\.1/gi;

function findMatchingKey(patterns, text) {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Returns the meter type that English or German `text` mentions, or undefined. */
export function findMeterType(text) {
  return findMatchingKey(TYPE_PATTERNS, text);
}

/** Returns the meter unit that `text` mentions, "percent", or undefined. */
export function findUnit(text) {
  return findMatchingKey(UNIT_PATTERNS, text);
}

/** Returns the unit in `text` that no meter can have, or undefined. */
export function findUnsupportedUnit(text) {
  return UNSUPPORTED_UNIT.exec(text)?.[1];
}

export function mentionsDelivery(text) {
  return DELIVERY.test(text);
}

export function mentionsTank(text) {
  return TANK.test(text);
}

/** Returns whether a column with `label` could hold a tank's level. */
export function mayHoldTankLevel(label) {
  const type = findMeterType(label);
  if (type) return type === "heatingOil";
  return (
    mentionsTank(label) ||
    TANK_CONTENT.test(label) ||
    ["l", "percent"].includes(findUnit(label))
  );
}

export function mentionsFeedIn(text) {
  return FEED_IN.test(text);
}

function removeKeyword(name, pattern) {
  const stem = name.replace(pattern, "");
  return stem === name
    ? null
    : stem.replace(/\(\)|^[\s-]+|[\s-]+$/g, "").trim();
}

/** Returns "Strom" for "Strom NT", or null if `name` is not that of a night register. */
export function getNightRegisterStem(name) {
  return removeKeyword(name, NIGHT_REGISTER);
}

/** Returns "Strom" for "Strom HT", or null if `name` is not that of a day register. */
export function getDayRegisterStem(name) {
  return getNightRegisterStem(name) === null
    ? removeKeyword(name, DAY_REGISTER)
    : null;
}
