import type { Base } from '../../context';
import { addErrorContext } from '../../errorContext';
import { createTranslator } from '../../i18n/translate';

const translate = createTranslator({
  en: {
    subject: 'Kairan test message',
    text: 'Kairan at {{url}} can send mail to this address. There is nothing you need to do.',
  },
  ja: {
    subject: '【Kairan】テストメール',
    text: 'Kairan（{{url}}）からこのアドレスにメールを送信できることを確認しました。対応は不要です。',
  },
});

/** Bypasses the job queue, so that an SMTP error reaches the operator. */
export function sendTestMail({ mailer, settings }: Base, recipient: string): Promise<void> {
  return addErrorContext(
    'Cannot send mail through SMTP_URL',
    mailer.send(recipient, (language) => ({
      subject: translate(language, 'subject'),
      text: translate(language, 'text', { url: settings.PUBLIC_URL }),
    })),
  );
}
