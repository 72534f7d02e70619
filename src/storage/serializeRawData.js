import { mapItems } from "../domain/tasks";

/**
 * A task that passes a JSON object of every stored key to `appendText`. The
 * values stay unparsed, so that it works on corrupt data.
 */
export function* serializeRawData(storage, appendText) {
  appendText("{");
  yield* mapItems(storage.getAllKeys(), (key, index) => {
    const separator = index > 0 ? "," : "";
    const value = storage.getString(key) ?? null;
    appendText(`${separator}${JSON.stringify(key)}:${JSON.stringify(value)}`);
  });
  appendText("}");
}
