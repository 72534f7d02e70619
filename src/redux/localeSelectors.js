import { createSelector } from "@reduxjs/toolkit";

import { createFormatters } from "../i18n/formatters";
import { selectRegionCode } from "./appSlice";
import { selectSettings } from "./settingsSlice";

export function selectLanguage(state) {
  return selectSettings(state).language;
}

export const selectFormatters = createSelector(
  [selectLanguage, selectRegionCode],
  (language, regionCode) => createFormatters({ language, regionCode }),
);
