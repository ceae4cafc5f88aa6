import type { Generated } from 'kysely';
import type { Attachment } from '@kairan/contract';

export interface FileTables {
  attachments: {
    id: Generated<string>;
    ownerId: string;
    roomId: string;
    /** Null until the file is sent. */
    messageId: string | null;
    fileName: string;
    mimeType: string;
    sizeBytes: number;
    width: number | null;
    height: number | null;
    status: Attachment['status'];
    createdAt: Generated<string>;
  };
}
