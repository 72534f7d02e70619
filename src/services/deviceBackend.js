import Constants from "expo-constants";

import { createAuthPersistence } from "./authPersistence";
import { createBackend } from "./backend";
import { initializeFirebase } from "./firebase";

/** The backend of the Firebase project that app.config.js names. */
export function createDeviceBackend() {
  const { apiKey, projectId } = Constants.expoConfig.extra.firebase;
  if (!apiKey || !projectId) return createBackend(null);

  return createBackend(() =>
    initializeFirebase({
      config: { apiKey, projectId },
      persistence: createAuthPersistence(),
    }),
  );
}
