import {
  buildClaim,
  buildDirectPayment,
  buildInvoiceEvent,
  buildRejection,
} from '../../../dev/factories/claims';
import {
  canCorrectClaim,
  canPassShareToPatient,
  computeBalance,
  findLatestPaymentDate,
  isSettledByPatient,
} from './balances';

test('a transfer that arrives after a write-off reduces it', () => {
  const claim = buildClaim({
    writeOffs: [{ payer: 'fund', amountCents: 603 }],
    events: [buildInvoiceEvent('paid', { amountCents: 500 })],
  });

  expect(computeBalance(claim, 'fund')).toMatchObject({
    writtenOffCents: 103,
    outstandingCents: 0,
  });
});

test('a written-off patient’s share gives no receipt', () => {
  const claim = buildClaim({
    patientShareCents: 402,
    writeOffs: [{ payer: 'patient', amountCents: 402 }],
  });

  expect(isSettledByPatient(claim)).toBe(false);
});

test('a share that the insurer has partly paid cannot be passed to the patient', () => {
  const claim = buildClaim({
    status: 'rejected',
    rejections: [buildRejection({ payer: 'complementary' })],
    manualPayments: [
      buildDirectPayment({ payer: 'complementary', amountCents: 200 }),
    ],
  });

  expect(canPassShareToPatient(claim)).toBe(false);
});

test('a rejection whose share is written off cannot be corrected', () => {
  const claim = buildClaim({
    status: 'rejected',
    rejections: [buildRejection({ payer: 'fund' })],
    writeOffs: [{ payer: 'fund', amountCents: 603 }],
  });

  expect(canCorrectClaim(claim)).toBe(false);
});

test('the latest payment can be a cheque, and not a recovery', () => {
  const claim = buildClaim({
    events: [
      buildInvoiceEvent('paid', { amountCents: 603, paidOn: '2027-01-12' }),
      buildInvoiceEvent('paid', { amountCents: -100, paidOn: '2027-01-20' }),
    ],
    manualPayments: [buildDirectPayment({ paidOn: '2027-01-15' })],
  });

  expect(findLatestPaymentDate(claim)).toBe('2027-01-15');
});
