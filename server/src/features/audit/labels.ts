/** The localised text of audit entries, shared by the screen and the CSV export. */

import {
  type AuditAction,
  type AuditDetails,
  type AuditValue,
  type Language,
} from '@kairan/contract';
import { createTranslator } from '../../i18n/translate';

/** Caches each translated label, because an export requests the same few for every row. */
function createLabelTranslator<Key extends string>(labels: Record<Language, Record<Key, string>>) {
  const translate = createTranslator(labels);
  const cache: Record<Language, Partial<Record<Key, string>>> = { en: {}, ja: {} };
  return (language: Language, key: Key): string =>
    (cache[language][key] ??= translate(language, key));
}

export const translateAction = createLabelTranslator<AuditAction>({
  en: {
    password_sign_in: 'Signed in with a password',
    sso_sign_in: 'Signed in with single sign-on',
    sign_in_failed: 'Sign-in failed',
    password_set: 'Password set',
    password_changed: 'Password changed',
    device_signed_out: 'Device signed out',
    municipality_created: 'Municipality created',
    policies_changed: 'Policies changed',
    sso_configured: 'Single sign-on configured',
    sso_removed: 'Single sign-on removed',
    sso_identity_unlinked: 'Single sign-on identity unlinked',
    user_invited: 'User invited',
    invitation_resent: 'Invitation resent',
    user_updated: 'User changed',
    user_suspended: 'User suspended',
    user_restored: 'User restored',
    user_removed: 'User removed',
    user_signed_out: 'Signed out on all devices',
    roster_imported: 'Roster imported',
    audit_log_exported: 'Audit log exported',
    transcript_exported: 'Transcript exported',
    circular_deleted: 'Circular deleted',
  },
  ja: {
    password_sign_in: 'パスワードでログイン',
    sso_sign_in: 'シングルサインオンでログイン',
    sign_in_failed: 'ログインに失敗',
    password_set: 'パスワードを設定',
    password_changed: 'パスワードを変更',
    device_signed_out: '端末からログアウト',
    municipality_created: '自治体を作成',
    policies_changed: 'ポリシーを変更',
    sso_configured: 'シングルサインオンを設定',
    sso_removed: 'シングルサインオンを解除',
    sso_identity_unlinked: 'シングルサインオンの連携を解除',
    user_invited: 'ユーザーを招待',
    invitation_resent: '招待を再送',
    user_updated: 'ユーザー情報を変更',
    user_suspended: 'ユーザーの利用を停止',
    user_restored: 'ユーザーの利用を再開',
    user_removed: 'ユーザーを削除',
    user_signed_out: 'すべての端末からログアウト',
    roster_imported: '名簿を取り込み',
    audit_log_exported: '監査ログを出力',
    transcript_exported: 'メッセージ履歴を出力',
    circular_deleted: '回覧を削除',
  },
});

const translateKey = createLabelTranslator<string>({
  en: {
    displayName: 'Name',
    department: 'Department',
    role: 'Role',
    allowCrossContact: 'Contact with other municipalities',
    allowedFileTypes: 'Allowed file types',
    maxFileSizeMB: 'Maximum file size (MB)',
    invitedCount: 'Invited',
    updatedCount: 'Updated',
    reason: 'Reason',
    issuer: 'Identity provider',
    ipAddress: 'IP address',
    roomName: 'Room',
    period: 'Period',
    messageId: 'Message ID',
    recipientCount: 'Recipients',
    confirmedCount: 'Answers',
  },
  ja: {
    displayName: '氏名',
    department: '部署',
    role: '権限',
    allowCrossContact: '他の自治体との連絡',
    allowedFileTypes: '許可するファイルの種類',
    maxFileSizeMB: 'ファイルサイズの上限（MB）',
    invitedCount: '招待',
    updatedCount: '更新',
    reason: '理由',
    issuer: '認証サービス',
    ipAddress: 'IPアドレス',
    roomName: 'ルーム',
    period: '期間',
    messageId: 'メッセージID',
    recipientCount: '宛先の人数',
    confirmedCount: '回答数',
  },
});

/** The detail keys whose values are identifiers to translate, not free text. */
const ENUM_KEYS = ['role', 'allowCrossContact', 'allowedFileTypes', 'reason'];

const translateValue = createLabelTranslator<string>({
  en: {
    empty: '(none)',
    true: 'On',
    false: 'Off',
    member: 'Member',
    admin: 'Administrator',
    image: 'Images',
    pdf: 'PDF',
    office: 'Office documents',
    text: 'Text',
    archive: 'Archives',
    video: 'Video',
    wrong_password: 'Wrong password',
    suspended: 'Account suspended',
    not_set_up: 'Account not set up',
    sso_expired: 'Single sign-on timed out',
    sso_denied: 'Denied by the identity provider',
    sso_email_unverified: 'Email address not verified',
    sso_identity_mismatch: 'Linked to another identity',
    sso_failed: 'Single sign-on error',
  },
  ja: {
    empty: '（なし）',
    true: 'オン',
    false: 'オフ',
    member: '一般',
    admin: '管理者',
    image: '画像',
    pdf: 'PDF',
    office: 'Office文書',
    text: 'テキスト',
    archive: '圧縮ファイル',
    video: '動画',
    wrong_password: 'パスワードの誤り',
    suspended: '利用停止中',
    not_set_up: 'アカウント未設定',
    sso_expired: 'シングルサインオンの時間切れ',
    sso_denied: '認証サービスによる拒否',
    sso_email_unverified: 'メールアドレスが未確認',
    sso_identity_mismatch: '別のIDと連携済み',
    sso_failed: 'シングルサインオンのエラー',
  },
});

const SEPARATORS: Record<Language, { label: string; list: string }> = {
  en: { label: ': ', list: ', ' },
  ja: { label: '：', list: '、' },
};

function formatValue(language: Language, key: string, value: AuditValue): string {
  const parts = [value].flat().map(String);
  const labels = ENUM_KEYS.includes(key)
    ? parts.map((part) => translateValue(language, part))
    : parts;
  return labels.join(SEPARATORS[language].list) || translateValue(language, 'empty');
}

/** Returns one line for each key of `details`, such as `Role: Member → Administrator`. */
export function formatDetails(language: Language, details: AuditDetails): string[] {
  return Object.entries(details).map(([key, detail]) => {
    const isChange = typeof detail === 'object' && !Array.isArray(detail);
    const values = isChange ? [detail.from, detail.to] : [detail];
    const text = values.map((value) => formatValue(language, key, value)).join(' → ');
    return translateKey(language, key) + SEPARATORS[language].label + text;
  });
}
