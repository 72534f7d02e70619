import { getApps } from "firebase/app";
import { getAuth } from "firebase/auth";

import {
  createEmulatorDevice,
  createUniqueLogin,
} from "../../testing/emulators";
import { KEY_ID } from "../../testing/syncRequests";
import { createBackend } from "./backend";

const sendRequest = fetch;

afterEach(() => jest.restoreAllMocks());

async function createSignedInServices(login = createUniqueLogin()) {
  const { services } = await createEmulatorDevice(login);
  await services.backend.signIn(await services.signIn.getCredential("google"));
  return services;
}

/** Answers the next `refusalCount` calls of getAccountKeyId with HTTP 401. */
function refuseTokens(refusalCount) {
  let remainingCount = refusalCount;
  jest.spyOn(globalThis, "fetch").mockImplementation((url, options) => {
    if (!url.endsWith("/getAccountKeyId") || remainingCount === 0)
      return sendRequest(url, options);
    remainingCount -= 1;
    return new Response("{}", { status: 401 });
  });
}

test("does not initialise Firebase before the first request", () => {
  const connect = jest.fn();

  createBackend(connect);

  expect(connect).not.toHaveBeenCalled();
});

test.each(["apple", "google"])(
  "signs in with a credential from %s",
  async (provider) => {
    const login = createUniqueLogin();
    const { backend, signIn } = (await createEmulatorDevice(login)).services;

    const user = await backend.signIn(await signIn.getCredential(provider));

    expect(user).toEqual({ uid: await backend.getUid(), email: login.email });
  },
);

test("reports a refused credential", async () => {
  const { backend } = (await createEmulatorDevice(createUniqueLogin()))
    .services;

  const signIn = backend.signIn({ provider: "google", idToken: "malformed" });

  await expect(signIn).rejects.toMatchObject({ code: "refused" });
});

test("reports a reauthentication with another account", async () => {
  const { backend } = await createSignedInServices();
  const { signIn: otherSignIn } = await createSignedInServices();

  const reauthentication = backend.reauthenticate(
    await otherSignIn.getCredential("google"),
  );

  await expect(reauthentication).rejects.toMatchObject({
    code: "accountMismatch",
  });
});

test("reports a failed connection as unreachable", async () => {
  const { backend } = await createSignedInServices();
  jest
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new TypeError("Network request failed"));

  await expect(backend.getAccountKeyId()).rejects.toMatchObject({
    code: "unreachable",
  });
});

test("repeats a request whose token was refused", async () => {
  const { backend } = await createSignedInServices();
  refuseTokens(1);

  await expect(backend.getAccountKeyId()).resolves.toBeNull();
});

test("requires a sign-in after one token refresh", async () => {
  const { backend } = await createSignedInServices();
  const getIdToken = jest.spyOn(
    getAuth(getApps().at(-1)).currentUser,
    "getIdToken",
  );
  refuseTokens(2);

  await expect(backend.getAccountKeyId()).rejects.toMatchObject({
    code: "signInRequired",
  });
  expect(
    getIdToken.mock.calls.filter(([forceRefresh]) => forceRefresh),
  ).toHaveLength(1);
});

test("requires a sign-in after another device has deleted the account", async () => {
  const login = createUniqueLogin();
  const [phone, tablet] = [
    await createSignedInServices(login),
    await createSignedInServices(login),
  ];
  await phone.backend.deleteAccount();

  const pull = tablet.backend.syncPull({ keyId: KEY_ID, sinceRevision: 0 });

  await expect(pull).rejects.toMatchObject({ code: "signInRequired" });
});

test("requires a sign-in after signing out", async () => {
  const { backend } = await createSignedInServices();

  await backend.signOut();

  await expect(backend.getUid()).rejects.toMatchObject({
    code: "signInRequired",
  });
});
