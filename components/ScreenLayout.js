import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "../src/hooks/useColors";
import { MAX_CONTENT_WIDTH, spacing } from "../src/theme/metrics";
import FormScrollView from "./FormScrollView";
import KeyboardAvoider from "./KeyboardAvoider";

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
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoider
      bottomInset={Math.max(bottomInset - spacing.md, 0)}
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <FormScrollView
            contentStyle={[
              styles.content,
              { paddingBottom: spacing.lg + contentInset },
            ]}
          >
            {children}
          </FormScrollView>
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
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
