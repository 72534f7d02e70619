import { createContext, useContext } from "react";

export const ScrollContext = createContext(null);

/** Returns `scrollIntoView(view)`, or null outside a FormScrollView. */
export function useScrollIntoView() {
  return useContext(ScrollContext);
}
