import { createEmitter } from "./createEmitter";

const IOS_PENDING_LIMIT = 64;

/**
 * In-memory Notifier. Nothing fires by itself: `deliverUntil` stands in for
 * the operating system.
 */
export function createFakeNotifier() {
  const pendingById = new Map();
  const urlEmitter = createEmitter();
  let permissionStatus = "granted";
  let promptResult = "granted";
  let initialUrl = null;

  function getScheduled() {
    return [...pendingById.values()].sort(
      (first, second) => first.fireAt - second.fireAt,
    );
  }

  return {
    permission: {
      async get() {
        return permissionStatus;
      },
      async request() {
        if (permissionStatus === "undetermined")
          permissionStatus = promptResult;
        return permissionStatus;
      },
    },
    async configureChannel() {},
    async schedule(notification) {
      if (
        !pendingById.has(notification.id) &&
        pendingById.size >= IOS_PENDING_LIMIT
      ) {
        throw new Error(
          `Notification ${notification.id} exceeds the limit of ${IOS_PENDING_LIMIT} pending requests`,
        );
      }
      pendingById.set(notification.id, notification);
    },
    async cancel(id) {
      pendingById.delete(id);
    },
    async getScheduledIds() {
      return [...pendingById.keys()];
    },
    async getInitialUrl() {
      return initialUrl;
    },
    subscribeToUrls: urlEmitter.subscribe,

    getScheduled,
    /** `status` is "granted", "denied" or "undetermined". */
    setPermission(status) {
      permissionStatus = status;
    },
    /** Sets the user's answer to the system prompt: "granted" or "denied". */
    setPromptResult(status) {
      promptResult = status;
    },
    /** Removes the notifications due by `instant`, and returns those that the user would see. */
    deliverUntil(instant) {
      const dueNotifications = getScheduled().filter(
        ({ fireAt }) => fireAt <= new Date(instant),
      );
      dueNotifications.forEach(({ id }) => pendingById.delete(id));
      return permissionStatus === "granted" ? dueNotifications : [];
    },
    tapNotification({ url }) {
      urlEmitter.emit(url);
    },
    /** Makes the next start of the app a launch from `notification`. */
    setLaunchNotification(notification) {
      initialUrl = notification.url;
    },
  };
}
