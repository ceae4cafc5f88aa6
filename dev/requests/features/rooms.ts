import { roomsApi } from '@kairan/contract';
import {
  buildRoomParams,
  callEndpoint,
  createSession,
  defineRequest,
  insertColleague,
} from '../scenario';

const ROOM_SETTINGS = { name: '台風14号 対応', description: '避難所の開設と職員の配置' };

export const ROOM_REQUESTS = [
  defineRequest(roomsApi.list),
  defineRequest(roomsApi.one, buildRoomParams),
  defineRequest(roomsApi.create, async (scenario) => ({
    body: {
      kind: 'group' as const,
      ...ROOM_SETTINGS,
      memberIds: [await insertColleague(scenario)],
    },
  })),
  defineRequest(roomsApi.change, (scenario) => ({
    ...buildRoomParams(scenario),
    body: ROOM_SETTINGS,
  })),
  defineRequest(roomsApi.join, async (scenario) => {
    const colleague = await createSession(scenario, await insertColleague(scenario));
    const { id } = await callEndpoint(colleague, roomsApi.create, {
      body: { kind: 'group', ...ROOM_SETTINGS, visibility: 'open' },
    });
    return { params: { id } };
  }),
  defineRequest(roomsApi.mute, (scenario) => ({
    ...buildRoomParams(scenario),
    body: { muted: true },
  })),
  defineRequest(roomsApi.members, buildRoomParams),
  defineRequest(roomsApi.addMembers, async (scenario) => ({
    ...buildRoomParams(scenario),
    body: { userIds: [await insertColleague(scenario)] },
  })),
  defineRequest(roomsApi.removeMember, async (scenario) => {
    const userId = await insertColleague(scenario);
    await callEndpoint(scenario, roomsApi.addMembers, {
      ...buildRoomParams(scenario),
      body: { userIds: [userId] },
    });
    return { params: { id: scenario.roomId, userId } };
  }),
];
