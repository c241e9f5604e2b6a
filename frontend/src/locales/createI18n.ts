import type { Language } from '@finish-tally/core/formatting';
import { languageSchema } from '@finish-tally/core/schemas/user';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React renders text as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function getLanguage(instance: i18n): Language {
  return languageSchema.parse(instance.language);
}
