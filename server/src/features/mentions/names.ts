/** Writes the current names of mentioned users into a message's text. */

import { splitMentions, type Mention, type Person, type TextWithMentions } from '@kairan/contract';
import { getDisplayName } from '../people/names';

const JAPANESE_SCRIPT = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

export function getMentionedUserIds(mentions: Mention[] | null | undefined): string[] {
  return mentions?.flatMap(({ userId }) => userId ?? []) ?? [];
}

/** A mention of a user who is not in `users` becomes plain text. */
export function applyCurrentNames(
  content: TextWithMentions,
  users: Person[],
): Required<TextWithMentions> {
  // The text is stored once for all readers, so "Former user" follows the message's language.
  const language = JAPANESE_SCRIPT.test(content.text) ? 'ja' : 'en';
  const mentions: Mention[] = [];
  let text = '';
  for (const { text: segmentText, mention } of splitMentions(content)) {
    const user = mention && users.find(({ id }) => id === mention.userId);
    const start = text.length;
    text += user ? `@${getDisplayName(user, language)}` : segmentText;
    if (mention && (user || mention.userId === null))
      mentions.push({ userId: mention.userId, start, end: text.length });
  }
  return { text, mentions };
}
