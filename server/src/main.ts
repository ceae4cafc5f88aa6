/** The production entry. */

import { fileURLToPath } from 'node:url';
import { runCommand } from './runCommand';
import { startServer } from './server';
import { readSettings } from './settings';

await runCommand(async () => {
  const server = await startServer({
    settings: readSettings(process.env),
    browserAppDir: fileURLToPath(new URL('../../app/dist/web', import.meta.url)),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
});
