import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createMailer } from '../../server/src/mail/mailer';

/** Sends one mail to a local SMTP server, and resolves with that server's session. */
async function sendMail({ serverOptions = {}, credentials = '', requireTls = false }) {
  let receivedSession;
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 50,
    onAuth: ({ username, password }, _, done) => done(null, { user: { username, password } }),
    onData(stream, session, done) {
      receivedSession = { ...session };
      stream.on('end', done).resume();
    },
    ...serverOptions,
  });
  // A client that rejects the certificate aborts the TLS handshake.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());

  const settings = {
    SMTP_URL: `smtp://${credentials}127.0.0.1:${smtp.server.address().port}`,
    SMTP_REQUIRE_TLS: requireTls,
    MAIL_FROM: 'kairan@example.org',
  };
  const mailer = createMailer({ settings, onStop: onTestFinished });
  await mailer.send('hana@example.org', () => ({ subject: 'Subject', text: 'Text' }));
  return receivedSession;
}

test('required TLS rejects a server without STARTTLS', async () => {
  const serverOptions = { disabledCommands: ['STARTTLS'] };
  await expect(sendMail({ serverOptions, requireTls: true })).rejects.toThrow(/STARTTLS/);
});

test('required TLS rejects an untrusted certificate', async () => {
  await expect(sendMail({ requireTls: true })).rejects.toThrow(/certificate/);
});

test('optional TLS delivers to a relay with an untrusted certificate', async () => {
  expect(await sendMail({})).toMatchObject({ secure: false });
});

test('percent-encoded credentials in SMTP_URL are decoded', async () => {
  const session = await sendMail({ credentials: 'kairan%40example.org:p%2Fw@' });
  expect(session.user).toEqual({ username: 'kairan@example.org', password: 'p/w' });
});

test('a rejected recipient fails the send', async () => {
  const serverOptions = { onRcptTo: (_address, _session, done) => done(new Error('No such user')) };
  await expect(sendMail({ serverOptions })).rejects.toThrow(/No such user/);
});
