import { connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator } from "firebase/functions";

import { createBackend } from "../../src/services/backend";
import { initializeFirebase } from "../../src/services/firebase";
import {
  EMULATOR_CONFIG,
  EMULATORS,
  getEmulatorOrigin,
} from "./emulatorSettings";

/** The real backend service, pointed at the emulators. Each `appName` has its own session. */
export function createEmulatorBackend({ persistence, appName }) {
  return createBackend(() => {
    const { auth, functions } = initializeFirebase({
      config: EMULATOR_CONFIG,
      persistence,
      appName,
    });
    connectAuthEmulator(auth, getEmulatorOrigin("auth"), {
      disableWarnings: true,
    });
    connectFunctionsEmulator(
      functions,
      EMULATORS.functions.host,
      EMULATORS.functions.port,
    );
    return { auth, functions };
  });
}
