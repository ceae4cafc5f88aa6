import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { authApi, roomsApi } from '@kairan/contract';
import { createSocket } from '../../app/src/services/socket';
import { INSTANCE_LOCK_KEY } from '../../server/src/db/controlConnection';
import { hashPassword } from '../../server/src/features/auth/passwords';
import { createClient } from '../support/client';
import { editMessage } from '../support/messageRequests';
import { LOW_COST_PASSWORD_HASH, PASSWORD } from '../support/site';
import { startConversation } from './support/conversation';
import { FAULT_COUNT, IS_LONG_RUN, TEST_OPTIONS } from './support/runSettings';
import { test } from './support/singleServerTest';

async function countBlockedStatements(db) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}

test('messages survive repeated SIGKILL', TEST_OPTIONS, async ({ deployment, server }) => {
  const conversation = await startConversation(deployment, server.url);
  for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex++) {
    await conversation.waitForProgress();
    await server.stop('SIGKILL');
    await server.start();
  }
  await conversation.expectConsistency();
});

test.for([
  { scope: 'all', applicationNamePattern: '%' },
  { scope: 'only pooled', applicationNamePattern: 'kairan' },
])(
  'messages survive the loss of $scope database connections',
  TEST_OPTIONS,
  async ({ applicationNamePattern }, { deployment, server }) => {
    const conversation = await startConversation(deployment, server.url);
    for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex++) {
      await conversation.waitForProgress();
      expect(await deployment.terminateConnections(applicationNamePattern)).toBeGreaterThan(0);
    }
    await conversation.expectConsistency();
  },
);

test('a lost pooled connection makes clients catch up', async ({ deployment }) => {
  const [user] = await deployment.createUsers(1);
  const connection = await user.connect();
  await deployment.terminateConnections('kairan');
  expect(await connection.hears('sync:needed')).toEqual({});
});

test('SIGTERM finishes and acknowledges accepted work', async ({ deployment, server }) => {
  onTestFinished(() => server.start());
  const [user] = await deployment.createUsers(1);
  const room = await user.createRoom([]);
  const { id } = await user.send(room.id, 'Draft');
  const blocker = await deployment.db.startTransaction().execute();
  await blocker
    .selectFrom('rooms')
    .select('id')
    .where('id', '=', room.id)
    .forNoKeyUpdate()
    .execute();
  const responses = Promise.all([
    user.send(room.id, 'Sent during shutdown'),
    editMessage(user, { id }, { text: 'Edited during shutdown' }),
  ]);
  await expect.poll(() => countBlockedStatements(deployment.db)).toBe(2);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(server.isHealthy).toBe(false);
  await blocker.commit().execute();

  expect(await responses).toMatchObject([
    { text: 'Sent during shutdown' },
    { text: 'Edited during shutdown' },
  ]);
  expect(await exitCode).toBe(0);
});

test('a second server refuses to start', async ({ deployment }) => {
  await expect(deployment.startServer()).rejects.toThrow(
    /Exit code 1: Another Kairan server .* set CLUSTER=true on every server/,
  );
});

test('a server stops when another takes its instance lock', async ({ deployment, server }) => {
  const competitor = await deployment.db.startTransaction().execute();
  onTestFinished(() => competitor.commit().execute().then(server.start));
  const lockRequest = sql`select pg_advisory_xact_lock(${INSTANCE_LOCK_KEY})`.execute(competitor);
  await expect.poll(() => countBlockedStatements(deployment.db)).toBe(1);

  await deployment.terminateConnections('kairan-control');
  await lockRequest;

  await expect.poll(server.isRunning).toBe(false);
  expect(server.getOutput()).toContain('another server took the instance lock');
});

test(
  '1,000 clients that reconnect at once all catch up',
  TEST_OPTIONS,
  async ({ deployment, server }) => {
    const users = await deployment.createUsers(1000);
    const room = await users[0].createRoom(users.slice(1));
    const sockets = users.map(({ accessToken }) =>
      createSocket(server.url, async () => accessToken),
    );
    onTestFinished(() => sockets.forEach((socket) => socket.disconnect()));
    const waitForEvent = (socket, name: string) =>
      new Promise((resolve) => socket.once(name, resolve));
    await Promise.all(sockets.map((socket) => waitForEvent(socket.connect(), 'connect')));

    await server.stop('SIGKILL');
    // Cancels the randomized backoff, which would spread the reconnections over several seconds.
    for (const socket of sockets) socket.disconnect();
    await server.start();
    const missedMessage = await users[0].send(room.id, 'Missed');

    const roomLists = await Promise.all(
      users.map(async (user, index) => {
        await waitForEvent(sockets[index].connect(), 'connect');
        return user.call(roomsApi.list);
      }),
    );
    expect(roomLists.map(({ items }) => items[0].lastSeq)).toEqual(
      users.map(() => missedMessage.seq),
    );

    const deliveries = Promise.all(sockets.map((socket) => waitForEvent(socket, 'message:new')));
    const liveMessage = await users[0].send(room.id, 'Live');
    expect(await deliveries).toEqual(users.map(() => liveMessage));
  },
);

test('800 users sign in from one IP address', TEST_OPTIONS, async ({ deployment, server }) => {
  // Verification uses the cost parameters of the stored hash.
  const passwordHash = IS_LONG_RUN ? await hashPassword(PASSWORD) : LOW_COST_PASSWORD_HASH;
  const users = await deployment.createUsers(800, passwordHash);
  const anonymousClient = createClient(server.url);

  const grants = await Promise.all(
    users.map(({ email }) =>
      anonymousClient.call(authApi.login, { body: { email, password: PASSWORD } }),
    ),
  );
  expect(grants.map(({ user }) => user.id)).toEqual(users.map(({ id }) => id));
});
