export function createFakeTextSharer() {
  const sharedTexts = [];

  return {
    async shareText(text) {
      sharedTexts.push(text);
    },
    getSharedTexts: () => sharedTexts,
  };
}
