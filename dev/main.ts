/** `npm run dev`: the real server and the live app, with sample data and local stand-ins. */

import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { runCommand } from '../server/src/runCommand';
import { startServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { DATABASE_URL, ensureDevelopmentDatabase } from './database';
import { localEnvironment } from './localSettings';
import { renderMailboxPage } from './mailbox/page';
import { startSmtpInbox } from './mailbox/smtpInbox';
import { startMetro } from './metro';
import { startProxy } from './proxy';
import { startPushRelay } from './push/relay';
import { describeSampleLogins, seedOnce } from './sample/seed';

await runCommand(async () => {
  const port = Number(process.env.PORT ?? 3000);
  const publicUrl = new URL(process.env.PUBLIC_URL ?? `http://localhost:${port}`);
  // The sample logins are public, so every listener is on loopback unless PUBLIC_URL is not.
  const isForPhones = !['localhost', '127.0.0.1'].includes(publicUrl.hostname);
  const listenHost = isForPhones ? '0.0.0.0' : '127.0.0.1';

  await ensureDevelopmentDatabase();
  const inbox = await startSmtpInbox();
  const pushRelay = await startPushRelay();
  const serverPort = await getPort();
  const metroPort = await getPort({ port: 8081, exclude: [port] });
  await startProxy(listenHost, port, {
    serverPort,
    metroPort,
    pushRelayPort: pushRelay.port,
    renderMailbox: () => renderMailboxPage(inbox.mails),
  });

  const environment = localEnvironment({
    databaseUrl: DATABASE_URL,
    port: serverPort,
    smtpUrl: inbox.url,
    filesDir: fileURLToPath(new URL('../data/files', import.meta.url)),
  });
  const server = await startServer({
    settings: readSettings({ ...environment, PUBLIC_URL: publicUrl.origin, LOG_LEVEL: 'warn' }),
    pushGateway: pushRelay.gateway,
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void server.stop().finally(() => process.exit()));
  await seedOnce(server.context);

  // oidc-provider can print a warning on import, which would precede any start-up error above.
  const { startSampleSso } = await import('./identityProvider/sampleSso');
  const issuer = await startSampleSso(server.context, listenHost);
  console.log('The server is ready. Building the app, which can take a minute the first time…');
  await startMetro(metroPort, publicUrl.origin, isForPhones ? 'lan' : 'localhost');

  console.log(`
Kairan is running. Ctrl-C stops it.

  App                ${publicUrl.origin}/app/
  API                ${publicUrl.origin}
  Mailbox            ${publicUrl.origin}/mailbox
  Identity provider  ${issuer ?? 'not started: the database has no sample municipality'}
  Phone              ${isForPhones ? `exp://${publicUrl.hostname}:${metroPort}` : 'see "On a phone" in the README'}

${describeSampleLogins()}

"Use single sign-on" accepts the same addresses and password.
`);
});
if (process.exitCode) process.exit();
