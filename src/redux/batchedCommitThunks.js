import { RECORD_TYPES } from "../domain/recordTypes";
import { scaleProgress } from "../domain/tasks";
import { runTaskAsync, throwIfAborted } from "../utils/runTaskAsync";
import { commitActions } from "./commitThunks";
import { applyMeterRecordChanges } from "./createMeterRecordReducer";
import { recordsChanged } from "./recordActions";
import { stampChanges } from "./stampRecords";
import reduceSync, { enqueueRecordChanges } from "./syncSlice";

/**
 * A task that reduces and stages `readings` and `sync`, the slices that can be
 * large. Returns the actions to commit. In the first, `meta.preparedSlices` maps
 * those two slices of `baseState` to their results, so they are not reduced again.
 */
export function* prepareActions(
  { baseState, needsStamps = true, extraActions = [], ...changes },
  { clock, persistence },
) {
  const action = recordsChanged(
    needsStamps
      ? yield* scaleProgress(
          stampChanges(changes, baseState, clock.getNow()),
          0,
          0.3,
        )
      : changes,
  );
  const readings = yield* scaleProgress(
    applyMeterRecordChanges("readings", baseState.readings, action.payload),
    0.3,
    0.5,
  );
  const sync = yield* scaleProgress(
    enqueueRecordChanges(baseState.sync, action.payload),
    0.5,
    0.6,
  );

  const stagedState = {
    ...baseState,
    readings,
    sync: extraActions.reduce(reduceSync, sync),
  };
  yield* scaleProgress(persistence.stageState(stagedState), 0.6, 1);

  const preparedSlices = new Map([
    [baseState.readings, readings],
    [baseState.sync, sync],
  ]);
  return [{ ...action, meta: { preparedSlices } }, ...extraActions];
}

function hasSameRecords(state, baseState) {
  return (
    RECORD_TYPES.every((type) => state[type] === baseState[type]) &&
    state.sync.latestTombstoneAt === baseState.sync.latestTombstoneAt
  );
}

/**
 * Commits many `upserts` and `removals` without blocking the UI. It stamps them
 * unless `needsStamps` is false, and writes their shards in time slices; only the
 * last step changes the state and the manifest.
 *
 * `baseState` is the state that the changes were derived from. Resolves to true,
 * or to false if its records are no longer current. After false, a cancellation
 * through `taskOptions.signal` or a failed write, nothing has changed.
 */
export function commitInBatches(request, taskOptions) {
  return async (dispatch, getState, services) => {
    try {
      const actions = await runTaskAsync(
        prepareActions(request, services),
        taskOptions,
      );
      throwIfAborted(taskOptions?.signal);
      if (!hasSameRecords(getState(), request.baseState)) return false;

      await dispatch(commitActions(actions));
      return true;
    } finally {
      services.persistence.discardStagedShards();
    }
  };
}
