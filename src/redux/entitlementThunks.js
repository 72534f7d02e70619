import { storeEntitlementReceived } from "./entitlementSlice";

/** Asks the app store for the entitlement. A failure leaves the cached one unchanged. */
export function refreshEntitlement() {
  return async (dispatch, getState, { billing }) => {
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement) dispatch(storeEntitlementReceived(entitlement));
  };
}
