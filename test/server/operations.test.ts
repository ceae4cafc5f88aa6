import { once } from 'node:events';
import { describe, expect } from 'vitest';
import * as contract from '@kairan/contract';
import { secondsFromNow } from '../../server/src/db/expressions';
import { deleteExpiredCredentials } from '../../server/src/features/operations/expiredCredentials';
import { userChannel } from '../../server/src/realtime/channels';
import { expectRefusal, test as serverTest } from '../support/serverTest';
import { createSiteFixture, freePort } from '../support/site';

const { MAX_PAYLOAD_BYTES, MAX_SOCKETS_PER_USER } = contract;
const MESSAGE_LIMIT = 5;
const REQUEST_LIMIT = 120;
const ANONYMOUS_LIMIT = 10;

const test = serverTest.extend({
  site: [
    createSiteFixture({
      environment: {
        METRICS_PORT: String(await freePort()),
        USER_MESSAGES_PER_MINUTE: String(MESSAGE_LIMIT),
        USER_REQUESTS_PER_MINUTE: String(REQUEST_LIMIT),
        ANONYMOUS_REQUESTS_PER_MINUTE: String(ANONYMOUS_LIMIT),
      },
    }),
    { scope: 'file' },
  ],
});

const runConcurrently = (count: number, task) => Promise.all(Array.from({ length: count }, task));

async function fetchMetrics({ environment }) {
  return (await fetch(`http://127.0.0.1:${environment.METRICS_PORT}/metrics`)).text();
}

