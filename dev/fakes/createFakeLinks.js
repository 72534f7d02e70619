import { createEmitter } from "./createEmitter";

/** `openSettings` is recorded as the URL "app-settings:". */
export function createFakeLinks(initialUrl = null) {
  const { subscribe, emit } = createEmitter();
  const openedUrls = [];

  async function openUrl(url) {
    openedUrls.push(url);
  }

  return {
    subscribe,
    openUrl,
    getInitialUrl: async () => initialUrl,
    openSettings: () => openUrl("app-settings:"),
    receiveUrl: emit,
    getOpenedUrls: () => openedUrls,
  };
}
