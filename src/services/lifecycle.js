import { AppState } from "react-native";

export function createLifecycle() {
  function subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  }

  return { subscribeToForeground };
}
