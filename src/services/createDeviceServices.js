import Constants from "expo-constants";
import { Platform } from "react-native";

import AndroidDatePicker from "./AndroidDatePicker";
import AppleSignInButton from "./AppleSignInButton";
import { createBilling } from "./billing";
import { createCamera } from "./camera";
import { createClock } from "./clock";
import { createCrashReporter } from "./crashReporter";
import { createDeviceBackend } from "./deviceBackend";
import { createDigitRecognizer } from "./digitRecognizer";
import { createFiles } from "./files";
import { createHaptics } from "./haptics";
import IosDatePicker from "./IosDatePicker";
import { createKeyStore } from "./keyStore";
import { createLifecycle } from "./lifecycle";
import { createLinks } from "./links";
import { createLocale } from "./locale";
import { createNetwork } from "./network";
import { createNotifier } from "./notifier";
import { createPrinter } from "./printer";
import { createRandom } from "./random";
import { createSignIn } from "./signIn";
import { createStorage } from "./storage";
import { createSystemUi } from "./systemUi";
import { createTextSharer } from "./textSharer";
import { createWidget } from "./widget";

export function createDeviceServices() {
  // First, so that it reports a failure in any other service's start.
  const crashReporter = createCrashReporter();
  const files = createFiles();

  return {
    AppleSignInButton,
    appVersion: Constants.expoConfig.version,
    backend: createDeviceBackend(),
    billing: createBilling(),
    camera: createCamera(),
    clock: createClock(),
    crashReporter,
    DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,
    digitRecognizer: createDigitRecognizer(),
    files,
    haptics: createHaptics(),
    keyStore: createKeyStore(),
    lifecycle: createLifecycle(),
    links: createLinks(),
    locale: createLocale(),
    network: createNetwork(),
    notifier: createNotifier(),
    printer: createPrinter({ files }),
    random: createRandom(),
    signIn: createSignIn(),
    storage: createStorage(),
    systemUi: createSystemUi(),
    textSharer: createTextSharer(),
    widget: createWidget(),
  };
}
