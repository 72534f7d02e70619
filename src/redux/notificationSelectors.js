import { calculateNotifications } from "../domain/reminders/notifications";
import { buildNotificationLink } from "../domain/reminders/reminderLinks";
import { selectEntitlement } from "./entitlementSelectors";
import { selectFormatters, selectMemoizedTranslator } from "./localeSelectors";
import { selectMeterListLabel } from "./meterLabelSelectors";
import { selectActiveMeters } from "./recordSelectors";
import { selectSchedules } from "./reminderSelectors";
import { selectSettings } from "./settingsSlice";

function createRequest(state, notification) {
  const { id, kind, fireAt, meters, deadline } = notification;
  const t = selectMemoizedTranslator(state);
  const values = {
    count: meters.length,
    meters: selectMeterListLabel(state, meters),
    date: deadline && selectFormatters(state).formatDate(deadline, fireAt),
    context:
      kind === "trialEnd" && selectEntitlement(state).willRenew === false
        ? "cancelled"
        : undefined,
  };

  return {
    id,
    fireAt,
    title: t(`reminders.notifications.${kind}.title`, values),
    body: t(`reminders.notifications.${kind}.body`, values),
    url: buildNotificationLink(notification),
  };
}

/** The translated notifications that should be pending at `now`, as `Notifier.schedule` takes them. */
export function selectNotificationRequests(state, now) {
  const notifications = calculateNotifications({
    schedules: selectSchedules(state),
    meters: selectActiveMeters(state),
    entitlement: selectEntitlement(state),
    isTrialReminderEnabled: selectSettings(state).trialReminder,
    now,
  });
  return notifications.map((notification) =>
    createRequest(state, notification),
  );
}
