/** Keeps mention ranges attached to their names while the text around them is edited. */

import { PEOPLE_LIMITS, type Mention, type TextWithMentions } from '@kairan/contract';

export interface TextRange {
  start: number;
  end: number;
}

/** The range from an `@` to the cursor, and the search text in it. */
export interface MentionQuery extends TextRange {
  searchText: string;
}

const QUERY_BEFORE_CURSOR = /[@＠](?!\s)([^@＠\n]*)$/;
/** An `@` after one of these belongs to an email address or a URL. */
const ADDRESS_CHARACTER = /[\w/]/;

export function findMentionQuery(
  { text, mentions = [] }: TextWithMentions,
  cursorIndex: number,
): MentionQuery | undefined {
  const match = QUERY_BEFORE_CURSOR.exec(text.slice(0, cursorIndex));
  if (!match) return undefined;
  const [matchedText, searchText = ''] = match;
  const range = { start: match.index, end: match.index + matchedText.length };
  const isQuery =
    searchText.length <= PEOPLE_LIMITS.nameLength &&
    !ADDRESS_CHARACTER.test(text.charAt(range.start - 1)) &&
    !mentions.some((mention) => hasOverlap(mention, range));
  return isQuery ? { ...range, searchText } : undefined;
}

function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

function shiftMentions(mentions: Mention[], offset: number): Mention[] {
  return mentions.map(({ userId, start, end }) => ({
    userId,
    start: start + offset,
    end: end + offset,
  }));
}

/** Replaces `range` with `insertion`. A mention that the range cuts into becomes plain text. */
export function replaceRange(
  { text, mentions = [] }: TextWithMentions,
  range: TextRange,
  insertion: TextWithMentions,
): Required<TextWithMentions> {
  const precedingMentions = mentions.filter(({ end }) => end <= range.start);
  const followingMentions = mentions.filter(({ start }) => start >= range.end);
  return {
    text: text.slice(0, range.start) + insertion.text + text.slice(range.end),
    mentions: [
      ...precedingMentions,
      ...shiftMentions(insertion.mentions ?? [], range.start),
      ...shiftMentions(followingMentions, range.start + insertion.text.length - range.end),
    ],
  };
}

/**
 * A text input reports only its new text, so the edit is inferred: a mention survives if the text
 * up to its end, or from its start, is unchanged.
 */
export function applyTextChange(
  { text: previousText, mentions = [] }: TextWithMentions,
  text: string,
): Required<TextWithMentions> {
  const candidates = mentions.flatMap((mention) => {
    if (text.startsWith(previousText.slice(0, mention.end))) return [mention];
    if (!text.endsWith(previousText.slice(mention.start))) return [];
    return shiftMentions([mention], text.length - previousText.length);
  });
  // Deleting the first mention of "@Ken @Kenji" leaves both as candidates. The longer one remains.
  candidates.sort((first, second) => first.start - second.start || second.end - first.end);
  const survivors: Mention[] = [];
  for (const candidate of candidates) {
    if (!survivors.some((survivor) => hasOverlap(survivor, candidate))) survivors.push(candidate);
  }
  return { text, mentions: survivors };
}
