import { createTranslator } from '../../i18n/translate';
import type { RosterColumn } from './header';

export const translateHeading = createTranslator<RosterColumn>({
  en: { email: 'Email', displayName: 'Name', department: 'Department', role: 'Role' },
  ja: { email: 'メールアドレス', displayName: '氏名', department: '部署', role: '権限' },
});

export const translateProblem = createTranslator({
  en: {
    extra_cells:
      'The row has more cells than there are headings. Put text that contains a comma in quotation marks.',
    missing_email: 'The email address is missing.',
    invalid_email: 'The email address is not valid.',
    invalid_name: 'The name must be at most {{limit}} characters, with no control characters.',
    invalid_department:
      'The department must be at most {{limit}} characters, with no control characters.',
    replacement_character:
      'A character in “{{value}}” was lost when the file was saved. Type it again and save as XLSX or CSV UTF-8.',
    control_character:
      'The name or department contains an invisible control character. Type it again.',
    unknown_role: '“{{value}}” is not a role. Use Member or Admin, or leave the cell blank.',
    duplicate_email: 'The same email address is in row {{otherRow}}.',
    email_taken: 'This email address has an account in another municipality.',
    last_admin: 'This would leave no active administrator.',
  },
  ja: {
    extra_cells: '見出しより多くのセルがあります。カンマを含む文字は引用符で囲んでください。',
    missing_email: 'メールアドレスがありません。',
    invalid_email: 'メールアドレスの形式が正しくありません。',
    invalid_name: '氏名は、制御文字を含まない{{limit}}文字以内にしてください。',
    invalid_department: '部署は、制御文字を含まない{{limit}}文字以内にしてください。',
    replacement_character:
      '「{{value}}」は保存時に文字化けしています。入力し直して、XLSXまたはCSV UTF-8で保存してください。',
    unknown_role:
      '「{{value}}」という権限はありません。「一般」か「管理者」にするか、空欄にしてください。',
    control_character:
      '氏名または部署に、表示されない制御文字が含まれています。入力し直してください。',
    duplicate_email: '{{otherRow}}行目と同じメールアドレスです。',
    email_taken: 'このメールアドレスは他の自治体で登録されています。',
    last_admin: '利用中の管理者がいなくなるため、変更できません。',
  },
});

export interface RowProblem {
  code: Parameters<typeof translateProblem>[1];
  /** The interpolation values of the message. */
  values?: Record<string, string | number>;
}
