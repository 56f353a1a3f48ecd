export interface ClaimTables {}
