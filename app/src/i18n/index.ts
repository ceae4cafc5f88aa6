/** English and Japanese. A key that is missing from either fails the type check. */

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Language } from '@kairan/contract';
import { en } from './locales/en';
import { ja } from './locales/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Japanese has no singular. */
type Japanese<English> = {
  [Key in Exclude<keyof English, `${string}_one`>]: English[Key] extends string
    ? string
    : Japanese<English[Key]>;
};

function systemLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  return spoken[0] ?? 'en';
}

const i18next = createInstance().use(initReactI18next);
void i18next.init({
  resources: { en: { translation: en }, ja: { translation: ja satisfies Japanese<typeof en> } },
  lng: systemLanguage(),
  // React never treats text as markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => i18next.language;

export function followLanguage(choice: Language | 'system'): void {
  const language = choice === 'system' ? systemLanguage() : choice;
  if (language !== i18next.language) void i18next.changeLanguage(language);
  // Browsers choose between Japanese and Chinese letterforms, and a voice, by this.
  globalThis.document?.documentElement.setAttribute('lang', language);
}
