export interface TariffTables {
  /** The server's tariff versions. */
  tariffTable: {
    publicationIndex: number;
    version: string;
    territory: string;
    validFrom: string;
    /** The ETag of the list that held this version. */
    listEtag: string;
    /** A TariffTable, as JSON. */
    content: string;
  };
}
