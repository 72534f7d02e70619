const { version } = require("./package.json");
const englishTexts = require("./plugins/locales/en.json");
const unusedAndroidPermissions = require("./plugins/unusedAndroidPermissions");

const APPLICATION_ID = process.env.APPLICATION_ID || "app.meterblick";
const BUILD_NUMBER = 1;
const BRAND_COLOR = "#2563EB";

// The plugin also patches the Podfile, so it must run even without a client id.
const googleUrlScheme = (
  process.env.GOOGLE_IOS_CLIENT_ID || "unset.apps.googleusercontent.com"
)
  .split(".")
  .reverse()
  .join(".");

// The plugin only uploads source maps, and fails a release build without a token.
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN
  ? ["@sentry/react-native/expo"]
  : [];

module.exports = {
  name: "Meterblick",
  slug: "meterblick",
  scheme: "meterblick",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/icon.png",
  locales: { en: "./plugins/locales/en.json", de: "./plugins/locales/de.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    usesAppleSignIn: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: unusedAndroidPermissions,
  },
  plugins: [
    "expo-apple-authentication",
    [
      "expo-camera",
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "de"] }],
    ["expo-mlkit-ocr", { iosEngine: "vision" }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_COLOR },
    ],
    [
      "expo-secure-store",
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#F8FAFC",
        dark: { backgroundColor: "#0F172A" },
      },
    ],
    ["react-native-nitro-google-signin", { iosUrlScheme: googleUrlScheme }],
    [
      "./plugins/withAndroidAccentColor",
      { light: BRAND_COLOR, dark: "#60A5FA" },
    ],
    "./plugins/withAndroidBackupRules",
    "./plugins/withNextReadingWidget",
    ...sentryPlugins,
  ],
  extra: {
    firebase: {
      apiKey: process.env.FIREBASE_API_KEY,
      projectId: process.env.FIREBASE_PROJECT_ID,
    },
    googleSignIn: {
      webClientId: process.env.GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
    },
  },
};
