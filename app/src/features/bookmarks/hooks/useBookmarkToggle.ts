import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Message } from '@kairan/contract';
import { BookmarkIcon, BookmarkXIcon } from '../../../components/ui';
import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';
import { fetchBookmarks } from '../../../services/bookmarks';
import { useBookmarkMutations } from './useBookmarkMutations';

/** The message menu's entry. Until the lookup resolves it offers to add, which is idempotent. */
export function useBookmarkToggle({ id: messageId }: Pick<Message, 'id'>) {
  const { t } = useTranslation();
  const { http } = useAccount();
  const { addBookmark, removeBookmark } = useBookmarkMutations();
  const { data: bookmark } = useQuery({
    queryKey: [...queryKeys.bookmarks, 'message', messageId],
    queryFn: () => fetchBookmarks(http, { messageId }),
    select: ({ items }) => items[0],
  });

  return bookmark
    ? { icon: BookmarkXIcon, label: t('bookmarks.remove'), run: () => removeBookmark(bookmark) }
    : { icon: BookmarkIcon, label: t('common.readLater'), run: () => addBookmark({ messageId }) };
}
