import type {
  Invoice,
  Patient,
  Prescription,
  Profile,
  Teleconsultation,
  Visit,
  VitalSign,
} from '../../api/schema';
import { getRecord } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';
import { findProfile } from './profiles';

/** A patient's whole history. Each list starts with its latest entry. */
export interface PatientRecord {
  profile: Profile | null;
  patient: Patient;
  prescriptions: Prescription[];
  /** Planned visits are included only when they hold a note. */
  visits: Visit[];
  vitalSigns: VitalSign[];
  teleconsultations: (Teleconsultation & Pick<Visit, 'plannedAt'>)[];
  invoices: Pick<Invoice, 'careDate' | 'number' | 'status' | 'totalCents'>[];
}

export async function getPatientRecord(
  reader: Reader,
  patientId: string,
): Promise<PatientRecord> {
  const prescriptions = reader
    .selectFrom('prescription')
    .selectAll()
    .where('patientId', '=', patientId)
    .orderBy('issuedOn', 'desc');
  const visits = reader
    .selectFrom('visit')
    .selectAll()
    .where('patientId', '=', patientId)
    .where(builder =>
      builder('status', '!=', 'planned').or('note', 'is not', null),
    )
    .orderBy(({ fn }) => fn.coalesce('performedAt', 'plannedAt'), 'desc');
  const vitalSigns = reader
    .selectFrom('vitalSign')
    .selectAll()
    .where('patientId', '=', patientId)
    .orderBy('measuredAt', 'desc');
  const teleconsultations = reader
    .selectFrom('teleconsultation')
    .innerJoin('visit', 'visit.id', 'teleconsultation.visitId')
    .selectAll('teleconsultation')
    .select('visit.plannedAt')
    .where('teleconsultation.patientId', '=', patientId)
    .orderBy('visit.plannedAt', 'desc');
  const invoices = reader
    .selectFrom('invoice')
    .select(['careDate', 'number', 'status', 'totalCents'])
    .where('patientId', '=', patientId)
    .orderBy('careDate', 'desc');

  return {
    profile: await findProfile(reader),
    patient: await getRecord(reader, 'patient', patientId),
    prescriptions: decodeRows('prescription', await prescriptions.execute()),
    visits: decodeRows('visit', await visits.execute()),
    vitalSigns: decodeRows('vitalSign', await vitalSigns.execute()),
    teleconsultations: await teleconsultations.execute(),
    invoices: await invoices.execute(),
  };
}
