import { buildClaim, buildInvoiceEvent } from '../../../dev/factories/claims';
import { buildTimeline } from './timeline';

const listSteps = overrides =>
  buildTimeline(buildClaim(overrides)).map(entry => entry.step);

test('orders events by revision and stage, whatever their order of arrival', () => {
  const events = [
    buildInvoiceEvent('paid', { revision: 2, amountCents: 603 }),
    buildInvoiceEvent('acknowledged', { revision: 2 }),
    buildInvoiceEvent('sent', { revision: 2 }),
    buildInvoiceEvent('rejected'),
    buildInvoiceEvent('sent'),
    buildInvoiceEvent('queued', { amountCents: 603 }),
  ];

  expect(listSteps({ events })).toEqual([
    'created',
    'sent',
    'rejected',
    'resent',
    'acknowledged',
    'paid',
  ]);
});

test('shows a revision sent to two payers once', () => {
  const events = [
    buildInvoiceEvent('sent'),
    buildInvoiceEvent('sent', { payer: 'complementary' }),
  ];

  expect(buildTimeline(buildClaim({ events }))).toMatchObject([
    { step: 'created' },
    { step: 'sent', payers: ['fund', 'complementary'] },
  ]);
});

test('shows that a claim queued offline is waiting', () => {
  expect(listSteps({ status: 'queued' })).toEqual(['created', 'queued']);
});
