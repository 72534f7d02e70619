import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getValueUnit } from "../src/domain/readings/registers";
import { useFormatters } from "../src/hooks/useFormatters";
import CounterCells, { listCounterCells } from "./CounterCells";

const CELL_WIDTH = 15;
const CELL_HEIGHT = 22;
const MAX_SCALE = 1.3;

/** Shows `value`, a decimal string, as a small counter. */
export default function Counter({ meter, value }) {
  const { appendUnit, formatReadingValue } = useFormatters();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  const [integerDigits, fractionDigits = ""] = value.split(".");

  return (
    <View
      accessible
      role="img"
      aria-label={appendUnit(
        formatReadingValue(value, meter),
        getValueUnit(meter),
      )}
      style={styles.counter}
    >
      <CounterCells
        cells={listCounterCells(meter, integerDigits, fractionDigits)}
        cellWidth={CELL_WIDTH * scale}
        cellHeight={CELL_HEIGHT * scale}
        gap={2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 1 },
});
