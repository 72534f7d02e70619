import { createContext, useCallback, useContext, useRef } from "react";

import { spacing } from "../theme/metrics";

const ScrollContext = createContext(null);

/**
 * Returns `scrollIntoView(view)`, or null outside a scrolling screen. Of several
 * views requested in one frame, the screen scrolls to the topmost.
 */
export function useScrollIntoView() {
  return useContext(ScrollContext);
}

export function ScrollProvider({ scrollViewRef, contentRef, children }) {
  const pendingOffsetsRef = useRef([]);

  const scrollIntoView = useCallback(
    (view) => {
      function scrollToTopmostOffset() {
        const offset = Math.min(...pendingOffsetsRef.current);
        pendingOffsetsRef.current = [];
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

  return <ScrollContext value={scrollIntoView}>{children}</ScrollContext>;
}
