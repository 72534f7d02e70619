import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import {
  Directions,
  Gesture,
  GestureDetector,
} from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import Animated, { FadeIn, FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRegisterSheet } from "../src/context/SheetContext";
import { useColors } from "../src/hooks/useColors";
import { MAX_CONTENT_WIDTH, radii, spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import FormScrollView from "./FormScrollView";
import KeyboardAvoider from "./KeyboardAvoider";

// SlideInDown ends at the position of the first layout, even if the content or the keyboard moves the panel meanwhile.
const PANEL_ANIMATION = FadeInDown.duration(220);
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * A bottom sheet that is open while it is mounted. Its children render in a
 * portal, outside the screen's Formik and route contexts.
 */
export default function Sheet({
  title,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [openedAtMs] = useState(() => performance.now());
  const closeGesture = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());
  useRegisterSheet(onClose);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoider
        bottomInset={insets.bottom}
        // The second tap of a double tap would close or answer the sheet before it is seen.
        onStartShouldSetResponderCapture={() =>
          performance.now() - openedAtMs < DOUBLE_TAP_TIMEOUT_MS
        }
        onAccessibilityEscape={() => onClose()}
        style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          entering={FadeIn}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        >
          <Pressable
            role="button"
            aria-label={t("common.dismiss")}
            onPress={() => onClose()}
            style={styles.backdrop}
          />
        </Animated.View>
        <Animated.View
          entering={PANEL_ANIMATION}
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              paddingBottom: Math.max(insets.bottom, spacing.lg),
            },
          ]}
        >
          <GestureDetector gesture={closeGesture}>
            <View collapsable={false} style={styles.header}>
              <View
                style={[styles.handle, { backgroundColor: colors.border }]}
              />
              {Boolean(title) && (
                <AppText role="heading" variant="subheading">
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <FormScrollView
              alwaysBounceVertical={false}
              contentStyle={styles.content}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.content, styles.fixedContent]}>
              {children}
            </View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  backdrop: { flex: 1 },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  header: { gap: spacing.lg, padding: spacing.lg, paddingTop: 10 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    borderRadius: radii.round,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  fixedContent: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
