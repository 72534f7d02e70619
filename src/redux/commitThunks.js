import { runTask } from "../domain/tasks";
import { recordsChanged } from "./recordActions";
import { stateRolledBack } from "./rootReducer";
import { stampChanges } from "./stampRecords";

/**
 * Dispatches plain `actions` and writes the result to storage as one commit.
 * If the write fails, restores the previous state and rejects. Nothing is
 * awaited in between, so a rollback cannot discard another commit.
 */
export function commitActions(actions) {
  return async (dispatch, getState, { persistence }) => {
    const previousState = getState();
    try {
      for (const action of actions) dispatch(action);
      persistence.flushState();
    } catch (error) {
      dispatch(stateRolledBack(previousState));
      throw error;
    }
  };
}

/**
 * Stamps local changes with `createdAt` and `updatedAt` and commits them
 * together with `extraActions`. Resolves to the stamped `{ upserts, removals }`.
 */
export function commitRecords(changes, extraActions = []) {
  return async (dispatch, getState, { clock }) => {
    const stampedChanges = runTask(
      stampChanges(changes, getState(), clock.getNow()),
    );
    await dispatch(
      commitActions([recordsChanged(stampedChanges), ...extraActions]),
    );
    return stampedChanges;
  };
}
