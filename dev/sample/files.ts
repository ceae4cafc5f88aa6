import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Caller } from '../../server/src/access/caller';
import type { Context } from '../../server/src/context';
import { bindAttachments } from '../../server/src/features/files/binding';
import { receiveUpload } from '../../server/src/features/files/uploading';
import { createShelterListPdf, createShelterMapPng } from './shelterDocuments';
import type { Handle } from './towns';

interface SampleFile {
  sender: Caller;
  /** The start of the text of the sender's sample message that receives the file. */
  textPrefix: string;
  fileName: string;
  content: Buffer;
}

async function attachFile(context: Context, { sender, textPrefix, fileName, content }: SampleFile) {
  const { db } = context;
  const message = await db
    .selectFrom('messages')
    .select(['id', 'roomId', 'senderId'])
    .where('senderId', '=', sender.id)
    .where('text', '^@', textPrefix)
    .executeTakeFirstOrThrow();
  const { id } = await receiveUpload(context, sender, {
    roomId: message.roomId,
    clientId: randomUUID(),
    fileName,
    declaredBytes: content.length,
    body: Readable.from([content]),
  });
  await db
    .updateTable('messages')
    .set({ attachmentIds: [id] })
    .where('id', '=', message.id)
    .execute();
  await bindAttachments(db, { ...message, attachmentIds: [id] });
}

/** Attaches a PDF and an image in "Typhoon 14 response". Call after seeding the conversations. */
export async function seedSampleFiles(context: Context, users: Record<Handle, Caller>) {
  await attachFile(context, {
    sender: users.ken,
    textPrefix: 'The evacuation advisory is out',
    fileName: '避難所一覧.pdf',
    content: createShelterListPdf(),
  });
  await attachFile(context, {
    sender: users.ken,
    textPrefix: 'Landfall is expected',
    fileName: '避難所マップ.png',
    content: await createShelterMapPng(),
  });
}
