import { Platform } from "react-native";

/** The inline `require` keeps each platform's widget library out of the other platform's bundle. */
export function createWidget() {
  return Platform.OS === "ios"
    ? require("./iosWidget").createIosWidget()
    : require("./androidWidget").createAndroidWidget();
}
