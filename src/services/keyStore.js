import * as SecureStore from "expo-secure-store";

// A sync can still be running when the phone locks, so "after first unlock".
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function getItemKey(uid) {
  return `recovery-phrase.${uid}`;
}

/** The recovery phrase of each account. `getPhrase` resolves to null if there is none. */
export function createKeyStore() {
  return {
    getPhrase: (uid) => SecureStore.getItemAsync(getItemKey(uid), OPTIONS),
    setPhrase: (uid, phrase) =>
      SecureStore.setItemAsync(getItemKey(uid), phrase, OPTIONS),
    deletePhrase: (uid) =>
      SecureStore.deleteItemAsync(getItemKey(uid), OPTIONS),
  };
}
