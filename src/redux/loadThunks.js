import { loadFailed, loadSucceeded } from "./loadSlice";

/**
 * Loads the stored state and enables writes. Resolves to whether it succeeded,
 * and can be dispatched again after a failure.
 */
export function loadStoredState() {
  return async (dispatch, getState, { persistence }) => {
    try {
      await persistence.loadState();
    } catch (error) {
      dispatch(loadFailed(error.reason ?? "unreadable"));
      return false;
    }
    dispatch(loadSucceeded());
    return true;
  };
}
