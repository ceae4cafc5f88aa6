/** The message and read marker endpoints, called as `user`. */

import { messagesApi, receiptsApi } from '@kairan/contract';

export const getMessagePage = (user, { id }, query = {}) =>
  user.call(messagesApi.page, { params: { id }, query });

export const editMessage = (user, { id }, body) =>
  user.call(messagesApi.edit, { params: { id }, body });

export const deleteMessage = (user, { id }) => user.call(messagesApi.remove, { params: { id } });

export const markRead = (user, { id }, seq: number) =>
  user.call(receiptsApi.markRead, { params: { id }, body: { seq } });
