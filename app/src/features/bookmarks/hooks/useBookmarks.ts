import { queryKeys } from '../../../core/query/keys';
import { usePagedList } from '../../../core/query/usePagedList';
import { useAccount } from '../../../core/session';
import { fetchBookmarks } from '../../../services/bookmarks';
import { usePendingRemovalIds } from './useBookmarkMutations';

/** Removal is optimistic: the bookmark is hidden at once and reappears if the request fails. */
export function useBookmarks() {
  const { http, people } = useAccount();
  const pendingRemovalIds = usePendingRemovalIds();
  const list = usePagedList([...queryKeys.bookmarks, 'list'], async (cursor) => {
    const page = await fetchBookmarks(http, { cursor });
    people.remember(page.people);
    return page;
  });
  return { ...list, data: list.data?.filter(({ id }) => !pendingRemovalIds.includes(id)) };
}
