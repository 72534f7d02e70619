import { readProductionSources } from "../../testing/readProductionSources";
import de from "./de/translations";
import en from "./en/translations";

function flattenTexts(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

// Plural categories differ between the languages.
function listKeys(translations) {
  const keys = flattenTexts(translations).map(([key]) =>
    key.replace(/(_ordinal)?_(one|two|few|other)$/, ""),
  );
  return [...new Set(keys)].sort();
}

function listLiteralKeys() {
  return readProductionSources()
    .flatMap((source) => [...source.matchAll(/\bt\(\s*"([^"]+)"/g)])
    .map(([, key]) => key);
}

test("has the same keys in English and German", () => {
  expect(listKeys(de)).toEqual(listKeys(en));
});

test("defines every literal key that the app uses", () => {
  const definedKeys = new Set(listKeys(en));

  const missingKeys = listLiteralKeys().filter((key) => !definedKeys.has(key));

  expect(missingKeys).toEqual([]);
});
