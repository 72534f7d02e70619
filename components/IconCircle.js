import { StyleSheet, View } from "react-native";

import { useColors } from "../src/hooks/useColors";
import { getToneColors } from "../src/theme/colors";
import { radii } from "../src/theme/metrics";
import Icon from "./Icon";

export default function IconCircle({ icon, tone = "primary", size = 44 }) {
  const { backgroundColor } = getToneColors(useColors(), tone);

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
