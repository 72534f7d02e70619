import { getLocales } from "expo-localization";

export function createLocale() {
  /** `languageCodes` is in the user's order of preference. */
  function getLocale() {
    const locales = getLocales();
    return {
      languageCodes: locales.map((locale) => locale.languageCode),
      regionCode: locales[0].regionCode,
      currencyCode: locales[0].currencyCode,
    };
  }

  return { getLocale };
}
