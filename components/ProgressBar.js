import { StyleSheet, View } from "react-native";

import { useColors } from "../src/hooks/useColors";
import { radii } from "../src/theme/metrics";

/** `ratio` is a number from 0 to 1. Without a `label`, the bar is decorative. */
export default function ProgressBar({
  ratio,
  color = "primary",
  trackColor = "divider",
  label,
}) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radii.round },
});
