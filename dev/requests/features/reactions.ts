import { reactionsApi } from '@kairan/contract';
import {
  buildMessageParams,
  buildRoomParams,
  callEndpoint,
  defineRequest,
  type Scenario,
} from '../scenario';

async function buildReactionInput(scenario: Scenario) {
  return { ...(await buildMessageParams(scenario)), body: { emoji: '👍', reacted: true } };
}

async function createReaction(scenario: Scenario) {
  return callEndpoint(scenario, reactionsApi.setReaction, await buildReactionInput(scenario));
}

export const REACTION_REQUESTS = [
  defineRequest(reactionsApi.setReaction, buildReactionInput),
  defineRequest(reactionsApi.listReactors, async (scenario) => ({
    params: { id: (await createReaction(scenario)).messageId },
    query: {},
  })),
  defineRequest(reactionsApi.listInRange, async (scenario) => ({
    ...buildRoomParams(scenario),
    query: { fromSeq: 1, toSeq: (await createReaction(scenario)).seq },
  })),
];
