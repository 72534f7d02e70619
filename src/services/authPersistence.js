// eslint-disable-next-line import/named -- Only Firebase's React Native build has this export.
import { getReactNativePersistence } from "firebase/auth";

import { openMmkv } from "../storage/openMmkv";

/** Keeps the Firebase session in its own MMKV instance, apart from the app's state. */
export function createAuthPersistence() {
  const storage = openMmkv("auth");
  return getReactNativePersistence({
    getItem: async (key) => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async (key) => storage.remove(key),
  });
}
