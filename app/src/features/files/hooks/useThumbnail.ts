import { useQuery } from '@tanstack/react-query';
import type { Attachment } from '@kairan/contract';
import { useAccount } from '../../../core/session';
import type { ImageSize } from '../../../services/deviceFiles';

export type ImageAttachment = Attachment & ImageSize;

export function hasThumbnail(attachment: Attachment): attachment is ImageAttachment {
  return attachment.status === 'ready' && attachment.width !== null && attachment.height !== null;
}

/** Undefined while the thumbnail loads, if loading fails, or if `attachment` has none. */
export function useThumbnailUri(messageId: string | null, attachment: Attachment) {
  const { downloads } = useAccount();
  const query = downloads.getThumbnailQuery(messageId, attachment.id);
  return useQuery({ ...query, enabled: hasThumbnail(attachment) }).data?.uri;
}
