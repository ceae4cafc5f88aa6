import type { Generated, JSONColumnType } from 'kysely';
import type { Circular, Mention } from '@kairan/contract';

export interface MessageTables {
  messages: {
    id: Generated<string>;
    roomId: string;
    seq: number;
    rev: number;
    senderId: string;
    clientId: string;
    text: string;
    mentions: JSONColumnType<Mention[] | null, string | null, string | null>;
    quotedMessageId: string | null;
    attachmentIds: Generated<string[]>;
    circular: Circular | null;
    editedAt: string | null;
    deleted: Generated<boolean>;
    createdAt: Generated<string>;
  };
}
