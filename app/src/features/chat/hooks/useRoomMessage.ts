import type { Message } from '@kairan/contract';
import { useCachedMessage } from '../../../core/sync/hooks';
import { useRoomView } from '../store/roomView';

/** A message of the open room as it is now, so that a menu or a panel follows its edits. */
export function useRoomMessage(messageId: string | undefined): Message | undefined {
  return useCachedMessage(useRoomView().roomId, messageId);
}
