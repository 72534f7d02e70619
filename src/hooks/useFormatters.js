import { useSelector } from "react-redux";

import { selectFormatters } from "../redux/localeSelectors";

/** Returns the number and date formatters of the user's language and region. */
export function useFormatters() {
  return useSelector(selectFormatters);
}
