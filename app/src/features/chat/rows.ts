/** Lays a room's messages out as the rows of its list. */

import { startOfDay } from 'date-fns/startOfDay';
import type { Message } from '@kairan/contract';
import type { OutboxEntry } from '../../core/outbox/outbox';

export const UNREAD_LINE = 'unread';

/** A number is the start of a day. No row wraps another object, so unchanged ones stay identical. */
export type Row = Message | OutboxEntry | number | typeof UNREAD_LINE;

export const isMessage = (row: Row | undefined): row is Message =>
  typeof row === 'object' && 'seq' in row;

/** A message keeps its key when it is acknowledged, so its row does not move. */
export function keyOf(row: Row, myId: string): string {
  if (typeof row !== 'object') return String(row);
  return isMessage(row) ? row.senderId + row.clientId : myId + row.outgoing.clientId;
}

export function rowsOf(
  messages: Message[],
  unsent: OutboxEntry[],
  firstUnread: Message | undefined,
): Row[] {
  const rows: Row[] = [];
  let previousDay: number | undefined;
  for (const item of [...messages, ...unsent]) {
    const day = startOfDay(isMessage(item) ? item.createdAt : item.queuedAt).getTime();
    // A pill above a page that is still to load would move, and drag the list along with it.
    const followsUnloaded = previousDay === undefined && isMessage(item) && item.seq > 1;
    if (day > (previousDay ?? 0)) {
      if (!followsUnloaded) rows.push(day);
      previousDay = day;
    }
    if (item === firstUnread) rows.push(UNREAD_LINE);
    rows.push(item);
  }
  return rows;
}
