import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { useAnnouncement } from "./useAnnouncement";

test("announces a new message once, and only on iOS", () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: false });

  rerender("Enter a value.");
  rerender("Enter a value.");

  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  expect(calls.map(([message]) => message)).toEqual(
    Platform.select({ ios: ["Enter a value."], android: [] }),
  );
});
