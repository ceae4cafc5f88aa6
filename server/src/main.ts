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
  // Not `once`: under `npm start`, Ctrl-C arrives both from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop());
});
