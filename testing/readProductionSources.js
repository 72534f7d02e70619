import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

function listFilePaths(directoryName) {
  const directory = path.resolve(__dirname, "..", directoryName);
  return readdirSync(directory, { recursive: true }).map((fileName) =>
    path.join(directory, fileName),
  );
}

/** Returns the text of every module in src/ and components/, without the tests. */
export function readProductionSources() {
  return ["src", "components"]
    .flatMap(listFilePaths)
    .filter((filePath) => /(?<!\.test)\.js$/.test(filePath))
    .map((filePath) => readFileSync(filePath, "utf8"));
}
