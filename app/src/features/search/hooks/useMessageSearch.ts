import { SEARCH_PAGE_SIZES, type MessageSearchResult } from '@kairan/contract';
import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';
import { searchMessages } from '../../../services/search';
import { useSearchResults } from './useSearchResults';

export function useMessageSearch(query: string, roomId: string | undefined) {
  const { http, people } = useAccount();

  /** A response may be short or empty and still have a cursor, so requests repeat to fill a page. */
  async function fetchFullPage(initialCursor: string | undefined) {
    const items: MessageSearchResult[] = [];
    let cursor = initialCursor;
    do {
      const response = await searchMessages(http, { q: query, roomId, cursor });
      people.remember(response.people);
      items.push(...response.items);
      cursor = response.next ?? undefined;
    } while (cursor && items.length < SEARCH_PAGE_SIZES.messages);
    return { items, next: cursor ?? null };
  }

  return useSearchResults([...queryKeys.excerpts, 'search', query, roomId], fetchFullPage);
}
