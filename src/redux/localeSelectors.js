import { createSelector } from "@reduxjs/toolkit";

import { createFormatters } from "../i18n/formatters";
import { getTranslator } from "../i18n/i18n";
import { selectNow, selectRegionCode } from "./appSlice";
import { selectSettings } from "./settingsSlice";

export function selectLanguage(state) {
  return selectSettings(state).language;
}

export const selectFormatters = createSelector(
  [selectLanguage, selectRegionCode],
  (language, regionCode) => createFormatters({ language, regionCode }),
);

/**
 * A `t` function that memoises its texts until `selectNow` changes. Notifications
 * and the widget translate nearly the same 200 texts after every save.
 */
export const selectMemoizedTranslator = createSelector(
  [selectLanguage, selectNow],
  (language) => {
    const t = getTranslator(language);
    const textsByCall = new Map();
    return (key, values) => {
      const call = key + JSON.stringify(values);
      if (!textsByCall.has(call)) textsByCall.set(call, t(key, values));
      return textsByCall.get(call);
    };
  },
);
