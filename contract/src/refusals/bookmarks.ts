import { reason } from './reason';

export const bookmarkReasons = {
  bookmark_not_found: reason(
    404,
    'This message is not in Read later.',
    'このメッセージは「あとで読む」にありません。',
  ),
};
