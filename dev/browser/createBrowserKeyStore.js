function getItemKey(uid) {
  return `recovery-phrase.${uid}`;
}

/** Keeps the phrases of test logins in localStorage, so that they survive a reload of the preview. */
export function createBrowserKeyStore() {
  return {
    getPhrase: async (uid) => localStorage.getItem(getItemKey(uid)),
    setPhrase: async (uid, phrase) =>
      localStorage.setItem(getItemKey(uid), phrase),
    deletePhrase: async (uid) => localStorage.removeItem(getItemKey(uid)),
  };
}
