import { createTranslator } from '../../i18n/translate';
import type { Job } from '../../jobs/jobs';
import { issueCode } from '../auth/mailedCodes';
import { selectUsers } from '../people/queries';

const VALID_FOR_SECONDS = 7 * 24 * 60 * 60;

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
    subject: 'Kairan への招待',
    text: `{{displayName}} 様

{{municipalityName}}の職員用チャット「Kairan」に招待されました。
7日以内に次のリンクを開き、パスワードを設定してください。

{{link}}

スマートフォンのアプリでは「招待を受けた方はこちら」を選び、上のリンクか次のコードを貼り付けてください。

{{code}}`,
  },
});

export const mailInvitation: Job<{ userId: string }> = {
  name: 'mail-invitation',
  async run(base, { userId }) {
    const user = await selectUsers(base.db)
      .where('users.id', '=', userId)
      .where('users.status', '=', 'invited')
      .executeTakeFirst();
    if (!user) return;
    const values = { ...user, ...(await issueCode(base, userId, VALID_FOR_SECONDS)) };
    await base.mailer.send(user.email, (language) => ({
      subject: t(language, 'subject'),
      text: t(language, 'text', values),
    }));
  },
};
