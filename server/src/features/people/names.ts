import { searchWords, type Language, type Person } from '@kairan/contract';
import { createTranslator } from '../../i18n/translate';

const translate = createTranslator({
  en: { formerUser: 'Former user' },
  ja: { formerUser: '削除されたユーザー' },
});

export function getDisplayName(user: Pick<Person, 'displayName' | 'status'>, language: Language) {
  return user.status === 'removed' ? translate(language, 'formerUser') : user.displayName;
}

/** A user's name columns. They are written together so that the search key never goes stale. */
export function nameColumns(displayName: string, department: string) {
  // Without its spaces, 山田 太郎 is found as 山田太郎 too.
  const searchKey = [displayName, department].map((part) => searchWords(part).join('')).join(' ');
  return { displayName, department, searchKey };
}
