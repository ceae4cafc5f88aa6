/** When reminders are sent: on request, and once at the deadline. */

import { sql } from 'kysely';
import { Refusal } from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { authorizeBoard } from '../../access/circulars';
import { requireWritable } from '../../access/rooms';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import { roomChannel } from '../../realtime/channels';
import { pushReminder, reminderMailJob } from './notifications';
import { REMINDER_DELAY_MS, selectOutstandingRecipients, TOTALS_COLUMNS } from './queries';

/**
 * Returns the number of recipients reminded. `claimReminder` must lock the circular's row, and
 * resolves with whether a reminder is to be sent.
 */
async function remindRecipients(
  context: Context,
  messageId: string,
  claimReminder: (trx: Db) => Promise<boolean>,
): Promise<number> {
  const reminder = await context.db.transaction().execute(async (trx) => {
    if (!(await claimReminder(trx))) return undefined;
    const recipients = await selectOutstandingRecipients(trx)
      .select(['circularRecipients.messageId', 'circularRecipients.userId'])
      .where('messages.id', '=', messageId)
      .execute();
    if (recipients.length === 0) return undefined;

    await context.jobs.enqueue(trx, reminderMailJob, recipients);
    const totals = await trx
      .updateTable('circulars')
      .set({ remindedAt: sql`now()` })
      .where('messageId', '=', messageId)
      .returning(TOTALS_COLUMNS)
      .executeTakeFirstOrThrow();
    return { totals, userIds: new Set(recipients.map(({ userId }) => userId)) };
  });
  if (!reminder) return 0;

  const { totals, userIds } = reminder;
  // Open boards refetch on this event, and so show the new `remindedAt`.
  context.realtime.emit(roomChannel(totals.roomId), 'circular:updated', totals);
  // Not awaited: a slow gateway must not delay the response.
  pushReminder(context, totals, userIds).catch((error: unknown) =>
    context.log.error({ err: error }, 'Push notification of a reminder failed'),
  );
  return userIds.size;
}

export async function sendReminder(context: Context, caller: Caller, messageId: string) {
  const { room } = await authorizeBoard(context.db, caller, messageId);
  requireWritable(room);
  const remindedCount = await remindRecipients(context, messageId, async (trx) => {
    const { delayMs } = await trx
      .selectFrom('circulars')
      .select(REMINDER_DELAY_MS.as('delayMs'))
      .where('messageId', '=', messageId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('message_deleted'));
    if (delayMs > 0) throw new Refusal('reminder_too_soon');
    return true;
  });
  return { remindedCount };
}

/** Runs regardless of the last reminder's time. `isDeadlineHandled` makes a retry a no-op. */
export const deadlineReminderJob: Job<{ messageId: string }, Context> = {
  name: 'circular-deadline',
  async run(context, { messageId }) {
    await remindRecipients(context, messageId, async (trx) => {
      const { numUpdatedRows } = await trx
        .updateTable('circulars')
        .set({ isDeadlineHandled: true })
        .where('messageId', '=', messageId)
        .where('isDeadlineHandled', '=', false)
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    });
  },
};
