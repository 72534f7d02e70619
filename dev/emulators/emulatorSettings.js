import firebaseJson from "../../firebase.json";

/** The Firebase CLI reaches no real service for a project id that starts with "demo-". */
export const EMULATOR_CONFIG = {
  projectId: "demo-meterblick",
  apiKey: "demo-api-key",
};

/** `{ auth, firestore, functions }`, each with `host` and `port`. */
export const EMULATORS = firebaseJson.emulators;

export function getEmulatorOrigin(name) {
  return `http://${EMULATORS[name].host}:${EMULATORS[name].port}`;
}
