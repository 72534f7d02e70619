import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "../src/App";
import { addDevelopmentControls } from "./addDevelopmentControls";
import DevelopmentMenu from "./menu/DevelopmentMenu";
import SceneHost from "./screenshots/SceneHost";

// `require` keeps the native modules out of the browser, where importing them throws.
function createPlatformServices() {
  return Platform.OS === "web"
    ? require("./browser/createBrowserServices").createBrowserServices()
    : require("./createPhoneServices").createPhoneServices();
}

if (globalThis.location?.search === "?scenes") {
  registerRootComponent(SceneHost);
} else {
  const services = addDevelopmentControls(createPlatformServices());
  registerRootComponent(() => (
    <App services={services}>
      <DevelopmentMenu />
    </App>
  ));
}
