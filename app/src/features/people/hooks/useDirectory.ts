import { queryKeys } from '../../../core/query/keys';
import { usePagedList } from '../../../core/query/usePagedList';
import { useAccount } from '../../../core/session';
import { searchDirectory } from '../../../services/people';

export function useDirectory(search: string) {
  const { http, myId, people } = useAccount();
  return usePagedList([...queryKeys.peopleLists, 'directory', search], async (cursor) => {
    const { items, next } = await searchDirectory(http, search, cursor);
    people.remember(items);
    return { items: items.filter(({ id }) => id !== myId), next };
  });
}
