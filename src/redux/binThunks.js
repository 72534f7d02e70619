import { isDueForPurge } from "../domain/meters/bin";
import { findUnusedDeletedProperties, stampPurge } from "../domain/sync/purge";
import { commitInBatches } from "./batchedCommitThunks";
import { commitActions, commitRecords } from "./commitThunks";
import { recordsChanged } from "./recordActions";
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

function collectMeterRecords(state, meters) {
  const recordSets = meters.map((meter) => selectMeterRecords(state, meter.id));
  return {
    meters,
    readings: recordSets.flatMap(({ readings }) => readings),
    tariffs: recordSets.flatMap(({ tariffs }) => tariffs),
    advancePayments: recordSets.flatMap(
      ({ advancePayments }) => advancePayments,
    ),
    reminders: recordSets.flatMap(({ reminders }) => reminders),
  };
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
export function purgeMeters(meterIds) {
  return async (dispatch, getState) => {
    const baseState = getState();
    const requestedIds = new Set(meterIds);
    const meters = selectBinnedMeters(baseState).filter((meter) =>
      requestedIds.has(meter.id),
    );
    const removals = collectMeterRecords(baseState, meters);
    const isCommitted = await dispatch(
      commitInBatches({ baseState, removals }),
    );
    if (!isCommitted) await dispatch(purgeMeters(meterIds));
  };
}

/** Removes the meters whose time in the bin is over, and deleted properties left without a meter. */
export function purgeExpiredRecords() {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    const now = clock.getNow();
    const expiredMeters = selectBinnedMeters(state).filter((meter) =>
      isDueForPurge(meter, now),
    );
    const keptMeters = [
      ...selectActiveMeters(state),
      ...selectBinnedMeters(state).filter(
        (meter) => !isDueForPurge(meter, now),
      ),
    ];
    const properties = findUnusedDeletedProperties(
      Object.values(state.properties),
      keptMeters,
    );
    if (expiredMeters.length === 0 && properties.length === 0) return;

    const removals = stampPurge({
      ...collectMeterRecords(state, expiredMeters),
      properties,
    });
    await dispatch(commitActions([recordsChanged({ removals })]));
  };
}
