import { createSlice } from "@reduxjs/toolkit";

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
    isLegacyFree: false,
    firstReadingUsed: false,
  },
  reducers: {
    storeEntitlementReceived(state, action) {
      state.store = action.payload;
      // The free tier outlives a later subscription, so the flag is never cleared.
      if (action.payload.status === "legacyFree") state.isLegacyFree = true;
    },
    accountEntitlementReceived(state, action) {
      state.account = action.payload;
    },
    firstReadingUsed(state) {
      state.firstReadingUsed = true;
    },
  },
});

export const {
  storeEntitlementReceived,
  accountEntitlementReceived,
  firstReadingUsed,
} = entitlementSlice.actions;

export default entitlementSlice.reducer;
