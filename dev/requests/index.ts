/** A valid request for every route and socket event, for the tests and the benchmarks. */
import type { ClientEventName, ClientEvents, Endpoint } from '@kairan/contract';
import { ADMIN_REQUESTS } from './features/admin';
import { AUTH_REQUESTS } from './features/auth';
import { BOOKMARK_REQUESTS } from './features/bookmarks';
import { CIRCULAR_REQUESTS } from './features/circulars';
import { FILE_REQUESTS } from './features/files';
import { buildOutgoingMessage, MESSAGE_REQUESTS } from './features/messages';
import { OPERATIONS_REQUESTS } from './features/operations';
import { PEOPLE_REQUESTS } from './features/people';
import { REACTION_REQUESTS } from './features/reactions';
import { ROOM_REQUESTS } from './features/rooms';
import { SEARCH_REQUESTS } from './features/search';
import { SSO_REQUESTS } from './features/sso';
import { TRANSCRIPT_REQUESTS } from './features/transcripts';
import { WIKI_REQUESTS } from './features/wiki';
import { getRouteName } from './request';
import type { RequestBuilder, Scenario } from './scenario';

export const REQUEST_BUILDERS: RequestBuilder[] = [
  ...ADMIN_REQUESTS,
  ...AUTH_REQUESTS,
  ...BOOKMARK_REQUESTS,
  ...CIRCULAR_REQUESTS,
  ...FILE_REQUESTS,
  ...MESSAGE_REQUESTS,
  ...OPERATIONS_REQUESTS,
  ...PEOPLE_REQUESTS,
  ...REACTION_REQUESTS,
  ...ROOM_REQUESTS,
  ...SEARCH_REQUESTS,
  ...SSO_REQUESTS,
  ...TRANSCRIPT_REQUESTS,
  ...WIKI_REQUESTS,
];

export function getRequestBuilder(endpoint: Endpoint): RequestBuilder {
  const builder = REQUEST_BUILDERS.find((candidate) => candidate.endpoint === endpoint);
  if (!builder) throw new Error(`dev/requests has no builder for ${getRouteName(endpoint)}`);
  return builder;
}

export const EVENT_BUILDERS: {
  [Name in ClientEventName]: (scenario: Scenario) => Promise<ClientEvents[Name]['payload']>;
} = { 'message:send': buildOutgoingMessage };
