import { entropyToMnemonic, validateMnemonic } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";

export const PHRASE_WORD_COUNT = 12;
const ENTROPY_BYTE_COUNT = 16;
const CONFIRMATION_WORD_COUNT = 3;

/** Returns 12 lower-case words separated by spaces. */
export function generatePhrase(getRandomBytes) {
  return entropyToMnemonic(getRandomBytes(ENTROPY_BYTE_COUNT), wordlist);
}

/** Returns the words of typed or pasted text, without case, numbering and punctuation. */
export function parseWords(text) {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

/** Returns null if `words` is a well-formed phrase, and otherwise `{ code, ...values }`. */
export function validateWords(words) {
  const unknownIndex = words.findIndex((word) => !wordlist.includes(word));
  if (unknownIndex !== -1) {
    return {
      code: "unknownWord",
      word: words[unknownIndex],
      position: unknownIndex + 1,
    };
  }
  if (words.length !== PHRASE_WORD_COUNT) return { code: "wordCount" };
  return validateMnemonic(words.join(" "), wordlist)
    ? null
    : { code: "checksum" };
}

/**
 * Returns one word index from each third of the phrase, ascending. The third is
 * always the last word, which a small screen shows only after scrolling.
 */
export function pickConfirmationIndexes(getRandomBytes) {
  const groupSize = PHRASE_WORD_COUNT / CONFIRMATION_WORD_COUNT;
  const randomIndexes = Array.from(
    getRandomBytes(CONFIRMATION_WORD_COUNT - 1),
    (byte, groupIndex) => groupIndex * groupSize + (byte % groupSize),
  );
  return [...randomIndexes, PHRASE_WORD_COUNT - 1];
}

/** Returns whether the typed `text` is the word of `phrase` at `index`. */
export function matchesWord(phrase, index, text) {
  return parseWords(text).join(" ") === parseWords(phrase)[index];
}
