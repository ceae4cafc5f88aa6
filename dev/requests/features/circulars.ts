import { circularsApi, roomsApi } from '@kairan/contract';
import { insertCircular } from '../../../server/src/features/circulars/lifecycle';
import {
  buildRoomParams,
  callEndpoint,
  defineRequest,
  insertColleague,
  insertMessage,
  type Scenario,
} from '../scenario';

/** Returns the id of an active member other than the scenario's user, adding one if needed. */
async function ensureOtherMember(scenario: Scenario): Promise<string> {
  const member = await scenario.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('userId')
    .where('roomId', '=', scenario.roomId)
    .where('userId', '!=', scenario.user.id)
    .where('status', '=', 'active')
    .limit(1)
    .executeTakeFirst();
  if (member) return member.userId;
  const userId = await insertColleague(scenario);
  await callEndpoint(scenario, roomsApi.addMembers, {
    ...buildRoomParams(scenario),
    body: { userIds: [userId] },
  });
  return userId;
}

/** The scenario's user is a recipient of the circular, and sees its board as the room's owner. */
async function buildCircularParams(scenario: Scenario) {
  const sender = { ...scenario.user, id: await ensureOtherMember(scenario) };
  const message = await insertMessage({ ...scenario, user: sender });
  await insertCircular(scenario.db, message, {
    dueAt: null,
    choices: ['出席', '欠席'],
    urgentChoice: null,
  });
  return { params: { id: message.id } };
}

export const CIRCULAR_REQUESTS = [
  defineRequest(circularsApi.listPending, async (scenario) => {
    await buildCircularParams(scenario);
    return {};
  }),
  defineRequest(circularsApi.getStatus, buildCircularParams),
  defineRequest(circularsApi.confirm, async (scenario) => ({
    ...(await buildCircularParams(scenario)),
    body: { choice: 0 },
  })),
  defineRequest(circularsApi.getBoard, buildCircularParams),
  defineRequest(circularsApi.exportBoard, async (scenario) => ({
    ...(await buildCircularParams(scenario)),
    query: {},
  })),
  defineRequest(circularsApi.sendReminder, buildCircularParams),
];
