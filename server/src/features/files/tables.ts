import type { Generated, Selectable } from 'kysely';
import type { Attachment } from '@kairan/contract';

export interface FileTables {
  attachments: {
    id: Generated<string>;
    ownerId: string;
    /** Null once deleted, so that the client can upload again with the same value. */
    clientId: string | null;
    roomId: string;
    /** Shown to an owner who has left the room and may not see later names. */
    roomNameAtUpload: string | null;
    /** Null until the file is sent. */
    messageId: string | null;
    messageSeq: number | null;
    fileName: string;
    mimeType: string;
    /** The bytes counted toward the quota: reserved while uploading, stored once ready. */
    sizeBytes: number;
    receivedBytes: Generated<number>;
    /** Lets a failed upload request detect that a retry has already begun. */
    requestCount: Generated<number>;
    /** Names the stored content. Null unless `status` is `ready`. */
    storageKey: string | null;
    width: number | null;
    height: number | null;
    status: Attachment['status'];
    /** The attachment's directory may hold obsolete files until the clean-up job has checked it. */
    needsPruning: Generated<boolean>;
    createdAt: Generated<string>;
    updatedAt: Generated<string>;
  };
  userIcons: { id: string; userId: string; small: Buffer; large: Buffer };
}

export type AttachmentRow = Selectable<FileTables['attachments']>;
