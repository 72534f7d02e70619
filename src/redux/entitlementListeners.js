import { addListener, isAnyOf } from "@reduxjs/toolkit";

import { appForegrounded, appStarted } from "./appSlice";
import {
  accountEntitlementReceived,
  entitlementInvalidated,
  storeEntitlementReceived,
} from "./entitlementSlice";
import { selectIsSignedIn } from "./syncSelectors";
import { signedIn, signedOut } from "./syncSlice";

async function fetchAccountEntitlement(backend, proof) {
  if (!proof) return backend.verifyPurchase({});

  try {
    return await backend.verifyPurchase({ proof });
  } catch (error) {
    // The account can have a purchase of its own, whatever is wrong with this device's.
    const entitlement = await backend.verifyPurchase({});
    return {
      ...entitlement,
      isProofLinkedElsewhere: error.code === "linkedToAnotherAccount",
    };
  }
}

/** A source that fails or has not answered keeps its cached entitlement. */
async function refreshEntitlement({ billing, backend }, listenerApi) {
  const { cancelActiveListeners, dispatch, getState, pause } = listenerApi;
  // `pause` throws in a cancelled refresh, so a late answer cannot replace a newer one.
  cancelActiveListeners();

  const storeEntitlement = await pause(
    billing.getEntitlement().catch(() => null),
  );
  if (storeEntitlement) dispatch(storeEntitlementReceived(storeEntitlement));
  if (!selectIsSignedIn(getState())) return;

  const accountEntitlement = await pause(
    fetchAccountEntitlement(backend, storeEntitlement?.proof).catch(() => null),
  );
  if (accountEntitlement)
    dispatch(accountEntitlementReceived(accountEntitlement));
}

export function startEntitlementListeners({ store, services }) {
  const removeListener = store.dispatch(
    addListener({
      matcher: isAnyOf(
        appStarted,
        appForegrounded,
        entitlementInvalidated,
        signedIn,
        signedOut,
      ),
      effect: (action, listenerApi) =>
        refreshEntitlement(services, listenerApi),
    }),
  );
  const unsubscribe = services.billing.subscribe(() =>
    store.dispatch(entitlementInvalidated()),
  );

  return () => {
    removeListener({ cancelActive: true });
    unsubscribe();
  };
}
