import type { MessageSearchQuery } from '@kairan/contract';

/** A total order of messages across rooms. Messages of one batch share `timeUs`. */
export interface SortKey {
  timeUs: number;
  seq: number;
  roomId: string;
}

/** Negative if `a` is older than `b`. Equal to PostgreSQL's order of the same three columns. */
export function compareSortKeys(a: SortKey, b: SortKey): number {
  if (a.timeUs !== b.timeUs) return a.timeUs - b.timeUs;
  if (a.seq !== b.seq) return a.seq - b.seq;
  if (a.roomId !== b.roomId) return a.roomId < b.roomId ? -1 : 1;
  return 0;
}

export function encodeCursor({ timeUs, seq, roomId }: SortKey): string {
  return `${timeUs}_${seq}_${roomId}`;
}

export function decodeCursor([timeUs, seq, roomId]: NonNullable<
  MessageSearchQuery['cursor']
>): SortKey {
  return { timeUs, seq, roomId };
}
