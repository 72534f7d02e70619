const TIME_SLICE_MS = 50;

export class TaskCancelledError extends Error {}

export function throwIfAborted(signal) {
  if (signal?.aborted) throw new TaskCancelledError("signal was aborted");
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs a task of src/domain/tasks.js in time slices and reports its progress
 * after each. Rejects with `TaskCancelledError` once `signal` is aborted.
 */
export async function runTaskAsync(task, { signal, onProgress } = {}) {
  let sliceStartMs = performance.now();
  let hasYielded = false;

  while (true) {
    throwIfAborted(signal);
    const { done, value } = task.next();
    if (done && hasYielded) {
      // After a long task, the caller's next step is usually long too.
      await yieldToEventLoop();
      throwIfAborted(signal);
    }
    if (done) return value;

    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(value);
      await yieldToEventLoop();
      sliceStartMs = performance.now();
      hasYielded = true;
    }
  }
}

/** Returns the options for a task that covers the progress from `start` to `end` of a longer operation. */
export function scaleTaskOptions({ signal, onProgress } = {}, start, end) {
  return {
    signal,
    onProgress: (progress) => onProgress?.(start + (end - start) * progress),
  };
}
