import { reason } from './reason';

export const mentionReasons = {
  too_many_mentions: reason(
    400,
    'A message can have up to 50 mentions. Use @all to reach everyone.',
    '1件のメッセージでメンションできるのは50件までです。全員に知らせるには「@全員」を使ってください。',
  ),
  invalid_mention: reason(
    400,
    'A mention does not match the text. Delete it and choose the person again.',
    'メンションが本文と一致しません。削除してから、もう一度相手を選択してください。',
  ),
};
