import { screen } from '@testing-library/react-native';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import {
  assignPayment,
  recordDirectPayment,
} from '../../../src/actions/claims/manualPayments';
import { mergeDrafts } from '../../../src/actions/claims/mergeDrafts';
import { writeOffShare } from '../../../src/actions/claims/writeOffs';
import { getAccountingSummary } from '../../../src/database/repositories/accountingSummary';
import { getClaimTotals } from '../../../src/database/repositories/invoiceCounts';
import {
  listUnmatchedPayments,
  sumUnmatchedPayments,
} from '../../../src/database/repositories/unmatchedPayments';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton } from '../harness/gestures';
import {
  createDraft,
  openPractice,
  openSentClaim,
  queueClaim,
  showClaimDetail,
  showClaimsTab,
  waitForStatus,
} from './claimFixtures';

const backend = setUpBackend();
const INSURER_CHEQUE = {
  payer: 'complementary',
  amountCents: 402,
  method: 'cheque',
  paidOn: '2027-01-08',
};

async function getUnpaidCents(app) {
  return (await getClaimTotals(app.runtime.database.reader)).unpaid.totalCents;
}

/** Claim number 1 is sent, and the fund has paid amountCents under another number. */
async function openUnmatchedPayment(amountCents) {
  const { app, nurse, invoiceId } = await openSentClaim(backend);
  const { database, sync } = app.runtime;
  backend.gateway.emitRemittance({
    nurseId: nurse.id,
    payer: 'fund',
    items: [{ number: 9041, revision: 1, amountCents }],
  });
  await waitUntil('the payment is pulled', async () => {
    await sync.synchronize();
    return (await sumUnmatchedPayments(database.reader)).paymentCount === 1;
  });
  const [{ id }] = await listUnmatchedPayments(database.reader, null, 1);
  return { app, invoiceId, paymentId: id };
}

test('an insurer’s cheque settles the share that it rejected', async () => {
  const { app, invoiceId, invoiceIds } = await openSentClaim(backend);
  backend.gateway.rejectClaims({
    invoiceIds,
    payer: 'complementary',
    rejectCode: 'R12',
  });
  await waitForStatus(app, invoiceId, 'rejected');
  await showClaimDetail(app, 'Rejected');

  await tapButton('Record payment, Complementary insurer');
  await tapButton('Save');

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Complementary insurer, Outstanding, €0.00'),
  ).toBeOnTheScreen();
});

test('writes off what a short payment left due', async () => {
  const { app, invoiceId, invoiceIds } = await openSentClaim(backend);
  backend.gateway.payClaims({ invoiceIds, payer: 'fund', amountCents: 500 });
  await waitForStatus(app, invoiceId, 'paid');
  await showClaimDetail(app, 'Paid');

  await tapButton('Write off, Fund');
  await tapButton('Confirm the write-off');

  expect(await screen.findByText('€1.03 written off')).toBeOnTheScreen();
});

test('another phone can reinstate a written-off share', async () => {
  const { app, nurse, invoiceId } = await openSentClaim(backend);
  await app.runtime.runAction(writeOffShare, invoiceId, 'fund');
  await app.runtime.sync.synchronize();
  await showClaimDetail(await openApp(nurse), 'Sent');

  await tapButton('Reinstate, Fund');

  expect(
    await screen.findByLabelText('Fund, Outstanding, €6.03'),
  ).toBeOnTheScreen();
});

test('a cheque and a write-off leave Unpaid, and Accounting counts only the cheque', async () => {
  const { app, invoiceId } = await openSentClaim(backend);

  await app.runtime.runAction(recordDirectPayment, invoiceId, INSURER_CHEQUE);
  await app.runtime.runAction(writeOffShare, invoiceId, 'fund');
  await app.runtime.sync.synchronize();

  expect(await getUnpaidCents(app)).toBe(0);
  expect(
    await getAccountingSummary(app.runtime.database.reader, '2027'),
  ).toMatchObject({ receivedCents: 402 });
});

test('shows as unmatched the payment of a bill that another phone’s claim replaced', async () => {
  const { app, nurse } = await openPractice(backend);
  const offlinePhone = await openApp(nurse);
  offlinePhone.device.setState({ isOnline: false });
  await offlinePhone.runtime.runAction(
    recordDirectPayment,
    await queueClaim(offlinePhone, '2027-01-05'),
    INSURER_CHEQUE,
  );
  const draftIds = [
    await createDraft(app, '2027-01-04'),
    await createDraft(app, '2027-01-05'),
  ];
  await app.runtime.runAction(
    queueInvoice,
    await app.runtime.runAction(mergeDrafts, draftIds),
  );
  await app.runtime.sync.synchronize();

  offlinePhone.device.setState({ isOnline: true });
  await offlinePhone.runtime.sync.synchronize();

  expect(
    await sumUnmatchedPayments(offlinePhone.runtime.database.reader),
  ).toEqual({ paymentCount: 1, totalCents: 402 });
});

test('assigns unmatched money to the claim whose number is typed', async () => {
  const { app } = await openUnmatchedPayment(603);
  await showClaimsTab(app, 'Sent');
  await tapButton('Unpaid');
  await tapButton('See the details');

  await tapButton('Assign to a claim');
  await fillField('Claim number', '1');
  await tapButton('Assign');

  expect(
    await screen.findByLabelText('Fund, Received, €6.03'),
  ).toBeOnTheScreen();
});

test('assigned money counts once after the server has logged it', async () => {
  const { app, invoiceId, paymentId } = await openUnmatchedPayment(500);

  await app.runtime.runAction(assignPayment, paymentId, 1);
  await waitForStatus(app, invoiceId, 'paid');

  expect(await getUnpaidCents(app)).toBe(505);
});

test('unassigning a transfer makes its share due again', async () => {
  const { app, invoiceId, paymentId } = await openUnmatchedPayment(603);
  await app.runtime.runAction(assignPayment, paymentId, 1);
  await waitForStatus(app, invoiceId, 'paid');
  await showClaimDetail(app, 'Paid');

  await tapButton('Unassign the transfer of €6.03');
  await tapButton('Unassign');

  expect(
    await screen.findByLabelText('Fund, Outstanding, €6.03'),
  ).toBeOnTheScreen();
});

test.each([
  [603, 2, 'claims:errors.unknownNumber'],
  [604, 1, 'claims:errors.paymentAboveDue'],
])(
  'refuses to assign %i cents to claim number %i',
  async (amountCents, invoiceNumber, expectedError) => {
    const { app, paymentId } = await openUnmatchedPayment(amountCents);

    const assignment = app.runtime.runAction(
      assignPayment,
      paymentId,
      invoiceNumber,
    );

    await expect(assignment).rejects.toThrow(expectedError);
  },
);
