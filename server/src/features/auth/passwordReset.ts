/** The mail that lets an active user replace a forgotten password. */

import type { Base } from '../../context';
import type { Db } from '../../db/database';
import { secondsFromNow } from '../../db/expressions';
import { createTranslator } from '../../i18n/translate';
import type { Job } from '../../jobs/jobs';
import { selectUsers } from '../people/queries';
import { issueCode } from './mailedCodes';

const HOUR_SECONDS = 60 * 60;
const MAX_MAILS_PER_HOUR = 5;

const t = createTranslator({
  en: {
    subject: 'Reset your Kairan password',
    text: `Hello {{displayName}},

Open this link within 1 hour to choose a new password for Kairan:

{{link}}

In the phone app, choose "Forgot your password?", then "I have the code", and paste the link or this code:

{{code}}

If you did not ask for this, ignore this mail. Your password stays as it is.`,
  },
  ja: {
    subject: '【Kairan】パスワード再設定のご案内',
    text: `{{displayName}} 様

1時間以内に次のリンクを開き、Kairanの新しいパスワードを設定してください。

{{link}}

スマートフォンのアプリでは「パスワードをお忘れの方」から「コードを入力する」を選び、上のリンクか次のコードを貼り付けてください。

{{code}}

お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。`,
  },
});

export const passwordResetMailJob: Job<{ userId: string }> = {
  name: 'mail-password-reset',
  async run(base, { userId }) {
    const user = await selectUsers(base.db)
      .where('users.id', '=', userId)
      .where('users.status', '=', 'active')
      .executeTakeFirst();
    if (!user) return;
    const { code, link } = await issueCode(base, userId, HOUR_SECONDS);
    await base.mailer.send(user.email, (language) => ({
      subject: t(language, 'subject'),
      text: t(language, 'text', { displayName: user.displayName, code, link }),
    }));
  },
};

/** Records a request unless the hourly limit is reached. `trx` must hold the user's row lock. */
async function tryRecordRequest(trx: Db, userId: string): Promise<boolean> {
  await trx
    .deleteFrom('passwordResetRequests')
    .where('userId', '=', userId)
    .where('requestedAt', '<', secondsFromNow(-HOUR_SECONDS))
    .execute();
  const { requestCount } = await trx
    .selectFrom('passwordResetRequests')
    .select(trx.fn.countAll<number>().as('requestCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (requestCount >= MAX_MAILS_PER_HOUR) return false;
  await trx.insertInto('passwordResetRequests').values({ userId }).execute();
  return true;
}

/** Does nothing for an unknown, inactive or rate-limited `email`, and does not disclose that. */
export function requestPasswordReset({ db, jobs }: Base, email: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('status', '=', 'active')
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (user && (await tryRecordRequest(trx, user.id)))
      await jobs.enqueue(trx, passwordResetMailJob, [{ userId: user.id }]);
  });
}
