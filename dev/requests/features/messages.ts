import { randomUUID } from 'node:crypto';
import { messagesApi, receiptsApi, type OutgoingMessage } from '@kairan/contract';
import {
  buildMessageParams,
  buildRoomParams,
  defineRequest,
  insertMessage,
  MESSAGE_TEXT,
  type Scenario,
} from '../scenario';
import { uploadImage } from './files';

export async function buildOutgoingMessage(scenario: Scenario): Promise<OutgoingMessage> {
  return {
    roomId: scenario.roomId,
    clientId: randomUUID(),
    text: MESSAGE_TEXT,
    quotedMessageId: (await insertMessage(scenario)).id,
    attachmentIds: [(await uploadImage(scenario)).id],
  };
}

export const MESSAGE_REQUESTS = [
  defineRequest(messagesApi.page, (scenario) => ({ ...buildRoomParams(scenario), query: {} })),
  defineRequest(messagesApi.edit, async (scenario) => ({
    ...(await buildMessageParams(scenario)),
    body: { text: `${MESSAGE_TEXT} 18:00` },
  })),
  defineRequest(messagesApi.remove, buildMessageParams),
  defineRequest(receiptsApi.markRead, async (scenario) => ({
    ...buildRoomParams(scenario),
    body: { seq: (await insertMessage(scenario)).seq },
  })),
  defineRequest(receiptsApi.counts, async (scenario) => ({
    ...buildRoomParams(scenario),
    query: { fromSeq: 1, toSeq: (await insertMessage(scenario)).seq },
  })),
  defineRequest(receiptsApi.ofMessage, buildMessageParams),
];
