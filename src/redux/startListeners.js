import { startAppListeners } from "./appListeners";
import { startBinListeners } from "./binListeners";
import { startEntitlementListeners } from "./entitlementListeners";
import { startReminderListeners } from "./reminderListeners";
import { startSyncListeners } from "./syncListeners";
import { startWidgetListeners } from "./widgetListeners";

/** Starts everything that reacts to a loaded store. Returns a function that stops it. */
export function startListeners(context) {
  const stopFunctions = [
    startBinListeners(context),
    startEntitlementListeners(context),
    startReminderListeners(context),
    startWidgetListeners(context),
    startSyncListeners(context),
    // Last, because it dispatches `appStarted` to the others.
    startAppListeners(context),
  ];
  return () => stopFunctions.forEach((stopListeners) => stopListeners());
}
