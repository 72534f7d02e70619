// Import this file before the real services. It adds the native modules that
// the Jest preset lacks, so that each library's own JavaScript runs.
import { randomUUID } from "node:crypto";

import { NativeModules } from "react-native";

import appConfig from "../app.config";

// The preset pretends to be Expo Go, in which some libraries behave differently.
jest.mock("expo/src/environment/ExpoGo", () => ({
  isRunningInExpoGo: () => false,
}));

// Sentry starts an interval on import, which would keep the Jest worker alive.
const setIntervalSpy = jest.spyOn(globalThis, "setInterval").mockReturnValue(0);
require("@sentry/react-native");
setIntervalSpy.mockRestore();

Object.assign(globalThis.expo.modules, {
  ExponentConstants: {
    executionEnvironment: "bare",
    manifest: JSON.stringify(appConfig),
  },
  ExpoCrypto: { randomUUID },
  ExpoMlkitOcr: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { async setNotificationChannelAsync() {} },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: "granted" }),
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [],
    async scheduleNotificationAsync() {},
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => null,
    removeListeners() {},
  },
  ExpoWidgets: {
    Widget: class {
      updateTimeline() {}
    },
  },
  StoreBilling: {
    getLatestTransaction: async () => null,
    getPurchases: async () => [],
  },
});

Object.assign(NativeModules, {
  AndroidWidget: { getWidgetInfo: async () => [] },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => ({ type: "none", isConnected: false }),
});
