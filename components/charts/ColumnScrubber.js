import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const DRAG_THRESHOLD = 8;

/**
 * A row of `columnCount` equal columns that calls `onSelect(index)` for the one
 * under a horizontal drag, because a single column is narrower than a finger.
 * A vertical drag still scrolls the screen.
 */
export default function ColumnScrubber({ columnCount, onSelect, children }) {
  const [width, setWidth] = useState(1);

  function handleDrag({ x }) {
    const index = Math.floor((x / width) * columnCount);
    onSelect(Math.min(Math.max(index, 0), columnCount - 1));
  }

  const dragGesture = Gesture.Pan()
    .withTestId("column-drag")
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .runOnJS(true)
    .onUpdate(handleDrag);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.columns}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
});
