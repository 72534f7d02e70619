import { COLUMN_NAMES } from "../columns";

const ALIASES_BY_ROLE = {
  date: "datum ablesedatum ablesetag abgelesenam readingdate readdate datetime dateandtime timestamp zeitstempel zeitpunkt datumuhrzeit datumzeit bis datumbis enddatum to todate dateto enddate periodend",
  time: "time zeit uhrzeit",
  note: "notes notiz notizen comment comments kommentar remark remarks bemerkung bemerkungen anmerkung description beschreibung",
  meter_name:
    "meter name zähler zaehler zählername zaehlername bezeichnung entityid register zählwerk",
  meter_type:
    "type typ art zählertyp zählerart zaehlertyp zaehlerart sparte medium utility fuel",
  meter_number:
    "meterno serial serialnumber zählernummer zählernr zaehlernummer zaehlernr seriennummer",
  property: "objekt immobilie wohnung",
  unit: "einheit",
};

const TOTAL_LABEL = /total|sum|gesamt|saldo|balance|net|minus|plus/i;
// Each row of a list of bills repeats the reading of the row before it.
const OPENING_READING_LABEL =
  /previous|opening|start.?read|vorherig|anfangs|stand alt|alter (zähler)?stand/i;
const READING_LABEL = /reading|value|counter|stand(?!ing|ort)|wert|level/i;
const USAGE_LABEL =
  /usage|used|consum|verbrauch|diff|delta|(per|pro|\/) ?(day|tag|month|monat)/i;
const OTHER_QUANTITY_LABEL =
  /(?<!heat ?)cost|(?<!heiz)kosten|price|preis|betrag|abschlag|[€$£]|\beur\b|temp|°|brennwert|zustandszahl|average|schnitt|mittel|^(#|id|nr\.?|no\.?|year|jahr|month|monat|week|kw|days|tage)$/i;

function normalizeLabel(label) {
  return label.toLowerCase().replace(/\(.*\)|[^a-zäöü\d]/g, "");
}

const ROLES_BY_LABEL = new Map([
  ...COLUMN_NAMES.map((name) => [normalizeLabel(name), name]),
  ...Object.entries(ALIASES_BY_ROLE).flatMap(([role, aliases]) =>
    aliases.split(" ").map((alias) => [alias, role]),
  ),
]);

const MAX_LABEL_LENGTH = 100;

/** Returns the role that an English or German column `label` names, or undefined. */
export function findHeaderRole(label) {
  return ROLES_BY_LABEL.get(normalizeLabel(label.slice(0, MAX_LABEL_LENGTH)));
}

export function mentionsTotal(label) {
  return TOTAL_LABEL.test(label);
}

/** Returns what the `label` of a numeric column says it holds: "reading", "usage", "other" or "unknown". */
export function classifyQuantityLabel(label) {
  if (OTHER_QUANTITY_LABEL.test(label) || OPENING_READING_LABEL.test(label))
    return "other";
  if (USAGE_LABEL.test(label)) return "usage";
  return READING_LABEL.test(label) ? "reading" : "unknown";
}
