import { StyleSheet, View } from "react-native";

import { useColors } from "../src/hooks/useColors";
import { MIN_TOUCH_SIZE, radii, spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import TabButton from "./TabButton";
import Touchable from "./Touchable";

function RadioButton({ isSelected, ...touchableProps }) {
  return (
    <Touchable role="radio" aria-checked={isSelected} {...touchableProps} />
  );
}

/** Each option is `{ value, label }`. `isTabList` is for segments that switch the content below. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isTabList,
  isDisabled,
}) {
  const colors = useColors();
  const Segment = isTabList ? TabButton : RadioButton;
  const selectedStyle = {
    backgroundColor: colors.selectedSegment,
    borderColor: colors.border,
  };

  return (
    <View
      role={isTabList ? "tablist" : "radiogroup"}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.neutralContainer }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={String(option.value)}
            isSelected={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="labelStrong"
                color={isSelected ? "text" : "secondaryText"}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Segment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: 3,
    borderRadius: radii.sm + 2,
  },
  touchTarget: {
    flexGrow: 1,
    maxWidth: "100%",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.sm,
  },
});
