import { useCallback, useEffect, useState } from "react";

export const SLOW_REPLY_MS = 8000;

/**
 * Returns `[request, trackRequest]`; `trackRequest` takes the promise of a store call.
 * `request.status` is "idle", "loading", "slow", "failed" or "succeeded", the
 * last with a `result`. A slow call is not aborted: its reply still applies,
 * unless another call has been tracked since.
 */
export function useStoreRequest() {
  const [request, setRequest] = useState({ status: "idle" });

  useEffect(() => {
    if (request.status !== "loading") return undefined;
    const timerId = setTimeout(
      () => setRequest({ ...request, status: "slow" }),
      SLOW_REPLY_MS,
    );
    return () => clearTimeout(timerId);
  }, [request]);

  const trackRequest = useCallback((promise) => {
    function settleRequest(fields) {
      setRequest((latest) =>
        latest.promise === promise ? { ...latest, ...fields } : latest,
      );
    }

    setRequest({ status: "loading", promise });
    promise.then(
      (result) => settleRequest({ status: "succeeded", result }),
      () => settleRequest({ status: "failed" }),
    );
  }, []);

  return [request, trackRequest];
}
