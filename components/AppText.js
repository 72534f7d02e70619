import { StyleSheet, Text } from "react-native";

import { useColors } from "../src/hooks/useColors";
import { textVariants } from "../src/theme/typography";

// Large text scales less than body text, as in the platforms' own type scales.
function getMaxFontScale(fontSize) {
  if (fontSize >= 24) return 1.3;
  return fontSize >= 18 ? 1.6 : 2;
}

/** `variant` is a key of `textVariants`; `color` is the name of a colour token. */
export default function AppText({
  variant = "body",
  color = "text",
  isCentered,
  isTabular,
  style,
  ...textProps
}) {
  const colors = useColors();
  const variantStyle = textVariants[variant];

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[
        styles.text,
        variantStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
