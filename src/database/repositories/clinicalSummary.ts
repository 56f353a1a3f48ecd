import type { Patient, Treatment, VitalSign } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';
import { listCurrentTreatments } from '../../domain/visits/listDueTreatments';
import { getRecord } from '../readRecords';
import type { Reader } from '../schema';
import { listPrescriptions } from './prescriptions';
import { listRecentVitalSigns } from './vitalSigns';

const READINGS_PER_TYPE = 3;

export interface ClinicalSummary {
  patient: Patient;
  vitalSigns: VitalSign[];
  treatments: Treatment[];
}

/** Returns what a doctor needs about a patient: her latest vitals, and the treatments in progress on date. */
export async function getClinicalSummary(
  reader: Reader,
  patientId: string,
  date: LocalDate,
): Promise<ClinicalSummary> {
  const prescriptions = await listPrescriptions(reader, patientId);
  return {
    patient: await getRecord(reader, 'patient', patientId),
    vitalSigns: await listRecentVitalSigns(
      reader,
      patientId,
      READINGS_PER_TYPE,
    ),
    treatments: prescriptions.flatMap(prescription =>
      listCurrentTreatments(prescription, date),
    ),
  };
}
