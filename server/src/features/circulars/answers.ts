/** Answers are stored in batches, and a room receives only totals, at a bounded rate. */

import { sql } from 'kysely';
import {
  Refusal,
  type Circular,
  type CircularStatus,
  type CircularTotals,
  type ConfirmationRequest,
} from '@kairan/contract';
import type { Caller } from '../../access/caller';
import { authorizeCircular } from '../../access/circulars';
import { requireWritable } from '../../access/rooms';
import type { Context } from '../../context';
import { createBatcher } from '../../db/batcher';
import type { Db } from '../../db/database';
import { anyOf } from '../../db/expressions';
import { roomChannel, userChannel } from '../../realtime/channels';
import { findStatuses } from './queries';

const TOTALS_INTERVAL_MS = 500;

interface Answer {
  messageId: string;
  userId: string;
  sessionId: string;
  choice: number | null;
  ageMs: number;
}

function resolveChoice({ choices }: Circular, choice: ConfirmationRequest['choice'] = null) {
  if (choice === null && choices.length === 0) return null;
  const index = typeof choice === 'string' ? choices.indexOf(choice) : choice;
  if (index === null || choices[index] === undefined) throw new Refusal('choice_invalid');
  return index;
}

/**
 * Repeating an answer keeps its `confirmed_at`. An answer is ignored if another session's stored
 * answer was chosen later. Within one session, the order of arrival decides.
 */
async function updateRecipients(trx: Db, answers: Answer[]): Promise<void> {
  await sql`
    with answers as (
      select distinct on ("messageId", "userId") *,
        clock_timestamp() - "ageMs" * interval '1 millisecond' as chosen_at
      from rows from (json_to_recordset(${JSON.stringify(answers)}) as (
        "messageId" uuid, "userId" uuid, "sessionId" uuid, choice integer, "ageMs" bigint
      )) with ordinality
      order by "messageId", "userId", "ageMs", ordinality desc
    )
    update circular_recipients recipient
    set choice = answers.choice, chosen_at = answers.chosen_at, session_id = "sessionId",
      rev = (select rev + 1 from circulars where message_id = "messageId"),
      confirmed_at = case when recipient.choice is distinct from answers.choice then now()
        else coalesce(confirmed_at, now()) end
    from answers
    where (message_id, user_id) = ("messageId", "userId")
      and (confirmed_at is null or session_id = "sessionId"
        or recipient.chosen_at <= answers.chosen_at)
  `.execute(trx);
}

async function updateTotals(trx: Db, messageIds: string[]): Promise<void> {
  const recipients = sql`circular_recipients where message_id = circulars.message_id`;
  await trx
    .updateTable('circulars')
    .set({
      rev: sql`rev + 1`,
      confirmedCount: sql`(select count(confirmed_at) from ${recipients})`,
      choiceCounts: sql`array(
        select (select count(*) from ${recipients} and choice = index)
        from generate_series(0, cardinality(choice_counts) - 1) as index order by index
      )`,
    })
    .where('messageId', '=', anyOf(messageIds))
    .execute();
}

export function storeAnswers(db: Db, answers: Answer[]) {
  const messageIds = [...new Set(answers.map(({ messageId }) => messageId))];
  return db.transaction().execute(async (trx) => {
    // Locked in id order, so that two servers cannot deadlock.
    await trx
      .selectFrom('circulars')
      .select('messageId')
      .where('messageId', '=', anyOf(messageIds))
      .orderBy('messageId')
      .forNoKeyUpdate()
      .execute();
    await updateRecipients(trx, answers);
    await updateTotals(trx, messageIds);
    return findStatuses(trx, answers);
  });
}

export function createAnswerHandler({ db, realtime, onStop }: Context) {
  const totalsBatcher = createBatcher<CircularTotals, void>({
    maxSize: Infinity,
    restMs: TOTALS_INTERVAL_MS,
    async run(updates) {
      const latestByMessageId = new Map(updates.map((totals) => [totals.messageId, totals]));
      for (const totals of latestByMessageId.values())
        realtime.emit(roomChannel(totals.roomId), 'circular:updated', totals);
      return updates.map(() => undefined);
    },
  });

  const answerBatcher = createBatcher<Answer, CircularStatus>({
    maxSize: 1000,
    restMs: 25,
    async run(answers) {
      const statuses = await storeAnswers(db, answers);
      return answers.map(({ userId }, index) => {
        const status = statuses[index];
        if (!status) return new Refusal('message_deleted');
        if (!status.isRecipient) return new Refusal('recipients_only');
        realtime.emit(userChannel(userId), 'circular:answered', status);
        void totalsBatcher.add(status.totals);
        return status;
      });
    },
  });
  onStop(totalsBatcher.finished);
  onStop(answerBatcher.finished);

  return async (caller: Caller, messageId: string, { choice, ageMs }: ConfirmationRequest) => {
    const { room, circular } = await authorizeCircular(db, caller, messageId);
    requireWritable(room);
    return answerBatcher.add({
      messageId,
      userId: caller.id,
      sessionId: caller.sessionId,
      choice: resolveChoice(circular, choice),
      ageMs,
    });
  };
}
