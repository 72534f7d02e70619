import { ActivityIndicator, StyleSheet } from "react-native";

import { useColors } from "../src/hooks/useColors";
import { MIN_TOUCH_SIZE, radii, spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANT_TOKENS = {
  primary: { content: "onPrimary", background: "primary" },
  tonal: { content: "primary", background: "primaryContainer" },
  neutral: { content: "text", background: "neutralContainer" },
  destructive: { content: "error", background: "errorContainer" },
  text: { content: "primary" },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  isLoading = false,
  isDisabled,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { content, background } = VARIANT_TOKENS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isCompact && variant === "text" && styles.inline,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={content} />
      )}
      <AppText
        variant={isCompact ? "labelStrong" : "bodyStrong"}
        color={content}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: {
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.sm,
  },
  inline: { paddingHorizontal: 0 },
});
