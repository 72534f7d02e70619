import { runTaskAsync } from "./runTaskAsync";

export const BYTES_PER_MEGABYTE = 1_000_000;
const CHUNK_BYTE_COUNT = 64 * 1024;

/** A task, because Expo's `TextDecoder` is JavaScript and takes up to 130 ms per megabyte. */
function* decodeUtf8(bytes) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const texts = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    yield start / bytes.length;
    const end = start + CHUNK_BYTE_COUNT;
    try {
      texts.push(
        decoder.decode(bytes.subarray(start, end), {
          stream: end < bytes.length,
        }),
      );
    } catch {
      return { error: { code: "notUtf8" } };
    }
  }
  return { text: texts.join("") };
}

/**
 * Reads a file of the `files` service as UTF-8. Resolves to `{ text }`, or to
 * `{ error }` with the code "tooLarge" or "notUtf8".
 */
export async function readTextFile(file, maxMegabytes, taskOptions) {
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    return { error: { code: "tooLarge", maxMegabytes } };
  }
  return runTaskAsync(decodeUtf8(await file.readBytes()), taskOptions);
}
