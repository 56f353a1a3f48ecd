import {
  buildPatient,
  buildPrescribedAct,
  buildPrescription,
} from '../../../dev/factories/patients';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import type { HeadlessApp } from '../../../dev/node/startHeadlessApp';
import type { Backend } from '../../../dev/stack/startBackend';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { createPrescription } from '../../../src/actions/prescriptions/createPrescription';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import type { Invoice, InvoiceStatus, Patient } from '../../../src/api/schema';
import { findRecord, getRecord } from '../../../src/database/readRecords';
import { listRound } from '../../../src/database/repositories/round';
import { openApp, showScreens } from '../harness/apps';
import { tapButton, tapTab } from '../harness/gestures';

/** A nurse whose patient has one visit of 10.05 € a day from 4 January: 6.03 € for the fund and 4.02 € left. */
export async function openPractice(
  backend: Backend,
  patientOverrides: Partial<Patient> = {},
) {
  const nurse = await signUpNurse(backend.url);
  const app = await openApp(nurse);
  const patient = buildPatient(patientOverrides);
  const prescription = buildPrescription(patient.id, {
    issuedOn: '2027-01-04',
    startOn: '2027-01-04',
    acts: [buildPrescribedAct({ actCode: 'stoma_dressing' })],
  });
  await app.runtime.runAction(createPatient, patient);
  await app.runtime.runAction(createPrescription, prescription);
  await app.runtime.sync.synchronize();
  return { nurse, app, patient, prescription };
}

export async function createDraft(
  { runtime }: HeadlessApp,
  date = '2027-01-08',
) {
  const [entry] = await listRound(runtime.database.reader, date);
  return runtime.runAction(validateAsPlanned, entry.visit.id);
}

export async function queueClaim(app: HeadlessApp, date?: string) {
  const invoiceId = await createDraft(app, date);
  await app.runtime.runAction(queueInvoice, invoiceId);
  return invoiceId;
}

export function getInvoice(app: HeadlessApp, invoiceId: string) {
  return getRecord(app.runtime.database.reader, 'invoice', invoiceId);
}

export async function waitForInvoice(
  app: HeadlessApp,
  invoiceId: string,
  isExpected: (invoice: Invoice) => boolean,
) {
  await waitUntil(
    `invoice ${invoiceId} meets ${isExpected}`,
    async () => {
      await app.runtime.sync.synchronize();
      const invoice = await findRecord(
        app.runtime.database.reader,
        'invoice',
        invoiceId,
      );
      return invoice !== null && isExpected(invoice);
    },
    90_000,
  );
  return getInvoice(app, invoiceId);
}

export function waitForStatus(
  app: HeadlessApp,
  invoiceId: string,
  status: InvoiceStatus,
) {
  return waitForInvoice(app, invoiceId, invoice => invoice.status === status);
}

/** A practice whose claim number 1 is at the gateway. */
export async function openSentClaim(
  backend: Backend,
  patientOverrides?: Partial<Patient>,
) {
  const practice = await openPractice(backend, patientOverrides);
  const invoiceId = await queueClaim(practice.app);
  await waitForStatus(practice.app, invoiceId, 'sent');
  return { ...practice, invoiceId, invoiceIds: [invoiceId] };
}

export async function showClaimsTab(app: HeadlessApp, tabName: string) {
  await showScreens(app);
  await tapTab(/^Claims/);
  await tapTab(tabName);
}

export async function showClaimDetail(app: HeadlessApp, tabName: string) {
  await showClaimsTab(app, tabName);
  await tapButton(/No\.\s1 /);
}
