export function createFakeKeyStore() {
  const phrasesByUid = new Map();

  return {
    getPhrase: async (uid) => phrasesByUid.get(uid) ?? null,
    async setPhrase(uid, phrase) {
      phrasesByUid.set(uid, phrase);
    },
    async deletePhrase(uid) {
      phrasesByUid.delete(uid);
    },
  };
}
