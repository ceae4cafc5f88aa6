import { reason } from './reason';

export const conversationReasons = {
  message_empty: reason(
    400,
    'Write a message or attach a file.',
    'メッセージを入力するか、ファイルを添付してください。',
  ),
  message_too_long: reason(
    400,
    'A message can have at most 4,000 characters.',
    'メッセージは4,000文字以内で入力してください。',
  ),
  direct_chat_with_self: reason(
    400,
    'Choose someone other than yourself.',
    '自分以外の職員を選択してください。',
  ),
  owner_only: reason(
    403,
    'Only the room’s owner can do this.',
    'この操作はルームのオーナーのみ行えます。',
  ),
  host_municipality_only: reason(
    403,
    'Only an owner from the municipality that created this room can open it or add outsiders.',
    'ルームの公開や他の自治体の職員の追加は、ルームを作成した自治体のオーナーのみ行えます。',
  ),
  direct_chat_fixed: reason(
    403,
    'A direct chat cannot be joined, left or changed.',
    '個別チャットでは、参加・退出・設定の変更はできません。',
  ),
  contact_not_allowed: reason(
    403,
    'Contact between these municipalities is turned off.',
    'これらの自治体の間では、連絡が許可されていません。',
  ),
  room_read_only: reason(
    403,
    'This room is read-only because contact with other municipalities is turned off, or because the other person has been removed.',
    '他の自治体との連絡が無効になっているか、相手のアカウントが削除されたため、このルームは閲覧のみ可能です。',
  ),
  sender_only: reason(
    403,
    'You can change only your own messages.',
    '変更できるのは自分のメッセージのみです。',
  ),
  edit_window_closed: reason(
    403,
    'Messages can be edited for 24 hours after sending.',
    'メッセージを編集できるのは、送信から24時間以内です。',
  ),
  person_not_found: reason(
    404,
    'This person is not in your directory.',
    '該当する職員が見つかりません。',
  ),
  room_not_found: reason(
    404,
    'This room does not exist, or you are not a member.',
    'このルームは存在しないか、参加していません。',
  ),
  member_not_found: reason(
    404,
    'This person is not an active member of the room.',
    'この職員はルームに参加していないか、利用停止中です。',
  ),
  message_not_found: reason(
    404,
    'This message cannot be found.',
    'このメッセージは見つかりません。',
  ),
  quote_not_found: reason(
    404,
    'The quoted message is not in this room.',
    '引用元のメッセージがこのルームに見つかりません。',
  ),
  client_id_reused: reason(
    409,
    'This clientId was already used in another room.',
    'このclientIdは別のルームで使用済みです。',
  ),
  message_deleted: reason(
    409,
    'This message has been deleted.',
    'このメッセージは削除されています。',
  ),
  room_full: reason(
    409,
    'A room can have at most {{limit, number}} members.',
    '1つのルームに参加できるのは{{limit, number}}人までです。',
  ),
  too_many_rooms: reason(
    409,
    'A person can be in at most {{limit, number}} rooms.',
    '1人が参加できるルームは{{limit, number}}件までです。',
  ),
};
