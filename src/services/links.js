import * as Linking from "expo-linking";

export function createLinks() {
  function subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  }

  return {
    subscribe,
    getInitialUrl: () => Linking.getInitialURL(),
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
