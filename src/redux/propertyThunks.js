import { reorderMeters } from "../domain/meters/meterOrder";
import { commitRecords } from "./commitThunks";
import { selectPropertyMeters } from "./propertySelectors";
import { selectProperty } from "./recordSelectors";
import { selectDeletionTimestamp } from "./syncSelectors";

/** Adds a property, or renames the one with `id`. */
export function saveProperty({ id, name }) {
  return (dispatch, getState, { random }) => {
    const property = { id: id ?? random.createUuid(), name: name.trim() };
    return dispatch(commitRecords({ upserts: { properties: [property] } }));
  };
}

/** Moves the property's meters to the bin. Its record stays, so that they can be restored into it. */
export function deleteProperty(propertyId) {
  return async (dispatch, getState, { clock }) => {
    const property = selectProperty(getState(), propertyId);
    // Sync can remove the property while the user confirms.
    if (!property) return;

    const deletedAt = selectDeletionTimestamp(getState(), clock.getNow());
    const properties = [{ ...property, deletedAt }];
    const meters = selectPropertyMeters(getState(), propertyId).map(
      (meter) => ({
        ...meter,
        deletedAt,
      }),
    );
    await dispatch(commitRecords({ upserts: { properties, meters } }));
  };
}

export function moveMeterInProperty(propertyId, fromIndex, toIndex) {
  return (dispatch, getState) => {
    const meters = reorderMeters(
      selectPropertyMeters(getState(), propertyId),
      fromIndex,
      toIndex,
    );
    return dispatch(commitRecords({ upserts: { meters } }));
  };
}
