import { addListener, isAnyOf } from "@reduxjs/toolkit";

import { getGraceStart } from "../domain/entitlement/resolveEntitlement";
import { appForegrounded, appStarted, selectNow } from "./appSlice";
import {
  accountEntitlementReceived,
  entitlementInvalidated,
  graceStartChanged,
  storeEntitlementReceived,
} from "./entitlementSlice";
import { selectIsSignedIn, selectSyncStatus } from "./syncSelectors";
import { signedIn, signedOut } from "./syncSlice";

const isRefreshTrigger = isAnyOf(
  appStarted,
  appForegrounded,
  entitlementInvalidated,
  signedIn,
  signedOut,
);

function needsRefresh(action, state, previousState) {
  const hasReconnected =
    selectSyncStatus(state).isOnline &&
    !selectSyncStatus(previousState).isOnline;
  return hasReconnected || isRefreshTrigger(action);
}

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
  const state = getState();
  dispatch(
    graceStartChanged(getGraceStart(state.entitlement, selectNow(state))),
  );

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
      predicate: needsRefresh,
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
