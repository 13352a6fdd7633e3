export interface FamilyTables {}
