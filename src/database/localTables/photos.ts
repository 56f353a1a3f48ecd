/**
 * captured: in a form that is not saved yet. pending: waits for its upload.
 * refused: the server does not accept the file. uploaded: the server has it.
 */
export type PhotoStatus = 'captured' | 'pending' | 'refused' | 'uploaded';

export interface PhotoTables {
  /** One row per file of PhotoStorage. */
  storedPhoto: {
    photoId: string;
    /** Null while the status is captured. */
    prescriptionId: string | null;
    status: PhotoStatus;
    storedAt: string;
  };
}
