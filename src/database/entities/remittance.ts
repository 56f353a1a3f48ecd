import type { Remittance } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const remittanceEntity: EntityDefinition<Remittance> = {
  columns: {
    id: 'text',
    payer: 'text',
    reference: 'text',
    amountCents: 'number',
    paidOn: 'text',
    reconciledOn: 'text',
  },
};
