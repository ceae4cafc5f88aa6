import { reason } from './reason';

export const fileReasons = {
  attachment_not_found: reason(
    404,
    'This file is no longer available.',
    'このファイルは見つかりません。',
  ),
};
