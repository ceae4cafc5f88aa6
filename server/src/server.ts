/** Builds a server from what it is handed. Production, development and tests all start here. */

import { access, constants, mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { openBase } from './base';
import type { Context } from './context';
import { openControlConnection } from './db/controlConnection';
import { addErrorContext } from './errorContext';
import { FEATURES } from './features';
import type { PushGateway } from './features/push/gateway';
import { createHttpApp } from './http/app';
import { serveBrowserApp } from './http/browserApp';
import { createRouter } from './http/router';
import { createHttpCloser } from './http/shutdown';
import { createRealtime } from './realtime/realtime';
import type { Settings } from './settings';

/** Node's default of 511 drops connection attempts when all clients reconnect after a restart. */
const LISTEN_BACKLOG = 4096;

export interface ServerParts {
  settings: Settings;
  /** The exported browser app, to serve under `/app/`. */
  browserAppDir?: string;
  pushGateway?: PushGateway;
}

async function ensureWritableDirectory(directory: string) {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.W_OK);
}

export async function startServer({ settings, browserAppDir, pushGateway }: ServerParts) {
  await addErrorContext('Cannot write to FILES_DIR', ensureWritableDirectory(settings.FILES_DIR));
  // A server that is refused the instance lock must not migrate the running server's database.
  const base = await openBase(settings, { beforeMigration: openControlConnection });
  try {
    const app = await createHttpApp(base);
    const closeHttp = createHttpCloser(app);
    const realtime = createRealtime(base, app.server);
    const context: Context = { ...base, realtime, pushGateway };

    const route = createRouter(app, context);
    for (const mount of FEATURES) await mount(route, context);
    if (browserAppDir) await serveBrowserApp(app, browserAppDir);

    base.onStop(() => Promise.all([closeHttp(), realtime.close()]));
    await app.ready();
    await addErrorContext(
      'Cannot listen on HOST and PORT',
      app.listen({ host: settings.HOST, port: settings.PORT, backlog: LISTEN_BACKLOG }),
    );
    const { port } = app.server.address() as AddressInfo;
    return { port, context, stop: base.stop };
  } catch (error) {
    await base.stop();
    throw error;
  }
}
