export interface WikiTables {}
