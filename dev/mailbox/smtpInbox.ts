/** A real SMTP server on loopback that keeps what it receives. */

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export async function startSmtpInbox(port = 0) {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo)
          mails.push({ to: address, subject, text, receivedAt: new Date() });
        done();
      }, done);
    },
  });
  // A sender that is killed mid-connection is no fault of the inbox.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
  };
}
