import type { Prescription } from '../../api/schema';
import type { Claim } from '../../domain/claims/balances';
import { findRecord, listRecordsByIds } from '../readRecords';
import type { Reader } from '../schema';
import { getClaim } from './manualPayments';

export interface ClaimDetail {
  claim: Claim;
  /** The billed prescriptions that are on this phone, for their photos. */
  prescriptions: Prescription[];
  /** False when the patient is deleted or not pulled yet. */
  canOpenPatient: boolean;
}

export async function getClaimDetail(
  reader: Reader,
  invoiceId: string,
): Promise<ClaimDetail> {
  const claim = await getClaim(reader, invoiceId);
  const patient = await findRecord(reader, 'patient', claim.patientId);
  const prescriptionIds = claim.prescriptions.map(({ id }) => id);
  return {
    claim,
    prescriptions: await listRecordsByIds(
      reader,
      'prescription',
      prescriptionIds,
    ),
    canOpenPatient: patient?.deletedAt === null,
  };
}
