export interface PhotoTables {}
