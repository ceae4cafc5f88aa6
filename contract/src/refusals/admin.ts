import { reason } from './reason';

export const adminReasons = {
  invalid_max_file_size: reason(
    400,
    'Enter a whole number from 1 to 300.',
    '1から300までの整数を入力してください。',
  ),
  user_not_found: reason(
    404,
    'This user does not exist or has been removed.',
    'このユーザーは存在しないか、削除されています。',
  ),
  admin_not_found: reason(
    404,
    'No invited or active administrator has this email address.',
    'このメールアドレスの管理者（招待中または利用中）は見つかりません。',
  ),
  email_taken: reason(
    409,
    'This email address already has an account.',
    'このメールアドレスはすでに登録されています。',
  ),
  last_admin: reason(
    409,
    'This is the last active administrator. Make someone else an administrator first.',
    '利用中の管理者がいなくなります。先に別の職員を管理者にしてください。',
  ),
  user_not_invited: reason(
    409,
    'This user has already signed in or is suspended, so no invitation can be sent.',
    'このユーザーは利用開始済みか利用停止中のため、招待を送信できません。',
  ),

  roster_unreadable: reason(
    400,
    'This file cannot be read. Save it as CSV or as an Excel workbook (.xlsx) without a password.',
    'このファイルは読み込めません。CSV、またはパスワードなしのExcelブック（.xlsx）で保存してください。',
  ),
  roster_header_missing: reason(
    400,
    'No “Email” or “メールアドレス” heading was found in the first {{limit, number}} rows. Use the template’s headings. If the heading is there, the file’s encoding was not recognised: save it as XLSX.',
    '先頭の{{limit, number}}行に「メールアドレス」の見出しが見つかりません。テンプレートと同じ見出しを使ってください。見出しがある場合は文字コードを判別できていないため、XLSXで保存し直してください。',
  ),
  roster_duplicate_column: reason(
    400,
    'The columns “{{firstHeading}}” and “{{secondHeading}}” mean the same. Delete or rename one of them.',
    '「{{firstHeading}}」と「{{secondHeading}}」は同じ項目の列です。どちらかを削除するか、見出しを変えてください。',
  ),
  roster_multiple_sheets: reason(
    400,
    'Several sheets hold a roster ({{sheetNames}}). Save the one to import as a file of its own.',
    '名簿のシートが複数あります（{{sheetNames}}）。取り込むシートだけを別のファイルに保存してください。',
  ),
  roster_invalid_quotes: reason(
    400,
    'Row {{row}} has a quotation mark (") that is not closed or is in the wrong place.',
    '{{row}}行目の引用符（"）が閉じられていないか、位置が正しくありません。',
  ),
  roster_empty: reason(
    400,
    'The file has no rows under its headings.',
    '見出しの下に職員の行がありません。',
  ),
  roster_too_large: reason(
    413,
    'A roster can have at most {{rowCount, number}} rows and {{fileSizeMB}} MB. Split it, or delete unused sheets, rows and columns.',
    '取り込める名簿は{{rowCount, number}}行・{{fileSizeMB}}MBまでです。ファイルを分けるか、不要なシート・行・列を削除してください。',
  ),
};
