import * as z from 'zod';
import { id, time } from './common/fields';

export const FILE_GROUPS = ['image', 'pdf', 'office', 'text', 'archive', 'video'] as const;
export type FileGroup = (typeof FILE_GROUPS)[number];

export const attachment = z.object({
  id,
  ownerId: id,
  roomId: id,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  status: z.enum(['uploading', 'ready', 'failed', 'deleted']),
  createdAt: time,
});
export type Attachment = z.infer<typeof attachment>;
