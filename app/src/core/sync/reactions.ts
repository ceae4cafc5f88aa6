import type { Message, ReactionFields } from '@kairan/contract';

function pickHigherVersion<Value extends { version: number }>(cached?: Value, incoming?: Value) {
  return (incoming?.version ?? 0) > (cached?.version ?? 0) ? incoming : cached;
}

/** Returns `message` itself if `incoming` has nothing newer. A deleted message takes no reactions. */
export function mergeReactions(message: Message, incoming: ReactionFields | undefined): Message {
  if (!incoming || message.deleted) return message;
  const reactions = pickHigherVersion(message.reactions, incoming.reactions);
  const ownReactions = pickHigherVersion(message.ownReactions, incoming.ownReactions);
  return reactions === message.reactions && ownReactions === message.ownReactions
    ? message
    : { ...message, reactions, ownReactions };
}
