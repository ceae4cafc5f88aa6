import type { Generated } from 'kysely';

export interface ReceiptTables {
  /** Each move of a read marker. A message was read at the first move that covers it. */
  readAdvances: { roomId: string; userId: string; upToSeq: number; readAt: Generated<string> };
}
