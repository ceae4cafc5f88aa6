import { reason } from './reason';

export const adminReasons = {
  email_taken: reason(
    409,
    'This email address already has an account.',
    'このメールアドレスはすでに登録されています。',
  ),
};
