import * as z from 'zod';
import { endpoint } from './common/endpoint';
import { byId, counter, counterInQuery, id, listOf, text } from './common/fields';
import { person } from './people';
import { READ_COUNTS_AT_ONCE } from './receipts';

export const REACTION_LIMITS = {
  emojiPerMessage: 20,
  emojiLength: 16,
  /** A client fetches the reactions and the read counts of the same range. */
  messagesPerRange: READ_COUNTS_AT_ONCE,
  reactorsPerPage: 100,
};

const emoji = text(REACTION_LIMITS.emojiLength, 'invalid_emoji');

const emojiCount = z.object({ emoji: z.string(), count: counter });
export type EmojiCount = z.infer<typeof emojiCount>;

/** Reactions change without a new `rev`. In each field, the higher `version` wins a merge. */
export const reactionFields = z.object({
  reactions: z
    .object({ version: counter, counts: z.array(emojiCount) })
    .optional()
    .describe('The totals, in order of first use. Absent until someone reacts.'),
  ownReactions: z
    .object({ version: counter, emoji: z.array(z.string()) })
    .optional()
    .describe('The caller’s own emoji. Absent until they react, and in events to a room.'),
});
export type ReactionFields = z.infer<typeof reactionFields>;

const reactionUpdate = reactionFields.extend({ roomId: id, messageId: id, seq: counter });
export type ReactionUpdate = z.infer<typeof reactionUpdate>;

const reactionChange = z.object({ emoji, reacted: z.boolean() });
export type ReactionChange = z.infer<typeof reactionChange>;

const reactor = z.object({ user: person, emoji: z.array(z.string()) });
export type Reactor = z.infer<typeof reactor>;

/** A message's totals and one user's part in them. */
export interface ReactionState {
  counts: EmojiCount[];
  ownEmoji: string[];
}

/** Keyboards differ in whether they add this variation selector to the same emoji. */
export const EMOJI_PRESENTATION_SELECTOR = '\ufe0f';

export function stripPresentationSelectors(value: string): string {
  return value.replaceAll(EMOJI_PRESENTATION_SELECTOR, '');
}

/** Returns `state` itself if it already reflects `change`. */
export function applyReactionChange(state: ReactionState, change: ReactionChange): ReactionState {
  const { counts, ownEmoji } = state;
  const key = stripPresentationSelectors(change.emoji);
  const existing = counts.find((entry) => stripPresentationSelectors(entry.emoji) === key);
  const target = existing ?? { emoji: change.emoji, count: 0 };
  if (ownEmoji.includes(target.emoji) === change.reacted) return state;

  const updated = { ...target, count: target.count + (change.reacted ? 1 : -1) };
  const updatedCounts = existing
    ? counts.map((entry) => (entry === existing ? updated : entry))
    : [...counts, updated];
  return {
    counts: updatedCounts.filter(({ count }) => count > 0),
    ownEmoji: change.reacted
      ? [...ownEmoji, target.emoji]
      : ownEmoji.filter((value) => value !== target.emoji),
  };
}

export const reactionsApi = {
  setReaction: endpoint({
    method: 'PUT',
    path: '/messages/:id/reaction',
    summary: 'Add or remove one of the caller’s reactions',
    access: 'user',
    params: byId,
    body: reactionChange,
    answer: reactionUpdate,
  }),
  listReactors: endpoint({
    method: 'GET',
    path: '/messages/:id/reactions',
    summary: 'Who reacted to a message, latest first, optionally with one emoji',
    access: 'user',
    params: byId,
    query: z.object({ emoji: emoji.optional(), cursor: counterInQuery.optional() }),
    answer: listOf(reactor),
  }),
  listInRange: endpoint({
    method: 'GET',
    path: '/rooms/:id/reactions',
    summary: 'The reactions to a range of messages. A long range is cut to its newest 200.',
    access: 'user',
    params: byId,
    query: z.object({ fromSeq: counterInQuery, toSeq: counterInQuery }),
    answer: listOf(reactionUpdate),
  }),
};
