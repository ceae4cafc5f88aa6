import { createTransport } from 'nodemailer';
import type { Language } from '@kairan/contract';
import type { Base } from '../context';
import type { Settings } from '../settings';

export interface Mailer {
  /** Sends plain text in Japanese and English together, as the reader's language is not known. */
  send(to: string, write: (language: Language) => { subject: string; text: string }): Promise<void>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function isTlsRequired({ SMTP_URL, SMTP_REQUIRE_TLS }: Settings): boolean {
  return SMTP_REQUIRE_TLS ?? !LOOPBACK.test(new URL(SMTP_URL).hostname);
}

export function createMailer({ settings, onStop }: Pick<Base, 'settings' | 'onStop'>): Mailer {
  const requireTLS = isTlsRequired(settings);
  const transport = createTransport({
    url: settings.SMTP_URL,
    pool: true,
    requireTLS,
    // A local relay often offers STARTTLS with a self-signed certificate.
    ignoreTLS: !requireTLS,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  onStop(() => transport.close());

  return {
    async send(to, write) {
      const [ja, en] = [write('ja'), write('en')];
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to: { name: '', address: to },
        subject: `${ja.subject} / ${en.subject}`,
        text: `${ja.text}\n\n----\n\n${en.text}\n`,
      });
    },
  };
}
