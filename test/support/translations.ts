/** The app's locale files, for tests that run without its bundler. */

import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';
import { refusalSentences, type Language } from '@kairan/contract';

export type Translate = (key: string, values?: object) => string;

/** Returns the contents of each locale file, keyed by its base name. */
export function readLocale(language: Language) {
  const directory = new URL(`../../app/src/i18n/locales/${language}/`, import.meta.url);
  const entries = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
    ]);
  return Object.fromEntries(entries);
}

export function createTranslator(language: Language): Promise<Translate> {
  const translation = { ...readLocale(language), refusals: refusalSentences(language) };
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}
