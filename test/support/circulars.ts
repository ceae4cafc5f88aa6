/** The circular endpoints, called as `user`. */

import { circularsApi } from '@kairan/contract';

export const SAFETY_CHECK = {
  choices: ['Safe and can come in', 'Safe but cannot come in', 'Need help'],
  urgentChoice: 2,
};

export const CIRCULAR_TEXT = 'The river has flooded. Are you safe?';

export const sendCircular = (user, room, circular: object = SAFETY_CHECK) =>
  user.send(room.id, CIRCULAR_TEXT, { circular });

export const answerCircular = (user, { id }, choice?, ageMs?) =>
  user.call(circularsApi.confirm, { params: { id }, body: { choice, ageMs } });

export const getCircularStatus = (user, { id }) =>
  user.call(circularsApi.getStatus, { params: { id } });

export const getBoard = (user, { id }) => user.call(circularsApi.getBoard, { params: { id } });

export const sendReminder = (user, { id }) =>
  user.call(circularsApi.sendReminder, { params: { id } });

export async function getPendingIds(user) {
  const { items } = await user.call(circularsApi.listPending, {});
  return items.map(({ id }) => id);
}
