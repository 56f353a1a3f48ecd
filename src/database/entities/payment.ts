import type { Payment } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const paymentEntity: EntityDefinition<Payment> = {
  columns: {
    id: 'text',
    invoiceId: 'text',
    invoiceNumber: 'number',
    remittanceId: 'text',
    isMatched: 'boolean',
    payer: 'text',
    method: 'text',
    amountCents: 'number',
    paidOn: 'text',
  },
};
