const {
  AndroidConfig,
  withPlugins,
  withStringsXml,
} = require("expo/config-plugins");

const { android: englishStrings } = require("./locales/en.json");
const withIosWidgetStrings = require("./withIosWidgetStrings");

const WIDGET_NAME = "NextReading";
const ICON_FONT_PATH =
  require.resolve("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf");

const IOS_WIDGET = {
  name: WIDGET_NAME,
  displayName: englishStrings.next_reading_name,
  description: englishStrings.next_reading_description,
  ios: {
    supportedFamilies: [
      "systemSmall",
      "accessoryCircular",
      "accessoryRectangular",
      "accessoryInline",
    ],
  },
};

const ANDROID_WIDGET = {
  name: WIDGET_NAME,
  label: "@string/next_reading_name",
  description: "@string/next_reading_description",
  previewImage: require.resolve("../assets/widget-preview.png"),
  minWidth: "110dp",
  minHeight: "110dp",
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: "horizontal",
  // The shortest period that Android accepts.
  updatePeriodMillis: 30 * 60 * 1000,
};

/** `locales` writes translations only, and Android also needs each string's default value. */
function withDefaultAndroidStrings(config) {
  return withStringsXml(config, (mod) => {
    const items = Object.entries(englishStrings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
}

module.exports = function withNextReadingWidget(config) {
  const { bundleIdentifier } = config.ios;

  return withPlugins(config, [
    // Mods run in reverse order, and this one needs the target that expo-widgets adds.
    withIosWidgetStrings,
    [
      "expo-widgets",
      {
        bundleIdentifier: `${bundleIdentifier}.widgets`,
        groupIdentifier: `group.${bundleIdentifier}`,
        widgets: [IOS_WIDGET],
      },
    ],
    [
      "react-native-android-widget",
      { fonts: [ICON_FONT_PATH], widgets: [ANDROID_WIDGET] },
    ],
    withDefaultAndroidStrings,
  ]);
};
