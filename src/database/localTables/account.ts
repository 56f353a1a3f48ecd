/** The nurse whose data the local database holds. */
export interface DatabaseOwner {
  nurseId: string;
  email: string;
}

export interface AccountTables {
  /** Empty until the first sign-in, then one row. */
  databaseOwner: DatabaseOwner;
}
