import { searchApi } from '@kairan/contract';
import { defineRequest, insertMessage, MESSAGE_TEXT } from '../scenario';

export const SEARCH_REQUESTS = [
  defineRequest(searchApi.messages, async (scenario) => {
    await insertMessage(scenario);
    return { query: { q: MESSAGE_TEXT } };
  }),
  defineRequest(searchApi.rooms),
];
