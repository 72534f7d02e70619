import { useEffect, useRef, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { TaskCancelledError } from "../utils/runTaskAsync";

const IDLE = { isRunning: false, progress: null, error: null };

/**
 * Runs one long operation at a time, and cancels it on unmount.
 *
 * `run(operation, failureCode)` calls `operation({ signal, onProgress })` and
 * resolves to its result. It resolves to null if the operation is cancelled,
 * another is running, or it fails. A failure is a result with `error`, or a
 * rejection, which sets `error` to `{ code: failureCode }`.
 */
export function useAsyncTask() {
  const { crashReporter } = useServices();
  const [status, setStatus] = useState(IDLE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(operation, failureCode) {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    setStatus({ ...IDLE, isRunning: true });

    let result = null;
    try {
      result = await operation({
        signal: controllerRef.current.signal,
        onProgress: (progress) =>
          setStatus({ ...IDLE, isRunning: true, progress }),
      });
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) {
        crashReporter.captureException(error);
        result = { error: { code: failureCode } };
      }
    }

    controllerRef.current = null;
    setStatus({ ...IDLE, error: result?.error ?? null });
    return result?.error ? null : result;
  }

  return {
    ...status,
    run,
    cancel: () => controllerRef.current?.abort(),
    clearError: () => setStatus((current) => ({ ...current, error: null })),
  };
}
