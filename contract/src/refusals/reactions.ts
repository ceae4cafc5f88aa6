import { reason } from './reason';

export const reactionReasons = {
  invalid_emoji: reason(
    400,
    'A reaction must be a single emoji.',
    'リアクションには絵文字を1つ指定してください。',
  ),
  too_many_reactions: reason(
    409,
    'A message can have up to 20 different emoji. Choose one that is already there.',
    '1件のメッセージに付けられる絵文字は20種類までです。すでに付いている絵文字から選択してください。',
  ),
};
