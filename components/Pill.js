import { StyleSheet, View } from "react-native";

import { useColors } from "../src/hooks/useColors";
import { getToneColors } from "../src/theme/colors";
import { radii, spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import Icon from "./Icon";

export default function Pill({ label, icon, tone = "neutral", style }) {
  const { backgroundColor, borderColor } = getToneColors(useColors(), tone);

  return (
    <View style={[styles.pill, { backgroundColor, borderColor }, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
