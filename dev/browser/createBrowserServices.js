import "./preview.css";

import { browserLocalPersistence } from "firebase/auth";
import { createMMKV } from "react-native-mmkv";

import { createLifecycle } from "../../src/services/lifecycle";
import { createLocale } from "../../src/services/locale";
import { createRandom } from "../../src/services/random";
import { createEmulatorBackend } from "../emulators/createEmulatorBackend";
import { createFakeServices } from "../fakes/createFakeServices";
import { createBrowserFiles } from "./createBrowserFiles";
import { createBrowserKeyStore } from "./createBrowserKeyStore";
import { createBrowserPrinter } from "./createBrowserPrinter";

/** Fakes, except where a browser can do the job. */
export function createBrowserServices() {
  return {
    ...createFakeServices(),
    backend: createEmulatorBackend({ persistence: browserLocalPersistence }),
    files: createBrowserFiles(),
    keyStore: createBrowserKeyStore(),
    lifecycle: createLifecycle(),
    locale: createLocale(),
    printer: createBrowserPrinter(),
    random: createRandom(),
    storage: createMMKV({ id: "state" }),
    textSharer: { shareText: async (text) => globalThis.alert(text) },
  };
}
