/** The mail and the push notification of a reminder. Neither contains the message's text. */

import { getMessageUrl, LANGUAGES } from '@kairan/contract';
import type { Context } from '../../context';
import { createTranslator } from '../../i18n/translate';
import type { Job } from '../../jobs/jobs';
import { findMessageNames, findRoomRecipients } from '../push/queries';
import { selectOutstandingRecipients } from './queries';

const translate = createTranslator({
  en: {
    subject: 'A circular is waiting for your answer',
    text: `Hello {{displayName}},

A circular in Kairan is waiting for your answer. Open this link to read and answer it:

{{link}}

Replying to this mail does not answer the circular.`,
  },
  ja: {
    subject: '【Kairan】未回答の回覧があります',
    text: `{{displayName}} 様

Kairanに未回答の回覧があります。次のリンクから内容を確認し、回答してください。

{{link}}

このメールに返信しても、回答にはなりません。`,
  },
});

/** Sends nothing if the recipient has answered or lost access since the job was queued. */
export const reminderMailJob: Job<{ messageId: string; userId: string }> = {
  name: 'mail-circular-reminder',
  async run({ db, mailer, settings }, { messageId, userId }) {
    const recipient = await selectOutstandingRecipients(db)
      .select(['users.email', 'users.displayName', 'messages.roomId', 'messages.seq'])
      .where('messages.id', '=', messageId)
      .where('users.id', '=', userId)
      .executeTakeFirst();
    if (!recipient?.email) return;
    const { email, displayName } = recipient;
    const link = getMessageUrl(settings.PUBLIC_URL, recipient);
    await mailer.send(email, (language) => ({
      subject: translate(language, 'subject'),
      text: translate(language, 'text', { displayName, link }),
    }));
  },
};

export async function pushReminder(
  { db, pushGateway }: Context,
  { messageId, roomId }: { messageId: string; roomId: string },
  userIds: Set<string>,
): Promise<void> {
  if (!pushGateway) return;
  const names = (await findMessageNames(db, [messageId])).get(messageId);
  if (!names) return;
  const title = names.roomName ?? names.senderName;
  const unmutedDevices = (await findRoomRecipients(db, [roomId])).get(roomId) ?? [];

  await Promise.all(
    LANGUAGES.map(async (language) => {
      const devices = unmutedDevices.filter(
        (device) => device.language === language && userIds.has(device.userId),
      );
      const body = translate(language, 'subject');
      if (devices.length) await pushGateway.sendNotification(devices, { roomId, title, body });
    }),
  );
}
