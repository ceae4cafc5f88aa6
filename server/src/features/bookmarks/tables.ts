export interface BookmarkTables {}
