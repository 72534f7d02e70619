import { useField } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { splitCounterText } from "../../src/domain/readings/counterText";
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "../../src/theme/metrics";
import AppText from "../AppText";
import CounterCells, { listCounterCells } from "../CounterCells";
import FormField from "./FormField";

// The padding of the screen and of a card, on both sides.
const HORIZONTAL_INSET = 4 * spacing.lg + 2;
const CELL_ASPECT_RATIO = 1.5;
const MAX_CELL_WIDTH = 42;
const MAX_COMPACT_CELL_WIDTH = 32;
const MAX_TEXT_LENGTH = 24;

function calculateCellSize(windowWidth, cellCount, isCompact) {
  const availableWidth =
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
  const gap = availableWidth / cellCount > 32 ? 5 : 2;
  const cellWidth = Math.min(
    Math.floor((availableWidth + gap) / cellCount - gap),
    isCompact ? MAX_COMPACT_CELL_WIDTH : MAX_CELL_WIDTH,
  );
  return {
    gap,
    cellWidth,
    cellHeight: Math.max(cellWidth * CELL_ASPECT_RATIO, MIN_TOUCH_SIZE),
  };
}

/**
 * Returns the cell that receives the next digit, or the last cell of a full
 * counter. Whole numbers enter at the last integer cell.
 */
function getCursorIndex(cells, { fractionDigits, hasMark }) {
  const integerCells = cells.filter(({ isDecimal }) => !isDecimal);
  const isInFraction = hasMark || !integerCells[0].isEmpty;
  return isInFraction
    ? Math.min(integerCells.length + fractionDigits.length, cells.length - 1)
    : integerCells.length - 1;
}

/**
 * A text input that looks like the meter's counter. The Formik value is the
 * typed text; validate it with `createCounterSchema`. `label` is for screen
 * readers, and is also shown when `isCompact`.
 */
export default function CounterInput({
  name,
  meter,
  label,
  hint,
  isCompact,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const [{ value: text }, { error, touched }, { setValue }] = useField(name);
  const [isFocused, setIsFocused] = useState(false);
  const [hasSelection, setHasSelection] = useState(false);

  const parts = splitCounterText(meter, text);
  const cells = listCounterCells(
    meter,
    parts?.integerDigits ?? "",
    parts?.fractionDigits ?? "",
  );
  const cellSize = calculateCellSize(windowWidth, cells.length, isCompact);
  // A digit too many shows its error at once; only a missing value waits for the submit.
  const isBlank = parts !== null && cells.every(({ isEmpty }) => isEmpty);

  function handleChangeText(newText) {
    setHasSelection(false);
    setValue(newText);
  }

  function handleSelectionChange({ nativeEvent: { selection } }) {
    setHasSelection(selection.start !== selection.end);
  }

  return (
    <FormField
      label={isCompact && label}
      hint={hint}
      error={(touched || !isBlank) && error}
    >
      <View
        style={[
          styles.counter,
          !isCompact && styles.centered,
          { minHeight: cellSize.cellHeight },
        ]}
      >
        <View
          style={[
            styles.cells,
            isFocused &&
              hasSelection &&
              !isBlank && { borderColor: colors.primary },
          ]}
        >
          {parts ? (
            <CounterCells
              cells={cells}
              cursorIndex={isFocused ? getCursorIndex(cells, parts) : undefined}
              dimsEmptyCells={isBlank || isFocused}
              {...cellSize}
            />
          ) : (
            <AppText
              aria-hidden
              variant="title"
              color="error"
              numberOfLines={1}
            >
              {text}
            </AppText>
          )}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={
            meter.decimals > 0
              ? t("readings.counter.accessibilityHint")
              : undefined
          }
          value={text}
          inputMode="decimal"
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance={dark ? "dark" : "light"}
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSelectionChange={handleSelectionChange}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: "row", alignItems: "center" },
  centered: { justifyContent: "center" },
  cells: {
    flexShrink: 1,
    margin: -5,
    padding: 3,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.sm,
  },
  // iOS passes no touches to a view whose opacity is below 0.01. With the tiny
  // font, a tap anywhere on the cells puts the caret after the last digit.
  input: {
    opacity: 0.02,
    fontSize: 1,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
