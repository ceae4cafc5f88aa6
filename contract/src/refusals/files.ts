import { reason } from './reason';

export const fileReasons = {
  attachment_not_found: reason(
    404,
    'This file is no longer available.',
    'このファイルは見つかりません。',
  ),
  storage_full: reason(
    413,
    'Storage full. Delete files to free space.',
    '保存容量が不足しています。不要なファイルを削除してください。',
  ),
  file_too_large: reason(
    413,
    'This file is larger than the size limit of {{maxFileSizeMB}} MB.',
    'ファイルのサイズが上限（{{maxFileSizeMB}}MB）を超えています。',
  ),
  file_empty: reason(400, 'This file is empty.', '空のファイルは添付できません。'),
  file_name_too_long: reason(
    400,
    'The file name is too long. Shorten it and try again.',
    'ファイル名が長すぎます。短くしてからもう一度お試しください。',
  ),
  file_type_not_allowed: reason(
    415,
    'Your administrator does not allow this file type ({{extension}}).',
    'この種類のファイル（{{extension}}）は、管理者が許可していません。',
  ),
  file_type_unsupported: reason(
    415,
    'This file type is not allowed in Kairan.',
    'この種類のファイルは添付できません。',
  ),
  file_content_mismatch: reason(
    415,
    'The content of this file does not match its file type ({{extension}}). Save it again in the right format.',
    'ファイルの内容が拡張子（{{extension}}）と一致しません。正しい形式で保存し直してください。',
  ),
  image_unreadable: reason(
    415,
    'This image cannot be read. It may be damaged.',
    'この画像を読み込めません。ファイルが壊れている可能性があります。',
  ),
  image_too_large: reason(
    413,
    'This image is larger than {{megapixels}} megapixels. Reduce it and try again.',
    '画像の画素数が上限（{{megapixels}}メガピクセル）を超えています。縮小してからもう一度お試しください。',
  ),
  upload_offset_mismatch: reason(
    409,
    'The upload must continue from byte {{receivedBytes}}.',
    'アップロードは{{receivedBytes}}バイトの位置から再開してください。',
  ),
  upload_client_id_reused: reason(
    422,
    'This upload was started with a different file. Attach the file again.',
    'アップロードの開始時とファイルが異なります。もう一度添付してください。',
  ),
  too_many_unsent_uploads: reason(
    403,
    'You have too many unsent files. Send them, or delete them in My files.',
    '未送信のファイルが多すぎます。送信するか、マイファイルから削除してください。',
  ),
  uploader_only: reason(
    403,
    'Only the person who uploaded this file can delete it.',
    'ファイルを削除できるのは、アップロードした本人だけです。',
  ),
  range_not_satisfiable: reason(
    416,
    'The requested range is outside the file.',
    '指定された範囲がファイルの範囲外です。',
  ),
  server_disk_full: reason(
    507,
    'The server has run out of disk space. Tell your administrator.',
    'サーバーのディスクに空きがありません。管理者にお問い合わせください。',
  ),
};
