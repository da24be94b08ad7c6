// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { resources, type Language } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof resources.en;
  }
}

function isLanguage(code: string | undefined): code is Language {
  return code !== undefined && code in resources;
}

/** Uses the first of `languageTags` that the app supports, or English. */
export function createI18n(languageTags: string[]): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: languageTags.map((tag) => tag.split('-')[0]).find(isLanguage) ?? 'en',
    fallbackLng: 'en',
    defaultNS: 'app',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
