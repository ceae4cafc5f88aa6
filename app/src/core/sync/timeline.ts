/** The messages of one room that this device holds, and pure functions that merge into them. */

import type { Message, MessagePage, ReactionUpdate, ReadCounts } from '@kairan/contract';
import { mergeReactions } from './reactions';

type Range = [fromSeq: number, toSeq: number];

export interface Timeline {
  /** By `seq`. As `seq` has no gaps, a jump in it is a stretch that is not held. */
  messages: Message[];
  /** The held messages reflect every change up to this `rev`. Null until a page has arrived. */
  syncedRev: number | null;
  /** Changes that arrived ahead of one that is still missing. */
  earlyRevs: number[];
  /** The range whose read counts and reactions may be out of date. Neither changes `rev`. */
  staleCounts: Range | null;
  openedAt: number;
}

export const EMPTY_TIMELINE: Timeline = {
  messages: [],
  syncedRev: null,
  earlyRevs: [],
  staleCounts: null,
  openedAt: 0,
};

/** The content with the higher `rev`, the later read count and the newer reactions. */
export function mergeMessage(cached: Message, incoming: Message): Message {
  const content =
    incoming.rev > cached.rev ? mergeReactions(incoming, cached) : mergeReactions(cached, incoming);
  const { readCount, countedAt } = incoming.countedAt > cached.countedAt ? incoming : cached;
  return content.countedAt === countedAt ? content : { ...content, readCount, countedAt };
}

/** Indexes and sorts only from the lowest incoming `seq`, which is usually at the end of `cached`. */
function mergeMessageLists(cached: Message[], incoming: Message[]): Message[] {
  const lowestSeq = Math.min(...incoming.map(({ seq }) => seq));
  const startIndex = cached.findLastIndex(({ seq }) => seq < lowestSeq) + 1;
  const bySeq = new Map(cached.slice(startIndex).map((message) => [message.seq, message]));
  for (const message of incoming)
    bySeq.set(message.seq, mergeMessage(bySeq.get(message.seq) ?? message, message));
  return cached.slice(0, startIndex).concat([...bySeq.values()].sort((a, b) => a.seq - b.seq));
}

function mergeIntoTimeline(
  timeline: Timeline,
  incoming: Message[],
  coveredRev: number | null,
): Timeline {
  const receivedRevs = new Set([...timeline.earlyRevs, ...incoming.map(({ rev }) => rev)]);
  let syncedRev = coveredRev;
  while (syncedRev !== null && receivedRevs.has(syncedRev + 1)) syncedRev += 1;

  return {
    ...timeline,
    messages: mergeMessageLists(timeline.messages, incoming),
    syncedRev,
    earlyRevs: [...receivedRevs].filter((rev) => rev > (syncedRev ?? 0)),
  };
}

/** Keeps even a message far from the rest: a page that is on its way may hold an older version. */
export function applyMessage(timeline: Timeline, message: Message): Timeline {
  const { seq } = message;
  const result = mergeIntoTimeline(timeline, [message], timeline.syncedRev);
  // Only pages carry reactions, so those of an older, uncached message must be fetched.
  const isOlder = seq < (timeline.messages.at(-1)?.seq ?? 0);
  const isUncached = result.messages.length > timeline.messages.length;
  return isOlder && isUncached ? withStaleCounts(result, [seq, seq]) : result;
}

export function applyReactionUpdate(timeline: Timeline, update: ReactionUpdate): Timeline {
  const cached = timeline.messages.findLast(({ seq }) => seq === update.seq);
  // A page in flight may contain the message with older reactions.
  if (!cached) return withStaleCounts(timeline, [update.seq, update.seq]);
  const updated = mergeReactions(cached, update);
  if (updated === cached) return timeline;
  const messages = timeline.messages.map((message) => (message === cached ? updated : message));
  return { ...timeline, messages };
}

/** Unlike an event, a fetched range ignores the messages that are not cached. */
export function applyFetchedReactions(timeline: Timeline, updates: ReactionUpdate[]): Timeline {
  const updatesBySeq = new Map(updates.map((update) => [update.seq, update]));
  const messages = timeline.messages.map((message) =>
    mergeReactions(message, updatesBySeq.get(message.seq)),
  );
  return { ...timeline, messages };
}

export function applyPage(timeline: Timeline, page: MessagePage): Timeline {
  return mergeIntoTimeline(timeline, page.items, timeline.syncedRev ?? page.rev);
}

/** Merges an answer to `afterRev`. */
export function applyChanges(timeline: Timeline, page: MessagePage): Timeline {
  return mergeIntoTimeline(
    timeline,
    page.items,
    Math.max(timeline.syncedRev ?? 0, page.next ?? page.rev),
  );
}

export function withStaleCounts(timeline: Timeline, [from, to]: Range): Timeline {
  const [knownFrom, knownTo] = timeline.staleCounts ?? [from, to];
  return { ...timeline, staleCounts: [Math.min(from, knownFrom), Math.max(to, knownTo)] };
}

export function withCounts(timeline: Timeline, { toSeq, counts, countedAt }: ReadCounts): Timeline {
  const firstSeq = toSeq - counts.length + 1;
  const messages = timeline.messages.map((message) => {
    const readCount = counts[message.seq - firstSeq];
    return readCount === undefined || message.countedAt >= countedAt
      ? message
      : { ...message, readCount, countedAt };
  });
  return { ...timeline, messages };
}

/** As `withCounts`, noting the range if it has messages that got no count or are yet to arrive. */
export function withAnnouncedCounts(timeline: Timeline, announced: ReadCounts): Timeline {
  const { fromSeq, toSeq, counts } = announced;
  const applied = between(timeline, [toSeq - counts.length + 1, toSeq]).length;
  const counted = withCounts(timeline, announced);
  return applied === toSeq - fromSeq + 1 ? counted : withStaleCounts(counted, [fromSeq, toSeq]);
}

export function trimmed(timeline: Timeline, newest: number): Timeline {
  return { ...timeline, messages: timeline.messages.slice(-newest) };
}

export function between({ messages }: Timeline, [from, to]: Range): Message[] {
  return messages.filter(({ seq }) => seq >= from && seq <= to);
}

/** The unbroken run that holds `seq`, or else the nearest one before it. */
export function runAround(messages: Message[], seq: number): Message[] {
  const index = messages.findLastIndex((message) => message.seq <= seq);
  const offset = (messages[index]?.seq ?? NaN) - index;
  return messages.filter((message, at) => message.seq - at === offset);
}
