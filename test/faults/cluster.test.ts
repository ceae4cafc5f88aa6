import { expect, onTestFinished, test as baseTest } from 'vitest';
import { authApi } from '@kairan/contract';
import { hashPassword } from '../../server/src/features/auth/passwords';
import { suspendUser, updatePolicies } from '../support/adminRequests';
import { createMemoryDevice, startAppClient } from '../support/appClient';
import { markRead } from '../support/messageRequests';
import { removeMember } from '../support/roomRequests';
import { PASSWORD } from '../support/site';
import { until } from '../support/until';
import { computeChecksum, createFile, downloadChecksum, uploadFile } from '../support/uploads';
import { startConversation } from './support/conversation';
import { createDeploymentFixture } from './support/deployment';
import { startLoadBalancer } from './support/loadBalancer';
import { FAULT_COUNT, TEST_OPTIONS } from './support/runSettings';

/** Sends until a message arrives live, since the adapter connects in the background. */
async function waitForForwarding(sender, receiver, roomId: string) {
  const connection = await receiver.connect();
  await until(async () => {
    await sender.send(roomId, 'Probe');
    return connection.heard('message:new').length;
  });
}

/** `admin` uses the first server and `member` the second. */
const test = baseTest.extend({
  deployment: [createDeploymentFixture({ CLUSTER: 'true' }), { scope: 'file' }],
  servers: [
    async ({ deployment }, provide) => {
      // Started together, so that both migrate the empty database at the same time.
      const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
      const [user] = await deployment.createUsers(1);
      const room = await user.createRoom([]);
      const [firstClient, secondClient] = servers.map(user.createClientFor);
      await waitForForwarding(firstClient, secondClient, room.id);
      await waitForForwarding(secondClient, firstClient, room.id);
      await provide(servers);
    },
    { scope: 'file', auto: true },
  ],
  users: async ({ deployment }, provide) => provide(await deployment.createUsers(3)),
  admin: ({ users }, provide) => provide(users[0]),
  member: ({ users, servers }, provide) =>
    provide({ ...users[1], ...users[1].createClientFor(servers[1]) }),
  room: async ({ admin, users }, provide) => provide(await admin.createRoom(users.slice(1))),
});

test.for([10, 4000])(
  'a message of %i characters reaches the other server',
  async (length, { admin, member, room }) => {
    const connection = await member.connect();
    const message = await admin.send(room.id, '避'.repeat(length));
    expect(await connection.hears('message:new')).toEqual(message);
  },
);

test('a connected user receives the first message of a new room', async ({ admin, member }) => {
  const connection = await member.connect();
  const room = await admin.createRoom([member]);
  const message = await admin.send(room.id, 'Welcome');
  expect(await connection.hears('message:new')).toEqual(message);
});

test('a read receipt reaches the other server', async ({ admin, member, room }) => {
  const connection = await admin.connect();
  const { seq } = await admin.send(room.id, 'Please read');
  await markRead(member, room, seq);
  expect(await connection.hears('read:updated')).toMatchObject({ roomId: room.id });
});

test('a policy change reaches the other server', async ({ admin, member }) => {
  const connection = await member.connect();
  await updatePolicies(admin, { maxFileSizeMB: 7 });
  expect(await connection.hears('policy:changed')).toMatchObject({ maxFileSizeMB: 7 });
});

test('a suspended user receives nothing more on the other server', async ({
  servers,
  users,
  admin,
  member,
  room,
}) => {
  const connection = await member.connect();
  const sender = await users[2].createClientFor(servers[1]).connect();
  await suspendUser(admin, member);
  await sender.send(room.id, 'Confidential');

  await expect.poll(() => connection.socket.connected).toBe(false);
  expect(connection.heard('message:new')).toEqual([]);
});

test('a removed member receives nothing more on the other server', async ({
  servers,
  admin,
  member,
  room,
}) => {
  const otherRoom = await admin.createRoom([member]);
  const connection = await member.connect();
  const sender = await admin.createClientFor(servers[1]).connect();
  await removeMember(admin, room, member);
  await sender.send(room.id, 'Confidential');
  const laterMessage = await sender.send(otherRoom.id, 'Later');

  expect(await connection.hears('message:new')).toEqual(laterMessage);
});

test('failed sign-ins on both servers count towards one limit', async ({ deployment, servers }) => {
  const [user] = await deployment.createUsers(1, await hashPassword(PASSWORD));
  const body = { email: user.email, password: 'wrong password' };
  const refusalCodes = [];
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) {
    const client = user.createClientFor(servers[attemptIndex % 2]);
    refusalCodes.push(await client.call(authApi.login, { body }).catch(({ code }) => code));
  }
  expect(refusalCodes).toEqual([...Array(5).fill('wrong_password'), 'too_many_sign_ins']);
});

test('an upload resumes on the other server', async ({ servers, admin, room }) => {
  const file = createFile(room, { sizeBytes: 1000 });
  await uploadFile(admin, file, [0, 400]);
  const { id } = await uploadFile(admin.createClientFor(servers[1]), file, [400, 1000]);
  expect(await downloadChecksum(admin, id)).toBe(computeChecksum(file.content));
});

test('a server without CLUSTER refuses to join', async ({ deployment }) => {
  await expect(deployment.startServer({ CLUSTER: 'false' })).rejects.toThrow(
    /Another Kairan server/,
  );
});

test('a client catches up on a last event that the adapter lost', async ({
  deployment,
  servers,
  admin,
  member,
  room,
}) => {
  const client = await startAppClient(createMemoryDevice(servers[1].url), member);
  onTestFinished(client.stop);
  await client.openRoom(room.id);

  await deployment.terminateConnections('kairan-cluster');
  const message = await admin.send(room.id, 'Sent while no server listens');

  await expect.poll(() => client.getMessages(room.id)).toMatchObject([{ id: message.id }]);
});

test('forwarding resumes each time the adapter’s connections are lost', async ({
  deployment,
  admin,
  member,
  room,
}) => {
  // Two unreleased listeners would leave the adapter's pool no connection to publish on.
  for (let faultIndex = 0; faultIndex < 2; faultIndex++) {
    expect(await deployment.terminateConnections('kairan-cluster')).toBeGreaterThan(0);
    await waitForForwarding(admin, member, room.id);
  }
});

test(
  'messages survive the death of one of two servers',
  TEST_OPTIONS,
  async ({ deployment, servers }) => {
    const conversation = await startConversation(deployment, await startLoadBalancer(servers));
    for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex++) {
      await servers.find((server) => !server.isRunning())?.start();
      await conversation.waitForProgress();
      await servers[faultIndex % 2].stop('SIGKILL');
    }
    await conversation.expectConsistency();
  },
);
