import { sql } from 'kysely';
import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { createTranslator } from '../../i18n/translate';
import type { Job } from '../../jobs/jobs';
import { issueCode, voidCodes } from '../auth/mailedCodes';
import { selectUsers } from '../people/queries';

export const INVITATION_TTL_SECONDS = 7 * 24 * 60 * 60;

const t = createTranslator({
  en: {
    subject: 'Your invitation to Kairan',
    text: `Hello {{displayName}},

{{municipalityName}} has invited you to Kairan, its workplace chat.
Open this link within 7 days to choose your password:

{{link}}

In the phone app, choose "I have an invitation" and paste the link or this code:

{{code}}`,
  },
  ja: {
    subject: '【Kairan】利用登録のご案内',
    text: `{{displayName}} 様

{{municipalityName}}の職員用チャット「Kairan」に招待されました。
7日以内に次のリンクを開き、パスワードを設定してください。

{{link}}

スマートフォンのアプリでは「招待を受けた方はこちら」を選び、上のリンクか次のコードを貼り付けてください。

{{code}}`,
  },
});

/** The job is obsolete, and sends nothing, if `invitationId` or `userStatus` no longer matches. */
interface InvitationJobData {
  userId: string;
  invitationId: string;
  userStatus: 'invited' | 'active';
}

/** Replaces the user's codes with a new one. The row lock orders this against a resend. */
function prepareInvitation(base: Base, { userId, invitationId, userStatus }: InvitationJobData) {
  return base.db.transaction().execute(async (trx) => {
    const user = await selectUsers(trx)
      .innerJoin('invitations', 'invitations.userId', 'users.id')
      .where('users.id', '=', userId)
      .where('users.status', '=', userStatus)
      .where('invitations.id', '=', invitationId)
      .where('invitations.mailStatus', '!=', 'sent')
      .forNoKeyUpdate(['users', 'invitations'])
      .executeTakeFirst();
    if (!user) return undefined;
    await voidCodes(trx, userId);
    return { ...user, ...(await issueCode({ ...base, db: trx }, userId, INVITATION_TTL_SECONDS)) };
  });
}

async function setMailStatus(
  db: Db,
  { userId, invitationId }: InvitationJobData,
  mailStatus: 'sent' | 'failed',
): Promise<void> {
  await db
    .updateTable('invitations')
    .set({ mailStatus, updatedAt: sql`now()` })
    .where('userId', '=', userId)
    .where('id', '=', invitationId)
    .execute();
}

export const mailInvitation: Job<InvitationJobData> = {
  name: 'mail-invitation',
  async run(base, data) {
    const values = await prepareInvitation(base, data);
    if (!values) return;
    try {
      await base.mailer.send(values.email, (language) => ({
        subject: t(language, 'subject'),
        text: t(language, 'text', values),
      }));
    } catch (error) {
      await setMailStatus(base.db, data, 'failed');
      throw error;
    }
    await setMailStatus(base.db, data, 'sent');
  },
};

/** Enqueues one mail for each of `userIds`, superseding any earlier invitation. */
export async function enqueueInvitations(
  { jobs }: Base,
  trx: Db,
  userIds: string[],
  userStatus: InvitationJobData['userStatus'] = 'invited',
): Promise<void> {
  const { rows } = await sql<{ userId: string; invitationId: string }>`
    insert into invitations (user_id) select unnest(${userIds}::uuid[])
    on conflict (user_id) do update set id = default, mail_status = default, updated_at = default
    returning user_id, id as invitation_id
  `.execute(trx);
  await jobs.enqueue(
    trx,
    mailInvitation,
    rows.map((row) => ({ ...row, userStatus })),
  );
}
