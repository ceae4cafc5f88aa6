import { useIsFetching, type QueryKey } from '@tanstack/react-query';
import type { List } from '@kairan/contract';
import { usePagedList } from '../../../core/query/usePagedList';

/** The previous query's results stay visible while the next loads, but its empty state does not. */
export function useSearchResults<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<List<Item>>,
) {
  const list = usePagedList(queryKey, fetchPage);
  const isFetching = useIsFetching({ queryKey }) > 0;
  return isFetching && list.data?.length === 0 ? { ...list, data: undefined } : list;
}
