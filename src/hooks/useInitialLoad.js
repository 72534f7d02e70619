import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import { loadStoredState } from "../redux/loadThunks";

const PROGRESS_DELAY_MS = 300;

/** Loads the stored state once. Returns the progress, which is null unless the load is slow. */
export function useInitialLoad() {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);

  useEffect(() => {
    const startMs = performance.now();
    function handleProgress(ratio) {
      if (performance.now() - startMs >= PROGRESS_DELAY_MS) setProgress(ratio);
    }
    dispatch(loadStoredState({ onProgress: handleProgress }));
  }, [dispatch]);

  return progress;
}
