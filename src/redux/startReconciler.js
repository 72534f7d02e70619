import { addListener } from "@reduxjs/toolkit";

/**
 * Copies state to the device: calls `reconcile` after an action that changes
 * one of `sliceNames` or satisfies `matcher`. It runs after the current commit,
 * once for a burst of actions, and never concurrently with itself. A failure is
 * reported, and the next change retries. Returns a stop function.
 */
export function startReconciler(
  { store, services },
  { sliceNames, matcher = () => false, reconcile },
) {
  let previousRun = Promise.resolve();

  const unsubscribe = store.dispatch(
    addListener({
      predicate: (action, state, previousState) =>
        matcher(action) ||
        sliceNames.some((name) => state[name] !== previousState[name]),
      async effect(_action, listenerApi) {
        listenerApi.cancelActiveListeners();
        await listenerApi.delay(0);
        await listenerApi.pause(previousRun);
        previousRun = reconcile().catch((error) =>
          services.crashReporter.captureException(error),
        );
      },
    }),
  );
  return () => unsubscribe({ cancelActive: true });
}
