import { reason } from './reason';

export const authReasons = {
  invalid_email: reason(
    400,
    'Enter a valid email address.',
    '正しいメールアドレスを入力してください。',
  ),
  password_required: reason(400, 'Enter your password.', 'パスワードを入力してください。'),
  password_length: reason(
    400,
    'Use a password of 12 to 128 characters.',
    'パスワードは12文字以上128文字以内で入力してください。',
  ),
  invalid_code: reason(
    400,
    'This link or code is wrong, has expired or was already used. Ask for a new one.',
    'このリンク（コード）は正しくないか、期限切れまたは使用済みです。再発行を依頼してください。',
  ),
  signed_out: reason(
    401,
    'Your session has ended. Sign in again.',
    'ログインの有効期限が切れました。もう一度ログインしてください。',
  ),
  session_revoked: reason(
    401,
    'You were signed out on this device.',
    'この端末からログアウトされました。',
  ),
  wrong_password: reason(401, 'The password is not correct.', 'パスワードが正しくありません。'),
  not_set_up: reason(
    403,
    'Your account has not been set up by an administrator.',
    'このアカウントは管理者によって設定されていません。',
  ),
  suspended: reason(
    403,
    'Your account is suspended. Contact your administrator.',
    'このアカウントは利用停止中です。管理者にお問い合わせください。',
  ),
  admins_only: reason(403, 'Only administrators can do this.', 'この操作は管理者のみ行えます。'),
  too_many_sign_ins: reason(
    429,
    'Too many failed attempts. Try again in {{retryAfterSeconds}} seconds.',
    'ログインの失敗が続いたため、{{retryAfterSeconds}}秒後にもう一度お試しください。',
  ),
};
