import { getCenter, getHorizontalGap, mergeBoxes } from "./boxes";
import { correctDigits, tokenizeWord } from "./tokens";

// Both are relative to the taller of two neighbouring tokens.
const MAX_GAP_RATIO = 2;
const MIN_HEIGHT_RATIO = 0.55;
// Decimal marks and drum edges that were recognised as words of their own.
const SEPARATOR_PATTERN = /^[.,·•|[\]'_—-]+$/;

function isOnSameRow(firstBox, secondBox) {
  const offset = Math.abs(getCenter(firstBox).y - getCenter(secondBox).y);
  return offset <= Math.max(firstBox.height, secondBox.height) / 2;
}

/** Each word is compared with the last word of a row, so a row can be tilted. */
function groupIntoRows(words) {
  const rows = [];
  for (const word of [...words].sort((a, b) => a.box.x - b.box.x)) {
    const row = rows.find((candidate) =>
      isOnSameRow(candidate.at(-1).box, word.box),
    );
    if (row) row.push(word);
    else rows.push([word]);
  }
  return rows;
}

function areAdjacent(left, right) {
  if (!left || !right) return false;
  const height = Math.max(left.box.height, right.box.height);
  return getHorizontalGap(left.box, right.box) <= height * MAX_GAP_RATIO;
}

function areSameTextRun(left, right) {
  if (!areAdjacent(left, right)) return false;
  const heights = [left.box.height, right.box.height];
  return Math.min(...heights) >= Math.max(...heights) * MIN_HEIGHT_RATIO;
}

function areSameNumber(left, right) {
  return (
    areSameTextRun(left, right) &&
    left.kind === "digits" &&
    right.kind === "digits"
  );
}

function readNumber(tokens, startIndex) {
  let endIndex = startIndex + 1;
  while (areSameNumber(tokens[endIndex - 1], tokens[endIndex])) endIndex += 1;

  const parts = tokens.slice(startIndex, endIndex);
  const prefix = tokens[startIndex - 1];
  const suffix = tokens[endIndex];
  return {
    text: parts.map((part) => part.text).join(""),
    box: mergeBoxes(parts.map((part) => part.box)),
    // A display puts its register code at the far left, so a label may be distant.
    label: prefix?.kind === "label" ? prefix.text : null,
    unit:
      suffix?.kind === "unit" && areAdjacent(parts.at(-1), suffix)
        ? suffix.text
        : null,
    hasTextBefore: areSameTextRun(prefix, parts[0]) && prefix.kind !== "label",
    hasTextAfter:
      areSameTextRun(parts.at(-1), suffix) && suffix.kind === "other",
  };
}

function readRowNumbers(tokens) {
  return tokens.flatMap((token, index) =>
    token.kind === "digits" && !areSameNumber(tokens[index - 1], token)
      ? readNumber(tokens, index)
      : [],
  );
}

/**
 * Returns the numbers in recognised `words` as
 * `{ text, box, label, unit, hasTextBefore, hasTextAfter }`.
 * Digits that were recognised separately, as on drums, become one number.
 */
export function extractNumbers(words, meter) {
  return groupIntoRows(
    words.filter((word) => !SEPARATOR_PATTERN.test(word.text)),
  )
    .flatMap((row) =>
      readRowNumbers(row.flatMap((word) => tokenizeWord(word, meter))),
    )
    .filter((number) => /\d/.test(number.text))
    .map((number) => ({ ...number, text: correctDigits(number.text) }));
}

export function countDigits({ text }) {
  return text.replace(/\D/g, "").length;
}
