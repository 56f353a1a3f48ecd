export interface TariffTables {}
