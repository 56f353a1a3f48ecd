import { defineDirectPaymentSchema } from './directPaymentSchema';

function parsePayment(overrides) {
  return defineDirectPaymentSchema(402, '2027-01-08').safeParse({
    amountCents: '4,02',
    method: 'cash',
    paidOn: '2027-01-08',
    ...overrides,
  });
}

test('converts euros to exact cents', () => {
  expect(parsePayment({ amountCents: '1,15' }).data.amountCents).toBe(115);
});

test.each(['', 'abc', '0', '-1', '1,005', '4,03'])(
  'refuses the amount "%s"',
  amountCents => {
    expect(parsePayment({ amountCents }).success).toBe(false);
  },
);

test('refuses a date in the future', () => {
  expect(parsePayment({ paidOn: '2027-01-09' }).success).toBe(false);
});
