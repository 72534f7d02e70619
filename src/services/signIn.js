import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import * as AppleAuthentication from "expo-apple-authentication";
import * as Application from "expo-application";
import Constants from "expo-constants";
import * as Crypto from "expo-crypto";
import { Platform } from "react-native";
import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";

import { SyncError } from "../domain/sync/SyncError";

async function getAppleCredential() {
  const rawNonce = bytesToHex(Crypto.getRandomValues(new Uint8Array(32)));
  try {
    const { identityToken, authorizationCode } =
      await AppleAuthentication.signInAsync({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        // Apple copies `nonce` into the token; Firebase compares it with the digest of `rawNonce`.
        nonce: bytesToHex(sha256(utf8ToBytes(rawNonce))),
      });
    return {
      provider: "apple",
      idToken: identityToken,
      rawNonce,
      authorizationCode,
      bundleId: Application.applicationId,
    };
  } catch (error) {
    if (error.code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

async function getGoogleCredential({ webClientId, iosClientId }) {
  GoogleOneTapSignIn.configure({ webClientId, iosClientId });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (response.type === "cancelled") return null;
  if (response.type !== "success")
    throw new Error(`Google sign-in returned type "${response.type}"`);
  // Firebase keeps the session, so Google's own is not needed.
  await GoogleOneTapSignIn.signOut();
  return { provider: "google", idToken: response.data.idToken };
}

/** The native sign-in dialogs. `getCredential` resolves to null if the user dismisses one. */
export function createSignIn() {
  const { googleSignIn } = Constants.expoConfig.extra;
  const isIos = Platform.OS === "ios";
  const providers = [];
  if (isIos) providers.push("apple");
  if (googleSignIn.webClientId && (!isIos || googleSignIn.iosClientId))
    providers.push("google");

  return {
    providers,
    async getCredential(provider) {
      try {
        return await (provider === "apple"
          ? getAppleCredential()
          : getGoogleCredential(googleSignIn));
      } catch (error) {
        throw new SyncError("providerFailed", { cause: error });
      }
    },
  };
}
