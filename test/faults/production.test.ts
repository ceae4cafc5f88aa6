import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, test as baseTest } from 'vitest';
import { authApi } from '@kairan/contract';
import { createClient } from '../support/client';
import { PASSWORD } from '../support/site';
import { until } from '../support/until';
import { createDeploymentFixture, ROOT_DIRECTORY } from './support/deployment';

const test = baseTest.extend({
  deployment: [createDeploymentFixture(), { scope: 'file' }],
  server: [
    async ({ deployment }, provide) =>
      provide(await deployment.startServer({ LOG_LEVEL: 'debug' }, ['npm', 'start', '--silent'])),
    { scope: 'file', auto: true },
  ],
});

const waitForMail = ({ inbox }, recipient: string) =>
  until(() => inbox.mails.find(({ to }) => to === recipient));

describe('npm run operator', () => {
  test('add-municipality mails an invitation that signs in an administrator', async ({
    deployment,
    server,
  }) => {
    const email = 'admin@midori.example';
    const result = await deployment.runOperator([
      'add-municipality',
      '--name',
      'みどり市',
      '--admin-email',
      email,
    ]);
    expect(result).toMatchObject({ exitCode: 0, stderr: '' });

    const [, code] = /code=(\w+)/.exec((await waitForMail(deployment, email)).text);
    const { user } = await createClient(server.url).call(authApi.setPassword, {
      body: { code, password: PASSWORD },
    });
    expect(user).toMatchObject({ email, role: 'admin' });
  });

  test('end-sessions disconnects the sockets of a running server', async ({ deployment }) => {
    const [user] = await deployment.createUsers(1);
    const { socket } = await user.connect();
    await deployment.runOperator(['end-sessions']);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('test-mail delivers a message', async ({ deployment }) => {
    await deployment.runOperator(['test-mail', '--to', 'it@midori.example']);
    expect((await waitForMail(deployment, 'it@midori.example')).subject).toContain(
      'Kairan test message',
    );
  });

  test('test-mail reports an SMTP error', async ({ deployment }) => {
    const result = await deployment.runOperator(['test-mail', '--to', 'it@midori.example'], {
      SMTP_REQUIRE_TLS: 'true',
    });
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/SMTP_URL.*STARTTLS/),
    });
  });
});

describe('start-up errors', () => {
  test('a missing database names DATABASE_URL', async ({ deployment }) => {
    const DATABASE_URL = `${deployment.environment.DATABASE_URL}_missing`;
    await expect(deployment.startServer({ DATABASE_URL })).rejects.toThrow(
      /^Exit code 1: .*DATABASE_URL.*_missing/,
    );
  });

  test('an unusable directory names FILES_DIR', async ({ deployment }) => {
    const FILES_DIR = join(ROOT_DIRECTORY, 'package.json');
    await expect(deployment.startServer({ FILES_DIR })).rejects.toThrow(
      /^Exit code 1: Cannot write to FILES_DIR/,
    );
  });
});

describe('the browser app', () => {
  async function getScriptPath() {
    const html = await readFile(join(ROOT_DIRECTORY, 'app/dist/web/index.html'), 'utf8');
    return /<script src="([^"]+)"/.exec(html)[1];
  }

  test.for(['/', '/app', '/app/rooms/any'])(
    '%s serves the document, which is revalidated',
    async (path, { server }) => {
      const response = await fetch(server.url + path);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(await response.text()).toContain('<title>Kairan</title>');
    },
  );

  test.for(['br', 'gzip'])(
    'a script is immutable and compressed with %s',
    async (encoding, { server }) => {
      const response = await fetch(server.url + (await getScriptPath()), {
        method: 'HEAD',
        headers: { 'accept-encoding': encoding },
      });
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-type': expect.stringContaining('javascript'),
        'content-encoding': encoding,
        'cache-control': 'public, max-age=31536000, immutable',
      });
    },
  );

  test('a missing script gets 404, not the document', async ({ server }) => {
    expect((await fetch(`${server.url}/app/missing.js`)).status).toBe(404);
  });
});

describe('the log', () => {
  const parseLog = (server) =>
    server
      .getOutput()
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));

  test('a request is one JSON line with its route pattern and user', async ({
    deployment,
    server,
  }) => {
    const [user] = await deployment.createUsers(1);
    await user.request(`/rooms/${user.id}`);
    await expect
      .poll(() => parseLog(server).filter(({ userId }) => userId === user.id))
      .toMatchObject([{ level: 'info', method: 'GET', route: '/rooms/:id', status: 404 }]);
  });

  test('it holds no token, code, query or message text', async ({ deployment, server }) => {
    const [user] = await deployment.createUsers(1);
    const room = await user.createRoom([]);
    await user.send(room.id, 'SENSITIVE');
    for (const path of ['/app/set-password?code=', '/directory?q=', '/unknown?code=', '/%zz?q=']) {
      await user.request(`${path}SENSITIVE`);
    }
    await user.request('/auth/login', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"password":SENSITIVE}',
    });
    // PostgreSQL quotes the whole row when a constraint rejects it.
    await sql`alter table messages add constraint reject_probe check (text not like 'Probe%')`.execute(
      deployment.db,
    );
    await expect(user.send(room.id, 'Probe SENSITIVE')).rejects.toMatchObject({
      code: 'server_error',
    });

    await expect.poll(server.getOutput).toContain('reject_probe');
    expect(server.getOutput()).not.toContain('SENSITIVE');
    expect(server.getOutput()).not.toContain(user.accessToken);
  });
});
