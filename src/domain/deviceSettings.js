import { CURRENCY_CODES } from "./currencies";

/** Returns the language and currency to preselect for a device locale. */
export function getDeviceSettings(
  { languageCodes, currencyCode },
  supportedLanguages,
) {
  return {
    language:
      languageCodes.find((code) => supportedLanguages.includes(code)) ?? "en",
    currency: CURRENCY_CODES.includes(currencyCode) ? currencyCode : "EUR",
  };
}
