import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "reminders";

/** Android 13 reports "denied" before the first prompt; only `canAskAgain` tells the two apart. */
function toPermissionStatus({ status, granted, canAskAgain }) {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}

/**
 * An iOS calendar trigger without `timezone` follows the device into another
 * time zone. Android has no such trigger for a single date.
 */
function createTrigger(fireAt) {
  if (Platform.OS === "android") {
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: fireAt.getFullYear(),
    month: fireAt.getMonth() + 1,
    day: fireAt.getDate(),
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
    second: fireAt.getSeconds(),
  };
}

/** Clears the response, because the native module would otherwise return it again. */
function consumeResponse(response) {
  Notifications.clearLastNotificationResponse();
  return response.notification.request.content.data.url;
}

/** Local notifications. A permission status is "granted", "denied" or "undetermined". */
export function createNotifier() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: {
      async get() {
        return toPermissionStatus(await Notifications.getPermissionsAsync());
      },
      async request() {
        return toPermissionStatus(
          await Notifications.requestPermissionsAsync({
            ios: { allowAlert: true, allowSound: true },
          }),
        );
      },
    },
    /** Creates or renames the Android channel, which must exist before the permission prompt. */
    async configureChannel(name) {
      if (Platform.OS !== "android") return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    /** Replaces a pending notification with the same `id`. */
    async schedule({ id, fireAt, title, body, url }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url } },
        trigger: createTrigger(fireAt),
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
    },
    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    /** Resolves to the link of the notification that launched the app, or null. */
    async getInitialUrl() {
      const response = Notifications.getLastNotificationResponse();
      return response ? consumeResponse(response) : null;
    },
    subscribeToUrls(listener) {
      const subscription =
        Notifications.addNotificationResponseReceivedListener((response) =>
          listener(consumeResponse(response)),
        );
      return () => subscription.remove();
    },
  };
}
