import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import sharp from 'sharp';
import { filesApi, iconsApi } from '@kairan/contract';
import { bindAttachments } from '../../../server/src/features/files/binding';
import {
  buildRoomParams,
  callEndpoint,
  defineRequest,
  insertMessage,
  type Scenario,
} from '../scenario';

async function createImageFile(): Promise<File> {
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: 'orange' } });
  return new File([new Uint8Array(await image.jpeg().toBuffer())], '避難所.jpg');
}

async function buildUpload({ roomId }: Scenario) {
  return { form: { roomId, clientId: randomUUID(), file: await createImageFile() } };
}

export async function uploadImage(scenario: Scenario) {
  const input = await buildUpload(scenario);
  const { id } = await callEndpoint(scenario, filesApi.upload, input);
  return { id, clientId: input.form.clientId };
}

async function buildUnsentUploadParams(scenario: Scenario) {
  return { params: { clientId: (await uploadImage(scenario)).clientId } };
}

/** Uploads an image, attaches it to a new message, and returns the attachment's id. */
async function sendImage(scenario: Scenario): Promise<string> {
  const { db } = scenario;
  const { id } = await uploadImage(scenario);
  const message = await insertMessage(scenario);
  const attachmentIds = [id];
  await db.updateTable('messages').set({ attachmentIds }).where('id', '=', message.id).execute();
  await bindAttachments(db, { ...message, attachmentIds });
  return id;
}

async function buildAttachmentParams(scenario: Scenario) {
  return { params: { id: await sendImage(scenario) } };
}

const buildIconUpload = async () => ({ form: { file: await createImageFile() } });

export const FILE_REQUESTS = [
  defineRequest(filesApi.upload, buildUpload),
  defineRequest(filesApi.getUpload, buildUnsentUploadParams),
  defineRequest(filesApi.cancelUpload, buildUnsentUploadParams),
  defineRequest(filesApi.download, buildAttachmentParams),
  defineRequest(filesApi.getMetadata, buildAttachmentParams),
  defineRequest(filesApi.getThumbnail, buildAttachmentParams),
  defineRequest(filesApi.remove, buildAttachmentParams),
  defineRequest(filesApi.listRoomFiles, async (scenario) => {
    await sendImage(scenario);
    return { ...buildRoomParams(scenario), query: {} };
  }),
  defineRequest(filesApi.listOwnFiles, async (scenario) => {
    await sendImage(scenario);
    return { query: {} };
  }),
  defineRequest(iconsApi.set, buildIconUpload),
  defineRequest(iconsApi.remove),
  defineRequest(iconsApi.get, async (scenario) => {
    const { iconUrl } = await callEndpoint(scenario, iconsApi.set, await buildIconUpload());
    return { params: { id: basename(iconUrl) }, query: {} };
  }),
];
