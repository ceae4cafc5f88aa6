import {
  MESSAGE_LIMITS,
  truncateText,
  type Message,
  type OutgoingCircular,
  type Quote,
  type TextWithMentions,
} from '@kairan/contract';
import type { StoredMap } from '../storage/storedMap';

/** What is typed in a room's composer and not yet sent. */
export interface Draft extends TextWithMentions {
  quotedMessageId: string | null;
  quote: Quote | null;
  circular?: OutgoingCircular;
}

export const EMPTY_DRAFT: Draft = {
  text: '',
  mentions: undefined,
  quotedMessageId: null,
  quote: null,
  circular: undefined,
};

export function createQuote({ seq, senderId, text, attachments, deleted }: Message): Quote {
  const excerpt = truncateText(text, MESSAGE_LIMITS.quoteLength);
  return { seq, senderId, deleted, text: excerpt || (attachments[0]?.fileName ?? '') };
}

/** Keeps unsent quotes of a message in step with it, so that none outlives its deletion. */
export function requote<Value extends { quote: Quote | null }>(
  values: StoredMap<Value>,
  quotedIdOf: (value: Value) => string | null | undefined,
  original: Message,
): void {
  for (const [key, value] of Object.entries(values.store.getState())) {
    if (quotedIdOf(value) !== original.id || value.quote?.deleted) continue;
    void values.set(key, { ...value, quote: createQuote(original) });
  }
}
