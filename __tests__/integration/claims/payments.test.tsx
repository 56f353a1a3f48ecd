import { screen } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { recordDirectPayment } from '../../../src/actions/claims/manualPayments';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapControl } from '../harness/gestures';
import { openSentClaim, showClaimDetail, showClaimsTab } from './claimFixtures';

const backend = setUpBackend();
const WITHOUT_INSURER = { complementaryId: null, memberNo: null };
const FULL_CASH_PAYMENT = {
  payer: 'patient',
  amountCents: 402,
  method: 'cash',
  paidOn: '2027-01-08',
};

test('shows the insurer’s share on the card of a claim that only the fund paid', async () => {
  const { app, invoiceIds } = await openSentClaim(backend);
  backend.gateway.payClaims({ invoiceIds, payer: 'fund' });

  await showClaimsTab(app, 'Paid');

  expect(await screen.findByText('€4.02 due')).toBeOnTheScreen();
});

test('lists a short payment under Unpaid', async () => {
  const { app, invoiceIds } = await openSentClaim(backend);
  backend.gateway.payClaims({ invoiceIds, payer: 'fund', amountCents: 500 });
  await showClaimsTab(app, 'Paid');

  await tapButton('Unpaid');

  expect(await screen.findByText('Short payment')).toBeOnTheScreen();
  expect(await screen.findByText('€5.05')).toBeOnTheScreen();
});

test('shows money that matches no invoice', async () => {
  const { app, nurse } = await openSentClaim(backend);
  backend.gateway.emitRemittance({
    nurseId: nurse.id,
    payer: 'fund',
    items: [{ number: 9041, revision: 1, amountCents: 1260 }],
  });
  await showClaimsTab(app, 'Paid');

  await tapButton('Unpaid');
  await tapButton('See the details');

  expect(await screen.findByText('9041')).toBeOnTheScreen();
  expect(screen.getByText('€12.60')).toBeOnTheScreen();
});

test('records part of the patient’s share, typed with a decimal comma', async () => {
  const { app } = await openSentClaim(backend, WITHOUT_INSURER);
  await showClaimDetail(app, 'Sent');

  await tapButton('Record the patient’s payment');
  await fillField('Amount', '1,15');
  await tapControl('radio', 'Cheque');
  await tapButton('Save');

  expect(await screen.findByText('Cheque · 08/01/2027')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Patient, Outstanding, €2.87'),
  ).toBeOnTheScreen();
});

test('refuses a payment above what the patient owes', async () => {
  const { app, invoiceId } = await openSentClaim(backend, WITHOUT_INSURER);

  const recording = app.runtime.runAction(recordDirectPayment, invoiceId, {
    ...FULL_CASH_PAYMENT,
    amountCents: 403,
  });

  await expect(recording).rejects.toThrow('claims:errors.paymentAboveDue');
});

test('makes the share due again when the patient’s payment is deleted', async () => {
  const { app, invoiceId } = await openSentClaim(backend, WITHOUT_INSURER);
  await app.runtime.runAction(
    recordDirectPayment,
    invoiceId,
    FULL_CASH_PAYMENT,
  );
  await showClaimDetail(app, 'Sent');

  await tapButton('Delete the payment of €4.02');
  await tapButton('Delete');

  expect(
    await screen.findByLabelText('Patient, Outstanding, €4.02'),
  ).toBeOnTheScreen();
});

test('shares a receipt as a PDF once the patient has paid', async () => {
  const { app, invoiceId } = await openSentClaim(backend, {
    ...WITHOUT_INSURER,
    lastName: 'Nguyễn-Łęcka',
  });
  await app.runtime.runAction(
    recordDirectPayment,
    invoiceId,
    FULL_CASH_PAYMENT,
  );
  await showClaimDetail(app, 'Sent');

  await tapButton('Share the receipt as a PDF');

  await waitUntil(
    'a file is shared',
    () => app.device.getState().sharedFiles.length > 0,
    90_000,
  );
  const [{ bytes, fileName }] = app.device.getState().sharedFiles;
  expect(fileName).toBe('receipt-1.pdf');
  expect((await PDFDocument.load(bytes)).getTitle()).toBe(
    'Receipt for invoice no.\u00a01',
  );
});

test('ticks off the paper sheet of a degraded claim', async () => {
  const { app } = await openSentClaim(backend);
  await showClaimsTab(app, 'Sent');

  await tapButton('Paper sheets');
  await tapControl('checkbox', /Odette Marchand/);
  await tapButton('Mark as sent');

  expect(await screen.findByText('No paper sheet to send')).toBeOnTheScreen();
});
