import { useCallback, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ScrollContext } from "../src/context/ScrollContext";
import { spacing } from "../src/theme/metrics";

// Leaves room for a field's error or hint.
const MARGIN_BELOW_INPUT = 56;

/** Scrolls to the topmost of the views that are requested in one frame. */
function useScrollToView(scrollViewRef, contentRef) {
  const pendingOffsetsRef = useRef([]);

  return useCallback(
    (view) => {
      function scrollToTopmostOffset() {
        const offset = Math.min(...pendingOffsetsRef.current.splice(0));
        scrollViewRef.current?.scrollTo({
          y: Math.max(offset - spacing.xl, 0),
        });
      }

      view.measureLayout(contentRef.current, (left, top) => {
        pendingOffsetsRef.current.push(top);
        if (pendingOffsetsRef.current.length === 1)
          requestAnimationFrame(scrollToTopmostOffset);
      });
    },
    [scrollViewRef, contentRef],
  );
}

/** Keeps the focused input visible when the keyboard shrinks the view, and provides `useScrollIntoView`. */
export default function FormScrollView({
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedViewRef = useRef(null);
  const offsetRef = useRef(0);
  const scrollToView = useScrollToView(scrollViewRef, contentRef);

  function handleLayout({ nativeEvent: { layout } }) {
    focusedViewRef.current?.measureLayout(
      contentRef.current,
      (left, top, width, height) => {
        const minOffset = top + height + MARGIN_BELOW_INPUT - layout.height;
        if (offsetRef.current < minOffset)
          scrollViewRef.current?.scrollTo({ y: Math.min(minOffset, top) });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={handleLayout}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      {...scrollViewProps}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={(event) => {
          focusedViewRef.current = event.target;
        }}
        onBlur={() => {
          focusedViewRef.current = null;
        }}
        style={[styles.container, contentStyle]}
      >
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
