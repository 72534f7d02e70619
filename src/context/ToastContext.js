import { createContext, useCallback, useContext, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";

import { radii, spacing } from "../theme/metrics";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Keeps the toast above the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 68;

const ToastContext = createContext(null);

/** Returns `showToast(message, action)`. The optional `action` is `{ label, onPress }`. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast((previous) => ({
      key: (previous?.key ?? 0) + 1,
      message,
      action,
    }));
  }, []);

  // The action's handler may already have shown the next toast.
  function handleDismiss() {
    setToast((current) => (current === toast ? null : current));
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Portal key={toast.key}>
          <Snackbar
            visible
            action={toast.action}
            duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
            onDismiss={handleDismiss}
            style={styles.toast}
            wrapperStyle={styles.wrapper}
          >
            {toast.message}
          </Snackbar>
        </Portal>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { borderRadius: radii.md, marginHorizontal: spacing.lg },
});
