import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { createScratchDatabase } from './database';
import { localEnvironment } from './localSettings';
import { startSmtpInbox } from './mailbox/smtpInbox';

/** Creates a temporary database, SMTP inbox and files directory, and the settings that name them. */
export async function createScratchEnvironment(getFreePort: () => Promise<number> = getPort) {
  const [database, inbox, port, filesDir] = await Promise.all([
    createScratchDatabase(),
    startSmtpInbox(await getFreePort()),
    getFreePort(),
    mkdtemp(join(tmpdir(), 'kairan-')),
  ]);
  return {
    port,
    inbox,
    environment: localEnvironment({
      databaseUrl: database.url,
      port,
      smtpUrl: inbox.url,
      filesDir,
    }),
    async dispose() {
      await Promise.all([inbox.stop(), database.drop(), rm(filesDir, { recursive: true })]);
    },
  };
}
