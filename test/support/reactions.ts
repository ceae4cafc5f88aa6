import { reactionsApi } from '@kairan/contract';

export const setReaction = (user, { id }, emoji: string, reacted = true) =>
  user.call(reactionsApi.setReaction, { params: { id }, body: { emoji, reacted } });
