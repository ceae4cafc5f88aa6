/** A real server on a database of its own, with a real SMTP inbox. */

import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import getPort, { portNumbers } from 'get-port';
import { insertMunicipality, insertStaff } from '../../dev/populate';
import { createScratchEnvironment } from '../../dev/scratchEnvironment';
import { grantFor, insertSession } from '../../server/src/features/auth/sessions';
import { startServer, type ServerParts } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { createClient } from './client';
import { until } from './until';

export const PASSWORD = 'correct horse battery';
// A hash stores its own cost parameters, so a low-cost one makes each fixture sign-in fast.
export const LOW_COST_PASSWORD_HASH = await argon2.hash(PASSWORD, {
  memoryCost: 1024,
  timeCost: 2,
  parallelism: 1,
});

/** Below the range that outgoing connections use, so that a stopped server finds its port free again. */
export function freePort() {
  const from = 10_000 + Math.floor(Math.random() * 20_000);
  return getPort({ port: portNumbers(from + 100, from + 200) });
}

export type Site = Awaited<ReturnType<typeof startSite>>;
export type Town = Awaited<ReturnType<Site['addTown']>>;
export type Staff = Awaited<ReturnType<Town['addStaff']>>;

export async function startSite({
  environment: overrides = {},
  ...parts
}: Omit<ServerParts, 'settings'> & { environment?: Record<string, string> } = {}) {
  const scratch = await createScratchEnvironment(freePort);
  const { inbox, port } = scratch;
  const environment = { ...scratch.environment, ...overrides };
  const start = () => startServer({ settings: readSettings(environment), ...parts });
  const url = `http://localhost:${port}`;
  let server = await start();

  /** Another session for a user, without the cost of checking a password. */
  async function newDevice(userId: string) {
    const grant = await grantFor(server.context, await insertSession(server.context.db, userId));
    return {
      ...grant.user,
      ...createClient(url, grant.accessToken),
      accessToken: grant.accessToken,
      refreshToken: grant.refreshToken,
    };
  }

  /** Tests keep apart by each having municipalities of their own. */
  async function addTown(name = 'Midori City', { allowCrossContact = false } = {}) {
    const id = await insertMunicipality(server.context.db, name, allowCrossContact);
    const domain = `${randomUUID().slice(0, 8)}.example`;
    let count = 0;
    async function addStaff(
      displayName: string,
      details: { department?: string; role?: 'admin' | 'member' } = {},
    ) {
      const [userId] = await insertStaff(
        server.context.db,
        id,
        [{ email: `staff${++count}@${domain}`, displayName, ...details }],
        LOW_COST_PASSWORD_HASH,
      );
      return newDevice(userId);
    }
    return { id, name, domain, addStaff };
  }

  return {
    url,
    environment,
    inbox,
    guest: createClient(url),
    get context() {
      return server.context;
    },
    get db() {
      return server.context.db;
    },
    addTown,
    newDevice,

    /** Waits for the nth mail to an address. */
    async mailTo(address: string, nth = 1) {
      const mail = await until(() => inbox.mails.filter(({ to }) => to === address)[nth - 1]);
      const link = /http\S+/.exec(mail.text)?.[0] ?? url;
      return { ...mail, link, code: new URL(link).searchParams.get('code') ?? '' };
    },

    async whileStopped(task: () => Promise<unknown> = async () => {}) {
      await server.stop();
      await task().finally(async () => (server = await start()));
    },

    async stop() {
      await server.stop();
      await scratch.dispose();
    },
  };
}

/** A fixture function for Vitest or Playwright. */
export function createSiteFixture(parts?: Parameters<typeof startSite>[0]) {
  return async ({}, provide: (site: Site) => Promise<void>) => {
    const site = await startSite(parts);
    await provide(site);
    await site.stop();
  };
}
