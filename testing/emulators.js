import { randomUUID } from "node:crypto";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { inMemoryPersistence } from "firebase/auth";

import { createEmulatorBackend } from "../dev/emulators/createEmulatorBackend";
import {
  EMULATOR_CONFIG,
  EMULATORS,
  getEmulatorOrigin,
} from "../dev/emulators/emulatorSettings";
import { FUNCTIONS_REGION } from "../src/services/firebase";
import { createDevice } from "./syncDevices";

const { apiKey, projectId } = EMULATOR_CONFIG;

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Each test has its own login, so no test needs to clear the emulators. */
export function createUniqueLogin() {
  const sub = randomUUID();
  return { sub, email: `${sub}@example.com` };
}

export async function createTestUser() {
  const idTokenOfProvider = JSON.stringify(createUniqueLogin());
  const { localId, idToken } = await postJson(
    `${getEmulatorOrigin("auth")}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=${apiKey}`,
    {
      requestUri: "http://localhost",
      postBody: new URLSearchParams({
        providerId: "google.com",
        id_token: idTokenOfProvider,
      }).toString(),
    },
  );
  return { uid: localId, idToken };
}

/** Returns `idToken` with an earlier `auth_time`. The emulator's tokens are unsigned. */
export function backdateSignIn(idToken, seconds) {
  const [header, payload] = idToken.split(".");
  const claims = JSON.parse(Buffer.from(payload, "base64url"));
  claims.auth_time -= seconds;
  return `${header}.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.`;
}

/** Resolves to `{ result }` or `{ error: { status, message, details } }`. */
export function callFunction(name, data, idToken) {
  return postJson(
    `${getEmulatorOrigin("functions")}/${projectId}/${FUNCTIONS_REGION}/${name}`,
    { data },
    idToken && { Authorization: `Bearer ${idToken}` },
  );
}

/** Resolves to the result of `accessFirestore(firestore)`, to which the rules do not apply. */
export async function accessAsServer(accessFirestore) {
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: EMULATORS.firestore,
  });
  let result;
  await environment.withSecurityRulesDisabled(async (context) => {
    result = await accessFirestore(context.firestore());
  });
  await environment.cleanup();
  return result;
}

export function readDocument(path) {
  return accessAsServer(async (firestore) =>
    (await firestore.doc(path).get()).data(),
  );
}

export function readStoredRecords(uid, keyId) {
  return accessAsServer(async (firestore) => {
    const { docs } = await firestore
      .collection(`users/${uid}/keys/${keyId}/records`)
      .get();
    return docs.map((document) => ({ id: document.id, ...document.data() }));
  });
}

/** A device whose real backend service talks to the emulators. */
export async function createEmulatorDevice(login) {
  const backend = createEmulatorBackend({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const device = await createDevice({ backend });
  device.services.clock.setNow(Date.now());
  device.services.signIn.setLogin(login);
  return device;
}
