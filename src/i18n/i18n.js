// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createInstance } from "i18next";

import de from "./de/translations";
import en from "./en/translations";

export const LANGUAGES = ["en", "de"];

function createI18n(language, translation) {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders plain text. Code that builds HTML escapes the result.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const instances = { en: createI18n("en", en), de: createI18n("de", de) };

export function getI18n(language) {
  return instances[language];
}

/** Returns the `t` function for code outside React: notifications, widgets and reports. */
export function getTranslator(language) {
  return instances[language].t;
}
