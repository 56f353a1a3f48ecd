export interface PhotoTables {
  /** Photos of this phone that the server has not stored yet. */
  photoUpload: {
    photoId: string;
    prescriptionId: string;
    /** The HTTP status with which the server refused the file. Null while the upload is retried. */
    refusalStatus: number | null;
  };
  /** Visit plans to compute again once the other phones' prescriptions have been pulled. */
  pendingPlan: { patientId: string; fromDate: string };
}
