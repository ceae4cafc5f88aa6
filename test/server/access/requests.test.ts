/** Sends every route and client event as each of `CALLERS`. */

import { expect } from 'vitest';
import { isRefusal, Refusal, type ClientEventName } from '@kairan/contract';
import { EVENT_BUILDERS, getRequestBuilder, REQUEST_BUILDERS } from '../../../dev/requests';
import { createRequest, getRouteName, type RequestInput } from '../../../dev/requests/request';
import { createAccessFixture, type AccessFixture } from '../../support/accessFixture';
import { test } from '../../support/serverTest';
import type { Site } from '../../support/site';
import { CALLER_GROUPS, CALLERS, type CallerName } from './callers';
import {
  listMunicipalityValues,
  listRoomValues,
  ROOM_WRITERS,
  type AccessRow,
  type Outcome,
  type Outcomes,
} from './rules';
import { listServedEvents, recordServedRoutes } from './servedRoutes';

const ROUTE_ROWS = Object.values(
  import.meta.glob<AccessRow[]>('./rows/*.ts', { eager: true, import: 'ROWS' }),
).flat();
const EVENT_ROWS: Record<ClientEventName, Outcomes> = {
  // A member passes the room check, but the payload attaches an upload of the owner's.
  'message:send': { ...ROOM_WRITERS, member: 'attachment_not_found' },
};

/** Public, and the same for every caller. */
const STATIC_ROUTES = ['GET /openapi.json'];

const servedRoutes = recordServedRoutes();

/** A refused request changes nothing, so its input is reused for the next caller of the group. */
async function collectOutcomes<Input>(
  site: Site,
  buildInput: (fixture: AccessFixture) => Input | Promise<Input>,
  getOutcome: (fixture: AccessFixture, callerName: CallerName, input: Input) => Promise<Outcome>,
) {
  const outcomes: Partial<Outcomes> = {};
  const groupRuns = CALLER_GROUPS.map(async (callerNames) => {
    const fixture = await createAccessFixture(site);
    let input: Input | undefined;
    for (const callerName of callerNames) {
      input ??= await buildInput(fixture);
      const outcome = await getOutcome(fixture, callerName, input);
      if (outcome === 'ok' || outcome === 'filtered') input = undefined;
      outcomes[callerName] = outcome;
    }
  });
  await Promise.all(groupRuns);
  return outcomes;
}

function buildRowInput([endpoint, , options]: AccessRow, fixture: AccessFixture) {
  if (options?.buildInput) return options.buildInput(fixture);
  return getRequestBuilder(endpoint).buildInput(fixture.scenario);
}

async function getRouteOutcome(
  row: AccessRow,
  fixture: AccessFixture,
  callerName: CallerName,
  input: RequestInput,
) {
  const [endpoint, , options] = row;
  const protectedValues = await options?.listProtectedValues?.(fixture);
  const { accessToken } = await CALLERS[callerName](fixture);

  const response = await fetch(
    createRequest({ url: fixture.site.url, accessToken }, endpoint, input),
  );
  const body = await response.text();
  const isInBody = (value: string) => body.includes(value);

  if (response.status < 400)
    return !protectedValues || protectedValues.some(isInBody) ? 'ok' : 'filtered';
  const leakedValues = [...listRoomValues(fixture), ...listMunicipalityValues(fixture)].filter(
    isInBody,
  );
  expect(leakedValues, `values in the refusal for ${callerName}`).toEqual([]);
  const refusal = Refusal.from(JSON.parse(body));
  expect(response.status).toBe(refusal.status);
  return refusal.code;
}

async function getEventOutcome(
  name: string,
  fixture: AccessFixture,
  callerName: CallerName,
  payload: unknown,
) {
  const caller = await CALLERS[callerName](fixture);
  try {
    const { socket } = await caller.connect();
    const { error } = await socket.emitWithAck(name, payload);
    return error?.code ?? 'ok';
  } catch (error) {
    if (isRefusal(error)) return error.code;
    throw error;
  }
}

test('every served route has a row', ({ site: _ }) => {
  const routeNames = ROUTE_ROWS.map(([endpoint]) => getRouteName(endpoint));

  expect(new Set([...routeNames, ...STATIC_ROUTES])).toEqual(servedRoutes);
});

test('every served route has a request builder', ({ site: _ }) => {
  const routeNames = REQUEST_BUILDERS.map(({ endpoint }) => getRouteName(endpoint));

  expect(new Set([...routeNames, ...STATIC_ROUTES])).toEqual(servedRoutes);
});

test('every served client event has a row', async ({ hana }) => {
  expect(new Set(Object.keys(EVENT_ROWS))).toEqual(new Set(await listServedEvents(hana)));
});

for (const row of ROUTE_ROWS) {
  const [endpoint, expectedOutcomes, options] = row;
  const variantSuffix = options?.variant ? ` (${options.variant})` : '';

  test(`access to ${getRouteName(endpoint)}${variantSuffix}`, async ({ site }) => {
    const outcomes = await collectOutcomes(
      site,
      (fixture) => buildRowInput(row, fixture),
      (fixture, callerName, input) => getRouteOutcome(row, fixture, callerName, input),
    );

    expect(outcomes).toEqual(expectedOutcomes);
  });
}

for (const [name, expectedOutcomes] of Object.entries(EVENT_ROWS)) {
  test(`access to ${name}`, async ({ site }) => {
    const outcomes = await collectOutcomes(
      site,
      ({ scenario }) => EVENT_BUILDERS[name](scenario),
      (fixture, callerName, payload) => getEventOutcome(name, fixture, callerName, payload),
    );

    expect(outcomes).toEqual(expectedOutcomes);
  });
}
