export interface ResultTables {}
