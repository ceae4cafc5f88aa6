import type { Generated } from 'kysely';

export interface CircularTables {
  /** The mutable state of a circular. Its definition is `messages.circular`. */
  circulars: {
    messageId: string;
    roomId: string;
    rev: Generated<number>;
    recipientCount: number;
    confirmedCount: Generated<number>;
    choiceCounts: number[];
    remindedAt: string | null;
    isDeadlineHandled: Generated<boolean>;
  };
  circularRecipients: {
    messageId: string;
    userId: string;
    choice: number | null;
    /** When the server stored the current answer. */
    confirmedAt: string | null;
    /** When the user chose it, which is earlier for an answer that was queued offline. */
    chosenAt: string | null;
    sessionId: string | null;
    /** The circular's `rev` after the answer was stored. */
    rev: Generated<number>;
  };
}
