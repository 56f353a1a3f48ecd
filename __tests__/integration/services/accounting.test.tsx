import { screen } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { createExpense } from '../../../src/actions/accounting/expenses';
import { recordDirectPayment } from '../../../src/actions/claims/manualPayments';
import { setServiceActive } from '../../../src/actions/optionalServices/setServiceActive';
import { openSentClaim, waitForInvoice } from '../claims/claimFixtures';
import { setUpBackend } from '../harness/backend';
import {
  fillField,
  pickDate,
  tapButton,
  tapControl,
  tapTab,
} from '../harness/gestures';
import { TODAY, waitUntilGone } from '../round/arrangeRound';
import {
  openPracticeWithService,
  showService,
  waitForSharedFile,
} from './serviceSteps';

const backend = setUpBackend();

/** The fund pays 6.03 € on 31 December and recovers 1.65 € on 5 January. The patient pays 4.02 € on the 8th. */
async function showPaidPractice() {
  const { app, invoiceId, invoiceIds } = await openSentClaim(backend, {
    complementaryId: null,
    memberNo: null,
  });
  backend.gateway.payClaims({ invoiceIds, paidOn: '2026-12-31' });
  backend.gateway.payClaims({
    invoiceIds,
    amountCents: -165,
    paidOn: '2027-01-05',
  });
  await app.runtime.runAction(recordDirectPayment, invoiceId, {
    payer: 'patient',
    amountCents: 402,
    method: 'cash',
    paidOn: '2027-01-08',
  });
  await app.runtime.runAction(setServiceActive, 'accounting', true);
  await waitForInvoice(app, invoiceId, invoice => invoice.paidCents === 438);
  await showService(app, /^Accounting/);
  return app;
}

async function showExpenses(expense) {
  const { app } = await openPracticeWithService(backend, 'accounting');
  if (expense) {
    await app.runtime.runAction(createExpense, expense);
  }
  await showService(app, /^Accounting/);
  await tapButton('Expenses');
}

test('totals equal the payments across a year’s end and with a recovery', async () => {
  await showPaidPractice();

  expect(
    await screen.findByLabelText('Received in 2027, €2.37'),
  ).toBeOnTheScreen();
  await tapButton('Previous year');
  expect(
    await screen.findByLabelText('Received in 2026, €6.03'),
  ).toBeOnTheScreen();
});

test('charts billed against received by month', async () => {
  await showPaidPractice();

  expect(
    await screen.findByLabelText('January: €10.05 billed, €2.37 received'),
  ).toBeOnTheScreen();
});

test('counts a transfer that arrives while the screen is open', async () => {
  const { app, nurse } = await openPracticeWithService(backend, 'accounting');
  await showService(app, /^Accounting/);
  await screen.findByLabelText('Received in 2027, €0.00');

  backend.gateway.emitRemittance({
    nurseId: nurse.id,
    payer: 'fund',
    paidOn: TODAY,
    items: [{ number: 9041, revision: 1, amountCents: 1260 }],
  });

  expect(
    await screen.findByLabelText('Received in 2027, €12.60'),
  ).toBeOnTheScreen();
});

test('filters a month’s receipts by payer', async () => {
  await showPaidPractice();
  await tapButton('Receipts');
  await screen.findByText('Recovery');

  await tapTab('Patient');

  await waitUntilGone('Recovery');
  expect(screen.getByText('08/01/2027 · Patient · No. 1')).toBeOnTheScreen();
});

test('ticks a transfer, whose detail lists its invoice', async () => {
  await showPaidPractice();
  await tapButton('Transfers');

  await tapControl('checkbox', 'Tick the transfer of €6.03');
  await tapButton(/31\/12\/2026/);

  expect(await screen.findByText('Ticked on 08/01/2027')).toBeOnTheScreen();
  expect(
    await screen.findByText('31/12/2026 · Fund · No. 1'),
  ).toBeOnTheScreen();
});

test('exports the receipts book as a CSV without names or care', async () => {
  const app = await showPaidPractice();

  await tapButton('Export the year');
  await tapButton('Share');

  const { bytes } = await waitForSharedFile(app);
  expect(
    new TextDecoder()
      .decode(bytes)
      .replace(/CPAM-\d+/, 'CPAM')
      .split('\r\n'),
  ).toEqual([
    'Date;Invoice;Payer;Method;Reference;Remark;Amount (€)',
    '05/01/2027;1;Fund;Transfer;CPAM;Recovery;-1,65',
    '08/01/2027;1;Patient;Cash;;;4,02',
    '',
  ]);
});

test.each([
  [/^Receipts book \(PDF\)/, 'Receipts book 2027'],
  [/^Summary/, 'Summary 2027'],
])('exports %s', async (choice, expectedTitle) => {
  const app = await showPaidPractice();

  await tapButton('Export the year');
  await tapControl('radio', choice);
  await tapButton('Share');

  const { bytes } = await waitForSharedFile(app);
  expect((await PDFDocument.load(bytes)).getTitle()).toBe(expectedTitle);
});

test('shows a new expense in the year of its payment', async () => {
  await showExpenses();

  await tapButton('Add an expense');
  await fillField('Amount', '68,40');
  await fillField('Description', 'Gloves');
  await tapControl('radio', 'Supplies');
  await pickDate('Payment date', '30/12/2026');
  await tapButton('Save');

  expect(await screen.findByText('30/12/2026 · Supplies')).toBeOnTheScreen();
});

test('deletes an expense after a confirmation', async () => {
  await showExpenses({
    category: 'vehicle',
    label: 'Fuel',
    amountCents: 6840,
    spentOn: TODAY,
  });

  await tapButton(/^Fuel/);
  await tapButton('Delete the expense');
  await tapButton('Delete');

  expect(await screen.findByText('No expenses in 2027')).toBeOnTheScreen();
});
