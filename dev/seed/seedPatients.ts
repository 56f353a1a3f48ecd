import { createPatient } from '../../src/actions/patients/createPatient';
import { createPrescription } from '../../src/actions/prescriptions/createPrescription';
import type { Patient } from '../../src/api/schema';
import { countDaysBetween } from '../../src/domain/dates';
import type { LocalDate } from '../../src/domain/dates';
import { deriveId } from '../../src/domain/identifiers/recordIds';
import type { Runtime } from '../../src/runtime/Runtime';
import { storeCapturedPhoto } from '../../src/sync/photoFiles';
import samplePhoto from '../fakes/samplePhoto.json';
import {
  buildSamplePatient,
  buildSamplePrescription,
} from './samplePatients/buildSampleRecords';
import { FORMER_PATIENTS } from './samplePatients/former';
import { LONG_TERM_PATIENTS } from './samplePatients/longTerm';
import type { SamplePatient } from './samplePatients/SamplePatient';
import { SHORT_TERM_PATIENTS } from './samplePatients/shortTerm';

/** A day on which AMI was 3.15 €. Its one visit stays unvalidated, and is billed 9.45 + 1.58 = 11.03 €. */
export const EARLIER_TARIFF_VISIT_DATE = '2026-10-05';

function describeEarlierTariffPatient(today: LocalDate): SamplePatient {
  return {
    firstName: 'Colette',
    lastName: 'Vernay',
    sex: 'female',
    age: 73,
    street: '18 rue des Remparts',
    town: 'Villefranche-sur-Saône',
    fields: { usualTravel: null },
    prescriptions: [
      {
        prescriber: 'vasseur',
        startedDaysAgo: countDaysBetween(EARLIER_TARIFF_VISIT_DATE, today),
        durationDays: 1,
        acts: [
          { actCode: 'stoma_dressing', times: ['10:00'] },
          { actCode: 'sc_injection', times: ['10:00'] },
        ],
      },
    ],
  };
}

/** Records an invented practice whose care began up to ten days before today. Every visit is left planned. */
export async function seedPatients(
  runtime: Runtime,
  today: LocalDate,
): Promise<Patient[]> {
  const samples = [
    ...LONG_TERM_PATIENTS,
    ...SHORT_TERM_PATIENTS,
    ...FORMER_PATIENTS,
    describeEarlierTariffPatient(today),
  ];
  const sharedStreets = samples
    .filter(sample => sample.isHousemate)
    .map(sample => sample.street);
  const patients: Patient[] = [];

  for (const [index, sample] of samples.entries()) {
    const householdId = sharedStreets.includes(sample.street)
      ? deriveId('household', sample.street)
      : null;
    const patient = {
      ...buildSamplePatient(sample, index, today),
      householdId,
    };
    await runtime.runAction(createPatient, patient);
    patients.push(patient);
    for (const { photoCount = 1, ...prescription } of sample.prescriptions) {
      const photoIds = await Promise.all(
        Array.from({ length: photoCount }, () =>
          storeCapturedPhoto(runtime, samplePhoto.dataUri),
        ),
      );
      await runtime.runAction(createPrescription, {
        ...buildSamplePrescription(patient.id, prescription, today),
        photoIds,
      });
    }
  }
  return patients;
}
