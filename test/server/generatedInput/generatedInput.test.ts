/**
 * Sends mutations of a valid request to every route and client event. `FUZZ_ROUNDS` multiplies the
 * number of inputs, and `FUZZ_SEED` selects others. The server runs in this process, so Vitest also
 * fails on an uncaught exception or an unhandled rejection in it.
 */

import { crc32 } from 'node:zlib';
import { afterAll, expect } from 'vitest';
import { isRefusal, outgoingMessage, Refusal, type ClientEventName } from '@kairan/contract';
import { startIdentityProvider } from '../../../dev/identityProvider/provider';
import { createSeededRandom } from '../../../dev/random';
import { EVENT_BUILDERS, REQUEST_BUILDERS } from '../../../dev/requests';
import { createRequest, getRouteName } from '../../../dev/requests/request';
import { insertMessage, type RequestBuilder } from '../../../dev/requests/scenario';
import { configureProvider } from '../../../server/src/features/auth/sso/providers';
import { createAccessFixture, type AccessFixture } from '../../support/accessFixture';
import { createClient } from '../../support/client';
import { test } from '../../support/serverTest';
import { PASSWORD } from '../../support/site';
import { corruptBytes, mutateEncoding } from './encodingMutations';
import { convertToJsonSchema, mutateInput, mutateObject, type Generator } from './fieldMutations';
import {
  convertToRawRequest,
  formatRawRequest,
  RESPONSE_TIMEOUT_MS,
  sendRawRequest,
  type RawRequest,
} from './rawRequest';
import { WRONG_TYPES } from './values';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const ROUND_COUNT = Number(process.env.FUZZ_ROUNDS ?? 1);
const INPUTS_PER_ROUND = 30;
const INPUTS_PER_ROUND_WITHOUT_FIELDS = 9;
const ROUND_TIMEOUT_MS = 90_000;

const EVENT_SCHEMAS = { 'message:send': outgoingMessage } satisfies Record<
  ClientEventName,
  unknown
>;

/** Socket.IO packets: connections, events, acknowledgements and binary events. */
const PACKETS = [
  ...['', '0', '0/unknown,', '0{"token":', '2', '2[]', '2[null]', '2[1]', '2{}', '31[]', '9'],
  ...['2["error"]', '2["disconnect"]', '2["__proto__"]', '2["message:send"]'],
  '21["message:send"]',
  `2${'9'.repeat(400)}["message:send",{}]`,
  `21["message:send",${'['.repeat(10_000)}${']'.repeat(10_000)}]`,
  '51-["message:send",{"_placeholder":true,"num":"length"}]',
];

const identityProvider = await startIdentityProvider({
  password: PASSWORD,
  redirectUris: ['https://unused.example/'],
});
afterAll(identityProvider.stop);

/** Each round has a new fixture, and each test has its own random sequence. */
function defineGeneratedTest(
  title: string,
  runRound: (generator: Generator, fixture: AccessFixture) => Promise<void>,
) {
  test(title, { timeout: ROUND_COUNT * ROUND_TIMEOUT_MS }, async ({ site }) => {
    const random = createSeededRandom(crc32(title, SEED));
    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
      const fixture = await createAccessFixture(site);
      const records = [
        fixture.town,
        fixture.room,
        await fixture.addMember(),
        await insertMessage(fixture.scenario),
      ];
      await runRound({ random, existingIds: records.map(({ id }) => id) }, fixture);
    }
  });
}

/** Returns whether the request succeeded. */
async function expectSuccessOrRefusal(serverUrl: string, request: RawRequest): Promise<boolean> {
  const description = formatRawRequest(request);
  const { status, body } = await sendRawRequest(serverUrl, request).catch((cause) => {
    throw new Error(`No complete response to ${description}`, { cause });
  });
  expect(status, description).toBeLessThan(500);
  if (status >= 400) expect(JSON.parse(body), description).toHaveProperty('code');
  return status < 400;
}

async function sendGeneratedRequests(
  { endpoint, buildInput }: RequestBuilder,
  generator: Generator,
  { site, town, scenario }: AccessFixture,
) {
  if (endpoint.redirects) await configureProvider(site.context, town.id, identityProvider);
  const hasFields = endpoint.query ?? endpoint.body ?? endpoint.multipart ?? endpoint.headers;
  const inputCount = hasFields ? INPUTS_PER_ROUND : INPUTS_PER_ROUND_WITHOUT_FIELDS;
  let validInput = await buildInput(scenario);

  for (let inputIndex = 0; inputIndex < inputCount; inputIndex++) {
    const mutatedInput =
      inputIndex % 3 === 0 ? undefined : mutateInput(generator, endpoint, validInput);
    const request = await convertToRawRequest(
      createRequest(scenario, endpoint, mutatedInput ?? validInput),
    );
    const hasSucceeded = await expectSuccessOrRefusal(
      site.url,
      mutatedInput ? request : mutateEncoding(generator.random, request),
    );
    if (hasSucceeded && endpoint.method !== 'GET') validInput = await buildInput(scenario);
  }
}

for (const builder of REQUEST_BUILDERS) {
  defineGeneratedTest(
    `${getRouteName(builder.endpoint)} succeeds or refuses`,
    (generator, fixture) => sendGeneratedRequests(builder, generator, fixture),
  );
}

for (const [eventName, buildPayload] of Object.entries(EVENT_BUILDERS)) {
  defineGeneratedTest(
    `${eventName} succeeds or refuses`,
    async (generator, { owner, scenario }) => {
      const schema = convertToJsonSchema(EVENT_SCHEMAS[eventName]);
      const { socket } = await owner.connect();
      let validPayload = await buildPayload(scenario);

      for (let inputIndex = 0; inputIndex < 3 * INPUTS_PER_ROUND; inputIndex++) {
        const payload =
          inputIndex % 10 === 0
            ? generator.random.pickItem(WRONG_TYPES)
            : mutateObject(generator, schema, validPayload);
        const { error } = await socket.timeout(RESPONSE_TIMEOUT_MS).emitWithAck(eventName, payload);
        if (error) expect(Refusal.from(error).status, JSON.stringify(payload)).toBeLessThan(500);
        else validPayload = await buildPayload(scenario);
      }
      socket.close();
    },
  );
}

defineGeneratedTest(
  'a handshake with a generated token is refused',
  async (generator, { site }) => {
    for (let inputIndex = 0; inputIndex < INPUTS_PER_ROUND; inputIndex++) {
      const { token } = mutateObject(generator, {}, { token: '' });

      await expect(
        createClient(site.url, token).connect(),
        JSON.stringify(token),
      ).rejects.toSatisfy((error) => isRefusal(error, 'signed_out'));
    }
  },
);

defineGeneratedTest(
  'malformed packets do not affect another socket',
  async ({ random }, { owner, room }) => {
    const otherConnection = await owner.connect();

    for (const packet of PACKETS) {
      const { socket } = await owner.connect();
      const corruptPacket = corruptBytes(random, Buffer.from(packet));
      socket.io.engine.write(
        random.pickItem([packet, packet, corruptPacket, String(corruptPacket)]),
      );
      // Settles after the server has read the packet: by an acknowledgement or by a disconnection.
      await Promise.allSettled([
        socket.timeout(RESPONSE_TIMEOUT_MS).emitWithAck('message:send', {}),
      ]);
      socket.close();
    }

    await expect(otherConnection.send(room.id, 'Hello')).resolves.toMatchObject({ text: 'Hello' });
  },
);
