import { StyleSheet, View } from "react-native";

import { useColors } from "../src/hooks/useColors";
import { getToneColors } from "../src/theme/colors";
import { radii, spacing } from "../src/theme/metrics";

/** A bordered surface. `tone` tints it; `isUnpadded` removes the padding and the gap. */
export default function Card({ tone, isUnpadded, style, ...viewProps }) {
  const colors = useColors();
  const backgroundColor = tone
    ? getToneColors(colors, tone).backgroundColor
    : colors.surface;

  return (
    <View
      style={[
        styles.card,
        !isUnpadded && styles.padded,
        { backgroundColor, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.lg, overflow: "hidden" },
  padded: { gap: spacing.md, padding: spacing.lg },
});
