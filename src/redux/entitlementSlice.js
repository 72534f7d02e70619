import { createAction, createSlice } from "@reduxjs/toolkit";

import { signedOut } from "./syncSlice";

/** The cached answers may be out of date; the listeners ask the app store and the server again. */
export const entitlementInvalidated = createAction("entitlement/invalidated");

/**
 * The latest answers of the app store and of the account, each null or
 * `{ status, plan?, expiresAt?, willRenew? }`. Persisted, but never part of a
 * backup or a sync record.
 */
const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: {
    store: null,
    account: null,
    graceStartedAt: "",
    isLegacyFree: false,
    firstReadingUsed: false,
  },
  reducers: {
    storeEntitlementReceived(state, action) {
      const { isLegacyFree, proof, ...subscription } = action.payload;
      // Play stops listing a subscription that has ended.
      const hasEnded =
        subscription.status === "none" &&
        (state.store?.status ?? "none") !== "none";
      state.store = hasEnded ? { status: "expired" } : subscription;
      // The flag is never cleared: a phone transfer changes the installation date.
      if (isLegacyFree) state.isLegacyFree = true;
    },
    accountEntitlementReceived(state, action) {
      state.account = action.payload;
    },
    graceStartChanged(state, action) {
      state.graceStartedAt = action.payload;
    },
    firstReadingUsed(state) {
      state.firstReadingUsed = true;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedOut, (state) => {
      state.account = null;
    });
  },
});

export const {
  storeEntitlementReceived,
  accountEntitlementReceived,
  graceStartChanged,
  firstReadingUsed,
} = entitlementSlice.actions;

export default entitlementSlice.reducer;
