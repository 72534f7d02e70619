import { addListener, isAnyOf } from "@reduxjs/toolkit";

import { appForegrounded, appStarted } from "./appSlice";
import { refreshEntitlement } from "./entitlementThunks";

/** Refreshes the entitlement at start, on foreground and when the app store reports a change. */
export function startEntitlementListeners({ store, services }) {
  const handleChange = () => store.dispatch(refreshEntitlement());

  const stopFunctions = [
    store.dispatch(
      addListener({
        matcher: isAnyOf(appStarted, appForegrounded),
        effect: handleChange,
      }),
    ),
    services.billing.subscribe(handleChange),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
