import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildPatient,
  buildPrescribedAct,
  buildPrescription,
} from '../../../dev/factories/patients';
import type { HeadlessApp } from '../../../dev/node/startHeadlessApp';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { createPrescription } from '../../../src/actions/prescriptions/createPrescription';
import type { Patient, Prescription } from '../../../src/api/schema';
import { toLocalDate } from '../../../src/domain/dates';
import { tapButton } from '../harness/gestures';

/** Adds a patient with a prescription that starts today. */
export async function prescribeCare(
  { runtime, services }: HeadlessApp,
  timesByActCode: Record<string, string[]>,
  overrides: {
    patient?: Partial<Patient>;
    prescription?: Partial<Prescription>;
  } = {},
) {
  const today = toLocalDate(services.clock.getNow());
  const patient = buildPatient(overrides.patient);
  const acts = Object.entries(timesByActCode).map(([actCode, times]) =>
    buildPrescribedAct({ actCode, times }),
  );
  await runtime.runAction(createPatient, patient);
  await runtime.runAction(
    createPrescription,
    buildPrescription(patient.id, {
      issuedOn: today,
      startOn: today,
      acts,
      ...overrides.prescription,
    }),
  );
}

/** From Today, validates the next visit as planned and waits for its bill. */
export async function reviewNextVisit() {
  const [button] = await screen.findAllByRole('button', {
    name: 'Done as planned',
  });
  fireEvent.press(button);
  await screen.findByText('Scoring');
}

export async function expectTotal(amount: string) {
  await waitFor(() =>
    expect(screen.getByRole('summary')).toHaveTextContent(amount, {
      exact: false,
    }),
  );
}

/** Sends the bill, and waits until Today shows progress, such as `1 of 3`. */
export async function sendBill(progress: string) {
  await tapButton('Send');
  await screen.findByText(progress, { exact: false });
}
