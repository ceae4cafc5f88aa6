/** Every reason for which Kairan says no. Both sides load the sentences into i18next. */

import type { Language } from '../common/language';
import { adminReasons } from './admin';
import { authReasons } from './auth';
import { bookmarkReasons } from './bookmarks';
import { circularReasons } from './circulars';
import { conversationReasons } from './conversations';
import { fileReasons } from './files';
import { generalReasons } from './general';
import { mentionReasons } from './mentions';
import { reactionReasons } from './reactions';
import { transcriptReasons } from './transcripts';
import { wikiReasons } from './wiki';

const REASONS = {
  ...generalReasons,
  ...adminReasons,
  ...authReasons,
  ...bookmarkReasons,
  ...circularReasons,
  ...conversationReasons,
  ...fileReasons,
  ...mentionReasons,
  ...reactionReasons,
  ...transcriptReasons,
  ...wikiReasons,
};

export type RefusalCode = keyof typeof REASONS;

/** A refusal as it travels. Some codes add details, such as `current` or `receivedBytes`. */
export interface RefusalBody {
  code: RefusalCode;
  message: string;
  [detail: string]: unknown;
}

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: Record<string, unknown>;

  constructor(code: RefusalCode, details: Record<string, unknown> = {}, message: string = code) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }

  static from({ code, message, ...details }: RefusalBody): Refusal {
    return new Refusal(code, details, message);
  }

  get status(): number {
    // A newer server may know codes that this app does not.
    return isRefusalCode(this.code) ? REASONS[this.code].status : 400;
  }

  /** The same request may succeed a little later. */
  get isPassing(): boolean {
    return this.status === 429 || this.status >= 500;
  }
}

export function isRefusalCode(value: string): value is RefusalCode {
  return Object.hasOwn(REASONS, value);
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}

export function refusalSentences(language: Language) {
  const sentences = Object.entries(REASONS).map(([code, texts]) => [code, texts[language]]);
  return Object.fromEntries(sentences) as Record<RefusalCode, string>;
}
