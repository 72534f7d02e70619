import { selectIsPro } from "./entitlementSelectors";
import {
  entitlementInvalidated,
  storeEntitlementReceived,
} from "./entitlementSlice";

function applyStoreEntitlement(dispatch, entitlement) {
  dispatch(storeEntitlementReceived(entitlement));
  // Cancels a refresh that began before this answer, and sends the proof to the server.
  dispatch(entitlementInvalidated());
}

/** Resolves to "purchased", "cancelled" or "pending". If it rejects, nothing has changed. */
export function purchasePlan(plan) {
  return async (dispatch, getState, { billing }) => {
    const { outcome, entitlement } = await billing.purchase(plan);
    if (outcome !== "purchased") return outcome;

    applyStoreEntitlement(dispatch, entitlement);
    if (!selectIsPro(getState())) {
      throw new Error(
        `The store reported a purchase of plan "${plan}" that grants no Pro`,
      );
    }
    return outcome;
  };
}

/** Resolves to "restored", "nothingToRestore" or "dismissed". If it rejects, nothing has changed. */
export function restorePurchases() {
  return async (dispatch, getState, { billing }) => {
    const entitlement = await billing.restore();
    if (!entitlement) return "dismissed";

    applyStoreEntitlement(dispatch, entitlement);
    return selectIsPro(getState()) ? "restored" : "nothingToRestore";
  };
}
