import { isAnyOf } from "@reduxjs/toolkit";

import { getTranslator } from "../i18n/i18n";
import { appForegrounded } from "./appSlice";
import { selectLanguage } from "./localeSelectors";
import { selectNotificationRequests } from "./notificationSelectors";
import { notificationPermissionRequested } from "./reminderThunks";
import { startReconciler } from "./startReconciler";

/** Keeps the device's pending notifications equal to those that the state calls for. */
export function startReminderListeners({ store, services }) {
  const { clock, notifier } = services;
  // Empty at start, so that everything is scheduled again: after a force stop,
  // Android still lists notifications whose alarms it has removed.
  const scheduledJsonById = new Map();

  async function cancelObsolete(pendingIds, requests) {
    const requestIds = new Set(requests.map(({ id }) => id));
    for (const id of pendingIds.filter(
      (pendingId) => !requestIds.has(pendingId),
    )) {
      await notifier.cancel(id);
      scheduledJsonById.delete(id);
    }
  }

  async function scheduleMissing(pendingIds, requests) {
    for (const request of requests) {
      const json = JSON.stringify(request);
      if (
        pendingIds.includes(request.id) &&
        scheduledJsonById.get(request.id) === json
      )
        continue;
      await notifier.schedule(request);
      scheduledJsonById.set(request.id, json);
    }
  }

  async function reconcileNotifications() {
    const t = getTranslator(selectLanguage(store.getState()));
    await notifier.configureChannel(t("common.tabs.reminders"));
    const isGranted = (await notifier.permission.get()) === "granted";
    const pendingIds = await notifier.getScheduledIds();
    const requests = isGranted
      ? selectNotificationRequests(store.getState(), clock.getNow())
      : [];

    // Cancelling first keeps the pending count within the limit of iOS.
    await cancelObsolete(pendingIds, requests);
    await scheduleMissing(pendingIds, requests);
  }

  return startReconciler(
    { store, services },
    {
      sliceNames: [
        "app",
        "entitlement",
        "meters",
        "properties",
        "readings",
        "reminders",
        "settings",
      ],
      matcher: isAnyOf(appForegrounded, notificationPermissionRequested),
      reconcile: reconcileNotifications,
    },
  );
}
