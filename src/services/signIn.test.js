import { createHash } from "node:crypto";

import { signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";
import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";

import { createSignIn } from "./signIn";

jest.mock("expo-apple-authentication", () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));
jest.mock("expo-constants", () => ({
  expoConfig: {
    extra: {
      googleSignIn: { webClientId: "web-client", iosClientId: "ios-client" },
    },
  },
}));
jest.mock("expo-crypto", () => ({
  getRandomValues: require("node:crypto").randomFillSync,
}));
jest.mock("react-native-nitro-google-signin", () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

test("offers Apple only on iOS", () => {
  expect(createSignIn().providers).toEqual(
    Platform.select({ ios: ["apple", "google"], android: ["google"] }),
  );
});

test("gives Apple the SHA-256 digest of the nonce that Firebase receives", async () => {
  signInAsync.mockResolvedValue({
    identityToken: "apple-token",
    authorizationCode: "code-1",
  });

  const { rawNonce } = await createSignIn().getCredential("apple");

  expect(signInAsync.mock.lastCall[0].nonce).toBe(
    createHash("sha256").update(rawNonce).digest("hex"),
  );
});

test("returns null when the user dismisses Apple's dialog", async () => {
  signInAsync.mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

  expect(await createSignIn().getCredential("apple")).toBeNull();
});

test("returns Google's ID token", async () => {
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
    type: "success",
    data: { idToken: "google-token" },
  });

  expect(await createSignIn().getCredential("google")).toEqual({
    provider: "google",
    idToken: "google-token",
  });
});

test("returns null when the user dismisses Google's dialog", async () => {
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
    type: "cancelled",
    data: null,
  });

  expect(await createSignIn().getCredential("google")).toBeNull();
});

test("reports a phone without a Google account", async () => {
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
    type: "noSavedCredentialFound",
    data: null,
  });

  await expect(createSignIn().getCredential("google")).rejects.toMatchObject({
    code: "providerFailed",
  });
});
