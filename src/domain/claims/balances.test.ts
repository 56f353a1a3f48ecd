import {
  buildClaim,
  buildDirectPayment,
  buildInvoiceEvent,
  buildRejection,
} from '../../../dev/factories/claims';
import {
  canPassShareToPatient,
  computeBalance,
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
    directPayments: [
      buildDirectPayment({ payer: 'complementary', amountCents: 200 }),
    ],
  });

  expect(canPassShareToPatient(claim)).toBe(false);
});
