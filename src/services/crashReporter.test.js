import * as Sentry from "@sentry/react-native";
import { NativeModules } from "react-native";

import { createCrashReporter } from "./crashReporter";

// The SDK's JavaScript runs unchanged; only the native module that uploads is replaced.
jest.mock("@sentry/react-native/dist/js/wrapper", () => {
  // The SDK starts an interval on import, which would keep the Jest worker alive.
  jest.spyOn(globalThis, "setInterval").mockImplementation(() => 0);
  require("react-native").NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    disableNativeFramesTracking() {},
    fetchModules: async () => null,
    fetchNativeDeviceContexts: async () => ({
      breadcrumbs: [{ message: "Typed 48213.6" }],
    }),
    fetchNativeRelease: async () => ({
      id: "app.meterblick",
      version: "1.0.0",
      build: "1",
    }),
    fetchNativeSdkInfo: async () => null,
  };
  return jest.requireActual("@sentry/react-native/dist/js/wrapper");
});

const DSN = "https://key@sentry.invalid/1";
const { RNSentry } = NativeModules;

async function readEnvelopes() {
  await Sentry.flush();
  return RNSentry.captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, "base64").toString(),
  );
}

// Sentry calls the previous handler, and the preset's handler throws.
beforeAll(() => globalThis.ErrorUtils.setGlobalHandler(() => {}));

beforeEach(() => {
  // In development, the SDK asks the Metro server to symbolicate each stack trace.
  jest.replaceProperty(globalThis, "__DEV__", false);
});

afterEach(() => jest.clearAllMocks());

test("sends the type and the stack trace of an error", async () => {
  createCrashReporter(DSN).captureException(
    new RangeError("Invalid time value"),
  );

  const [envelope] = await readEnvelopes();

  expect(envelope).toContain('"type":"RangeError"');
  expect(envelope).toContain('"stacktrace":{"frames":[{');
});

test("sends an unhandled error", async () => {
  createCrashReporter(DSN);

  await globalThis.ErrorUtils.getGlobalHandler()(
    new TypeError("Unhandled"),
    false,
  );

  expect(await readEnvelopes()).toEqual([
    expect.stringContaining('"type":"TypeError"'),
  ]);
});

test.each([
  ["a message", new Error("[DecimalError] Invalid argument: 48213.6")],
  [
    "a cause",
    new Error("Save failed", { cause: new Error("Invalid value 48213.6") }),
  ],
  ["a thrown object", { value: "48213.6" }],
  ["a thrown string", "48213.6"],
])(
  "does not send a reading that is part of %s",
  async (_title, thrownValue) => {
    createCrashReporter(DSN).captureException(thrownValue);

    expect(await readEnvelopes()).toEqual([
      expect.not.stringContaining("48213.6"),
    ]);
  },
);

test("turns off the native requests that need no error", async () => {
  createCrashReporter(DSN);

  expect(await readEnvelopes()).toEqual([]);
  expect(RNSentry.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({
      enableAutoSessionTracking: false,
      enableAppHangTracking: false,
      sendClientReports: false,
    }),
  );
});

test("sends the next report after one has failed", async () => {
  RNSentry.captureEnvelope.mockRejectedValueOnce(
    new Error("Network unreachable"),
  );
  const crashReporter = createCrashReporter(DSN);

  crashReporter.captureException(new RangeError("First"));
  crashReporter.captureException(new TypeError("Second"));

  expect((await readEnvelopes())[1]).toContain('"type":"TypeError"');
});

test("sends nothing without a DSN", async () => {
  createCrashReporter("").captureException(new Error("Save failed"));

  expect(await readEnvelopes()).toEqual([]);
});
