import { getPaper } from "../../../domain/reports/paper";
import { createFormatters } from "../../../i18n/formatters";
import { getTranslator } from "../../../i18n/i18n";

/** Returns `t`, the formatters and the `paper` of a document, whose language can differ from the app's. */
export function createDocumentLocale({ language, regionCode }) {
  return {
    ...createFormatters({ language, regionCode }),
    t: getTranslator(language),
    paper: getPaper(regionCode),
  };
}
