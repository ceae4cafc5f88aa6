import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, test as baseTest } from 'vitest';
import { computeChecksum, createFile, downloadChecksum, uploadFile } from '../support/uploads';
import { createDeploymentFixture, ROOT_DIRECTORY } from './support/deployment';

/** Runs the first shell block under `heading` in docs/backup.md. */
async function runDocumentedCommands(heading: string, env: Record<string, string>) {
  const manual = await readFile(join(ROOT_DIRECTORY, 'docs/backup.md'), 'utf8');
  const [, script] = /```sh\n(.*?)```/s.exec(manual.split(`\n## ${heading}\n`)[1]);
  await execa('sh', ['-euc', script], { cwd: ROOT_DIRECTORY, env });
}

const getMessages = ({ db }) => db.selectFrom('messages').selectAll().orderBy('seq').execute();

/** The message's text is the checksum of its file. */
async function sendUniqueFile(user, room) {
  const content = Buffer.from(`避難所 ${crypto.randomUUID()}`);
  const { id } = await uploadFile(user, createFile(room, { fileName: 'memo.txt', content }));
  return user.send(room.id, computeChecksum(content), { attachmentIds: [id] });
}

const test = baseTest.extend({
  source: [createDeploymentFixture(), { scope: 'file' }],
  target: [createDeploymentFixture(), { scope: 'file' }],
  restored: [
    async ({ source, target }, provide) => {
      const BACKUP_DIR = await mkdtemp(join(tmpdir(), 'kairan-backup-'));
      const sourceServer = await source.startServer();
      const users = await source.createUsers(3);
      const room = await users[0].createRoom(users.slice(1));
      const earlierMessages = await Promise.all(users.map((user) => sendUniqueFile(user, room)));

      let isBackingUp = true;
      await Promise.all([
        runDocumentedCommands('Backup', { ...source.environment, BACKUP_DIR }).finally(
          () => (isBackingUp = false),
        ),
        ...users.map(async (user) => {
          while (isBackingUp) await sendUniqueFile(user, room);
        }),
      ]);
      await sourceServer.stop();

      await runDocumentedCommands('Restore', { ...target.environment, BACKUP_DIR });
      const server = await target.startServer();
      const [client] = await target.createSessions([users[0].id]);
      await provide({
        room,
        client,
        previousClient: users[0].createClientFor(server),
        earlierMessageCount: earlierMessages.length,
        messages: await getMessages(target),
      });
      await rm(BACKUP_DIR, { recursive: true });
    },
    { scope: 'file' },
  ],
});

test('a backup under load restores every message up to its snapshot', async ({
  source,
  restored,
}) => {
  const { messages, earlierMessageCount } = restored;
  expect(messages.length).toBeGreaterThanOrEqual(earlierMessageCount);
  expect(messages).toEqual((await getMessages(source)).slice(0, messages.length));
});

test('every restored message has its file', async ({ restored: { client, messages } }) => {
  const checksums = await Promise.all(
    messages.map(({ attachmentIds }) => downloadChecksum(client, attachmentIds[0])),
  );
  expect(checksums).toEqual(messages.map(({ text }) => text));
});

test('the restored server continues the room’s sequence', async ({
  restored: { client, room, messages },
}) => {
  expect(await sendUniqueFile(client, room)).toMatchObject({ seq: messages.length + 1 });
});

test('sessions from before the restore have ended', async ({ restored }) => {
  expect((await restored.previousClient.request('/me')).status).toBe(401);
});
