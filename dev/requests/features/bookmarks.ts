import { bookmarksApi } from '@kairan/contract';
import { callEndpoint, defineRequest, insertMessage, type Scenario } from '../scenario';

async function buildNewBookmark(scenario: Scenario) {
  return { body: { messageId: (await insertMessage(scenario)).id } };
}

async function createBookmark(scenario: Scenario) {
  return callEndpoint(scenario, bookmarksApi.create, await buildNewBookmark(scenario));
}

export const BOOKMARK_REQUESTS = [
  defineRequest(bookmarksApi.list, async (scenario) => {
    await createBookmark(scenario);
    return { query: {} };
  }),
  defineRequest(bookmarksApi.create, buildNewBookmark),
  defineRequest(bookmarksApi.remove, async (scenario) => ({
    params: { id: (await createBookmark(scenario)).id },
  })),
];
