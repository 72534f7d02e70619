/**
 * A task that runs `createTask(appendText)` and returns the appended texts as the
 * `chunks` that the `files` service writes. A large file is never held as one string.
 */
export function* collectUtf8Chunks(createTask) {
  const encoder = new TextEncoder();
  const chunks = [];
  yield* createTask((text) => chunks.push(encoder.encode(text)));
  return chunks;
}
