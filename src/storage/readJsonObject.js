import { StorageLoadError } from "./StorageLoadError";

/** Reads the JSON object or array under `key`; throws a "corrupt" `StorageLoadError` otherwise. */
export function readJsonObject(storage, key) {
  const text = storage.getString(key);
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    // The SyntaxError is dropped, because its message can quote stored data.
    value = null;
  }
  if (value === null || typeof value !== "object") {
    throw new StorageLoadError(
      "corrupt",
      `Key "${key}" is missing or not a JSON object`,
    );
  }
  return value;
}
