import { expect, onTestFinished } from 'vitest';
import {
  isCircularMessage,
  isRefusal,
  messagesApi,
  peopleApi,
  reactionsApi,
  roomsApi,
} from '@kairan/contract';
import { createSeededRandom, type SeededRandom } from '../../dev/random';
import { createMemoryDevice, startAppClient, type AppClient } from '../support/appClient';
import { expectCircularConvergence, observeCirculars } from '../support/circularConvergence';
import { SAFETY_CHECK } from '../support/circulars';
import { expectConvergence, fetchAllMessages } from '../support/convergence';
import { ALL_MEMBERS, buildContent } from '../support/mentions';
import { test } from '../support/serverTest';
import { injectSocketFaults } from '../support/unreliableSocket';

const SEED_COUNT = Number(process.env.CONVERGENCE_SEEDS ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const STEP_COUNT = 150;

interface Step {
  client: AppClient;
  roomId: string;
  random: SeededRandom;
  /** The client ids that this client has queued, in order. */
  clientIds: string[];
}

function pickMessage({ client, roomId, random }: Step, senderId?: string) {
  const messages = client
    .getMessages(roomId)
    .filter((message) => !senderId || message.senderId === senderId);
  return messages.length ? random.pickItem(messages) : undefined;
}

async function sendText({ client, roomId, clientIds }: Step, extraFields = {}) {
  clientIds.push(await client.queueMessage(roomId, `Text ${clientIds.length}`, extraFields));
}

function sendQuote(step: Step) {
  return sendText(step, { quotedMessageId: pickMessage(step)?.id });
}

function buildMention(step: Step) {
  const sender = { id: pickMessage(step)?.senderId ?? null, displayName: 'Name' };
  return buildContent`Ask ${step.random.pickItem([sender, ALL_MEMBERS])}`;
}

function sendMention(step: Step) {
  return sendText(step, buildMention(step));
}

/** Calls `endpoint` on a cached message, which may already be deleted on the server. */
async function changeMessage({ client }: Step, message, endpoint, input = {}) {
  if (!message) return;
  try {
    client.sync.receive(await client.http.call(endpoint, { params: { id: message.id }, ...input }));
  } catch (error) {
    if (!isRefusal(error, 'message_deleted', 'circular_not_editable')) throw error;
  }
}

function editMessage(step: Step) {
  const body = { text: `Edit ${step.random.getInteger(0, 999)}` };
  return changeMessage(step, pickMessage(step, step.client.myId), messagesApi.edit, { body });
}

function editToMention(step: Step) {
  const body = buildMention(step);
  return changeMessage(step, pickMessage(step, step.client.myId), messagesApi.edit, { body });
}

function renameUser({ client, random }: Step) {
  const body = { displayName: `Name ${random.getInteger(0, 999)}` };
  return client.http.call(peopleApi.changeProfile, { body });
}

async function setReaction(step: Step) {
  const { client, random } = step;
  const message = pickMessage(step);
  if (!message) return;
  const body = { emoji: random.pickItem(['👍', '🙏']), reacted: random.getInteger(1, 3) > 1 };
  await client.http
    .call(reactionsApi.setReaction, { params: { id: message.id }, body })
    .catch((error) => expect(error.code).toBe('message_deleted'));
}

function deleteMessage(step: Step) {
  return changeMessage(step, pickMessage(step, step.client.myId), messagesApi.remove);
}

function readMessage(step: Step) {
  step.client.sync.rooms.markRead(step.roomId, pickMessage(step)?.seq ?? 0);
}

function setMute({ client, roomId, random }: Step) {
  return client.http.call(roomsApi.mute, {
    params: { id: roomId },
    body: { muted: random.pickItem([true, false]) },
  });
}

function sendCircular(step: Step) {
  return sendText(step, { circular: SAFETY_CHECK });
}

async function answerCircular({ client, roomId, random }: Step) {
  const circulars = client
    .getMessages(roomId)
    .filter((message) => isCircularMessage(message) && message.senderId !== client.myId);
  if (circulars.length)
    await client.answerQueue.addAnswer(random.pickItem(circulars).id, random.getInteger(0, 2));
}

const OPERATIONS = [
  sendCircular,
  answerCircular,
  answerCircular,
  sendText,
  sendText,
  sendText,
  sendQuote,
  editMessage,
  deleteMessage,
  readMessage,
  setMute,
  sendMention,
  editToMention,
  renameUser,
  setReaction,
  setReaction,
];

test.for(SEEDS)(
  'every client converges on the server’s state with seed %i',
  async (seed, { site, hana, ken, aoi }) => {
    const random = createSeededRandom(seed);
    const { id: roomId } = await hana.createRoom([ken, aoi]);
    const steps: Step[] = [];
    for (const user of [hana, await site.newDevice(hana.id), ken, aoi]) {
      const client = await startAppClient(createMemoryDevice(site.url), user);
      onTestFinished(client.stop);
      await client.openRoom(roomId);
      observeCirculars(client, roomId);
      steps.push({ client, roomId, random, clientIds: [] });
    }
    const stopFunctions = steps.map(({ client }, index) =>
      injectSocketFaults(client, createSeededRandom(seed * 10 + index)),
    );

    for (let index = 0; index < STEP_COUNT; index++) {
      await random.pickItem(OPERATIONS)(random.pickItem(steps));
    }
    for (const stopFaults of stopFunctions) stopFaults();

    await expect.poll(() => steps.flatMap(({ client }) => client.getOutboxEntries())).toEqual([]);
    const storedClientIds = (await fetchAllMessages(steps[0].client, roomId)).map(
      ({ clientId }) => clientId,
    );
    for (const { client, clientIds } of steps) {
      expect(storedClientIds.filter((clientId) => clientIds.includes(clientId))).toEqual(clientIds);
      await expectConvergence(client, roomId);
      await expectCircularConvergence(client, roomId);
    }
  },
);
