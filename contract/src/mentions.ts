/** A mention is a range of a message's text. The text itself holds the readable name. */

import * as z from 'zod';
import { counter, id } from './common/fields';

export const MAX_MENTION_COUNT = 50;

const mention = z.object({
  userId: id.nullable().describe('Null mentions all members'),
  start: counter.describe('The index of the @ in text, in UTF-16 code units'),
  end: counter.describe('The index after the name, in UTF-16 code units'),
});
export type Mention = z.infer<typeof mention>;

export const mentionList = z.array(mention).max(MAX_MENTION_COUNT, 'too_many_mentions');

export interface TextWithMentions {
  text: string;
  /** Sorted by `start`, without overlaps. */
  mentions?: Mention[];
}

// With the `u` flag, the surrogate range matches only half of a pair.
const MENTION_LABEL = /^@[^\n\ud800-\udfff]*[^\s\ud800-\udfff]$/u;

export function hasValidMentions({ text, mentions = [] }: TextWithMentions): boolean {
  return mentions.every(
    ({ start, end }, index) =>
      start >= (mentions[index - 1]?.end ?? 0) &&
      end <= text.length &&
      MENTION_LABEL.test(text.slice(start, end)),
  );
}

export function isMentionOf(mention: Mention, userId: string): boolean {
  return mention.userId === null || mention.userId === userId;
}

export interface TextSegment {
  text: string;
  mention?: Mention;
}

/** Splits `text` into plain segments and mentions, in order. */
export function splitMentions({ text, mentions = [] }: TextWithMentions): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const mention of mentions) {
    segments.push(
      { text: text.slice(offset, mention.start) },
      { text: text.slice(mention.start, mention.end), mention },
    );
    offset = mention.end;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
