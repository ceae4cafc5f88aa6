import type { JSONColumnType } from 'kysely';
import type { EmojiCount } from '@kairan/contract';

export interface ReactionTables {
  /** `version` counts the changes to the message's reactions. */
  reactionTotals: { messageId: string; version: number; counts: JSONColumnType<EmojiCount[]> };
  /** `version` is that of the user's last change. The row remains when `emoji` becomes empty. */
  userReactions: { messageId: string; userId: string; version: number; emoji: string[] };
}
