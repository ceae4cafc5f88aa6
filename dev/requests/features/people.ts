import { randomUUID } from 'node:crypto';
import { peopleApi, pushApi } from '@kairan/contract';
import { defineRequest } from '../scenario';

export const PEOPLE_REQUESTS = [
  defineRequest(peopleApi.me),
  defineRequest(peopleApi.changeProfile, () => ({
    body: { displayName: '田中 花', department: '税務課' },
  })),
  defineRequest(peopleApi.directory),
  defineRequest(peopleApi.lookUp, ({ user }) => ({ query: { ids: user.id } })),
  defineRequest(pushApi.registerDevice, () => ({
    body: { token: randomUUID(), platform: 'android' as const },
  })),
];
