import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Touchable from "../../../components/Touchable";
import { READING_DAY_RANGE } from "../../domain/meters/limits";
import { useColors } from "../../hooks/useColors";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../theme/metrics";

const DAYS = Array.from(
  { length: READING_DAY_RANGE.max },
  (_, index) => index + 1,
);

export default function DayOfMonthGrid({ label, value, onChange }) {
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {DAYS.map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-checked={day === value}
          onPress={() => onChange(day)}
          style={[
            styles.cell,
            day === value && { backgroundColor: colors.primary },
          ]}
        >
          <AppText
            variant="labelStrong"
            color={day === value ? "onPrimary" : "text"}
            isTabular
          >
            {day}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: spacing.sm },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    // Seven columns, unless the screen is too narrow for seven touch targets.
    width: "14.28%",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.sm,
  },
});
