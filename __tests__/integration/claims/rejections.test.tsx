import { screen } from '@testing-library/react-native';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { reopenInvoice } from '../../../src/actions/claims/reopenInvoice';
import { updatePatient } from '../../../src/actions/patients/updatePatient';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton } from '../harness/gestures';
import {
  createDraft,
  openSentClaim,
  showClaimDetail,
  showClaimsTab,
  waitForStatus,
} from './claimFixtures';

const backend = setUpBackend();

async function openRejectedClaim(rejection, patientOverrides) {
  const claim = await openSentClaim(backend, patientOverrides);
  backend.gateway.rejectClaims({
    invoiceIds: claim.invoiceIds,
    payer: 'fund',
    ...rejection,
  });
  await waitForStatus(claim.app, claim.invoiceId, 'rejected');
  return claim;
}

async function resendWithPatientChanges({ app, invoiceId, patient }, changes) {
  await app.runtime.runAction(reopenInvoice, invoiceId);
  await app.runtime.runAction(updatePatient, patient.id, changes);
  await app.runtime.runAction(queueInvoice, invoiceId);
  await waitForStatus(app, invoiceId, 'sent');
}

test('resends a rejected complementary share alone', async () => {
  const claim = await openRejectedClaim({
    payer: 'complementary',
    rejectCode: 'R12',
  });

  await resendWithPatientChanges(claim, { memberNo: 'B2' });

  expect(backend.gateway.listSubmissions(claim.nurse.id)[1]).toMatchObject({
    shares: [{ payer: 'complementary', amountCents: 402 }],
    patient: { memberNo: 'B2' },
  });
});

test('rescores the shares when a correction drops the exemption', async () => {
  const claim = await openRejectedClaim(
    { rejectCode: '0450 054' },
    { fullExemption: true },
  );

  await resendWithPatientChanges(claim, { fullExemption: false });

  expect(backend.gateway.listSubmissions(claim.nurse.id)[1].shares).toEqual([
    { payer: 'fund', amountCents: 603 },
    { payer: 'complementary', amountCents: 402 },
  ]);
});

test('sends nothing for a correction made offline after the fund has paid', async () => {
  const { app, nurse, invoiceId, invoiceIds } = await openRejectedClaim({
    rejectCode: '0180 051',
  });
  const otherPhone = await openApp(nurse);
  app.device.setState({ isOnline: false });
  await app.runtime.runAction(reopenInvoice, invoiceId);
  await app.runtime.runAction(queueInvoice, invoiceId);
  backend.gateway.payClaims({ invoiceIds });
  await waitForStatus(otherPhone, invoiceId, 'paid');

  app.device.setState({ isOnline: true });

  await waitForStatus(app, invoiceId, 'paid');
  expect(backend.gateway.countCalls(nurse.id)).toBe(1);
});

test('passes a rejected complementary share to the patient', async () => {
  const { app } = await openRejectedClaim({
    payer: 'complementary',
    rejectCode: 'R12',
  });
  await showClaimDetail(app, 'Rejected');

  await tapButton('Pass the share to the patient');
  await tapButton('Bill the patient');

  expect(await screen.findByText('Share no longer claimed')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Patient, Outstanding, €4.02'),
  ).toBeOnTheScreen();
});

test('explains an unknown code with the payer’s own text', async () => {
  const { app } = await openRejectedClaim({
    payer: 'complementary',
    rejectCode: 'R12',
    rejectText: 'Droits fermés',
  });

  await showClaimsTab(app, 'Rejected');

  expect(await screen.findByText('R12 · Droits fermés')).toBeOnTheScreen();
});

test('asks for confirmation before reopening a claim that is already being processed', async () => {
  const { app } = await openRejectedClaim({ rejectCode: '0180 051' });
  await showClaimDetail(app, 'Rejected');

  await tapButton('Correct and resend');

  expect(await screen.findByText('It is better to wait')).toBeOnTheScreen();
});

test('warns on a new bill while the cause of the last rejection is unchanged', async () => {
  const { app } = await openRejectedClaim({ rejectCode: '0460 051' });
  await createDraft(app, '2027-01-07');
  await showClaimsTab(app, 'Draft');

  await tapButton(/Odette Marchand/);

  expect(
    await screen.findByText(/has not changed since claim no\.\s1/),
  ).toBeOnTheScreen();
});
