export interface WaitlistTables {}
