import { createDateFormatters } from "./dateFormatters";
import { createNumberFormatters } from "./numberFormatters";

export function createFormatters({ language, regionCode }) {
  return {
    language,
    ...createNumberFormatters(language),
    ...createDateFormatters(language, regionCode),
  };
}
