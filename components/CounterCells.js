import { StyleSheet, Text, View } from "react-native";

import { getCounterLayout } from "../src/domain/readings/valueValidation";
import { useColors } from "../src/hooks/useColors";
import { radii } from "../src/theme/metrics";
import { fontFamilies } from "../src/theme/typography";

const EMPTY_CELL = " ";

/**
 * Returns `{ digit, isDecimal, isEmpty }` for each cell of the meter's counter.
 * Digits that do not fit get additional cells, so that none is hidden.
 */
export function listCounterCells(meter, integerDigits, fractionDigits) {
  const { digits, decimals } = getCounterLayout(meter);
  const integerCells = integerDigits.padStart(digits, EMPTY_CELL);
  const characters = integerCells + fractionDigits.padEnd(decimals, EMPTY_CELL);

  return [...characters].map((character, index) => ({
    digit: character === EMPTY_CELL ? "0" : character,
    isDecimal: index >= integerCells.length,
    isEmpty: character === EMPTY_CELL,
  }));
}

/** Draws the `cells` of `listCounterCells`. Hidden from screen readers. */
export default function CounterCells({
  cells,
  cellWidth,
  cellHeight,
  gap,
  cursorIndex,
  dimsEmptyCells,
}) {
  const colors = useColors();
  const cellStyle = {
    width: cellWidth,
    height: cellHeight,
    borderRadius: cellWidth / 4,
  };
  const fontSize = Math.round(Math.min(cellHeight * 0.58, cellWidth * 1.15));

  return (
    <View aria-hidden style={[styles.cells, { gap }]}>
      {cells.map(({ digit, isDecimal, isEmpty }, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            cellStyle,
            {
              backgroundColor: isDecimal
                ? colors.counterDecimalCell
                : colors.counterCell,
            },
          ]}
        >
          <Text
            allowFontScaling={false}
            style={[
              styles.digit,
              { color: colors.counterText, fontSize },
              dimsEmptyCells && isEmpty && styles.emptyDigit,
            ]}
          >
            {digit}
          </Text>
          {index === cursorIndex && (
            <View
              style={[styles.cursor, { backgroundColor: colors.counterText }]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", maxWidth: "100%" },
  cell: { flexShrink: 1, alignItems: "center", justifyContent: "center" },
  digit: { fontFamily: fontFamilies.bold, includeFontPadding: false },
  emptyDigit: { opacity: 0.4 },
  cursor: {
    position: "absolute",
    bottom: "9%",
    width: "45%",
    height: 3,
    borderRadius: radii.round,
  },
});
