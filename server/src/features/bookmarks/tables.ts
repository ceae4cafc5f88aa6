import type { Bookmark } from '@kairan/contract';

export interface BookmarkTables {
  bookmarks: Omit<Bookmark, 'message'>;
}
