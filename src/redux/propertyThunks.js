import { reorderMeters } from "../domain/meters/meterOrder";
import { commitRecords } from "./commitThunks";
import { selectActiveMeters, selectProperty } from "./recordSelectors";

function listPropertyMeters(state, propertyId) {
  return selectActiveMeters(state).filter(
    (meter) => meter.propertyId === propertyId,
  );
}

/** Adds a property, or renames the one with `id`. */
export function saveProperty({ id, name }) {
  return (dispatch, getState, { random }) => {
    const property = { id: id ?? random.createUuid(), name: name.trim() };
    return dispatch(commitRecords({ upserts: { properties: [property] } }));
  };
}

/** Moves the property's meters to the bin. Its record stays, so that they can be restored into it. */
export function deleteProperty(propertyId) {
  return (dispatch, getState, { clock }) => {
    const deletedAt = clock.getNow().toISOString();
    const property = { ...selectProperty(getState(), propertyId), deletedAt };
    const meters = listPropertyMeters(getState(), propertyId).map((meter) => ({
      ...meter,
      deletedAt,
    }));
    return dispatch(
      commitRecords({ upserts: { properties: [property], meters } }),
    );
  };
}

export function moveMeterInProperty(propertyId, fromIndex, toIndex) {
  return (dispatch, getState) => {
    const meters = reorderMeters(
      listPropertyMeters(getState(), propertyId),
      fromIndex,
      toIndex,
    );
    return dispatch(commitRecords({ upserts: { meters } }));
  };
}
