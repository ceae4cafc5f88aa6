import { reason } from './reason';

export const wikiReasons = {
  wiki_too_long: reason(
    400,
    'A wiki can have at most 20,000 characters.',
    'Wikiは20,000文字以内で入力してください。',
  ),
  wiki_version_not_found: reason(
    404,
    'This version of the wiki does not exist.',
    'この版のWikiは存在しません。',
  ),
  wiki_checkbox_not_found: reason(
    404,
    'There is no checkbox on this line of the wiki.',
    'Wikiのこの行にチェックボックスはありません。',
  ),
  wiki_conflict: reason(
    409,
    'Someone else has changed the wiki. Check the latest version first.',
    '他のメンバーがWikiを更新しました。最新の内容を確認してください。',
  ),
  wiki_checkbox_changed: reason(
    409,
    'Someone has just edited this item. Check the latest wiki and try again.',
    'この項目は他のメンバーが編集しました。最新の内容を確認して、もう一度お試しください。',
  ),
};