describe('rate limits', () => {
  test('a request over the limit gets 429 with Retry-After', async ({ hana }) => {
    await runConcurrently(REQUEST_LIMIT, () => hana.request('/me'));
    const response = await hana.request('/me');
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('users at one IP address have separate request limits', async ({ hana, ken }) => {
    await runConcurrently(REQUEST_LIMIT + 1, () => hana.request('/me'));
    expect((await ken.request('/me')).status).toBe(200);
  });

  test('the message limit spans all sockets of a user', async ({ hana, room }) => {
    await runConcurrently(MESSAGE_LIMIT, () => hana.send(room.id, 'Allowed'));
    const secondSocket = await hana.connect();
    await expectRefusal(secondSocket.send(room.id, 'Refused'), 'too_many_requests');
  });

  test('anonymous requests are counted by the address that the proxy appended', async ({
    site,
  }) => {
    const getStatus = async (forwardedFor: string) =>
      (await site.guest.request('/healthz', { headers: { 'x-forwarded-for': forwardedFor } }))
        .status;
    await runConcurrently(ANONYMOUS_LIMIT, () => getStatus('192.0.2.1'));
    expect(await getStatus('192.0.2.2, 192.0.2.1')).toBe(429);
    expect(await getStatus('192.0.2.2')).toBe(200);
  });
});

describe('size limits', () => {
  test('an oversized JSON body gets 413', async ({ hana }) => {
    const body = { displayName: 'x'.repeat(MAX_PAYLOAD_BYTES) };
    await expectRefusal(hana.call(contract.roomsApi.create, { body }), 'request_too_large');
  });

  test('an oversized packet closes its socket', async ({ hana, room }) => {
    await expect(hana.send(room.id, 'x'.repeat(MAX_PAYLOAD_BYTES))).rejects.toThrow(/disconnected/);
  });

  test('a socket over the per-user limit is refused until another closes', async ({ hana }) => {
    const [first] = await runConcurrently(MAX_SOCKETS_PER_USER, () => hana.connect());
    await expectRefusal(hana.connect(), 'too_many_requests');
    first.socket.disconnect();
    await expect.poll(async () => (await hana.connect()).socket.connected).toBe(true);
  });

  test('a client that stops reading is dropped', async ({ site, ken }) => {
    const { socket } = await ken.connect();
    const { ws: webSocket } = socket.io.engine.transport;
    webSocket.pause();
    const payload = { text: 'x'.repeat(1_000_000) };
    await expect
      .poll(() => {
        site.context.realtime.emit(userChannel(ken.id), 'message:new', payload);
        return fetchMetrics(site);
      })
      .toContain('kairan_slow_readers_dropped_total 1');
    webSocket.resume();
    await once(socket, 'disconnect');
  });
});

describe('responses', () => {
  test('the content security policy allows no inline script and no eval', async ({ hana }) => {
    const { headers } = await hana.request('/me');
    expect(headers.get('content-security-policy')).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
  });

  test('a plain HTTP site does not ask for HTTPS', async ({ hana }) => {
    const { headers } = await hana.request('/me');
    expect(headers.get('strict-transport-security')).toBeNull();
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  });

  test('large JSON is compressed', async ({ hana, room }) => {
    const { text } = await hana.send(room.id, '避難所'.repeat(1000));
    const response = await hana.request(`/rooms/${room.id}/messages`);
    expect(response.headers.get('content-encoding')).toBe('gzip');
    expect(await response.json()).toMatchObject({ items: [{ text }] });
  });
});

describe('metrics', () => {
  test('requests are labelled by route pattern', async ({ site, hana, room }) => {
    await hana.request(`/rooms/${room.id}/members`);
    await expect
      .poll(() => fetchMetrics(site))
      .toContain('_count{method="GET",route="/rooms/:id/members",status="200"} 1');
  });

  test('the public port serves none', async ({ site }) => {
    expect((await site.guest.request('/metrics')).status).toBe(404);
  });
});

describe('OpenAPI', () => {
  const fetchPaths = async (site) =>
    (await (await site.guest.request('/openapi.json')).json()).paths;

  test('every endpoint of the contract is described', async ({ site }) => {
    const paths = await fetchPaths(site);
    const endpoints = Object.entries(contract).flatMap(([name, api]) =>
      name.endsWith('Api') ? Object.values(api) : [],
    );
    const missingEndpoints = endpoints.filter(
      ({ path, method }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
    );
    expect(missingEndpoints.map(({ method, path }) => `${method} ${path}`)).toEqual([]);
  });

  test('an operation has its request and response schemas', async ({ site }) => {
    const { requestBody, responses } = (await fetchPaths(site))['/auth/login'].post;
    expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'password']);
    expect(responses[200].content['application/json'].schema.required).toContain('accessToken');
  });

  test('an upload is described as multipart', async ({ site }) => {
    const { requestBody } = (await fetchPaths(site))['/attachments'].post;
    expect(requestBody.content['multipart/form-data'].schema.required).toContain('file');
  });
});

describe('clean-up', () => {
  test('only expired codes are deleted', async ({ site, ken }) => {
    const codes = [-60, 60].map((seconds) => ({
      userId: ken.id,
      codeHash: String(seconds),
      expiresAt: secondsFromNow(seconds),
    }));
    await site.db.insertInto('mailedCodes').values(codes).execute();
    await deleteExpiredCredentials.run(site.context, {});
    expect(await site.db.selectFrom('mailedCodes').select('codeHash').execute()).toEqual([
      { codeHash: '60' },
    ]);
  });

  test.for([
    { ageDays: 29, expectedStatus: 200 },
    { ageDays: 31, expectedStatus: 401 },
  ])(
    'a session refreshed $ageDays days ago then gets $expectedStatus',
    async ({ ageDays, expectedStatus }, { site, ken }) => {
      await site.db
        .updateTable('sessions')
        .set({ refreshedAt: secondsFromNow(-ageDays * 86_400) })
        .where('userId', '=', ken.id)
        .execute();
      await deleteExpiredCredentials.run(site.context, {});
      expect((await ken.request('/me')).status).toBe(expectedStatus);
    },
  );
});

describe('changes made outside the server process', () => {
  test('deleting a session disconnects its socket', async ({ site, ken }) => {
    const { socket } = await ken.connect();
    await site.db.deleteFrom('sessions').where('userId', '=', ken.id).execute();
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('suspending a user disconnects their socket', async ({ site, ken }) => {
    const { socket } = await ken.connect();
    await site.db
      .updateTable('users')
      .set({ status: 'suspended' })
      .where('id', '=', ken.id)
      .execute();
    await expect.poll(() => socket.connected).toBe(false);
  });
});
