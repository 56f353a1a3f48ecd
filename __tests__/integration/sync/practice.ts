import {
  buildPatient,
  buildPrescription,
} from '../../../dev/factories/patients';
import { createNetworkError } from '../../../dev/fakes/createFakeTransport';
import type { RequestInterceptor } from '../../../dev/fakes/createFakeTransport';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import type { HeadlessApp } from '../../../dev/node/startHeadlessApp';
import type { Backend } from '../../../dev/stack/startBackend';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { createPrescription } from '../../../src/actions/prescriptions/createPrescription';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { insertRecords } from '../../../src/database/writeRecords';
import { openApp } from '../harness/apps';
import { listPhoneRecords } from './snapshots';

export function setOnline(isOnline: boolean, ...apps: HeadlessApp[]) {
  apps.forEach(app => app.device.setState({ isOnline }));
}

/** Brings each app online and syncs it, in order. */
export async function synchronizeApps(...apps: HeadlessApp[]) {
  for (const app of apps) {
    setOnline(true, app);
    await app.runtime.sync.synchronize();
  }
}

/** A nurse whose phone has synced one patient with a visit on each of three days. */
export async function startPractice(backend: Backend) {
  const nurse = await signUpNurse(backend.url);
  const phone = await openApp(nurse);
  const patient = buildPatient();
  const prescription = buildPrescription(patient.id, {
    issuedOn: '2027-01-06',
    startOn: '2027-01-06',
    durationDays: 3,
  });
  await phone.runtime.runAction(createPatient, patient);
  await phone.runtime.runAction(createPrescription, prescription);
  await synchronizeApps(phone);
  const visits = (await listPhoneRecords(phone, 'visit')).sort((a, b) =>
    a.plannedAt.localeCompare(b.plannedAt),
  );
  return { nurse, phone, patient, prescription, visits };
}

export function addRecords(app: HeadlessApp, entity, records) {
  return app.runtime.database.runTransaction(transaction =>
    insertRecords(transaction, entity, records),
  );
}

export async function billVisit(app: HeadlessApp, visitId: string) {
  const invoiceId = await app.runtime.runAction(validateAsPlanned, visitId);
  await app.runtime.runAction(queueInvoice, invoiceId);
  return invoiceId;
}

const readSyncBody = request =>
  request.url === '/sync' ? JSON.parse(request.data) : null;

/** Passes the next request that carries mutations to interceptor. */
export function interceptNextPush(
  app: HeadlessApp,
  interceptor: RequestInterceptor,
) {
  const { transport } = app.services;
  transport.interceptRequests((request, forwardRequest) => {
    if (!readSyncBody(request)?.mutations.length) {
      return forwardRequest();
    }
    transport.interceptRequests(null);
    return interceptor(request, forwardRequest);
  });
}

/** The server commits the app's next push, and the phone goes offline before the reply. */
export async function pushAndLoseReply(app: HeadlessApp) {
  interceptNextPush(app, async (request, forwardRequest) => {
    await forwardRequest();
    setOnline(false, app);
    throw createNetworkError(request);
  });
  await expect(synchronizeApps(app)).rejects.toThrow('Network Error');
}

/** The cycle ends after a page has committed and before its cursor is written. */
export async function interruptSync(app: HeadlessApp) {
  const { services } = app;
  const { setItem } = services.keyValueStorage;
  services.keyValueStorage.setItem = () =>
    Promise.reject(new Error('the app was killed'));
  await expect(synchronizeApps(app)).rejects.toThrow('was killed');
  services.keyValueStorage.setItem = setItem;
}
