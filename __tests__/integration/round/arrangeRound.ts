import { screen, waitFor } from '@testing-library/react-native';
import {
  buildPatient,
  buildPrescribedAct,
  buildPrescription,
} from '../../../dev/factories/patients';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { createPrescription } from '../../../src/actions/prescriptions/createPrescription';
import { listRound } from '../../../src/database/repositories/round';
import { openApp, restartApp } from '../harness/apps';

export const TODAY = '2027-01-08';

export async function openNewPractice(backend, options = {}) {
  const nurse = await signUpNurse(backend.url);
  return { nurse, app: await openApp(nurse, options) };
}

/** Adds Odette Marchand with a daily SC injection at 09:00, unless told otherwise. */
export async function addPatientInCare(
  { runtime },
  {
    times = ['09:00'],
    actCodes = ['sc_injection'],
    prescription = {},
    ...patientFields
  } = {},
) {
  const patient = buildPatient(patientFields);
  const acts = actCodes.map(actCode => buildPrescribedAct({ actCode, times }));
  await runtime.runAction(createPatient, patient);
  await runtime.runAction(
    createPrescription,
    buildPrescription(patient.id, { acts, ...prescription }),
  );
  return patient;
}

export async function listVisits({ runtime }, date = TODAY) {
  const entries = await listRound(runtime.database.reader, date);
  return entries.map(entry => entry.visit);
}

/** Kills the app and starts it again without screens, so that its database can be read. */
export async function killScreens(app) {
  screen.unmount();
  await restartApp(app);
}

export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function waitForSubmissions(backend, nurse, submissionCount) {
  await waitFor(() =>
    expect(backend.gateway.listSubmissions(nurse.id).length).toBe(
      submissionCount,
    ),
  );
  return backend.gateway.listSubmissions(nurse.id);
}
