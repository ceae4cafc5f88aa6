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
    'このアカウントは利用登録が完了していません。管理者にお問い合わせください。',
  ),
  suspended: reason(
    403,
    'Your account is suspended. Contact your administrator.',
    'このアカウントは利用停止中です。管理者にお問い合わせください。',
  ),
  wrong_current_password: reason(
    403,
    'The current password is not correct.',
    '現在のパスワードが正しくありません。',
  ),
  device_not_found: reason(
    404,
    'This device is already signed out.',
    'この端末はすでにログアウトしています。',
  ),
  sso_not_configured: reason(
    403,
    'Your municipality does not use single sign-on. Sign in with your password.',
    '所属する自治体ではシングルサインオンを利用していません。パスワードでログインしてください。',
  ),
  sso_expired: reason(
    400,
    'This sign-in has expired, was already used or was started on another device. Start again.',
    'このログイン手続きは、期限切れか使用済み、または別の端末で開始されたものです。最初からやり直してください。',
  ),
  sso_denied: reason(
    403,
    'Single sign-on was cancelled or not permitted.',
    'シングルサインオンがキャンセルされたか、許可されませんでした。',
  ),
  sso_email_unverified: reason(
    403,
    'The sign-on service did not confirm your email address. Contact your administrator.',
    '認証サービスでメールアドレスを確認できませんでした。管理者にお問い合わせください。',
  ),
  sso_identity_mismatch: reason(
    403,
    'This address is linked to a different sign-on account. Contact your administrator.',
    'このメールアドレスは、認証サービスの別のアカウントと連携されています。管理者にお問い合わせください。',
  ),
  sso_failed: reason(
    502,
    'Single sign-on is not working at the moment. Try again, or contact your administrator.',
    '現在シングルサインオンを利用できません。もう一度試すか、管理者にお問い合わせください。',
  ),
  admins_only: reason(403, 'Only administrators can do this.', 'この操作は管理者のみ行えます。'),
  too_many_sign_ins: reason(
    429,
    'Too many failed attempts. Try again in {{retryAfterSeconds}} seconds.',
    'ログインの失敗が続いたため、{{retryAfterSeconds}}秒後にもう一度お試しください。',
  ),
};
