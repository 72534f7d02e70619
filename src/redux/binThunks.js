import { isDueForPurge } from "../domain/meters/bin";
import { findUnusedDeletedProperties } from "../domain/sync/purge";
import { commitInBatches } from "./batchedCommitThunks";
import { commitRecords } from "./commitThunks";
import {
  selectActiveMeters,
  selectBinnedMeters,
  selectMeter,
  selectMeterRecords,
  selectProperty,
} from "./recordSelectors";
import { selectDeletionTimestamp } from "./syncSelectors";

function clearDeletedAt({ deletedAt, ...record }) {
  return record;
}

export function moveMeterToBin(meterId) {
  return (dispatch, getState, { clock }) => {
    const meter = {
      ...selectMeter(getState(), meterId),
      deletedAt: selectDeletionTimestamp(getState(), clock.getNow()),
    };
    return dispatch(commitRecords({ upserts: { meters: [meter] } }));
  };
}

/** Also restores the meter's property, if that was deleted. */
export function restoreMeter(meterId) {
  return (dispatch, getState) => {
    const meter = selectMeter(getState(), meterId);
    const property = selectProperty(getState(), meter.propertyId);
    const properties = property?.deletedAt ? [clearDeletedAt(property)] : [];
    return dispatch(
      commitRecords({
        upserts: { properties, meters: [clearDeletedAt(meter)] },
      }),
    );
  };
}

/** Removes those of `meterIds` that are still in the bin, with all their records. */
export function purgeMeters(meterIds, taskOptions) {
  return async (dispatch, getState) => {
    const baseState = getState();
    const requestedIds = new Set(meterIds);
    const meters = selectBinnedMeters(baseState).filter((meter) =>
      requestedIds.has(meter.id),
    );
    const removals = selectMeterRecords(baseState, meters);
    const isCommitted = await dispatch(
      commitInBatches({ baseState, removals }, taskOptions),
    );
    if (!isCommitted) await dispatch(purgeMeters(meterIds, taskOptions));
  };
}

/**
 * Removes the meters whose time in the bin is over, and deleted properties left
 * without a meter. It runs only while signed out, when no tombstone is queued.
 */
export function purgeExpiredRecords() {
  return async (dispatch, getState, { clock }) => {
    const baseState = getState();
    const now = clock.getNow();
    const expiredMeters = selectBinnedMeters(baseState).filter((meter) =>
      isDueForPurge(meter, now),
    );
    const keptMeters = [
      ...selectActiveMeters(baseState),
      ...selectBinnedMeters(baseState).filter(
        (meter) => !isDueForPurge(meter, now),
      ),
    ];
    const properties = findUnusedDeletedProperties(
      Object.values(baseState.properties),
      keptMeters,
    );
    if (expiredMeters.length === 0 && properties.length === 0) return;

    const removals = {
      ...selectMeterRecords(baseState, expiredMeters),
      properties,
    };
    // If the records change in the meantime, the next start purges instead.
    await dispatch(
      commitInBatches({ baseState, removals, needsStamps: false }),
    );
  };
}
