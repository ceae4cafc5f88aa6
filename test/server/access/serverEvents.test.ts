/** Who receives each server event. Every listener connects before losing any access. */

import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import {
  adminApi,
  bookmarksApi,
  circularsApi,
  filesApi,
  messagesApi,
  peopleApi,
  reactionsApi,
  receiptsApi,
  roomsApi,
  wikiApi,
  type Endpoint,
  type ServerEventName,
} from '@kairan/contract';
import { getRequestBuilder } from '../../../dev/requests';
import { callEndpoint } from '../../../dev/requests/scenario';
import { createAccessFixture, type AccessFixture } from '../../support/accessFixture';
import { removeMember } from '../../support/roomRequests';
import { test } from '../../support/serverTest';

type Trigger = (fixture: AccessFixture) => unknown;

const USER = ['owner'];
const ROOM = [...USER, 'member'];
const MUNICIPALITY = [...ROOM, 'nonMemberAdmin', 'exMember'];
const SERVER = [...MUNICIPALITY, 'foreignAdmin', 'partnerAdmin'];

function createTrigger(endpoint: Endpoint): Trigger {
  return async ({ scenario }) =>
    callEndpoint(scenario, endpoint, await getRequestBuilder(endpoint).buildInput(scenario));
}

const ROWS: Record<ServerEventName, [expectedRecipients: string[], trigger: Trigger]> = {
  'message:new': [ROOM, ({ owner, room }) => owner.send(room.id, 'Hello')],
  'message:edited': [ROOM, createTrigger(messagesApi.edit)],
  'message:deleted': [ROOM, createTrigger(messagesApi.remove)],
  'reactions:updated': [ROOM, createTrigger(reactionsApi.setReaction)],
  'read:updated': [ROOM, createTrigger(receiptsApi.markRead)],
  'room:updated': [ROOM, createTrigger(roomsApi.change)],
  'wiki:updated': [ROOM, createTrigger(wikiApi.save)],
  'circular:updated': [ROOM, createTrigger(circularsApi.confirm)],
  'circular:answered': [USER, createTrigger(circularsApi.confirm)],
  'policy:changed': [MUNICIPALITY, createTrigger(adminApi.updatePolicies)],
  'people:changed': [MUNICIPALITY, createTrigger(peopleApi.changeProfile)],
  'marker:moved': [USER, createTrigger(receiptsApi.markRead)],
  'membership:changed': [USER, createTrigger(roomsApi.mute)],
  'bookmarks:changed': [USER, createTrigger(bookmarksApi.create)],
  'storage:changed': [USER, createTrigger(filesApi.upload)],
  'sync:needed': [SERVER, ({ site }) => site.context.databaseEvents.emit('connectionLost')],
};

/** A socket delivers in order, so an acknowledgement follows every event emitted before it. */
function flushEvents(listeners) {
  return Promise.allSettled(
    listeners
      .filter(({ socket }) => socket.connected)
      .map(({ socket }) => socket.emitWithAck('message:send', {})),
  );
}

async function connectListeners(fixture: AccessFixture) {
  const users = {
    owner: fixture.owner,
    member: await fixture.addMember(),
    nonMemberAdmin: await fixture.town.addStaff('Aoi Mori', { role: 'admin' }),
    exMember: await fixture.addMember(),
    foreignAdmin: await fixture.addForeignAdmin({ allowCrossContact: false }),
    partnerAdmin: await fixture.addForeignAdmin({ allowCrossContact: true }),
    suspended: await fixture.addMember(),
  };
  const listeners = await Promise.all(
    Object.entries(users).map(async ([name, user]) => ({ name, ...(await user.connect()) })),
  );
  await removeMember(fixture.owner, fixture.room, users.exMember);
  await fixture.suspendUser(users.suspended);

  await flushEvents(listeners);
  for (const { events } of listeners) events.length = 0;
  return listeners;
}

test('every server event has a row', async () => {
  // `ServerEvents` is only a type, so its keys are read from the source.
  const source = await readFile(
    new URL('../../../contract/src/events.ts', import.meta.url),
    'utf8',
  );
  const [declaration] = /interface ServerEvents \{.*?\n\}/s.exec(source);
  const eventNames = declaration.match(/(?<=^ {2}')[^']+/gm);

  expect(new Set(Object.keys(ROWS))).toEqual(new Set(eventNames));
});

for (const [eventName, [expectedRecipients, trigger]] of Object.entries(ROWS)) {
  test(`${eventName} reaches only: ${expectedRecipients.join(', ')}`, async ({ site }) => {
    const fixture = await createAccessFixture(site);
    const listeners = await connectListeners(fixture);
    const listRecipients = () =>
      listeners.filter(({ heard }) => heard(eventName).length > 0).map(({ name }) => name);

    await trigger(fixture);
    await expect.poll(listRecipients).not.toEqual([]);
    await flushEvents(listeners);

    expect(listRecipients()).toEqual(expectedRecipients);
  });
}
