/** Sends a push notification for each new message, outside the send path. */

import { PUSH_LIMITS, truncateText, type Message, type PushNotification } from '@kairan/contract';
import type { Context } from '../../context';
import { createBatcher } from '../../db/batcher';
import { findMessageNames, findRoomRecipients } from './queries';

/** `roomName` is null for a direct chat. */
function buildNotification(
  { roomId, text, attachments }: Message,
  { roomName, senderName }: { roomName: string | null; senderName: string },
): PushNotification {
  const summary = text.replace(/\s+/g, ' ').trim() || (attachments[0]?.fileName ?? '');
  const preview = truncateText(summary, PUSH_LIMITS.previewLength);
  return roomName === null
    ? { roomId, title: senderName, body: preview }
    : { roomId, title: roomName, body: `${senderName}: ${preview}` };
}

/** Returns a function that queues committed messages. It is a no-op without a `pushGateway`. */
export function createMessagePusher({ db, log, pushGateway, onStop }: Context) {
  if (!pushGateway) return () => {};
  const logError = (error: unknown) => log.error({ err: error }, 'Push notification failed');

  const batcher = createBatcher<Message, void>({
    maxSize: 500,
    async run(messages) {
      const namesByMessageId = await findMessageNames(
        db,
        messages.map(({ id }) => id),
      );
      const recipientsByRoomId = await findRoomRecipients(
        db,
        messages.map(({ roomId }) => roomId),
      );
      for (const message of messages) {
        const names = namesByMessageId.get(message.id);
        const recipients = recipientsByRoomId
          .get(message.roomId)
          ?.filter(({ userId }) => userId !== message.senderId);
        if (!names || !recipients?.length) continue;
        // Not awaited: a slow gateway must not delay the next batch or the server's shutdown.
        pushGateway.sendNotification(recipients, buildNotification(message, names)).catch(logError);
      }
      return messages.map(() => undefined);
    },
  });
  onStop(batcher.finished);

  return (messages: Message[]) => {
    for (const message of messages) batcher.add(message).catch(logError);
  };
}
