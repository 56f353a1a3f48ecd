export interface VisitTables {
  /** Visit plans to compute again once the other phones' prescriptions have been pulled. */
  pendingPlan: { patientId: string; fromDate: string };
  /** Quick bills that were neither saved nor discarded. */
  unfinishedQuickBill: {
    id: string;
    /** Null unless a stored patient is chosen. */
    patientId: string | null;
    /** A QuickBillInput, as JSON. */
    input: string;
  };
}
