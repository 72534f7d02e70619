import { StyleSheet } from "react-native";

import { useColors } from "../src/hooks/useColors";
import { radii, spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** Looks like a TextField and opens a picker. `label` is for screen readers. */
export default function PickerField({
  label,
  text,
  placeholder,
  icon,
  hasError,
  ...touchableProps
}) {
  const colors = useColors();

  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      style={[
        styles.field,
        {
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.error : colors.inputBorder,
        },
      ]}
      {...touchableProps}
    >
      <AppText color={text ? "text" : "placeholder"} style={styles.text}>
        {text || placeholder}
      </AppText>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 50,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  text: { flex: 1 },
});
