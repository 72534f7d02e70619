import { useRef } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScrollProvider } from "../src/context/ScrollContext";
import { useColors } from "../src/hooks/useColors";
import { MAX_CONTENT_WIDTH, spacing } from "../src/theme/metrics";

/**
 * Safe areas, keyboard avoidance, scrolling content and a `footer` that stays
 * above the keyboard. A screen with its own list sets `isScrollable` to false.
 */
export default function ScreenLayout({
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-Math.max(bottomInset - spacing.md, 0)}
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: contentInset },
            ]}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={contentRef} collapsable={false} style={styles.content}>
              <ScrollProvider
                scrollViewRef={scrollViewRef}
                contentRef={contentRef}
              >
                {children}
              </ScrollProvider>
            </View>
          </ScrollView>
        ) : (
          <View style={[styles.fixedContent, { paddingBottom: contentInset }]}>
            {children}
          </View>
        )}
        {footer && (
          <View
            style={[
              styles.footer,
              { paddingBottom: Math.max(bottomInset, spacing.md) },
            ]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
