import { buildClaim } from '../../../dev/factories/claims';
import {
  buildInvoice,
  buildInvoiceLine,
} from '../../../dev/factories/invoices';
import { buildPatient } from '../../../dev/factories/patients';
import { openMemoryDatabase } from '../../../dev/node/openMemoryDatabase';
import { addLocalDays } from '../../domain/dates';
import { createId } from '../../domain/identifiers/recordIds';
import { removeRecords, storeRecords } from '../storeRecords';
import { getAccountingSummary } from './accountingSummary';
import { sumOutstandingByAge } from './outstandingByAge';

let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
});

const store = (entity, ...records) =>
  database.runTransaction(transaction =>
    storeRecords(transaction, entity, records),
  );
const getSummary = (period = '2027') =>
  getAccountingSummary(database.reader, period);

function buildPayment(amountCents, paidOn, payer = 'fund') {
  return {
    id: createId(),
    invoiceId: null,
    invoiceNumber: null,
    remittanceId: null,
    isMatched: false,
    payer,
    method: 'transfer',
    amountCents,
    paidOn,
  };
}

test('counts a payment in the year of its payment date', async () => {
  await store(
    'payment',
    buildPayment(603, '2026-12-31'),
    buildPayment(402, '2027-01-01'),
  );

  expect(await getSummary('2026')).toMatchObject({ receivedCents: 603 });
  expect(await getSummary('2027')).toMatchObject({ receivedCents: 402 });
});

test('deducts a recovery', async () => {
  await store(
    'payment',
    buildPayment(603, '2027-01-05'),
    buildPayment(-165, '2027-02-05'),
  );

  expect(await getSummary()).toMatchObject({
    receivedCents: 438,
    recoveredCents: -165,
  });
});

test('moves a payment whose date is corrected', async () => {
  const payment = buildPayment(402, '2026-12-31', 'patient');
  await store('payment', payment);

  await store('payment', { ...payment, paidOn: '2027-01-02' });

  expect(await getSummary('2026')).toMatchObject({ receivedCents: 0 });
  expect(await getSummary('2027-01')).toMatchObject({ receivedCents: 402 });
});

test('drops a deleted payment', async () => {
  const payment = buildPayment(402, '2027-01-05', 'patient');
  await store('payment', payment);

  await database.runTransaction(transaction =>
    removeRecords(transaction, 'payment', [payment.id]),
  );

  expect(await getSummary()).toMatchObject({ receivedCents: 0 });
});

test('does not count a draft as billed', async () => {
  await store('invoice', buildInvoice(buildPatient()));

  expect(await getSummary()).toMatchObject({ billedCents: 0 });
});

test('counts a corrected invoice once, at its latest total', async () => {
  const claim = buildClaim();
  await store('invoice', claim);

  await store('invoice', { ...claim, revision: 2, totalCents: 1280 });

  expect(await getSummary()).toMatchObject({ billedCents: 1280 });
});

test('sums the paid kilometres of both zones', async () => {
  const lines = [
    buildInvoiceLine({ letterKey: 'IFD', coefficient: 1, amountCents: 275 }),
    buildInvoiceLine({ letterKey: 'IK', coefficient: 8.2, amountCents: 287 }),
    buildInvoiceLine({ letterKey: 'IKM', coefficient: 2.1, amountCents: 105 }),
    buildInvoiceLine({ letterKey: 'IK', coefficient: 30, amountCents: 0 }),
  ];
  await store('invoice', buildClaim({ lines }));

  expect(await getSummary()).toMatchObject({
    billedKm: 10.3,
    distanceCents: 392,
  });
});

test.each([
  [30, 'upTo30'],
  [31, 'upTo60'],
  [90, 'upTo90'],
  [91, 'over90'],
])('puts care of %i days ago in the band %s', async (dayCount, band) => {
  await store(
    'invoice',
    buildClaim({ careDate: addLocalDays('2027-01-08', -dayCount) }),
  );

  expect(
    await sumOutstandingByAge(database.reader, '2027-01-08'),
  ).toContainEqual({ band, amountCents: 1005 });
});
