import { expect, test } from 'vitest';
import { isTlsRequired } from '../../server/src/mail/mailer';
import { readSettings } from '../../server/src/settings';
import { validEnvironment } from '../support/validEnvironment';

test.each(['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'FILES_DIR', 'TOKEN_SECRET'])(
  '%s has no default',
  (name) => expect(() => readSettings({})).toThrow(`${name}: must be`),
);

test.each([
  ['DATABASE_URL', 'mysql://localhost/kairan'],
  ['PUBLIC_URL', 'chat.city.example'],
  ['PUBLIC_URL', 'https://city.example/chat'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['MAIL_FROM', 'Kairan'],
  ['TOKEN_SECRET', 'short'],
  ['CLUSTER', 'maybe'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, proxy.city.example'],
  ['USER_MESSAGES_PER_MINUTE', '0'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => readSettings({ ...validEnvironment, [name]: value })).toThrow(`${name}: must`);
});

test('an empty variable takes its default', () => {
  expect(readSettings({ ...validEnvironment, PORT: '' }).PORT).toBe(3000);
});

test.each([
  ['smtp://mail.city.example:587', undefined, true],
  ['smtp://127.0.0.1.city.example', undefined, true],
  ['smtp://127.0.0.1:25', undefined, false],
  ['smtp://[::1]', undefined, false],
  ['smtp://mail.city.example', 'false', false],
])('%s with SMTP_REQUIRE_TLS=%s requires TLS: %s', (SMTP_URL, SMTP_REQUIRE_TLS, expected) => {
  const settings = readSettings({ ...validEnvironment, SMTP_URL, SMTP_REQUIRE_TLS });
  expect(isTlsRequired(settings)).toBe(expected);
});
