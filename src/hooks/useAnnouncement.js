import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Makes VoiceOver read `message` when it appears or changes. It complements `aria-live`, which iOS ignores. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
  }, [message]);
}
