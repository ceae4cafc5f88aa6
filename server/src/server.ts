/** Builds a server from what it is handed. Production, development and tests all start here. */

import type { AddressInfo } from 'node:net';
import { openBase } from './base';
import type { Context } from './context';
import { FEATURES } from './features';
import type { PushGateway } from './features/push/gateway';
import { createHttpApp } from './http/app';
import { serveBrowserApp } from './http/browserApp';
import { createRouter } from './http/router';
import { createRealtime } from './realtime/realtime';
import type { Settings } from './settings';

export interface ServerParts {
  settings: Settings;
  /** The exported browser app, to serve under `/app/`. */
  browserAppDir?: string;
  pushGateway?: PushGateway;
}

export async function startServer({ settings, browserAppDir, pushGateway }: ServerParts) {
  const base = await openBase(settings);
  try {
    const app = await createHttpApp(base);
    const realtime = createRealtime(base, app.server);
    const context: Context = { ...base, realtime, pushGateway };

    const route = createRouter(app, context);
    for (const mount of FEATURES) await mount(route, context);
    if (browserAppDir) await serveBrowserApp(app, browserAppDir);

    base.onStop(() => app.close());
    base.onStop(() => realtime.close());
    await app.listen({ host: settings.HOST, port: settings.PORT });
    const { port } = app.server.address() as AddressInfo;
    return { port, context, stop: base.stop };
  } catch (error) {
    await base.stop();
    throw error;
  }
}
