import { addListener } from "@reduxjs/toolkit";

import { appStarted } from "./appSlice";
import { purgeExpiredRecords } from "./binThunks";
import { selectIsSignedIn } from "./syncSelectors";

/**
 * Purges the bin at start. With an account, sync purges after a complete pull
 * instead, because another device may have restored the meter.
 */
export function startBinListeners({ store, services }) {
  return store.dispatch(
    addListener({
      predicate: (action, state) =>
        appStarted.match(action) && !selectIsSignedIn(state),
      effect: () =>
        store
          .dispatch(purgeExpiredRecords())
          .catch((error) => services.crashReporter.captureException(error)),
    }),
  );
}
