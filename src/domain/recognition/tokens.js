const LABEL_PATTERN = [
  "(?:1-0:)?[12][.,]8[.,]\\d", // energy register, such as 1.8.0
  "[\\dC]{1,2}\\.\\d\\.\\d(?!\\d)", // any other register, such as 16.7.0
  "HT|NT|T[12]",
  "Nr|No|S/?N",
].join("|");

const UNIT_PATTERN = [
  "[kM]Wh|m[3³²?]?|%",
  "k?W|V|A|Hz|m?bar|°C|[cm]m|dm[3³]",
  "[a-z]+[3³]?/[a-z]+", // rate, such as m³/h or imp/kWh
].join("|");

// B, D, G, L, Q, S and Z are misread digits without a safe correction. They stay in
// the number and invalidate it, so that its remainder is not taken for a value.
const DIGITS_PATTERN = "[\\dOIl|[\\]'—.,BDGQSZ]*?";

function createWordPattern(unitPattern) {
  return new RegExp(
    `^(?:(${LABEL_PATTERN})[.:]*)?(${DIGITS_PATTERN})(?:(${unitPattern})[~.,;]?)?$`,
    "i",
  );
}

// A final "l" is the unit on a meter in litres, and a misread 1 on any other.
const WORD_PATTERN = createWordPattern(UNIT_PATTERN);
const LITRE_WORD_PATTERN = createWordPattern(`${UNIT_PATTERN}|l|liter|litres`);

/**
 * Splits a recognised word into `{ kind, text, box }` tokens, which share its
 * box. `kind` is "label", "digits", "unit" or "other".
 */
export function tokenizeWord({ text, box }, meter) {
  const match = (meter.unit === "l" ? LITRE_WORD_PATTERN : WORD_PATTERN).exec(
    text,
  );
  if (!match) return [{ kind: "other", text, box }];

  const [, label, digits, unit] = match;
  return [
    { kind: "label", text: label, box },
    { kind: "digits", text: digits, box },
    { kind: "unit", text: unit, box },
  ].filter((token) => token.text);
}

/** Corrects O to 0 and I or l to 1, and removes drum edges that were read as punctuation. */
export function correctDigits(text) {
  return text
    .replace(/o/gi, "0")
    .replace(/[Iil]/g, "1")
    .replace(/[|[\]'—]/g, "");
}
