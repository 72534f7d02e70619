import nativeChannels from "expo-notifications/build/NotificationChannelManager";
import nativePermissions from "expo-notifications/build/NotificationPermissionsModule";
import nativeScheduler from "expo-notifications/build/NotificationScheduler";
import nativeEmitter from "expo-notifications/build/NotificationsEmitterModule";
import { Platform } from "react-native";

import { createNotifier } from "./notifier";

// The preset pretends to be Expo Go, about which the library warns on import.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));
jest.mock(
  "expo-notifications/build/NotificationChannelGroupManager",
  () => ({}),
);
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationScheduler", () => ({
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationsEmitterModule", () => {
  const emitter = new globalThis.expo.EventEmitter();
  return Object.assign(emitter, {
    __expo_module_name__: "ExpoNotificationsEmitter",
    lastResponse: null,
    getLastNotificationResponse: () => emitter.lastResponse,
    clearLastNotificationResponse() {
      emitter.lastResponse = null;
    },
  });
});

const READING_URL = "meterblick://reading/gas";

/** Android delivers `data` as a JSON string. */
function buildResponse(data) {
  const content = Platform.select({
    ios: { data },
    android: { dataString: JSON.stringify(data) },
  });
  return { notification: { request: { content } } };
}

afterEach(() => jest.clearAllMocks());

test("schedules by wall-clock time on iOS, and by instant on Android", async () => {
  const fireAt = new Date("2025-12-01T18:30:00Z");

  await createNotifier().schedule({
    id: "reading-1",
    fireAt,
    title: "Title",
    body: "Body",
    url: READING_URL,
  });

  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    "reading-1",
    { title: "Title", body: "Body", sound: true, data: { url: READING_URL } },
    Platform.select({
      ios: {
        type: "calendar",
        repeats: false,
        year: 2025,
        month: 12,
        day: 1,
        hour: 18,
        minute: 30,
        second: 0,
      },
      android: {
        type: "date",
        timestamp: 1764613800000,
        channelId: "reminders",
      },
    }),
  );
});

test("cancels by identifier", async () => {
  await createNotifier().cancel("reading-1");

  expect(nativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    "reading-1",
  );
});

test("lists the identifiers of pending requests", async () => {
  nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "nudge-1", content: {} },
  ]);

  expect(await createNotifier().getScheduledIds()).toEqual(["nudge-1"]);
});

test("creates the channel on Android only", async () => {
  await createNotifier().configureChannel("Erinnerungen");

  expect(nativeChannels.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({
      ios: [],
      android: [["reminders", { name: "Erinnerungen" }]],
    }),
  );
});

test.each([
  [
    "granted",
    "after the user agreed",
    { status: "granted", granted: true, canAskAgain: true },
  ],
  [
    "undetermined",
    "on iOS before the prompt",
    { status: "undetermined", granted: false, canAskAgain: true },
  ],
  [
    "undetermined",
    "on Android 13 before the prompt",
    { status: "denied", granted: false, canAskAgain: true },
  ],
  [
    "denied",
    "after a final refusal",
    { status: "denied", granted: false, canAskAgain: false },
  ],
  [
    "denied",
    "when Android's settings disable notifications",
    { status: "denied", granted: true, canAskAgain: true },
  ],
])(
  "reports the permission as %s %s",
  async (expectedStatus, _title, nativeResponse) => {
    nativePermissions.getPermissionsAsync.mockResolvedValue(nativeResponse);

    expect(await createNotifier().permission.get()).toBe(expectedStatus);
  },
);

test("returns the answer to the permission prompt", async () => {
  nativePermissions.requestPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: false,
  });

  expect(await createNotifier().permission.request()).toBe("denied");
});

test("returns the link of the launch notification once", async () => {
  nativeEmitter.lastResponse = buildResponse({ url: READING_URL });
  const notifier = createNotifier();

  expect([
    await notifier.getInitialUrl(),
    await notifier.getInitialUrl(),
  ]).toEqual([READING_URL, null]);
});

test("passes the link of a tapped notification to a listener until it unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = createNotifier().subscribeToUrls(listener);

  nativeEmitter.emit(
    "onDidReceiveNotificationResponse",
    buildResponse({ url: READING_URL }),
  );
  unsubscribe();
  nativeEmitter.emit(
    "onDidReceiveNotificationResponse",
    buildResponse({ url: "meterblick://pro" }),
  );

  expect(listener.mock.calls).toEqual([[READING_URL]]);
});
