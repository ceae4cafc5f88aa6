import { reason } from './reason';

export const circularReasons = {
  choice_count_invalid: reason(
    400,
    'Give two to six answers.',
    '選択肢は2〜6個で設定してください。',
  ),
  choice_empty: reason(400, 'Write the answer.', '選択肢を入力してください。'),
  choice_duplicated: reason(400, 'Each answer must be different.', '同じ選択肢がすでにあります。'),
  choice_invalid: reason(
    400,
    'This is not one of the circular’s answers.',
    'この回覧の選択肢にない回答です。',
  ),
  deadline_out_of_range: reason(
    400,
    'Set a deadline within one year.',
    '期限は1年以内で設定してください。',
  ),
  circular_not_editable: reason(
    403,
    'A circular cannot be edited once it is sent.',
    '送信済みの回覧は編集できません。',
  ),
  recipients_only: reason(
    403,
    'This circular was not addressed to you.',
    'この回覧の宛先に含まれていません。',
  ),
  sender_or_owner_only: reason(
    403,
    'Only the circular’s sender and the room’s owner can do this.',
    'この操作は回覧の送信者とルームのオーナーのみ行えます。',
  ),
  circular_not_found: reason(
    404,
    'This message is not a circular.',
    'このメッセージは回覧ではありません。',
  ),
  reminder_too_soon: reason(
    429,
    'A reminder can be sent once in ten minutes.',
    '再通知できるのは10分に1回までです。',
  ),
};
