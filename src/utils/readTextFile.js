export const BYTES_PER_MEGABYTE = 1_000_000;

/**
 * Reads a file of the `files` service as UTF-8. Resolves to `{ text }`, or to
 * `{ error }` with the code "tooLarge" or "notUtf8".
 */
export async function readTextFile(file, maxMegabytes) {
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    return { error: { code: "tooLarge", maxMegabytes } };
  }
  const bytes = await file.readBytes();
  try {
    return { text: new TextDecoder("utf-8", { fatal: true }).decode(bytes) };
  } catch {
    return { error: { code: "notUtf8" } };
  }
}
