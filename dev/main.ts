/** `npm run dev`: the real server and the live app, with sample data and local stand-ins. */

import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { runCommand } from '../server/src/runCommand';
import { startServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { DATABASE_URL, ensureDevelopmentDatabase } from './database';
import { openFrontDoor } from './frontDoor';
import { localEnvironment } from './localSettings';
import { mailboxPage } from './mailbox/page';
import { startSmtpInbox } from './mailbox/smtpInbox';
import { startMetro } from './metro';
import { describeSampleLogins, seedOnce } from './sample/seed';

await runCommand(async () => {
  const port = Number(process.env.PORT ?? 3000);
  const publicUrl = new URL(process.env.PUBLIC_URL ?? `http://localhost:${port}`);
  // The sample logins are public, so nothing listens beyond this computer unless asked to.
  const isForPhones = !['localhost', '127.0.0.1'].includes(publicUrl.hostname);

  await ensureDevelopmentDatabase();
  const inbox = await startSmtpInbox();
  const filesDir = fileURLToPath(new URL('../data/files', import.meta.url));
  const environment = localEnvironment({
    databaseUrl: DATABASE_URL,
    port: 0,
    smtpUrl: inbox.url,
    filesDir,
  });
  const server = await startServer({
    settings: readSettings({ ...environment, PUBLIC_URL: publicUrl.origin, LOG_LEVEL: 'warn' }),
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void server.stop().finally(() => process.exit()));
  await seedOnce(server.context);

  const metroPort = await getPort({ port: 8081 });
  await openFrontDoor(isForPhones ? '0.0.0.0' : '127.0.0.1', port, {
    serverPort: server.port,
    metroPort,
    mailboxPage: () => mailboxPage(inbox.mails),
  });
  await startMetro(metroPort, publicUrl.origin, isForPhones ? 'lan' : 'localhost');

  console.log(`
Kairan is running. Ctrl-C stops it.

  App      ${publicUrl.origin}/app/
  API      ${publicUrl.origin}
  Mailbox  ${publicUrl.origin}/mailbox
  Phone    ${isForPhones ? `exp://${publicUrl.hostname}:${metroPort}` : 'see "On a phone" in the README'}

${describeSampleLogins()}
`);
});
if (process.exitCode) process.exit();
