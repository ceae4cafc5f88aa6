import { reason } from './reason';

export const generalReasons = {
  invalid_request: reason(
    400,
    'The request is not valid. {{problem}}',
    'リクエストの内容が正しくありません。{{problem}}',
  ),
  text_too_long: reason(400, 'The text is too long.', '文字数が上限を超えています。'),
  unstorable_text: reason(
    400,
    'The text contains a character that cannot be saved.',
    '保存できない文字が含まれています。',
  ),
  name_required: reason(400, 'Enter a name.', '名前を入力してください。'),
  not_found: reason(404, 'There is nothing at this address.', '指定されたページは存在しません。'),
  request_too_large: reason(413, 'The request is too large.', '送信するデータが大きすぎます。'),
  too_many_requests: reason(
    429,
    'Too many requests. Wait a moment and try again.',
    '操作が集中しています。しばらく待ってからもう一度お試しください。',
  ),
  server_error: reason(
    500,
    'Something went wrong on the server. Try again.',
    'サーバーでエラーが発生しました。もう一度お試しください。',
  ),
  unreachable: reason(
    503,
    'Cannot reach the server. Check your connection and try again.',
    'サーバーに接続できません。通信状況を確認して、もう一度お試しください。',
  ),
};
