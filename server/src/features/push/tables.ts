export interface PushTables {}
