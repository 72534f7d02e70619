import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import {
  Directions,
  Gesture,
  GestureDetector,
} from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import Animated, { FadeIn, SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRegisterSheet } from "../src/context/SheetContext";
import { useAndroidBack } from "../src/hooks/useAndroidBack";
import { useColors } from "../src/hooks/useColors";
import { MAX_CONTENT_WIDTH, radii, spacing } from "../src/theme/metrics";
import AppText from "./AppText";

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
  const closeGesture = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());
  useRegisterSheet();
  useAndroidBack(onClose);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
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
          entering={SlideInDown}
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
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fixedContent]}>
              {children}
            </View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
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
