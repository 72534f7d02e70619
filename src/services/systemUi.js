import * as SplashScreen from "expo-splash-screen";
import { Appearance } from "react-native";

/** The splash screen stays visible from this call until `hideSplashScreen`. */
export function createSystemUi() {
  SplashScreen.preventAutoHideAsync();

  return {
    hideSplashScreen: () => SplashScreen.hide(),
    /** Applies the theme preference to native views: pickers, keyboard and share sheet. */
    setTheme: (theme) =>
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  };
}
