const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require("expo/config-plugins");

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = "colorAccent";

function assignColor(mod, value) {
  mod.modResults = Colors.assignColorValue(mod.modResults, {
    name: COLOR_NAME,
    value,
  });
  return mod;
}

function assignThemeItem(mod) {
  mod.modResults = Styles.assignStylesValue(mod.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return mod;
}

/** Colours Android's date and time dialogs and text selection, which are teal by default. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (mod) => assignColor(mod, light)],
    [withAndroidColorsNight, (mod) => assignColor(mod, dark)],
    [withAndroidStyles, assignThemeItem],
  ]);
};
