/** Lays a room's messages out as the rows of its list. */

import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { Message } from '@kairan/contract';
import type { OutboxEntry } from '../../core/outbox/outbox';

export const UNREAD_LINE = 'unread';

/** A number is the start of a day. No row wraps another object, so unchanged ones stay identical. */
export type Row = Message | OutboxEntry | number | typeof UNREAD_LINE;

export const isMessage = (row: Row | undefined): row is Message =>
  typeof row === 'object' && 'seq' in row;

/** A message keeps its key when it is acknowledged, so its row does not move. */
export function getRowKey(row: Row, myId: string): string {
  if (typeof row !== 'object') return String(row);
  if (!isMessage(row)) return row.outgoing.clientId;
  return row.senderId === myId ? row.clientId : row.id;
}

export function buildRows(
  messages: Message[],
  unsent: OutboxEntry[],
  firstUnread: Message | undefined,
): Row[] {
  const rows: Row[] = [];
  // ISO 8601 strings sort chronologically, so only the first message of each day is parsed.
  let dayEndsAt = '';
  for (const item of [...messages, ...unsent]) {
    const sentAt = isMessage(item) ? item.createdAt : new Date(item.queuedAt).toISOString();
    if (sentAt > dayEndsAt) {
      // Loading an older page would move a day row at the top, and the scroll position with it.
      const followsUnloadedPage = rows.length === 0 && isMessage(item) && item.seq > 1;
      if (!followsUnloadedPage) rows.push(startOfDay(sentAt).getTime());
      dayEndsAt = endOfDay(sentAt).toISOString();
    }
    if (item === firstUnread) rows.push(UNREAD_LINE);
    rows.push(item);
  }
  return rows;
}
