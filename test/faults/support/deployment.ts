/** Production server processes and operator commands that share a scratch database and FILES_DIR. */

import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { sql } from 'kysely';
import { insertMunicipality, insertStaff } from '../../../dev/populate';
import { createScratchEnvironment } from '../../../dev/scratchEnvironment';
import { signToken } from '../../../server/src/access/tokens';
import { createDb, createPool } from '../../../server/src/db/database';
import { readSettings } from '../../../server/src/settings';
import { createClient } from '../../support/client';
import { freePort } from '../../support/site';
import { createServerProcess } from './serverProcess';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

export async function createDeployment(overrides = {}) {
  const scratch = await createScratchEnvironment(freePort);
  const { inbox, port } = scratch;
  const environment = { ...scratch.environment, ...overrides };
  const settings = readSettings(environment);
  const db = createDb(
    createPool({ settings, log: console }, { max: 2, applicationName: 'kairan-test' }),
  );
  const servers: ReturnType<typeof createServerProcess>[] = [];

  /** The first server listens at PUBLIC_URL. */
  async function startServer(serverOverrides = {}, command = ['node', 'server/dist/main.js']) {
    const PORT = String(servers.length ? await freePort() : port);
    const server = createServerProcess(command, ROOT_DIRECTORY, {
      ...environment,
      PORT,
      ...serverOverrides,
    });
    servers.push(server);
    await server.start();
    return server;
  }

  /** Returns a client of the first server for a new session of each user. */
  async function createSessions(userIds: string[]) {
    const sessions = await db
      .insertInto('sessions')
      .values(userIds.map((userId) => ({ userId, userAgent: '' })))
      .returning(['id as sessionId', 'generation', 'userId'])
      .execute();
    return Promise.all(
      sessions.map(async (session) => {
        const accessToken = await signToken(settings, 'access', session);
        return {
          id: session.userId,
          accessToken,
          refreshToken: await signToken(settings, 'refresh', session),
          ...createClient(servers[0].url, accessToken),
          createClientFor: ({ url }) => createClient(url, accessToken),
        };
      }),
    );
  }

  /** Signed-in users of a new municipality. Index 0 is an administrator. */
  async function createUsers(userCount: number, passwordHash = '') {
    const municipalityId = await insertMunicipality(db, 'Midori City');
    const staff = Array.from({ length: userCount }, (_, index) => ({
      email: `staff${index}@${municipalityId}.example`,
      displayName: `Staff ${index}`,
      role: index === 0 ? 'admin' : 'member',
    }));
    const userIds = await insertStaff(db, municipalityId, staff, passwordHash);
    const clients = await createSessions(userIds);
    return clients.map((client, index) => ({ ...client, email: staff[index].email }));
  }

  return {
    environment,
    db,
    inbox,
    startServer,
    createSessions,
    createUsers,

    runOperator: (args: string[], commandOverrides = {}) =>
      execa('npm', ['run', '--silent', 'operator', '--', ...args], {
        cwd: ROOT_DIRECTORY,
        env: { ...environment, ...commandOverrides },
        reject: false,
      }),

    /** Terminates the servers' connections to this database only, and returns their number. */
    async terminateConnections(applicationNamePattern = '%') {
      const { rows } = await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user
          and application_name like ${applicationNamePattern} and application_name <> 'kairan-test'
      `.execute(db);
      return rows.length;
    },

    async stop() {
      await Promise.all([db.destroy(), ...servers.map((server) => server.stop('SIGKILL'))]);
      await scratch.dispose();
    },
  };
}

/** A Vitest fixture. */
export const createDeploymentFixture =
  (overrides = {}) =>
  async ({}, provide) => {
    const deployment = await createDeployment(overrides);
    await provide(deployment);
    await deployment.stop();
  };
