import { createSelector } from "@reduxjs/toolkit";

import {
  isProStatus,
  LEGACY_FREE_METER_LIMIT,
  resolveEntitlement,
} from "../domain/entitlement/resolveEntitlement";
import { selectNow } from "./appSlice";
import { selectActiveMetersByAge } from "./recordSelectors";

/** `{ status, plan?, expiresAt?, willRenew?, source? }`, with expiry applied. */
export const selectEntitlement = createSelector(
  [(state) => state.entitlement, selectNow],
  resolveEntitlement,
);

export function selectIsPro(state) {
  return isProStatus(selectEntitlement(state).status);
}

/** Whether signing out would end Pro. */
export function selectIsProFromAccountOnly(state) {
  const { status } = resolveEntitlement(
    { ...state.entitlement, account: null },
    selectNow(state),
  );
  return selectIsPro(state) && !isProStatus(status);
}

/** Whether this device's purchase belongs to an account other than the signed-in one. */
export function selectIsProofLinkedElsewhere(state) {
  return state.entitlement.account?.isProofLinkedElsewhere === true;
}

export function selectIsFirstReadingUsed(state) {
  return state.entitlement.firstReadingUsed;
}

/** The Pro gate. It applies to a new manual or camera reading only. */
export function selectCanSaveReading(state, meterId) {
  if (!selectIsFirstReadingUsed(state) || selectIsPro(state)) return true;
  if (selectEntitlement(state).status !== "legacyFree") return false;

  return selectActiveMetersByAge(state)
    .slice(0, LEGACY_FREE_METER_LIMIT)
    .some((meter) => meter.id === meterId);
}
