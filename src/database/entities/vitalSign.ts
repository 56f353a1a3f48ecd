import type { VitalSign } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const vitalSignEntity: EntityDefinition<VitalSign> = {
  columns: {
    id: 'text',
    visitId: 'text',
    patientId: 'text',
    measuredAt: 'text',
    type: 'text',
    value: 'number',
    source: 'text',
  },
};
