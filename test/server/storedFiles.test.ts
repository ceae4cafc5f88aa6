import { parse as parseContentDisposition } from 'content-disposition';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { authApi, BYTES_PER_MB, filesApi } from '@kairan/contract';
import { deleteMessage } from '../support/messageRequests';
import { createDirectChat, leaveRoom, updateRoom } from '../support/roomRequests';
import { expectRefusal, test } from '../support/serverTest';
import {
  createFile,
  getStorageUsedBytes,
  listStoredFiles,
  sendFile,
  uploadFile,
} from '../support/uploads';

const PHOTO = {
  fileName: 'bridge.jpg',
  content: await sharp({ create: { width: 32, height: 32, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer(),
};

describe.for(['', '/thumbnail', '/metadata'])('access to /attachments/:id%s', (suffix) => {
  async function getStatus(user, attachment) {
    return (await user.request(`/attachments/${attachment.id}${suffix}`)).status;
  }

  test('only the owner can fetch an unsent file', async ({ hana, ken, room }) => {
    const attachment = await uploadFile(ken, createFile(room, PHOTO));
    expect(await getStatus(ken, attachment)).toBe(200);
    expect(await getStatus(hana, attachment)).toBe(404);
  });

  test('only members can fetch a sent file', async ({ site, hana, ken, aoi, room }) => {
    const { attachment } = await sendFile(hana, createFile(room, PHOTO));
    expect(await getStatus(ken, attachment)).toBe(200);
    expect(await getStatus(aoi, attachment)).toBe(404);
    expect(await getStatus(site.guest, attachment)).toBe(401);
  });
});

describe('download', () => {
  test('議事録 (案).pdf keeps its name', async ({ hana, room }) => {
    const { id } = await uploadFile(hana, createFile(room, { fileName: '議事録 (案).pdf' }));
    const { headers } = await hana.request(`/attachments/${id}`);
    expect(parseContentDisposition(headers.get('content-disposition')).parameters.filename).toBe(
      '議事録 (案).pdf',
    );
  });

  test.for(['page.html', 'drawing.svg'])(
    '%s is download-only',
    async (fileName, { hana, room }) => {
      const { id } = await uploadFile(
        hana,
        createFile(room, {
          fileName,
          content: Buffer.from('<svg><script>alert(1)</script></svg>'),
        }),
      );
      const { headers } = await hana.request(`/attachments/${id}`);
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': expect.stringMatching(/^attachment;/),
        'content-security-policy': "default-src 'none'; sandbox",
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test.for([
    ['bytes=10-19', 10, 19],
    ['bytes=900-', 900, 999],
    ['bytes=-5', 995, 999],
  ])('Range "%s" returns bytes %i to %i', async ([range, start, end], { hana, room }) => {
    const file = createFile(room);
    const { id } = await uploadFile(hana, file);
    const response = await hana.request(`/attachments/${id}`, { headers: { range } });
    expect([response.status, response.headers.get('content-range')]).toEqual([
      206,
      `bytes ${start}-${end}/1000`,
    ]);
    expect(Buffer.from(await response.bytes())).toEqual(file.content.subarray(start, end + 1));
  });

  test('a Range past the end gets 416', async ({ hana, room }) => {
    const { id } = await uploadFile(hana, createFile(room));
    const response = await hana.request(`/attachments/${id}`, {
      headers: { range: 'bytes=1000-' },
    });
    expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */1000']);
  });

  test.for([
    [
      'signing out',
      (site, user) => user.call(authApi.logout, { body: { refreshToken: user.refreshToken } }),
    ],
    [
      'a suspension',
      (site, user) =>
        site.db
          .updateTable('users')
          .set({ status: 'suspended' })
          .where('id', '=', user.id)
          .execute(),
    ],
  ])('%s aborts a download in progress', async ([, revokeAccess], { site, ken, room }) => {
    // The file must be larger than the socket buffers.
    const { id } = await uploadFile(ken, createFile(room, { sizeBytes: 48 * BYTES_PER_MB }));
    const response = await ken.request(`/attachments/${id}`);
    await revokeAccess(site, ken);
    await expect(response.bytes().then(({ length }) => length)).rejects.toThrow('terminated');
  });
});

describe('deletion', () => {
  test('deleting a message removes its file and thumbnail', async ({ site, hana, room }) => {
    const { message } = await sendFile(hana, createFile(room, PHOTO));
    expect(await listStoredFiles(site, hana)).toHaveLength(2);
    await deleteMessage(hana, message);
    expect(await listStoredFiles(site, hana)).toEqual([]);
  });

  test('deleting a message releases its quota', async ({ hana, room }) => {
    await uploadFile(hana, createFile(room, { sizeBytes: 300 }));
    const { message } = await sendFile(hana, createFile(room));
    await deleteMessage(hana, message);
    expect(await getStorageUsedBytes(hana)).toBe(300);
  });

  test('deleting a message emits storage:changed', async ({ hana, room }) => {
    const { message } = await sendFile(hana, createFile(room));
    const connection = await hana.connect();
    await deleteMessage(hana, message);
    expect(await connection.hears('storage:changed')).toEqual({});
  });

  test('deleting a file keeps its message and erases the name', async ({ hana, ken, room }) => {
    const { attachment, message } = await sendFile(hana, createFile(room));
    const connection = await ken.connect();
    await hana.call(filesApi.remove, { params: attachment });
    expect(await connection.hears('message:edited')).toMatchObject({
      id: message.id,
      rev: message.rev + 1,
      deleted: false,
      editedAt: null,
      attachments: [{ status: 'deleted', fileName: '', sizeBytes: 0 }],
    });
  });

  test('deleting a file erases its name from quotes', async ({ hana, ken, room }) => {
    const { attachment, message } = await sendFile(hana, createFile(room));
    const reply = await ken.send(room.id, 'Thanks', { quotedMessageId: message.id });
    const connection = await ken.connect();
    await hana.call(filesApi.remove, { params: attachment });
    expect((await connection.hears('message:edited', ({ id }) => id === reply.id)).quote.text).toBe(
      '',
    );
  });

  test('another member cannot delete a file', async ({ hana, ken, room }) => {
    const { attachment } = await sendFile(ken, createFile(room));
    await expectRefusal(hana.call(filesApi.remove, { params: attachment }), 'uploader_only');
  });

  test('the owner can delete a file after leaving its room', async ({ ken, room }) => {
    const { attachment } = await sendFile(ken, createFile(room));
    await leaveRoom(ken, room);
    await ken.call(filesApi.remove, { params: attachment });
    expect(await getStorageUsedBytes(ken)).toBe(0);
  });
});

describe('lists', () => {
  test('a room lists its sent files, newest first, with their total size', async ({
    hana,
    ken,
    room,
  }) => {
    await sendFile(hana, createFile(room, { sizeBytes: 200 }));
    await sendFile(ken, createFile(room, { sizeBytes: 100 }));
    await uploadFile(ken, createFile(room));
    expect(await ken.call(filesApi.listRoomFiles, { params: room, query: {} })).toMatchObject({
      items: [
        { sizeBytes: 100, messageSeq: 2 },
        { sizeBytes: 200, messageSeq: 1 },
      ],
      fileCount: 2,
      storageUsedBytes: 300,
    });
  });

  test('a non-member cannot list a room’s files', async ({ aoi, room }) => {
    await expectRefusal(
      aoi.call(filesApi.listRoomFiles, { params: room, query: {} }),
      'room_not_found',
    );
  });

  test('My files pages by descending size across equal sizes', async ({ hana, room }) => {
    const expectedSizes = [900, ...Array(50).fill(500), 100];
    await Promise.all(
      expectedSizes.map((sizeBytes) => uploadFile(hana, createFile(room, { sizeBytes }))),
    );
    const firstPage = await hana.call(filesApi.listOwnFiles, { query: {} });
    const secondPage = await hana.call(filesApi.listOwnFiles, {
      query: { cursor: firstPage.next },
    });
    expect([...firstPage.items, ...secondPage.items].map(({ sizeBytes }) => sizeBytes)).toEqual(
      expectedSizes,
    );
  });

  test('My files includes a room since left, without revealing its new name', async ({
    hana,
    ken,
    room,
  }) => {
    await sendFile(ken, createFile(room));
    await leaveRoom(ken, room);
    await updateRoom(hana, room, { name: 'Personnel review' });
    expect((await ken.call(filesApi.listOwnFiles, { query: {} })).items).toMatchObject([
      { roomName: room.name, isMember: false },
    ]);
  });

  test('My files names a direct chat after the other user', async ({ hana, ken }) => {
    const directChat = await createDirectChat(hana, ken);
    await uploadFile(hana, createFile(directChat));
    expect((await hana.call(filesApi.listOwnFiles, { query: {} })).items).toMatchObject([
      { roomName: 'Ken Sato' },
    ]);
  });
});
