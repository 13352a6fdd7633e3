export interface WallTables {}
