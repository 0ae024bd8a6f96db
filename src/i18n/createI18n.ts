// Hermes has no Intl.PluralRules. Without it, i18next applies English plurals to French.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/model';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an instance that is ready at once, because the translations are bundled. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // React renders strings as text. Code that builds HTML escapes what it interpolates.
    interpolation: { escapeValue: false },
  });
  return instance;
}
