import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radii, spacing } from "../src/theme/metrics";
import { fontFamilies } from "../src/theme/typography";
import AppText from "./AppText";
import Icon from "./Icon";

function getBorderToken(hasError, isFocused) {
  if (hasError) return "error";
  return isFocused ? "primary" : "inputBorder";
}

/** A bordered text input. `label` is for screen readers; `suffix` is usually a unit. */
export default function TextField({
  label,
  icon,
  suffix,
  trailing,
  hasError,
  isDisabled,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: isDisabled
            ? colors.neutralContainer
            : colors.surface,
          borderColor: colors[getBorderToken(hasError, isFocused)],
        },
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        editable={!isDisabled}
        keyboardAppearance={dark ? "dark" : "light"}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
        ]}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <AppText
          variant="label"
          color="secondaryText"
          maxFontSizeMultiplier={1.4}
        >
          {suffix}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
});
