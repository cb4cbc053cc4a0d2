// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/ru.js";

import { createInstance } from "i18next";

import { en } from "./en";
import { ru } from "./ru";

const DEFAULT_LANGUAGE = "en";

export const resources = { en, ru };

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: "English", ru: "Русский" };

/** Returns `languageSetting` if it is set, else the phone's first supported language. */
export function resolveLanguage(languageSetting, deviceLanguageCodes) {
  const candidates = [languageSetting, ...deviceLanguageCodes];
  return candidates.find((code) => code in resources) ?? DEFAULT_LANGUAGE;
}

export const i18n = createInstance();

i18n.init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: Object.keys(en),
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text. Code that builds HTML escapes the translated string.
  interpolation: { escapeValue: false },
});
