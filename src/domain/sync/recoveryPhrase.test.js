import {
  generatePhrase,
  matchesWord,
  parseWords,
  pickConfirmationIndexes,
  validateWords,
} from "./recoveryPhrase";

const PHRASE =
  "ozone drill grab fiber curtain grace pudding thank cruise elder eight picnic";

test("encodes 128 random bits as 12 BIP-39 words", () => {
  const entropy = Buffer.from("9e885d952ad362caeb4efe34a8e91bd2", "hex");

  expect(generatePhrase(() => entropy)).toBe(PHRASE);
});

test("reads the words of a numbered list with capitals and punctuation", () => {
  expect(parseWords(" 1. Ozone,\n2) DRILL\u00A0grab. ")).toEqual([
    "ozone",
    "drill",
    "grab",
  ]);
});

test("accepts a generated phrase", () => {
  expect(validateWords(parseWords(PHRASE))).toBeNull();
});

test("names the first word outside the word list", () => {
  expect(validateWords(parseWords("ozone grün"))).toEqual({
    code: "unknownWord",
    word: "grün",
    position: 2,
  });
});

test.each(["", "ozone drill", `${PHRASE} ozone`])(
  "requires 12 words in %j",
  (text) => {
    expect(validateWords(parseWords(text))).toEqual({ code: "wordCount" });
  },
);

test("detects two swapped words by the checksum", () => {
  const swapped = PHRASE.replace("ozone drill", "drill ozone");

  expect(validateWords(parseWords(swapped))).toEqual({ code: "checksum" });
});

test("picks a word from each of the first two thirds, and the last word", () => {
  const getRandomBytes = (byteCount) => new Uint8Array(byteCount).fill(5);

  expect(pickConfirmationIndexes(getRandomBytes)).toEqual([1, 5, 11]);
});

test.each([
  [" Drill ", true],
  ["ozone", false],
  ["", false],
])("matches %j against the second word as %s", (text, expected) => {
  expect(matchesWord(PHRASE, 1, text)).toBe(expected);
});
