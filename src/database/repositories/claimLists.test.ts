import fc from 'fast-check';
import { buildClaim, buildInvoiceEvent } from '../../../dev/factories/claims';
import { buildPatient } from '../../../dev/factories/patients';
import { openMemoryDatabase } from '../../../dev/node/openMemoryDatabase';
import { PAYERS } from '../../domain/claims/balances';
import { listDueShares } from '../../domain/claims/dueShares';
import { sumBy } from '../../domain/sumBy';
import { storeRecords } from '../storeRecords';
import {
  listClaimsByStatus,
  listPaperSheetClaims,
  listUnpaidClaims,
  searchClaims,
} from './claimLists';
import { getClaimTotals } from './invoiceCounts';

const STATUSES = [
  'draft',
  'queued',
  'sent',
  'acknowledged',
  'rejected',
  'paid',
];

const CALENDAR = {
  today: '2027-01-08',
  holidays: { fixedDates: [], daysAfterEaster: [] },
};

let database;
beforeEach(async () => {
  database = await openMemoryDatabase();
});
afterEach(() => database.close());

const store = (entity, ...records) =>
  database.runTransaction(transaction =>
    storeRecords(transaction, entity, records),
  );
const listNumbers = claims => claims.map(claim => claim.number);

test('lists unpaid claims oldest first, without those paid in full', async () => {
  const paidInFull = {
    complementaryShareCents: 0,
    events: [buildInvoiceEvent('paid', { amountCents: 603 })],
  };
  await store(
    'invoice',
    buildClaim({ number: 1 }),
    buildClaim({ number: 2, careDate: '2026-12-01' }),
    buildClaim({ number: 3, ...paidInFull }),
  );

  expect(
    listNumbers(await listUnpaidClaims(database.reader, null, 10)),
  ).toEqual([2, 1]);
});

test.each(['12', ' n° 12', 'No. 12', '#12'])(
  'finds a claim by "%s"',
  async query => {
    await store(
      'invoice',
      buildClaim({ number: 12 }),
      buildClaim({ number: 120 }),
    );

    expect(listNumbers(await searchClaims(database.reader, query, 10))).toEqual(
      [12],
    );
  },
);

test('finds a deleted patient’s claims, ignoring case and accents', async () => {
  const patient = buildPatient({
    lastName: 'Lefèvre',
    deletedAt: '2027-01-08T10:00:00.000Z',
  });
  await store('patient', patient);
  await store(
    'invoice',
    buildClaim({ number: 1, patientId: patient.id }),
    buildClaim({ number: 2 }),
  );

  expect(listNumbers(await searchClaims(database.reader, 'LEFEV', 10))).toEqual(
    [1],
  );
});

test('the stored totals equal those computed from the rows, after any sequence of writes', async () => {
  const id = fc.constantFrom('a', 'b', 'c');
  const cents = fc.constantFrom(0, 300, 603, 900);
  const payer = fc.constantFrom(...PAYERS);
  const invoice = fc.record({
    id,
    status: fc.constantFrom(...STATUSES),
    mode: fc.constantFrom('card', 'degraded'),
    number: fc.constantFrom(null, 1),
    totalCents: cents,
    complementaryShareCents: cents,
    patientShareCents: cents,
    writeOffs: fc.array(fc.record({ payer, amountCents: cents }), {
      maxLength: 2,
    }),
    events: fc.array(
      cents.map(amountCents => buildInvoiceEvent('paid', { amountCents })),
      { maxLength: 2 },
    ),
  });
  const payment = fc.record({
    id,
    invoiceId: id,
    payer,
    isMatched: fc.boolean(),
    amountCents: cents,
  });
  const write = fc.oneof(
    invoice.map(fields => () => store('invoice', buildClaim(fields))),
    payment.map(
      fields => () =>
        store('payment', { ...fields, method: 'cash', paidOn: '2027-01-08' }),
    ),
    fc.tuple(fc.constantFrom('invoice', 'payment'), id).map(
      ([table, recordId]) =>
        () =>
          database.reader
            .deleteFrom(table)
            .where('id', '=', recordId)
            .execute(),
    ),
  );

  await fc.assert(
    fc.asyncProperty(write, async runWrite => {
      await runWrite();
      expect(await getClaimTotals(database.reader)).toEqual(
        await computeTotals(database.reader),
      );
    }),
    { seed: 5, numRuns: 200, endOnFailure: true },
  );
});

async function computeTotals(reader) {
  const summarize = amounts => ({
    invoiceCount: amounts.length,
    totalCents: amounts.reduce((sum, amount) => sum + amount, 0),
  });
  const summarizeClaims = claims =>
    summarize(claims.map(claim => claim.totalCents));
  const lists = await Promise.all(
    STATUSES.map(status => listClaimsByStatus(reader, status, 10)),
  );
  const dueAmounts = lists
    .flat()
    .map(claim =>
      sumBy(listDueShares(claim, CALENDAR), share => share.outstandingCents),
    );
  return {
    ...Object.fromEntries(
      STATUSES.map((status, index) => [status, summarizeClaims(lists[index])]),
    ),
    unpaid: summarize(dueAmounts.filter(amount => amount > 0)),
    paperSheet: summarizeClaims(await listPaperSheetClaims(reader, null, 10)),
  };
}
