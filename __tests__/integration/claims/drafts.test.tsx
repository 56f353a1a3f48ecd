import { screen } from '@testing-library/react-native';
import {
  buildPatient,
  buildPrescribedAct,
} from '../../../dev/factories/patients';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { mergeDrafts } from '../../../src/actions/claims/mergeDrafts';
import { queueAllDrafts } from '../../../src/actions/claims/queueAllDrafts';
import { updatePrescription } from '../../../src/actions/prescriptions/updatePrescription';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { listRound } from '../../../src/database/repositories/round';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton } from '../harness/gestures';
import {
  createDraft,
  getInvoice,
  openPractice,
  openSentClaim,
  queueClaim,
  showClaimsTab,
  waitForStatus,
} from './claimFixtures';

const backend = setUpBackend();

afterEach(() => backend.gateway.setRights({ ssn: buildPatient().ssn }));

async function waitForSubmissions(nurse) {
  await waitUntil(
    'a claim is at the gateway',
    () => backend.gateway.countCalls(nurse.id) > 0,
  );
  return backend.gateway.listSubmissions(nurse.id);
}

test('sends a patient’s grouped drafts as one invoice', async () => {
  const { app, nurse } = await openPractice(backend);
  for (const date of ['2027-01-06', '2027-01-07', '2027-01-08']) {
    await createDraft(app, date);
  }
  await app.runtime.sync.synchronize();
  await showClaimsTab(app, 'Draft');

  await tapButton('Group');
  await tapButton('Group the drafts of Odette Marchand');
  await screen.findByText('1 draft');
  await tapButton('Send all');
  await tapButton('Send');

  expect(await waitForSubmissions(nurse)).toMatchObject([
    { number: 1, totalCents: 3015 },
  ]);
  expect((await nurse.api.get('/invoices')).data.invoices).toHaveLength(1);
});

test('does not bill a visit again in a period that another phone grouped offline', async () => {
  const { app, nurse } = await openPractice(backend);
  const offlinePhone = await openApp(nurse);
  offlinePhone.device.setState({ isOnline: false });
  const draftIds = [
    await createDraft(offlinePhone, '2027-01-07'),
    await createDraft(offlinePhone, '2027-01-08'),
  ];
  const periodId = await offlinePhone.runtime.runAction(mergeDrafts, draftIds);
  await offlinePhone.runtime.runAction(queueInvoice, periodId);
  await waitForStatus(app, await queueClaim(app, '2027-01-08'), 'sent');

  offlinePhone.device.setState({ isOnline: true });
  await waitForStatus(offlinePhone, periodId, 'draft');
  await offlinePhone.runtime.runAction(queueAllDrafts);
  await waitForStatus(offlinePhone, periodId, 'sent');

  const billedTimes = backend.gateway
    .listSubmissions(nurse.id)
    .map(({ lines }) => lines.map(line => line.performedAt));
  expect(billedTimes).toEqual([['2027-01-08T09:00'], ['2027-01-07T09:00']]);
});

test('bills the daily fee once when an offline phone bills another visit of that day', async () => {
  const { app, nurse, prescription } = await openPractice(backend);
  const acts = ['daily_fee_light', 'im_injection'].map(actCode =>
    buildPrescribedAct({ actCode, times: ['09:00', '18:00'] }),
  );
  await app.runtime.runAction(updatePrescription, prescription.id, { acts });
  await app.runtime.sync.synchronize();
  const offlinePhone = await openApp(nurse, { now: '2027-01-08T18:00' });
  offlinePhone.device.setState({ isOnline: false });
  const [, evening] = await listRound(
    offlinePhone.runtime.database.reader,
    '2027-01-08',
  );
  const invoiceId = await offlinePhone.runtime.runAction(
    validateAsPlanned,
    evening.visit.id,
  );
  await offlinePhone.runtime.runAction(queueInvoice, invoiceId);
  await waitForStatus(app, await queueClaim(app), 'sent');

  offlinePhone.device.setState({ isOnline: true });
  await waitForStatus(offlinePhone, invoiceId, 'draft');
  await offlinePhone.runtime.runAction(queueAllDrafts);
  await waitForStatus(offlinePhone, invoiceId, 'sent');

  const billedKeys = backend.gateway
    .listSubmissions(nurse.id)
    .map(({ lines }) => lines.map(line => line.letterKey));
  expect(billedKeys).toEqual([['BSA', 'AMX'], ['AMX']]);
});

test('Send all leaves a draft that has a blocking error', async () => {
  const { app } = await openPractice(backend);
  await createDraft(app, '2027-01-08');
  const futureDraftId = await createDraft(app, '2027-01-11');

  const result = await app.runtime.runAction(queueAllDrafts);

  expect(result).toEqual({ queuedCount: 1, blockedCount: 1 });
  expect((await getInvoice(app, futureDraftId)).status).toBe('draft');
});

test('finds a claim by number from another tab', async () => {
  const { app } = await openSentClaim(backend);
  await showClaimsTab(app, 'Draft');

  await fillField('Patient or claim number', '1');

  expect(await screen.findByText('Odette Marchand')).toBeOnTheScreen();
});

test('takes the rights that the fund lists with one tap, and bills by them', async () => {
  const { app, nurse, patient } = await openPractice(backend);
  backend.gateway.setRights({
    ssn: patient.ssn,
    fund: { fundCode: '016910000', fundScheme: 'general', fullExemption: true },
  });
  await createDraft(app);
  await showClaimsTab(app, 'Draft');
  await tapButton(/Odette Marchand/);

  await tapButton('Update the patient’s record');
  await screen.findByText('Rights updated');
  await tapButton('Send');

  expect(await waitForSubmissions(nurse)).toMatchObject([
    { shares: [{ payer: 'fund', amountCents: 1005 }] },
  ]);
});

test('sends a bill while the rights check has not answered', async () => {
  const { app, nurse } = await openPractice(backend);
  await createDraft(app);
  app.services.transport.interceptRequests((request, forwardRequest) =>
    request.url === '/eligibility' ? new Promise(() => {}) : forwardRequest(),
  );
  await showClaimsTab(app, 'Draft');
  await tapButton(/Odette Marchand/);

  await tapButton('Send');

  expect(await waitForSubmissions(nurse)).toHaveLength(1);
});
