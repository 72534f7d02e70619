import { StyleSheet } from "react-native";

import { useColors } from "../src/hooks/useColors";
import { MIN_TOUCH_SIZE, radii } from "../src/theme/metrics";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `label` is for screen readers. */
export default function IconButton({
  icon,
  label,
  isTonal,
  color = isTonal ? "primary" : "text",
  style,
  ...touchableProps
}) {
  const colors = useColors();

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isTonal && { backgroundColor: colors.primaryContainer },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.round,
  },
});
