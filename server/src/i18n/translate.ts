import { createInstance } from 'i18next';
import Negotiator from 'negotiator';
import {
  LANGUAGES,
  refusalSentences,
  type Language,
  type Refusal,
  type RefusalBody,
} from '@kairan/contract';

type Translate<Key> = (language: Language, key: Key, values?: Record<string, unknown>) => string;

/** A feature's sentences, for mail and exports. Japanese must have every key that English has. */
export function createTranslator<Key extends string>(sentences: {
  en: Record<Key, string>;
  ja: Record<NoInfer<Key>, string>;
}): Translate<Key> {
  const i18next = createInstance();
  void i18next.init({
    resources: { en: { translation: sentences.en }, ja: { translation: sentences.ja } },
    lng: 'en',
    // The server writes JSON and plain text, never HTML.
    interpolation: { escapeValue: false },
  });
  return (language, key, values) => i18next.t(key as string, { lng: language, replace: values });
}

const translateRefusal = createTranslator({
  en: refusalSentences('en'),
  ja: refusalSentences('ja'),
});

export function explain({ code, details }: Refusal, language: Language): RefusalBody {
  return { ...details, code, message: translateRefusal(language, code, details) };
}

export function languageOf(acceptLanguage: string | undefined): Language {
  const negotiator = new Negotiator({ headers: { 'accept-language': acceptLanguage } });
  return (negotiator.language([...LANGUAGES]) as Language | undefined) ?? 'en';
}
