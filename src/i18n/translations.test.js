import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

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

function listLiteralKeys(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(
      (fileName) => fileName.endsWith(".js") && !fileName.endsWith(".test.js"),
    )
    .flatMap((fileName) => [
      ...readFileSync(path.join(directory, fileName), "utf8").matchAll(
        /\bt\(\s*"([^"]+)"/g,
      ),
    ])
    .map(([, key]) => key);
}

test("has the same keys in English and German", () => {
  expect(listKeys(de)).toEqual(listKeys(en));
});

test.each(["src", "components"])(
  "defines every literal key that %s uses",
  (directory) => {
    const definedKeys = new Set(listKeys(en));

    const missingKeys = listLiteralKeys(
      path.resolve(__dirname, "../..", directory),
    ).filter((key) => !definedKeys.has(key));

    expect(missingKeys).toEqual([]);
  },
);
