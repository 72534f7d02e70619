import { StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";

import { useRegisterSheet } from "../../context/SheetContext";

/**
 * Covers the screen that renders it, and closes when a link opens another screen.
 * `isCovered` hides it from screen readers while a sheet lies over it.
 */
export default function FullScreenModal({ isCovered, onClose, children }) {
  useRegisterSheet(onClose);

  return (
    <Portal>
      <Animated.View
        aria-hidden={isCovered}
        entering={FadeIn}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
