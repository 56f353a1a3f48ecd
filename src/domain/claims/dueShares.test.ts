import {
  buildClaim,
  buildDirectPayment,
  buildInvoiceEvent,
  buildRejection,
} from '../../../dev/factories/claims';
import { listDueShares } from './dueShares';

const holidays = { fixedDates: ['01-01'], daysAfterEaster: [] };
const buildTransfer = amountCents => buildInvoiceEvent('paid', { amountCents });

function findShare(payer, overrides, today = '2027-01-08') {
  return listDueShares(buildClaim(overrides), { today, holidays }).find(
    share => share.payer === payer,
  );
}

test('a share paid in full is not due', () => {
  expect(findShare('fund', { events: [buildTransfer(603)] })).toBeUndefined();
});

test('the fund’s overpayment does not settle the insurer’s share', () => {
  expect(
    findShare('complementary', { events: [buildTransfer(1005)] }),
  ).toMatchObject({ outstandingCents: 402 });
});

test('a payment one cent short leaves one cent due', () => {
  expect(findShare('fund', { events: [buildTransfer(602)] })).toMatchObject({
    reason: 'short',
    outstandingCents: 1,
  });
});

test('a recovery makes a paid share due again', () => {
  expect(
    findShare('fund', { events: [buildTransfer(603), buildTransfer(-200)] }),
  ).toMatchObject({ reason: 'recovered', outstandingCents: 200 });
});

test('a direct payment settles what a transfer left due', () => {
  expect(
    findShare('fund', {
      events: [buildTransfer(500)],
      manualPayments: [buildDirectPayment({ payer: 'fund', amountCents: 103 })],
    }),
  ).toBeUndefined();
});

test('a write-off does not hide a later recovery', () => {
  expect(
    findShare('fund', {
      events: [buildTransfer(500), buildTransfer(-200)],
      writeOffs: [{ payer: 'fund', amountCents: 103 }],
    }),
  ).toMatchObject({ reason: 'recovered', outstandingCents: 200 });
});

test.each([
  ['fund', 'card', '2027-01-19', 'awaited'],
  ['fund', 'card', '2027-01-20', 'overdue'],
  ['fund', 'degraded', '2027-01-20', 'awaited'],
  ['complementary', 'card', '2027-02-07', 'awaited'],
  ['complementary', 'card', '2027-02-08', 'overdue'],
])(
  'the %s share of a %s claim of 8 January is, on %s, %s',
  (payer, mode, today, expectedReason) => {
    expect(findShare(payer, { mode }, today).reason).toBe(expectedReason);
  },
);

test('a public holiday does not count towards the fund’s delay', () => {
  expect(
    findShare('fund', { queuedAt: '2026-12-29T12:00:00.000Z' }).reason,
  ).toBe('awaited');
});

test('resending the fund’s share does not restart the insurer’s delay', () => {
  const events = [
    buildInvoiceEvent('queued', { payer: 'complementary' }),
    buildInvoiceEvent('queued', { revision: 2 }),
  ];

  const share = findShare(
    'complementary',
    { revision: 2, queuedAt: '2027-02-07T12:00:00.000Z', events },
    '2027-02-08',
  );

  expect(share.reason).toBe('overdue');
});

test('a share is no longer rejected once its correction is queued', () => {
  expect(
    findShare('fund', { status: 'queued', rejections: [buildRejection()] })
      .reason,
  ).toBe('awaited');
});

test('nothing is due on a draft that was never sent', () => {
  expect(
    listDueShares(buildClaim({ status: 'draft', number: null }), {
      today: '2027-06-01',
      holidays,
    }),
  ).toEqual([]);
});
