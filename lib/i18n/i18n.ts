// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { fr as frFR } from 'date-fns/locale/fr';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { Language } from '@/lib/api/generated/api.schemas';
import { en } from '@/lib/i18n/en';
import { fr } from '@/lib/i18n/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLanguage(): Language {
  const codes = getLocales().map(({ languageCode }) => languageCode ?? '');
  return codes.find((code): code is Language => code in Language) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: en }, fr: { translation: fr } },
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export function getAppLanguage(): Language {
  return i18n.language === 'fr' ? 'fr' : 'en';
}

export function getDateLocale(): Locale {
  return getAppLanguage() === 'fr' ? frFR : enGB;
}
