import { runTaskAsync } from "./runTaskAsync";

export class FileTooLargeError extends Error {}

/**
 * Returns the `writeContent` argument of the `files` service. It runs the task
 * `createTask(appendText)` and streams the text as UTF-8, so a large file is never
 * held in memory. Past `maxByteCount` it rejects with `FileTooLargeError`.
 */
export function createTextWriter(
  createTask,
  taskOptions,
  maxByteCount = Infinity,
) {
  return function writeContent(writeBytes) {
    const encoder = new TextEncoder();
    let byteCount = 0;

    function appendText(text) {
      const bytes = encoder.encode(text);
      byteCount += bytes.length;
      if (byteCount > maxByteCount)
        throw new FileTooLargeError(
          `The content exceeds maxByteCount ${maxByteCount}`,
        );
      writeBytes(bytes);
    }

    return runTaskAsync(createTask(appendText), taskOptions);
  };
}
