import type { Generated } from 'kysely';

export interface MessageTables {
  messages: {
    id: Generated<string>;
    roomId: string;
    seq: number;
    rev: number;
    senderId: string;
    clientId: string;
    text: string;
    quotedMessageId: string | null;
    attachmentIds: Generated<string[]>;
    editedAt: string | null;
    deleted: Generated<boolean>;
    createdAt: Generated<string>;
  };
}
