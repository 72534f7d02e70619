import { RECORD_TYPES } from "../domain/recordTypes";
import { mapItems, scaleProgress } from "../domain/tasks";
import { runTaskAsync, throwIfAborted } from "../utils/runTaskAsync";
import { commitActions } from "./commitThunks";
import { applyMeterRecordChanges } from "./createMeterRecordReducer";
import { recordsChanged } from "./recordActions";
import { stampChanges } from "./stampRecords";
import reduceSync from "./syncSlice";

function stageReadings(persistence, previousReadings, readings) {
  const meterIds = Object.keys(readings).filter(
    (meterId) => readings[meterId] !== previousReadings[meterId],
  );
  return mapItems(meterIds, (meterId) =>
    persistence.stageShard("readings", meterId, readings[meterId]),
  );
}

/**
 * A task that reduces and stages the two slices that can be large. Returns the
 * `recordsChanged` action, with a `Map` from each of the two to its result.
 */
function* prepareAction(state, changes, { clock, persistence }) {
  const action = recordsChanged(
    changes.origin === "remote"
      ? changes
      : yield* scaleProgress(
          stampChanges(changes, state, clock.getNow()),
          0,
          0.3,
        ),
  );

  const readings = yield* scaleProgress(
    applyMeterRecordChanges("readings", state.readings, action.payload),
    0.3,
    0.5,
  );
  yield* scaleProgress(
    stageReadings(persistence, state.readings, readings),
    0.5,
    0.8,
  );

  const sync = reduceSync(state.sync, action);
  yield 0.9;
  if (sync !== state.sync) persistence.stageShard("slices", "sync", sync);
  yield 1;

  const preparedSlices = new Map([
    [state.readings, readings],
    [state.sync, sync],
  ]);
  return { ...action, meta: { preparedSlices } };
}

function hasSameRecords(state, baseState) {
  return (
    RECORD_TYPES.every((type) => state[type] === baseState[type]) &&
    state.sync.latestTombstoneAt === baseState.sync.latestTombstoneAt
  );
}

/**
 * Commits many `upserts` and `removals` without blocking the UI. It stamps them
 * unless `origin` is "remote", and writes their shards in time slices; only the
 * last step changes the state and the manifest.
 *
 * `baseState` is the state that the changes were derived from. Resolves to true,
 * or to false if its records are no longer current. After false, a cancellation
 * through `taskOptions.signal` or a failed write, nothing has changed.
 */
export function commitInBatches(
  { baseState, extraActions = [], ...changes },
  taskOptions,
) {
  return async (dispatch, getState, services) => {
    try {
      const action = await runTaskAsync(
        prepareAction(baseState, changes, services),
        taskOptions,
      );
      throwIfAborted(taskOptions?.signal);
      if (!hasSameRecords(getState(), baseState)) return false;

      await dispatch(commitActions([action, ...extraActions]));
      return true;
    } finally {
      services.persistence.discardStagedShards();
    }
  };
}
