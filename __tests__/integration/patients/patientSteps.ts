import {
  buildPatient,
  buildPrescription,
} from '../../../dev/factories/patients';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { createPrescription } from '../../../src/actions/prescriptions/createPrescription';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { listSlotVisits } from '../../../src/database/repositories/patientVisits';
import { openApp, showScreens } from '../harness/apps';
import { tapButton, tapTab } from '../harness/gestures';

/** A new nurse's phone with one patient, Odette Marchand. */
export async function arrangePatient(backend, overrides = {}) {
  const nurse = await signUpNurse(backend.url);
  const app = await openApp(nurse);
  const patient = buildPatient(overrides);
  await app.runtime.runAction(createPatient, patient);
  return { nurse, app, patient };
}

/** The same, with an injection at 09:00 from 8 to 17 January. */
export async function arrangePrescription(backend, overrides = {}) {
  const { nurse, app, patient } = await arrangePatient(backend);
  const prescription = buildPrescription(patient.id, overrides);
  await app.runtime.runAction(createPrescription, prescription);
  return { nurse, app, patient, prescription };
}

export function listVisits(app, patient) {
  return listSlotVisits(app.runtime.database.reader, patient.id, '2027-01-01');
}

export async function listVisitDays(app, patient) {
  const visits = await listVisits(app, patient);
  return visits.map(visit => Number(visit.plannedAt.slice(8, 10)));
}

/** Returns the id of the draft invoice. */
export async function validateFirstVisit(app, patient) {
  const [visit] = await listVisits(app, patient);
  return app.runtime.runAction(validateAsPlanned, visit.id);
}

export async function openPatients(app) {
  await showScreens(app);
  await tapTab('Patients');
}

export async function openPatientDetail(app) {
  await openPatients(app);
  await tapButton(/Odette Marchand/);
}

export async function openPrescriptionDetail(app) {
  await openPatientDetail(app);
  await tapButton(/Dr Vasseur/);
}
